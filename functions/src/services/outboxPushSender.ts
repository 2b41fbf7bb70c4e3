import { FieldValue, type Firestore } from 'firebase-admin/firestore';
import { DAY_MS } from '../../../contracts/durations';
import { createDocumentOnce } from '../platform/documents';
import type { PushSender } from './PushSender';

/** Writes each message to `pushMessages`, which the app listens to while it runs. */
export function createOutboxPushSender(firestore: Firestore): PushSender {
  return {
    async send(message) {
      await createDocumentOnce(firestore.doc(`pushMessages/${message.id}`), {
        ...message,
        createdAt: FieldValue.serverTimestamp(),
        // A Firestore TTL policy on this field deletes the document.
        expiresAt: new Date(Date.now() + DAY_MS),
      });
    },
  };
}
