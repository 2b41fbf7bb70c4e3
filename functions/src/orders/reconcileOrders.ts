import type { Timestamp } from 'firebase-admin/firestore';
import * as logger from 'firebase-functions/logger';
import { DAY_MS, MINUTE_MS } from '../../../contracts/durations';
import { storeOrderSchema, type StoreOrder } from '../../../contracts/storeApi';
import { consumeRateLimit } from '../platform/rateLimit';
import { requireProUser } from '../platform/users';
import type { ServerServices } from '../services/ServerServices';
import { saveCustomerOrder, syncOrder } from './syncOrder';

const RETRY_PERIOD_MS = 7 * DAY_MS;
const MAX_RETRY_COUNT_PER_RUN = 100;
const REFRESH_RATE_LIMIT = { action: 'refreshOrders', maxCount: 30, windowMs: 10 * MINUTE_MS };

function parseOrders(items: unknown[]): StoreOrder[] {
  const orders = items.flatMap(item => storeOrderSchema.safeParse(item).data ?? []);
  if (orders.length < items.length) {
    logger.warn(`Skipped ${items.length - orders.length} orders that fail storeOrderSchema`);
  }
  return orders;
}

async function saveOrQueueRetry(services: ServerServices, order: StoreOrder): Promise<void> {
  try {
    await saveCustomerOrder(services, order);
  } catch (error) {
    logger.error(`Saving order ${order.id} failed; queued for retry`, error);
    await services.firestore
      .doc(`orderSyncRetries/${order.id}`)
      .set({ attemptedAt: new Date(), expiresAt: new Date(Date.now() + RETRY_PERIOD_MS) });
  }
}

/**
 * Saves the orders that changed since the stored cursor: those of `account`, or else all. The cursor
 * advances after each page, so a run that times out is continued by the next.
 */
async function syncChangedOrders(
  services: ServerServices,
  account?: { userId: string; customerId: string },
): Promise<void> {
  const startTime = Date.now();
  const cursor = services.firestore.doc(`orderSyncCursors/${account?.userId ?? 'all'}`);
  const storedTime = (await cursor.get()).get('updatedSince') as Timestamp | undefined;
  const since = storedTime?.toDate() ?? new Date(0);
  for await (const items of services.store.listOrdersUpdatedSince(since, account?.customerId)) {
    const orders = parseOrders(items);
    for (const order of orders) {
      await saveOrQueueRetry(services, order);
    }
    const lastOrder = orders.at(-1);
    if (lastOrder) {
      // An `updatedAt` in the future would otherwise hide every change until that time.
      const updatedSince = new Date(Math.min(Date.parse(lastOrder.updatedAt), startTime));
      await cursor.set({ userId: account?.userId ?? null, updatedSince });
    }
  }
}

async function retryFailedOrders(services: ServerServices): Promise<void> {
  const retries = await services.firestore
    .collection('orderSyncRetries')
    .orderBy('attemptedAt')
    .limit(MAX_RETRY_COUNT_PER_RUN)
    .get();
  for (const { id, ref } of retries.docs) {
    try {
      await syncOrder(services, id);
      await ref.delete();
    } catch (error) {
      logger.error(`Retrying order ${id} failed`, error);
      await ref.update({ attemptedAt: new Date() });
    }
  }
}

/** Applies every order change whose webhook was lost or failed. */
export async function reconcileOrders(services: ServerServices): Promise<void> {
  await syncChangedOrders(services);
  await retryFailedOrders(services);
}

/** The first call also imports the orders placed before the account was linked. */
export async function refreshUserOrders(
  services: ServerServices,
  userId: string,
): Promise<Record<string, never>> {
  const { storeCustomerId } = await requireProUser(services.firestore, userId);
  await consumeRateLimit(services, { ...REFRESH_RATE_LIMIT, subject: userId });
  await syncChangedOrders(services, { userId, customerId: storeCustomerId });
  return {};
}
