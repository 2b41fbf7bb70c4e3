import { MAX_LINE_COUNT, MAX_LINE_QUANTITY } from '../../../../contracts/lines';
import { getItemLabel, type Catalog, type CatalogItem } from '../../../core/catalog/Catalog';
import type { LineState } from '../../../stores/lineStore';
import type { OrderList, OrderListError } from './parseOrderList';

export interface Addition {
  item: CatalogItem;
  quantity: number;
  /** The quantity that the draft already has. */
  draftQuantity: number;
}

export interface OrderListPreview {
  additions: Addition[];
  /** In line order. */
  errors: OrderListError[];
  headings: OrderList['headings'];
}

/** Looks up each SKU, and reports each line that the catalog or the draft's limits rule out. */
export function previewOrderList(
  orderList: OrderList,
  catalog: Catalog,
  draftLines: LineState['lines'],
): OrderListPreview {
  const itemsBySku = new Map(
    [...catalog.itemsByVariantId.values()].map(item => [item.variant.sku.toUpperCase(), item]),
  );
  const additions: Addition[] = [];
  const errors = [...orderList.errors];
  let lineCount = draftLines.size;

  for (const { sku, quantity, lineNumbers } of orderList.lines) {
    const addError = (message: string): void => {
      errors.push(...lineNumbers.map(lineNumber => ({ lineNumber, message })));
    };
    const item = itemsBySku.get(sku);
    const draftQuantity = (item && draftLines.get(item.variant.id)?.quantity) ?? 0;
    if (!item) {
      addError(`${sku} isn’t in the catalog.`);
    } else if (!item.variant.available) {
      addError(`${getItemLabel(item)} is sold out.`);
    } else if (draftQuantity + quantity > MAX_LINE_QUANTITY) {
      addError(
        `Your Quick Order already has ${draftQuantity} of ${sku}. The most for one item is ${MAX_LINE_QUANTITY}.`,
      );
    } else if (draftQuantity === 0 && lineCount >= MAX_LINE_COUNT) {
      addError(`${sku} doesn’t fit. One order holds up to ${MAX_LINE_COUNT} items.`);
    } else {
      additions.push({ item, quantity, draftQuantity });
      lineCount += draftQuantity === 0 ? 1 : 0;
    }
  }
  errors.sort((first, second) => first.lineNumber - second.lineNumber);
  return { additions, errors, headings: orderList.headings };
}
