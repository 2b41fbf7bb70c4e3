import { fireEvent } from '@testing-library/react-native';
import { createProUser, firestore, storeControl, waitUntil } from '../support/backend';
import { createLines, createOrder } from '../support/orders';
import { launchPhone } from '../support/phone';

async function openCheckout(phone, user) {
  await phone.press('Checkout');
  await phone.screen.findByLabelText('Address: current step');
  return (await storeControl.listCheckouts(user.storeCustomerId)).at(-1);
}

/** Repeats the order on Catalog's card, and ends on the confirmation screen. */
async function payForReorder(phone, user) {
  await phone.press(/^Order again/);
  const checkout = await openCheckout(phone, user);
  await storeControl.payCheckout(checkout.id);
  fireEvent(phone.screen.getByTestId('checkout-view'), 'pageLoad', `${checkout.url}/complete`);
  await phone.screen.findByText(/^Thank you/);
  return checkout;
}

async function launchWithPastOrder(lines = createLines(2)) {
  const user = await createProUser();
  await createOrder(user, { lines, status: 'delivered' });
  return { user, phone: await launchPhone(user) };
}

test('a 200-line order survives checkout, save as template and rebuild', async () => {
  const lines = createLines(200).map((line, index) => ({ ...line, quantity: (index % 7) + 1 }));
  const { user, phone } = await launchWithPastOrder(lines);
  const paidCheckout = await payForReorder(phone, user);

  await phone.press('View order');
  await phone.press('Save as template');
  await phone.type('Template name', 'Warehouse');
  await phone.press('Save template');
  await phone.press('View');
  await phone.press('Rebuild bag: Warehouse');
  const rebuiltCheckout = await openCheckout(phone, user);

  expect(rebuiltCheckout.id).not.toBe(paidCheckout.id);
  expect(rebuiltCheckout.lines).toMatchObject(lines);
});

test('accepting the offer after an order turns push on', async () => {
  const { user, phone } = await launchWithPastOrder();
  await payForReorder(phone, user);

  await phone.press('Notify me');

  expect(await phone.screen.findByText(/^Updates are on/)).toBeOnTheScreen();
  await waitUntil(async () => (await firestore.doc(`users/${user.id}`).get()).get('pushOptIn'));
});

test('a declined offer is not made after the next order', async () => {
  const { user, phone } = await launchWithPastOrder();
  await payForReorder(phone, user);
  await phone.press('Not now');
  await phone.press('Back to catalog');

  await payForReorder(phone, user);

  await phone.screen.findByText('2 items');
  expect(phone.screen.queryByText('Notify me')).toBeNull();
});
