import { createDevServices } from '../../dev/functions/createDevServices';
import { placePastOrder } from '../../dev/seed/seedOrders';
import { firestore, listStockedVariants, listUserDocuments, storeControl } from './backend';
import { HOUR_MS } from '../../contracts/durations';
import type { LabeledLine, Line } from '../../contracts/lines';
import type { OrderStatus } from '../../contracts/orders';
import type { ProUser, User } from '../../contracts/users';

const BATCH_SIZE = 500;

const services = createDevServices();

export function createLines(count: number, quantity = 2) {
  return listStockedVariants(count).map(variant => ({ variantId: variant.id, quantity }));
}

/** Places an order in the store. It reaches the app only through a webhook or a sync. */
export function placeSiteOrder(user: ProUser) {
  return storeControl.placeOrder({ customerId: user.storeCustomerId, lines: createLines(2) });
}

/** Places an order in the store and saves it, with its notifications. */
export function createOrder(
  user: User,
  options: { lines?: Line[]; status?: OrderStatus; ageDays?: number } = {},
) {
  const { lines = createLines(2), status = 'confirmed' } = options;
  const ageDays = options.ageDays ?? (status === 'confirmed' ? 0 : 10);
  return placePastOrder(services, user, { lines, status, ageDays });
}

export function createTemplate(user: User, name: string, lines: Line[] | LabeledLine[]) {
  return firestore.collection('templates').add({
    userId: user.id,
    name,
    lines: lines.map(line => ({ label: `Item ${line.variantId}`, ...line })),
    sourceOrderId: null,
    updatedAt: new Date(),
  });
}

export async function addDocuments(
  collectionName: string,
  count: number,
  buildDocument: (index: number) => object,
) {
  for (let start = 0; start < count; start += BATCH_SIZE) {
    const batch = firestore.batch();
    for (let index = start; index < Math.min(start + BATCH_SIZE, count); index += 1) {
      batch.set(firestore.collection(collectionName).doc(), buildDocument(index));
    }
    await batch.commit();
  }
}

/** Writes `count` unread notifications, an hour apart. "Update 1" is the newest. */
export async function createNotifications(user: User, count: number) {
  const now = Date.now();
  await addDocuments('notifications', count, index => ({
    userId: user.id,
    kind: 'pro_update',
    orderId: null,
    title: `Update ${index + 1}`,
    body: 'Open it to see what changed.',
    read: false,
    createdAt: new Date(now - index * HOUR_MS),
  }));
}

/** Returns the kinds of the user's notifications, oldest first. */
export async function listNotificationKinds(user: User) {
  const notifications = await listUserDocuments('notifications', user.id);
  return notifications
    .sort((first, second) => first.createdAt.toMillis() - second.createdAt.toMillis())
    .map(notification => notification.kind);
}

export function optInToPush(user: User) {
  return firestore.doc(`users/${user.id}`).update({ pushOptIn: true });
}
