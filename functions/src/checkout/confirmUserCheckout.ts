import type { CheckoutState } from '../../../contracts/checkout';
import { commonErrors } from '../../../contracts/errors';
import type { StoreCheckout } from '../../../contracts/storeApi';
import { saveStoreOrder } from '../orders/syncOrder';
import type { ServerServices } from '../services/ServerServices';
import { findUserCheckout } from './userCheckouts';

/** Returns the state that the app sees. The order of a completed checkout is saved first. */
export async function resolveCheckoutState(
  services: ServerServices,
  userId: string,
  { id, url, status, orderId }: StoreCheckout,
): Promise<CheckoutState> {
  if (status === 'open') {
    return { status, checkoutId: id, url };
  }
  if (status === 'expired') {
    return { status };
  }
  if (orderId === null) {
    throw commonErrors.create('store_unavailable', `Completed checkout ${id} has orderId=null`);
  }
  const storeOrder = await services.store.getOrder(orderId);
  return { status, order: await saveStoreOrder(services, userId, storeOrder) };
}

/** Needs no Pro Access, so that a paid order is confirmed even after access has ended. */
export async function confirmUserCheckout(
  services: ServerServices,
  userId: string,
  { checkoutId }: { checkoutId: string },
): Promise<CheckoutState> {
  const checkout = await findUserCheckout(services, userId, checkoutId);
  return checkout ? resolveCheckoutState(services, userId, checkout) : { status: 'expired' };
}
