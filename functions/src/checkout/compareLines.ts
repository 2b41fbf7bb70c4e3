import type { CheckoutLine, LineChange } from '../../../contracts/checkout';
import type { Line } from '../../../contracts/lines';
import type { StoreCheckout } from '../../../contracts/storeApi';

/** True when `checkout` holds exactly the variants and quantities of `lines`, in any order. */
export function hasSameLines(checkout: StoreCheckout, lines: readonly Line[]): boolean {
  const quantities = new Map(checkout.lines.map(line => [line.variantId, line.quantity]));
  return (
    checkout.lines.length === lines.length &&
    lines.every(line => quantities.get(line.variantId) === line.quantity)
  );
}

export function findPriceChanges(
  checkout: StoreCheckout,
  lines: readonly CheckoutLine[],
): LineChange[] {
  const expectedAmounts = new Map(lines.map(line => [line.variantId, line.expectedUnitAmount]));
  return checkout.lines.flatMap(({ variantId, unitAmount }) => {
    const expectedUnitAmount = expectedAmounts.get(variantId) ?? unitAmount;
    return expectedUnitAmount === unitAmount
      ? []
      : [{ kind: 'price', variantId, expectedUnitAmount, unitAmount, currency: checkout.currency }];
  });
}
