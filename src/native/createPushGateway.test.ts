import notifee, { AuthorizationStatus, EventType } from '@notifee/react-native';
import { onSnapshot, where } from 'firebase/firestore';
import { createPushGateway } from './createPushGateway';

jest.mock('@notifee/react-native', () => jest.requireActual('@notifee/react-native/jest-mock'));
jest.mock('firebase/firestore', () => ({
  collection: jest.fn(),
  limit: jest.fn(),
  onSnapshot: jest.fn(),
  orderBy: jest.fn(),
  query: jest.fn(),
  where: jest.fn(),
}));

const stopListener = jest.fn();
let gateway;

const createMessage = (id, orderId = 'order-1') => ({
  id,
  userId: 'user-1',
  orderId,
  title: 'Shipped',
  body: 'Your order is on its way.',
});
const flushPromises = () => new Promise(resolve => setImmediate(resolve));
const getDisplayedIds = () =>
  notifee.displayNotification.mock.calls.map(([notification]) => notification.id);

/** Emits a query result, newest first, for an object that maps message IDs to creation times. */
function emitSnapshot(createdAtById, { fromCache = false, orderId } = {}) {
  const docs = Object.entries(createdAtById)
    .sort(([, first], [, second]) => second - first)
    .map(([id, createdAt]) => ({ data: () => ({ ...createMessage(id, orderId), createdAt }) }));
  onSnapshot.mock.lastCall[2]({ docs, metadata: { fromCache } });
  return flushPromises();
}

async function registerAndDisplay(orderId) {
  await gateway.register('user-1');
  await emitSnapshot({});
  await emitSnapshot({ a: 1 }, { orderId });
  return notifee.displayNotification.mock.lastCall[0];
}

function emitEvent(subscribe, notification, type = EventType.PRESS) {
  return subscribe.mock.lastCall[0]({ type, detail: { notification } });
}

async function collectTaps() {
  const messages = [];
  gateway.onMessage(message => messages.push(message));
  await flushPromises();
  return messages;
}

beforeEach(() => {
  jest.clearAllMocks();
  onSnapshot.mockReturnValue(stopListener);
  notifee.requestPermission.mockResolvedValue({
    authorizationStatus: AuthorizationStatus.AUTHORIZED,
  });
  notifee.getInitialNotification.mockResolvedValue(null);
  gateway = createPushGateway({});
});

describe('register', () => {
  it('resolves true when permission is granted', async () => {
    expect(await gateway.register('user-1')).toBe(true);
  });

  it('resolves false and does not listen when permission is refused', async () => {
    notifee.requestPermission.mockResolvedValue({
      authorizationStatus: AuthorizationStatus.DENIED,
    });
    expect(await gateway.register('user-1')).toBe(false);
    expect(onSnapshot).not.toHaveBeenCalled();
  });

  it('queries only the messages of the user', async () => {
    await gateway.register('user-1');
    expect(where).toHaveBeenCalledWith('userId', '==', 'user-1');
  });

  it('displays in the channel that it created', async () => {
    const notification = await registerAndDisplay();
    expect(notification.android.channelId).toBe(notifee.createChannel.mock.lastCall[0].id);
  });

  it('displays only messages created after registration, oldest first', async () => {
    await gateway.register('user-1');
    await emitSnapshot({ old: 1 });
    await emitSnapshot({ old: 1, a: 2, b: 3 });
    expect(getDisplayedIds()).toEqual(['a', 'b']);
  });

  it('does not display old messages after an offline start', async () => {
    await gateway.register('user-1');
    await emitSnapshot({}, { fromCache: true });
    await emitSnapshot({ old: 1 });
    expect(getDisplayedIds()).toEqual([]);
  });

  it('does not display an old message that enters the query after a deletion', async () => {
    await gateway.register('user-1');
    await emitSnapshot({ deleted: 2 });
    await emitSnapshot({ old: 1 });
    expect(getDisplayedIds()).toEqual([]);
  });

  it('displays a rewritten message once', async () => {
    await registerAndDisplay();
    await emitSnapshot({ a: 2 });
    expect(getDisplayedIds()).toEqual(['a']);
  });

  it('displays the next message after one fails', async () => {
    jest.spyOn(console, 'warn').mockImplementationOnce(() => {});
    notifee.displayNotification.mockRejectedValueOnce(new Error('Display failed'));
    await registerAndDisplay();
    await emitSnapshot({ a: 1, b: 2 });
    expect(getDisplayedIds()).toEqual(['a', 'b']);
  });

  it('stops the previous listener', async () => {
    await gateway.register('user-1');
    await gateway.register('user-2');
    expect(stopListener).toHaveBeenCalledTimes(1);
  });
});

describe('unregister', () => {
  it('stops the listener', async () => {
    await gateway.register('user-1');
    await gateway.unregister();
    expect(stopListener).toHaveBeenCalledTimes(1);
  });

  it('cancels a registration that is waiting for permission', async () => {
    await Promise.all([gateway.register('user-1'), gateway.unregister()]);
    expect(onSnapshot).not.toHaveBeenCalled();
  });

  it('drops a message that is not displayed yet', async () => {
    await gateway.register('user-1');
    await emitSnapshot({});
    await Promise.all([emitSnapshot({ a: 1 }), gateway.unregister()]);
    expect(getDisplayedIds()).toEqual([]);
  });

  it('removes notifications after the one being displayed has appeared', async () => {
    let finishDisplay;
    notifee.displayNotification.mockReturnValueOnce(
      new Promise(resolve => (finishDisplay = resolve)),
    );
    await registerAndDisplay();
    const unregistration = gateway.unregister();
    await flushPromises();
    expect(notifee.cancelAllNotifications).not.toHaveBeenCalled();
    finishDisplay();
    await unregistration;
    expect(notifee.cancelAllNotifications).toHaveBeenCalledTimes(1);
  });
});

describe('onMessage', () => {
  it.each(['order-1', null])('delivers a foreground tap with orderId %s', async orderId => {
    const taps = await collectTaps();
    await emitEvent(notifee.onForegroundEvent, await registerAndDisplay(orderId));
    expect(taps).toEqual([createMessage('a', orderId)]);
  });

  it('holds a background tap until a handler subscribes', async () => {
    await emitEvent(notifee.onBackgroundEvent, await registerAndDisplay());
    expect(await collectTaps()).toEqual([createMessage('a')]);
  });

  it('delivers the tap that launched the app', async () => {
    notifee.getInitialNotification.mockResolvedValue({ notification: await registerAndDisplay() });
    expect(await collectTaps()).toEqual([createMessage('a')]);
  });

  it('delivers a launch tap once when it also arrives as an event', async () => {
    const notification = await registerAndDisplay();
    notifee.getInitialNotification.mockResolvedValue({ notification });
    const taps = await collectTaps();
    await emitEvent(notifee.onForegroundEvent, notification);
    expect(taps).toHaveLength(1);
  });

  it('ignores a dismissal', async () => {
    const taps = await collectTaps();
    await emitEvent(notifee.onForegroundEvent, await registerAndDisplay(), EventType.DISMISSED);
    expect(taps).toEqual([]);
  });

  it('does not call a handler that has unsubscribed', async () => {
    const handler = jest.fn();
    gateway.onMessage(handler)();
    await emitEvent(notifee.onForegroundEvent, await registerAndDisplay());
    expect(handler).not.toHaveBeenCalled();
  });
});
