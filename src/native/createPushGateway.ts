import notifee, { AndroidImportance, AuthorizationStatus } from '@notifee/react-native';
import type { Firestore } from 'firebase/firestore';
import type { PushMessage } from '../../contracts/push';
import type { PushGateway } from '../core/services/PushGateway';
import { colors } from '../ui/tokens';
import { createTapSubscriber } from './createTapSubscriber';
import { subscribeToPushMessages } from './subscribeToPushMessages';

const CHANNEL = {
  id: 'updates',
  name: 'Order and account updates',
  importance: AndroidImportance.HIGH,
};

async function displayMessage({ id, userId, orderId, title, body }: PushMessage): Promise<void> {
  try {
    await notifee.displayNotification({
      id,
      title,
      body,
      // notifee rejects null values in `data`.
      data: orderId === null ? { userId } : { userId, orderId },
      android: {
        channelId: CHANNEL.id,
        smallIcon: 'ic_notification',
        color: colors.gold,
        // Without a press action, a tap does not open the app.
        pressAction: { id: 'default' },
      },
      ios: { sound: 'default' },
    });
  } catch (error) {
    console.warn('Cannot display the notification', error);
  }
}

/** Displays the user's `pushMessages` as local notifications while the app's process runs. */
export function createPushGateway(firestore: Firestore): PushGateway {
  // Incremented to cancel a `register` call that is still waiting for the permission dialog.
  let generation = 0;
  let unsubscribe: (() => void) | undefined;
  let displayQueue = Promise.resolve();

  function stopListening(): void {
    generation += 1;
    unsubscribe?.();
    unsubscribe = undefined;
  }

  return {
    onMessage: createTapSubscriber(),

    async register(userId) {
      stopListening();
      const registeredGeneration = generation;
      const { authorizationStatus } = await notifee.requestPermission();
      if (authorizationStatus < AuthorizationStatus.AUTHORIZED) return false;
      await notifee.createChannel(CHANNEL);

      if (registeredGeneration === generation) {
        unsubscribe = subscribeToPushMessages(firestore, userId, message => {
          displayQueue = displayQueue.then(async () => {
            if (registeredGeneration === generation) await displayMessage(message);
          });
        });
      }
      return true;
    },

    async unregister() {
      stopListening();
      // A notification that is being displayed would otherwise appear after the removal.
      await displayQueue;
      await notifee.cancelAllNotifications();
    },
  };
}
