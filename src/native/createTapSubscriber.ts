import notifee, { EventType, type Event, type Notification } from '@notifee/react-native';
import { pushMessageSchema, type PushMessage } from '../../contracts/push';
import type { PushGateway } from '../core/services/PushGateway';

/**
 * Must be called at startup, outside React: Android reports a background tap before the app mounts.
 * A tap is held until a handler subscribes.
 */
export function createTapSubscriber(): PushGateway['onMessage'] {
  const handlers = new Set<(message: PushMessage) => void>();
  const tappedIds = new Set<string>();
  const pendingMessages: PushMessage[] = [];

  function deliverPendingMessages(): void {
    if (handlers.size === 0) return;
    for (const message of pendingMessages.splice(0)) {
      handlers.forEach(handler => handler(message));
    }
  }

  function handleTap(notification: Notification | undefined): void {
    const message = pushMessageSchema.safeParse({
      orderId: null,
      ...notification?.data,
      id: notification?.id,
      title: notification?.title,
      body: notification?.body,
    }).data;
    // The tap that launches the app arrives both as an event and as the initial notification.
    if (!message || tappedIds.has(message.id)) return;
    tappedIds.add(message.id);
    pendingMessages.push(message);
    deliverPendingMessages();
  }

  async function handleEvent({ type, detail }: Event): Promise<void> {
    if (type === EventType.PRESS) handleTap(detail.notification);
  }

  notifee.onForegroundEvent(handleEvent);
  notifee.onBackgroundEvent(handleEvent);

  return handler => {
    handlers.add(handler);
    deliverPendingMessages();
    notifee
      .getInitialNotification()
      .then(initial => handleTap(initial?.notification))
      .catch((error: unknown) => console.warn('Cannot read the initial notification', error));
    return () => void handlers.delete(handler);
  };
}
