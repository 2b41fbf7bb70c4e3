import { commonErrors } from '../../../contracts/errors';
import type { PriceList } from '../../../contracts/prices';
import { hasProAccess } from '../../../contracts/users';
import { getUser } from '../platform/users';
import type { ServerServices } from '../services/ServerServices';

/** Returns the user's own prices when approved and linked, and retail prices otherwise. */
export async function getAccountPrices(
  services: ServerServices,
  userId: string,
): Promise<PriceList> {
  const user = await getUser(services.firestore, userId);
  const customerId = hasProAccess(user) ? user.storeCustomerId : null;
  const priceList = await services.store.getPrices(customerId);
  if (customerId === null && priceList.tier !== 'retail') {
    throw commonErrors.create(
      'store_unavailable',
      `getPrices(null) returned tier=${priceList.tier}`,
    );
  }
  return priceList;
}
