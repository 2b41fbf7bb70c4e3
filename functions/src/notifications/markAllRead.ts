import type { ServerServices } from '../services/ServerServices';

const BATCH_SIZE = 500;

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
    .orderBy('createdAt', 'desc')
    .select()
    .limit(BATCH_SIZE);
  let page = await unreadQuery.get();
  while (!page.empty) {
    const batch = firestore.batch();
    page.forEach(notification => batch.update(notification.ref, { read: true }));
    await batch.commit();
    page = await unreadQuery.get();
  }
  return {};
}
