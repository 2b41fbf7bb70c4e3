import { z } from 'zod';
import type { AccountScope } from '../../core/session/AccountScope';
import type { LineStore } from '../../stores/lineStore';

/** The list whose lines are checked out. `draft` is Quick Order. */
export const checkoutSourceSchema = z.enum(['bag', 'draft']);
export type CheckoutSource = z.infer<typeof checkoutSourceSchema>;

export const SOURCE_NAMES: Record<CheckoutSource, string> = {
  bag: 'your bag',
  draft: 'Quick Order',
};

export function getLineStore(scope: AccountScope, source: CheckoutSource): LineStore {
  return source === 'bag' ? scope.bagStore : scope.draftStore;
}
