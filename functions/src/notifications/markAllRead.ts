import { drainQuery } from '../platform/queries';
import type { ServerServices } from '../services/ServerServices';

/** Works newest first, so that the notifications on screen change with the first batch. */
export async function markAllRead(
  { firestore }: ServerServices,
  userId: string,
  { maxCreatedAt }: { maxCreatedAt: number },
): Promise<Record<string, never>> {
  const unreadQuery = firestore
    .collection('notifications')
    .where('userId', '==', userId)
    .where('read', '==', false)
    .where('createdAt', '<=', new Date(maxCreatedAt))
    .orderBy('createdAt', 'desc');
  await drainQuery(unreadQuery, (batch, reference) => batch.update(reference, { read: true }));
  return {};
}
