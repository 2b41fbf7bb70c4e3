import type { LabeledLine } from '../../../contracts/lines';
import type { Order } from '../../../contracts/orders';

/** A site order can exceed the bag's limits on quantity and line count. `mergeLines` applies them. */
export function listOrderLines({ lines }: Order): LabeledLine[] {
  return lines.map(({ variantId, quantity, title, options }) => ({
    variantId,
    quantity,
    label: [title, options].filter(Boolean).join(' · '),
  }));
}
