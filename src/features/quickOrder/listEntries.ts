import type { CatalogItem } from '../../core/catalog/Catalog';
import { createItemMatcher } from '../../core/catalog/catalogSearch';

export interface ItemFilters {
  query: string;
  lengthIn: number | null;
}

export const NO_FILTERS: ItemFilters = { query: '', lengthIn: null };

/** A `header` names the shade or accessory of `item`, and precedes that group's `variant` rows. */
export interface ListEntry {
  type: 'header' | 'variant';
  item: CatalogItem;
}

/** Accessories have no length, so the length filter does not hide them. */
export function filterItems(items: CatalogItem[], { query, lengthIn }: ItemFilters): CatalogItem[] {
  const isQueryMatch = createItemMatcher(query);
  const isLengthMatch = ({ variant }: CatalogItem): boolean =>
    lengthIn === null || variant.lengthIn === null || variant.lengthIn === lengthIn;
  return items.filter(item => isLengthMatch(item) && isQueryMatch(item));
}

function compareLengths(first: CatalogItem, second: CatalogItem): number {
  return (first.variant.lengthIn ?? 0) - (second.variant.lengthIn ?? 0);
}

/** Groups `items` by product and shade, in order of first appearance, with the shortest first. */
export function createListEntries(items: CatalogItem[]): ListEntry[] {
  const groups = new Map<string, [CatalogItem, ...CatalogItem[]]>();
  for (const item of items) {
    const groupKey = `${item.product.id}/${item.variant.shadeCode}`;
    const group = groups.get(groupKey);
    if (group) {
      group.push(item);
    } else {
      groups.set(groupKey, [item]);
    }
  }
  return [...groups.values()].flatMap((group): ListEntry[] => [
    { type: 'header', item: group[0] },
    ...group.sort(compareLengths).map((item): ListEntry => ({ type: 'variant', item })),
  ]);
}

export function getEntryKey({ type, item }: ListEntry): string {
  return `${type}/${item.variant.id}`;
}

/** Returns the index of the first row with a stepper after `variantId`'s row, or -1. */
export function findNextEditableIndex(entries: ListEntry[], variantId: string): number {
  const currentIndex = entries.findIndex(
    ({ type, item }) => type === 'variant' && item.variant.id === variantId,
  );
  return entries.findIndex(
    ({ type, item }, index) => index > currentIndex && type === 'variant' && item.variant.available,
  );
}
