import type { Firestore } from 'firebase-admin/firestore';
import * as logger from 'firebase-functions/logger';
import type { NewNotification, Notification } from '../../../contracts/notifications';
import { createDocumentOnce } from '../platform/documents';
import { getUser } from '../platform/users';
import type { ServerServices } from '../services/ServerServices';

/** Adds the notification to the history. Returns false when its `id` is already recorded. */
export function recordNotification(
  firestore: Firestore,
  { id, createdAt, ...content }: Notification,
): Promise<boolean> {
  return createDocumentOnce(firestore.doc(`notifications/${id}`), {
    ...content,
    createdAt: new Date(createdAt),
  });
}

/**
 * Records the notification and, when the user opted in, pushes it. Safe to call again: a second
 * call with the same `id` does nothing.
 */
export async function notifyUser(
  { firestore, pushSender }: ServerServices,
  notification: NewNotification,
): Promise<void> {
  const { id, userId, orderId, title, body } = notification;
  const user = await getUser(firestore, userId);
  const isNew = await recordNotification(firestore, { ...notification, read: false });
  if (isNew && user.pushOptIn) {
    await pushSender
      .send({ id, userId, orderId, title, body })
      .catch((error: unknown) => logger.warn(`Push for notification ${id} failed`, error));
  }
}
