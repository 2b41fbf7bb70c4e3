import { useQuery, type UseQueryResult } from '@tanstack/react-query';
import { formatMoney } from '../../../contracts/format';
import type { Line } from '../../../contracts/lines';
import type { PriceList } from '../../../contracts/prices';
import { useAccess, useAccount } from '../session/sessionHooks';
import { createPricesQuery } from './pricesQuery';

export const GUEST_PRICE_LABEL = 'Pro price after approval';

/** The account's prices. A guest has none. Call it once in a screen and pass `data` down. */
export function usePrices(): UseQueryResult<PriceList> {
  return useQuery(createPricesQuery(useAccount(), useAccess()));
}

/** Returns the formatted price of `quantity` packs, or `null` when the variant has no price. */
export function formatPrice(
  priceList: PriceList | undefined,
  variantId: string,
  quantity = 1,
): string | null {
  const amount = priceList?.amounts[variantId];
  return priceList && amount !== undefined
    ? formatMoney(amount * quantity, priceList.currency)
    : null;
}

/** Returns the formatted sum of `lines`, or `null` when any of them has no price. */
export function formatSubtotal(
  priceList: PriceList | undefined,
  lines: Iterable<Line>,
): string | null {
  if (!priceList) {
    return null;
  }
  let subtotal = 0;
  for (const { variantId, quantity } of lines) {
    const amount = priceList.amounts[variantId];
    if (amount === undefined) {
      return null;
    }
    subtotal += amount * quantity;
  }
  return formatMoney(subtotal, priceList.currency);
}
