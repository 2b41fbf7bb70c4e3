import { METHOD_LABELS, SHADE_FAMILY_LABELS } from '../../../contracts/catalog';
import { normalizeText } from '../search';
import type { CatalogItem } from './Catalog';

/** Built at an item's first search. An item lives as long as its catalog. */
const searchTextByItem = new WeakMap<CatalogItem, string>();
const searchTextByOwner = new WeakMap<object, string>();

/**
 * Surrounds each word with spaces, so that `includes` finds a prefix or a whole word. "K-tip" is
 * also spelled "k tip" and "ktip".
 */
function toSearchText(parts: (string | number | null | undefined)[]): string {
  const text = normalizeText(parts.filter(Boolean).join(' '));
  return ` ${text} ${text.replace(/[-/]/g, ' ')} ${text.replace(/-/g, '')} `;
}

function getCachedText<Key extends object>(
  cache: WeakMap<Key, string>,
  key: Key,
  build: () => string,
): string {
  let text = cache.get(key);
  if (text === undefined) {
    text = build();
    cache.set(key, text);
  }
  return text;
}

function getSearchText(item: CatalogItem): string {
  const { variant, product, shade } = item;
  return getCachedText(searchTextByItem, item, () => {
    const productText = getCachedText(searchTextByOwner, product, () =>
      toSearchText([
        product.title,
        product.method && METHOD_LABELS[product.method],
        product.shadeFamily && SHADE_FAMILY_LABELS[product.shadeFamily],
      ]),
    );
    const shadeText = shade
      ? getCachedText(searchTextByOwner, shade, () => toSearchText([shade.name, shade.code]))
      : '';
    const optionText = variant.optionName ? toSearchText([variant.optionName]) : '';
    return `${productText}${shadeText}${optionText} ${variant.sku.toLowerCase()} ${variant.lengthIn ?? ''} `;
  });
}

function createTermMatcher(term: string): (item: CatalogItem) => boolean {
  if (term.startsWith('#')) {
    const code = term.slice(1);
    return ({ variant }) => code === '' || variant.shadeCode?.toLowerCase() === code;
  }
  const lengthIn = /^(\d\d)(?:["″”]|''|in|inch|inches)$/.exec(term)?.[1];
  if (lengthIn) {
    return ({ variant }) => variant.lengthIn === Number(lengthIn);
  }
  // A one-digit number is a whole shade code: "2" must not find every 20 to 28 inch length.
  const pattern = /^\d$/.test(term) ? ` ${term} ` : ` ${term}`;
  return item => getSearchText(item).includes(pattern);
}

/**
 * Returns a test for items that match every word of `query`. A word starts a name, method, family,
 * shade code, length or SKU. `#613` is exactly that shade code, and `22"` exactly that length.
 */
export function createItemMatcher(query: string): (item: CatalogItem) => boolean {
  const terms = normalizeText(query)
    .replace(/#\s+/g, '#')
    .replace(/(\d)\s+(inch(es)?|in)\b/g, '$1in')
    .split(/[\s,]+/);
  const matchers = terms.filter(Boolean).map(createTermMatcher);
  return item => matchers.every(isMatch => isMatch(item));
}
