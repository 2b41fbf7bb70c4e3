import { act, fireEvent } from '@testing-library/react-native';
import { TextInput } from 'react-native';
import {
  addFault,
  createProUser,
  getVariant,
  listStockedVariants,
  storeControl,
} from '../support/backend';
import { launchPhone } from '../support/phone';
import { launchPhoneWithLines } from '../support/storedLines';

const ITEM_18 = 'Honey Melt · 18″ · Volume weft';
const ITEM_20 = 'Honey Melt · 20″ · Volume weft';
const LINE_18 = { variantId: getVariant('VW-B427-18').id, quantity: 2, label: ITEM_18 };

async function openQuickOrder(lines = [], user?) {
  const account = user ?? (await createProUser());
  const phone = await launchPhoneWithLines(account, 'quickOrderDraft', lines);
  await phone.openTab('Quick Order');
  return phone;
}

test('20 fast taps on a slow store give 20', async () => {
  const user = await createProUser();
  await addFault({ service: 'store', mode: 'slow', match: [user.storeCustomerId] });
  const phone = await openQuickOrder([], user);
  const increaseButton = await phone.screen.findByLabelText(`Increase ${ITEM_18}`);

  act(() => {
    for (let tapIndex = 0; tapIndex < 20; tapIndex++) fireEvent.press(increaseButton);
  });

  expect(phone.screen.getByText('20 packs · 1 item')).toBeOnTheScreen();
});

test('opening the tab and tapping make no store request', async () => {
  const user = await createProUser();
  const phone = await launchPhone(user);
  await phone.screen.findAllByText(/^From \$/);
  const requestCount = await storeControl.getRequestCount(user.storeCustomerId);

  await phone.openTab('Quick Order');
  await phone.press(`Increase ${ITEM_18}`);
  await phone.screen.findByLabelText('Total: 1 pack · 1 item, $260.00');

  expect(await storeControl.getRequestCount(user.storeCustomerId)).toBe(requestCount);
});

test('the draft survives a restart', async () => {
  const phone = await openQuickOrder();
  await phone.type(`Quantity of ${ITEM_20}`, '12');

  await phone.restart();
  await phone.openTab('Quick Order');

  expect(await phone.screen.findByLabelText(`Quantity of ${ITEM_20}`)).toHaveDisplayValue('12');
});

test('the return key moves to the next row', async () => {
  const phone = await openQuickOrder();

  fireEvent(await phone.screen.findByLabelText(`Quantity of ${ITEM_18}`), 'submitEditing');

  const focusedInput = jest.mocked(TextInput.prototype.focus).mock.contexts.at(-1);
  expect(focusedInput.props['aria-label']).toBe(`Quantity of ${ITEM_20}`);
});

test('a row of the selected-only view stays while its quantity is 0', async () => {
  const phone = await openQuickOrder([LINE_18]);
  await phone.press(/^Selected only/, 'checkbox');

  await phone.type(`Quantity of ${ITEM_18}`, '0');

  expect(phone.screen.getAllByLabelText(/^Quantity of/)).toHaveLength(1);
  expect(phone.screen.getByRole('button', { name: 'Checkout' })).toBeDisabled();
});

test('the 251st line is refused with the limit', async () => {
  const lines = listStockedVariants(260)
    .filter(variant => variant.id !== LINE_18.variantId)
    .slice(0, 250)
    .map(variant => ({ variantId: variant.id, quantity: 1, label: variant.sku }));
  const phone = await openQuickOrder(lines);

  fireEvent.press(await phone.screen.findByLabelText(`Increase ${ITEM_18}`));

  expect(await phone.screen.findByText(/^One order holds up to 250 items/)).toBeOnTheScreen();
  expect(phone.screen.getByText('250 packs · 250 items')).toBeOnTheScreen();
});

test('a drafted line that left the catalog is named and left out of the total', async () => {
  const phone = await openQuickOrder([
    LINE_18,
    { variantId: 'x1', quantity: 5, label: 'Old weft' },
  ]);

  expect(await phone.screen.findByText('Old weft')).toBeOnTheScreen();
  expect(await phone.screen.findByLabelText('Total: 2 packs · 1 item, $520.00')).toBeOnTheScreen();
});

describe('Paste a list', () => {
  async function previewList(text: string) {
    const phone = await openQuickOrder([LINE_18]);
    phone.clipboard.setText(text);
    await phone.press('Paste a list');
    await phone.press('Paste from clipboard');
    await phone.press('Preview list');
    return phone;
  }

  test('the preview gives the number and cause of a line that is left out', async () => {
    const phone = await previewList('SKU\tQty\nVW-B427-18\t3\nZZ-1\t2');

    expect(await phone.screen.findByText('Line 3')).toBeOnTheScreen();
    expect(phone.screen.getByText('ZZ-1 isn’t in the catalog.')).toBeOnTheScreen();
  });

  test('the items join the draft', async () => {
    const phone = await previewList('vw-b427-18 x 3\nBEAD-BLK, 1');

    await phone.press('Add 2 items');

    expect(await phone.screen.findByText('6 packs · 2 items')).toBeOnTheScreen();
  });
});
