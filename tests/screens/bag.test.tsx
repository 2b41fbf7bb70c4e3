import { createProUser, getSignInCode, getVariant } from '../support/backend';
import { launchPhone } from '../support/phone';
import { launchPhoneWithLines } from '../support/storedLines';

function createLine(lengthIn: number, quantity: number) {
  const label = `Honey Melt · ${lengthIn}″ · Volume weft`;
  return { variantId: getVariant(`VW-B427-${lengthIn}`).id, quantity, label };
}

const LINE = createLine(18, 3);
const SOLD_OUT_LINE = createLine(28, 1);

async function openBag(lines) {
  const phone = await launchPhoneWithLines(await createProUser(), 'bag', lines);
  await phone.press(/^Bag,/);
  return phone;
}

test('an edited bag survives a restart', async () => {
  const phone = await openBag([LINE]);
  await phone.type(`Quantity of ${LINE.label}`, '12');

  await phone.restart();
  await phone.press(/^Bag,/);

  expect(await phone.screen.findByLabelText(`Quantity of ${LINE.label}`)).toHaveDisplayValue('12');
});

test('a typed quantity stops at 99', async () => {
  const phone = await openBag([LINE]);

  await phone.type(`Quantity of ${LINE.label}`, '150');

  expect(phone.screen.getByText('99 packs · 1 item')).toBeOnTheScreen();
  expect(phone.screen.getByText('The most you can enter is 99.')).toBeOnTheScreen();
});

test('Undo brings back a removed line', async () => {
  const phone = await openBag([LINE]);
  await phone.press(`Remove ${LINE.label}`);
  await phone.screen.findByText('Your bag is empty');

  await phone.press('Undo');

  expect(await phone.screen.findByLabelText(`Quantity of ${LINE.label}`)).toHaveDisplayValue('3');
});

test('one tap removes every unavailable line', async () => {
  const phone = await openBag([
    LINE,
    SOLD_OUT_LINE,
    { variantId: 'x1', quantity: 1, label: 'Old' },
  ]);
  await phone.screen.findByText(`${SOLD_OUT_LINE.label}\nOld`);

  await phone.press('Remove unavailable items');

  expect(phone.screen.getAllByLabelText(/^Remove /)).toHaveLength(1);
});

test('a guest’s bag survives sign-in', async () => {
  const { email } = await createProUser();
  const phone = await launchPhone();
  await phone.press('Browse as guest');
  await phone.type('Search shade, method or SKU', 'VW-B427-18');
  await phone.screen.findByText('1 product');
  await phone.press('Balayage');
  await phone.press('Add to bag');
  await phone.press('Back');

  await phone.openTab('Account');
  await phone.press('Sign in');
  await phone.type('Email address', email);
  await phone.press('Email me a code');
  await phone.type('6-digit code', await getSignInCode(email));
  await phone.press('Bag, 1 item');

  expect(await phone.screen.findByLabelText('Total: 1 pack · 1 item, $260.00')).toBeOnTheScreen();
});
