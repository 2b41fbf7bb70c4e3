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
    ...{ userId, number, lines, currency, subtotal, tax, total, shipping, checkoutId },
    statusHistory,
    status: statusHistory.at(-1)?.status,
    createdAt: new Date(storeOrder.createdAt),
    updatedAt: new Date(storeOrder.updatedAt),
  };
}

function writeOrder(firestore: Firestore, userId: string, storeOrder: StoreOrder): Promise<Order> {
  const reference = firestore.doc(`orders/${storeOrder.id}`);
  return firestore.runTransaction(async transaction => {
    const snapshot = await transaction.get(reference);
    const stored = snapshot.exists ? parseDocument(snapshot, orderSchema) : null;
    if (stored && stored.updatedAt >= Date.parse(storeOrder.updatedAt)) {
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

/** Saves the order for the user who is linked to its customer. Does nothing without such a user. */
export async function saveCustomerOrder(
  services: ServerServices,
  storeOrder: StoreOrder,
): Promise<void> {
  const owners = await services.firestore
    .collection('users')
    .where('storeCustomerId', '==', storeOrder.customerId)
    .limit(1)
    .get();
  const [owner] = owners.docs;
  if (owner) {
    await saveStoreOrder(services, owner.id, storeOrder);
  }
}

/** Fetches the order's current state from the store and saves it. */
export async function syncOrder(services: ServerServices, orderId: string): Promise<void> {
  await saveCustomerOrder(services, await services.store.getOrder(orderId));
}
