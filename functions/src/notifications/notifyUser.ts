import * as logger from 'firebase-functions/logger';
import type { Notification } from '../../../contracts/notifications';
import { createDocumentOnce } from '../platform/documents';
import { getUser } from '../platform/users';
import type { ServerServices } from '../services/ServerServices';

/**
 * Records the notification and, when the user opted in, pushes it. Safe to call again: a second
 * call with the same `id` does nothing.
 */
export async function notifyUser(
  { firestore, pushSender }: ServerServices,
  { id, createdAt, ...content }: Omit<Notification, 'read'>,
): Promise<void> {
  const user = await getUser(firestore, content.userId);
  const isNew = await createDocumentOnce(firestore.doc(`notifications/${id}`), {
    ...content,
    read: false,
    createdAt: new Date(createdAt),
  });
  if (isNew && user.pushOptIn) {
    const { userId, orderId, title, body } = content;
    await pushSender
      .send({ id, userId, orderId, title, body })
      .catch((error: unknown) => logger.warn(`Push for notification ${id} failed`, error));
  }
}
