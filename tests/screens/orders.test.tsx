import {
  createProUser,
  getVariant,
  listUserDocuments,
  storeControl,
  waitUntil,
} from '../support/backend';
import { createLines, createOrder, createTemplate } from '../support/orders';
import { launchPhone } from '../support/phone';

const LABEL = 'Honey Melt · 22″ · Volume weft';
const LINE = { variantId: getVariant('VW-B427-22').id, quantity: 60, label: LABEL };
const REMOVED_LINE = { variantId: 'removed', quantity: 1, label: 'Ash Veil · 20″ · Tape-in' };

async function launchWithTemplate(lines = [LINE]) {
  const user = await createProUser();
  await createTemplate(user, 'Restock', lines);
  return { user, phone: await launchPhone(user) };
}

/** Returns a phone on Catalog whose bag holds `LINE`. */
async function launchWithFilledBag() {
  const { user, phone } = await launchWithTemplate();
  await phone.press('Rebuild bag: Restock');
  await phone.press('Back');
  return { user, phone };
}

function findBagQuantity(phone) {
  return phone.screen.findByLabelText(`Quantity of ${LABEL}`);
}

describe('orders', () => {
  test('a filter lists only the orders in its statuses', async () => {
    const user = await createProUser();
    const delivered = await createOrder(user, { status: 'delivered' });
    const active = await createOrder(user);
    const phone = await launchPhone(user);
    await phone.openTab('Account');
    await phone.press(/^Orders/);

    await phone.press('Delivered', 'radio');

    expect(await phone.screen.findByText(`Order #${delivered.number}`)).toBeOnTheScreen();
    expect(phone.screen.queryByText(`Order #${active.number}`)).toBeNull();
  });

  test('an open order gains its tracking link when it ships', async () => {
    const user = await createProUser();
    const order = await createOrder(user);
    const phone = await launchPhone(user);
    await phone.press(/^Order #/);
    await phone.screen.findByLabelText('Confirmed: current step');

    await storeControl.advanceOrder(order.id, 'shipped');

    expect(await phone.screen.findByLabelText('Shipped: current step')).toBeOnTheScreen();
    expect(phone.screen.getByLabelText('Track parcel')).toBeOnTheScreen();
  });

  test('a site order past the limits becomes a template that says what was capped', async () => {
    const user = await createProUser();
    const [firstLine, ...otherLines] = createLines(252);
    await createOrder(user, { lines: [{ ...firstLine, quantity: 120 }, ...otherLines] });
    const phone = await launchPhone(user);
    await phone.press(/^Order #/);

    await phone.press('Save as template');
    expect(await phone.screen.findByText('Capped at 99 each')).toBeOnTheScreen();
    expect(phone.screen.getByText('Left out: one order holds 250 items')).toBeOnTheScreen();
    await phone.type('Template name', 'Bulk');
    await phone.press('Save template');

    const template = await waitUntil(
      async () => (await listUserDocuments('templates', user.id))[0],
    );
    expect(template.lines).toHaveLength(250);
    expect(template.lines[0].quantity).toBe(99);
  });
});

describe('rebuilding into a bag that has lines', () => {
  test('replace starts over', async () => {
    const { phone } = await launchWithFilledBag();

    await phone.press('Rebuild bag: Restock');
    await phone.press('Replace bag');

    expect(await findBagQuantity(phone)).toHaveDisplayValue('60');
  });

  test('a merge past 99 says what was capped', async () => {
    const { phone } = await launchWithFilledBag();

    await phone.press('Rebuild bag: Restock');
    await phone.press('Merge into bag');

    expect(await findBagQuantity(phone)).toHaveDisplayValue('99');
    expect(phone.screen.getByText('Capped at 99 each')).toBeOnTheScreen();
  });

  test('when every line has left the catalog, the bag is unchanged and each is named', async () => {
    const { user, phone } = await launchWithFilledBag();
    await createTemplate(user, 'Discontinued', [REMOVED_LINE]);

    await phone.press('Rebuild bag: Discontinued');
    await phone.press('Replace bag');

    expect(await findBagQuantity(phone)).toHaveDisplayValue('60');
    expect(phone.screen.getByText(REMOVED_LINE.label)).toBeOnTheScreen();
  });
});

describe('editing a template', () => {
  test('saves the trimmed name and the quantities, and drops a line set to 0', async () => {
    const { user, phone } = await launchWithTemplate([LINE, REMOVED_LINE]);
    await phone.press(/^Restock/);

    await phone.type('Template name', '  Spring  restock ');
    await phone.type(`Quantity of ${LABEL}`, '5');
    await phone.type(`Quantity of ${REMOVED_LINE.label}`, '0');
    await phone.press('Save changes');

    await phone.screen.findByText('Template saved');
    expect(await listUserDocuments('templates', user.id)).toMatchObject([
      { name: 'Spring restock', lines: [{ ...LINE, quantity: 5 }] },
    ]);
  });

  test('refuses to save without a line', async () => {
    const { phone } = await launchWithTemplate();
    await phone.press(/^Restock/);

    await phone.type(`Quantity of ${LABEL}`, '0');
    await phone.press('Save changes');

    expect(await phone.screen.findByText(/Keep at least one item/)).toBeOnTheScreen();
  });

  test('an offline save says so and keeps the typed name', async () => {
    const { phone } = await launchWithTemplate();
    await phone.press(/^Restock/);
    await phone.type('Template name', 'Spring');
    phone.setOnline(false);

    await phone.press('Save changes');

    expect(await phone.screen.findByText(/You’re offline/)).toBeOnTheScreen();
    expect(phone.screen.getByLabelText('Template name')).toHaveDisplayValue('Spring');
  });

  test('going back asks before discarding edits', async () => {
    const { phone } = await launchWithTemplate();
    await phone.press(/^Restock/);
    await phone.type('Template name', 'Spring');
    await phone.screen.findByText('Save changes');

    await phone.press('Back');

    expect(await phone.screen.findByText('Discard changes?')).toBeOnTheScreen();
  });

  test('a confirmed deletion removes it and closes the screen', async () => {
    const { user, phone } = await launchWithTemplate();
    await phone.press(/^Restock/);

    await phone.press('Delete this template');
    await phone.press('Delete template');

    expect(await phone.screen.findByText('Browse by shade')).toBeOnTheScreen();
    expect(await listUserDocuments('templates', user.id)).toEqual([]);
  });
});
