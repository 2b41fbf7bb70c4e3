import type { Firestore } from 'firebase-admin/firestore';
import { orderSchema, type Order } from '../../../contracts/orders';
import type { StoreOrder } from '../../../contracts/storeApi';
import { parseDocument } from '../platform/documents';
import type { ServerServices } from '../services/ServerServices';
import { notifyOrderStatuses } from './notifyOrderStatuses';

function toOrderDocument(storeOrder: StoreOrder, userId: string): Record<string, unknown> {
  const { number, lines, currency, subtotal, tax, total, shipping, checkoutId } = storeOrder;
  const statusHistory = storeOrder.statusHistory
    .map(({ status, occurredAt }) => ({ status, occurredAt: new Date(occurredAt) }))
    .sort((first, second) => first.occurredAt.getTime() - second.occurredAt.getTime());
  return {
    userId,
    number,
    lines,
    currency,
    subtotal,
    tax,
    total,
    shipping,
    checkoutId,
    statusHistory,
    status: statusHistory.at(-1)?.status,
    createdAt: new Date(storeOrder.createdAt),
    updatedAt: new Date(storeOrder.updatedAt),
  };
}

/** A store's clock can be coarse, so two changes can share an `updatedAt`. */
function isNewerThan(storeOrder: StoreOrder, stored: Order): boolean {
  const timeDifference = Date.parse(storeOrder.updatedAt) - stored.updatedAt;
  return timeDifference === 0
    ? storeOrder.statusHistory.length > stored.statusHistory.length
    : timeDifference > 0;
}

function writeOrder(firestore: Firestore, userId: string, storeOrder: StoreOrder): Promise<Order> {
  const reference = firestore.doc(`orders/${storeOrder.id}`);
  return firestore.runTransaction(async transaction => {
    const snapshot = await transaction.get(reference);
    const stored = snapshot.exists ? parseDocument(snapshot, orderSchema) : null;
    if (stored && !isNewerThan(storeOrder, stored)) {
      return stored;
    }
    const document = toOrderDocument(storeOrder, userId);
    transaction.set(reference, document);
    return orderSchema.parse({ ...document, id: storeOrder.id });
  });
}

/**
 * Copies `storeOrder` to `orders/{id}` unless a newer copy is stored, and records one notification
 * for each of its statuses. Returns the stored order. A repeated call completes an interrupted one.
 */
export async function saveStoreOrder(
  services: ServerServices,
  userId: string,
  storeOrder: StoreOrder,
): Promise<Order> {
  const order = await writeOrder(services.firestore, userId, storeOrder);
  await notifyOrderStatuses(services, order);
  return order;
}

/** A stored order keeps its user, so that it is still followed after their store link is revoked. */
async function findOrderUserId(
  firestore: Firestore,
  storeOrder: StoreOrder,
): Promise<string | undefined> {
  const stored = await firestore.doc(`orders/${storeOrder.id}`).get();
  if (stored.exists) {
    return stored.get('userId');
  }
  const users = await firestore
    .collection('users')
    .where('storeCustomerId', '==', storeOrder.customerId)
    .limit(1)
    .get();
  return users.docs[0]?.id;
}

/** Saves the order for its user. Does nothing when its customer is not a Weftline user. */
export async function saveCustomerOrder(
  services: ServerServices,
  storeOrder: StoreOrder,
): Promise<void> {
  const userId = await findOrderUserId(services.firestore, storeOrder);
  if (userId) {
    await saveStoreOrder(services, userId, storeOrder);
  }
}

/** Fetches the order's current state from the store and saves it. */
export async function syncOrder(services: ServerServices, orderId: string): Promise<void> {
  await saveCustomerOrder(services, await services.store.getOrder(orderId));
}
