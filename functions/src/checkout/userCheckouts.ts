import { DAY_MS } from '../../../contracts/durations';
import type { StoreCheckout } from '../../../contracts/storeApi';
import { createDocumentOnce } from '../platform/documents';
import { ignoreNotFound } from '../platform/errors';
import type { ServerServices } from '../services/ServerServices';

/** How long a phone that was closed during payment can still confirm its checkout. */
const RETENTION_MS = 365 * DAY_MS;

/** Writes `checkouts/{id}`, because a store checkout does not name its customer. */
export async function recordCheckoutOwner(
  { firestore }: ServerServices,
  userId: string,
  checkoutId: string,
): Promise<void> {
  await createDocumentOnce(firestore.doc(`checkouts/${checkoutId}`), {
    userId,
    createdAt: new Date(),
    expiresAt: new Date(Date.now() + RETENTION_MS),
  });
}

/** Returns `null` when the checkout is another user's, or the store no longer has it. */
export async function findUserCheckout(
  { firestore, store }: ServerServices,
  userId: string,
  checkoutId: string,
): Promise<StoreCheckout | null> {
  const record = await firestore.doc(`checkouts/${checkoutId}`).get();
  if (record.get('userId') !== userId) {
    return null;
  }
  return store.getCheckout(checkoutId).catch(ignoreNotFound);
}
