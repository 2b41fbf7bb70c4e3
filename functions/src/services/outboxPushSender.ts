import { addDays } from 'date-fns';
import { FieldValue, type Firestore } from 'firebase-admin/firestore';
import type { PushSender } from './PushSender';

/** Writes each message to `pushMessages`, which the app listens to while it runs. */
export function createOutboxPushSender(firestore: Firestore): PushSender {
  return {
    async send(message) {
      const reference = firestore.collection('pushMessages').doc(message.id);
      await firestore.runTransaction(async transaction => {
        if ((await transaction.get(reference)).exists) {
          return;
        }
        transaction.create(reference, {
          ...message,
          createdAt: FieldValue.serverTimestamp(),
          // A Firestore TTL policy on this field deletes the document.
          expiresAt: addDays(new Date(), 1),
        });
      });
    },
  };
}
