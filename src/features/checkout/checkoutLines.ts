import type { CheckoutLine, LineChange } from '../../../contracts/checkout';
import type { PriceList } from '../../../contracts/prices';
import { createPricesQuery } from '../../core/prices/pricesQuery';
import type { AccountScope } from '../../core/session/AccountScope';
import { getLineStore, type CheckoutSource } from './checkoutSource';

/** Reads the cache without a refetch: these are the prices that the user saw. */
function getCachedProPrices(scope: AccountScope): PriceList | null {
  const { queryKey } = createPricesQuery(scope, 'pro');
  const priceList = scope.queryClient.getQueryData<PriceList>(queryKey);
  return priceList?.tier === 'wholesale' ? priceList : null;
}

export function listCheckoutLines(scope: AccountScope, source: CheckoutSource): CheckoutLine[] {
  const priceList = getCachedProPrices(scope);
  const { lines } = getLineStore(scope, source).getState();
  return [...lines.values()].map(({ variantId, quantity }) => ({
    variantId,
    quantity,
    expectedUnitAmount: priceList?.amounts[variantId] ?? null,
  }));
}

/** Reduces short lines to the available quantity, and puts the new prices in the cache. */
export function acceptChanges(
  scope: AccountScope,
  source: CheckoutSource,
  changes: readonly LineChange[],
): void {
  const { lines, setQuantity } = getLineStore(scope, source).getState();
  const newAmounts: PriceList['amounts'] = {};
  for (const change of changes) {
    const line = lines.get(change.variantId);
    if (change.kind === 'price') {
      newAmounts[change.variantId] = change.unitAmount;
    } else if (line) {
      setQuantity({ ...line, quantity: Math.min(line.quantity, change.availableQuantity) });
    }
  }
  const priceList = getCachedProPrices(scope);
  if (priceList) {
    scope.queryClient.setQueryData(createPricesQuery(scope, 'pro').queryKey, {
      ...priceList,
      amounts: { ...priceList.amounts, ...newAmounts },
    });
  }
}
