import { fireEvent } from '@testing-library/react-native';
import { signOut } from 'firebase/auth';
import {
  createProUser,
  firestore,
  listUserDocuments,
  storeControl,
  waitUntil,
} from '../support/backend';
import { createNotifications, createOrder, optInToPush } from '../support/orders';
import { launchPhone } from '../support/phone';

async function getPushOptIn(user) {
  return (await firestore.doc(`users/${user.id}`).get()).get('pushOptIn');
}

async function turnOnPush(phone) {
  await phone.openTab('Account');
  fireEvent(await phone.screen.findByLabelText('Push notifications'), 'valueChange', true);
}

/** Returns a phone that displays the push for a new order. */
async function launchWithPush() {
  const user = await createProUser();
  await optInToPush(user);
  const phone = await launchPhone(user);
  await waitUntil(() => phone.pushGateway.registeredUserId);
  const order = await createOrder(user);
  const message = await waitUntil(() => phone.pushGateway.displayedMessages[0]);
  return { user, phone, order, message };
}

describe('the notification center', () => {
  test('a tap opens the order and marks the notification read', async () => {
    const user = await createProUser();
    const order = await createOrder(user);
    const phone = await launchPhone(user);
    await phone.press('Notifications, 1 unread');

    await phone.press(/^Unread: Order/);

    expect(await phone.screen.findByText('Save as template')).toBeOnTheScreen();
    expect(phone.screen.getByText(`Order #${order.number}`)).toBeOnTheScreen();
    await waitUntil(async () => (await listUserDocuments('notifications', user.id))[0].read);
  });

  test('a new notification appears while the screen is open', async () => {
    const user = await createProUser();
    const phone = await launchPhone(user);
    await phone.press(/^Notifications/);
    await phone.screen.findByText('No notifications yet');

    await createNotifications(user, 1);

    expect(await phone.screen.findByText('Update 1')).toBeOnTheScreen();
    expect(phone.screen.getByText('Today')).toBeOnTheScreen();
  });

  test('Read all clears the bell, including pages that are not loaded', async () => {
    const user = await createProUser();
    await createNotifications(user, 60);
    const phone = await launchPhone(user);
    await phone.press('Notifications, 60 unread');

    await phone.press('Read all');
    await phone.press('Back');

    expect(await phone.screen.findByLabelText('Notifications, 0 unread')).toBeOnTheScreen();
  });
});

describe('push', () => {
  test('the switch registers the phone and opts in', async () => {
    const user = await createProUser();
    const phone = await launchPhone(user);

    await turnOnPush(phone);

    await waitUntil(() => getPushOptIn(user));
    expect(phone.pushGateway.registeredUserId).toBe(user.id);
  });

  test('a refused permission leaves pushOptIn false and says how to allow it', async () => {
    const user = await createProUser();
    const phone = await launchPhone(user);
    phone.pushGateway.isPermissionGranted = false;

    await turnOnPush(phone);

    expect(await phone.screen.findByText(/Allow them in your phone’s Settings/)).toBeOnTheScreen();
    expect(await getPushOptIn(user)).toBe(false);
  });

  test('a permission revoked in Settings turns pushOptIn off at the next launch', async () => {
    const { user, phone } = await launchWithPush();
    phone.pushGateway.isPermissionGranted = false;

    await phone.restart();

    expect(await phone.screen.findByText('Open Settings')).toBeOnTheScreen();
    await waitUntil(async () => !(await getPushOptIn(user)));
  });

  test('a tap opens the order', async () => {
    const { phone, message } = await launchWithPush();

    phone.pushGateway.tapMessage(message);

    expect(await phone.screen.findByText('Save as template')).toBeOnTheScreen();
  });

  test('a tap opens the order from a cold start', async () => {
    const { phone, message } = await launchWithPush();
    await phone.quit();

    phone.pushGateway.tapMessage(message);
    await phone.launch();

    expect(await phone.screen.findByText('Save as template')).toBeOnTheScreen();
  });

  test('a tap on another account’s message does not show its order', async () => {
    const otherUser = await createProUser();
    const otherOrder = await createOrder(otherUser);
    const { phone, message } = await launchWithPush();

    phone.pushGateway.tapMessage({ ...message, userId: otherUser.id, orderId: otherOrder.id });

    expect(await phone.screen.findByText('We can’t find this order')).toBeOnTheScreen();
  });

  test('sign-out removes displayed messages and receives no more', async () => {
    const { user, phone, order } = await launchWithPush();

    await signOut(phone.firebase.auth);
    await phone.screen.findByText('Browse as guest');
    await storeControl.advanceOrder(order.id);
    await waitUntil(async () => (await listUserDocuments('pushMessages', user.id)).length === 2);
    await phone.pushGateway.receiveMessages();

    expect(phone.pushGateway.displayedMessages).toEqual([]);
  });
});
