import { orderSchema, type Order } from '../../../contracts/orders';
import type { StoreOrder } from '../../../contracts/storeApi';
import { parseDocument } from '../platform/documents';
import type { ServerServices } from '../services/ServerServices';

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

/** Copies `storeOrder` to `orders/{id}` unless a newer copy is stored. Returns the stored order. */
export async function saveStoreOrder(
  { firestore }: ServerServices,
  userId: string,
  storeOrder: StoreOrder,
): Promise<Order> {
  const reference = firestore.doc(`orders/${storeOrder.id}`);
  return firestore.runTransaction(async transaction => {
    const snapshot = await transaction.get(reference);
    const stored = snapshot.exists ? parseDocument(snapshot, orderSchema) : null;
    if (stored && stored.updatedAt > Date.parse(storeOrder.updatedAt)) {
      return stored;
    }
    const document = toOrderDocument(storeOrder, userId);
    transaction.set(reference, document);
    return orderSchema.parse({ ...document, id: storeOrder.id });
  });
}

/** Fetches the order from the store and saves it for the user who is linked to its customer. */
export async function syncOrder(services: ServerServices, orderId: string): Promise<void> {
  const storeOrder = await services.store.getOrder(orderId);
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
