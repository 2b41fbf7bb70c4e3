import { fireEvent } from '@testing-library/react-native';
import {
  createProUser,
  firestore,
  listUserDocuments,
  storeControl,
  waitUntil,
} from '../support/backend';
import { createOrder, optInToPush } from '../support/orders';
import { launchPhone } from '../support/phone';

test('after opting out, a shipped order is in the notification center and is not pushed', async () => {
  const user = await createProUser();
  await storeControl.setWebhookDelivery(user.storeCustomerId, 'dropped');
  const order = await createOrder(user);
  await storeControl.setWebhookDelivery(user.storeCustomerId, 'normal');
  await optInToPush(user);
  const phone = await launchPhone(user);
  await phone.openTab('Account');
  fireEvent(await phone.screen.findByLabelText('Push notifications'), 'valueChange', false);
  await waitUntil(async () => !(await firestore.doc(`users/${user.id}`).get()).get('pushOptIn'));

  await storeControl.advanceOrder(order.id, 'shipped');
  await phone.press(/^Notifications/);

  expect(await phone.screen.findByText(`Order #${order.number} shipped`)).toBeOnTheScreen();
  // The event is deleted once the webhook has been processed, which includes any push.
  const events = firestore.collection('storeEvents').where('orderId', '==', order.id);
  await waitUntil(async () => (await events.get()).empty);
  await phone.pushGateway.receiveMessages();
  expect(phone.pushGateway.displayedMessages).toEqual([]);
  expect(await listUserDocuments('pushMessages', user.id)).toEqual([]);
});
