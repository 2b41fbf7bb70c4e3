import type { Method, Product, ShadeFamily, Variant } from '../../../contracts/catalog';
import type { Catalog } from '../../core/catalog/Catalog';
import { createItemMatcher } from '../../core/catalog/catalogSearch';

/** `null` leaves a filter off. */
export interface CatalogFilters {
  category: Product['category'] | null;
  method: Method | null;
  lengthIn: number | null;
  shadeFamily: ShadeFamily | null;
}

export const NO_FILTERS: CatalogFilters = {
  category: null,
  method: null,
  lengthIn: null,
  shadeFamily: null,
};

export interface ProductMatch {
  product: Product;
  /** The variants that match the search, in the product's order. */
  variants: Variant[];
}

export function searchProducts(catalog: Catalog, query: string): ProductMatch[] {
  if (query.trim() === '') {
    return catalog.products.map(product => ({ product, variants: product.variants }));
  }
  const isMatch = createItemMatcher(query);
  const isVariantMatch = (variant: Variant): boolean => {
    const item = catalog.itemsByVariantId.get(variant.id);
    return item !== undefined && isMatch(item);
  };
  return catalog.products
    .map(product => ({ product, variants: product.variants.filter(isVariantMatch) }))
    .filter(({ variants }) => variants.length > 0);
}

export function filterProducts(matches: ProductMatch[], filters: CatalogFilters): ProductMatch[] {
  const { category, method, lengthIn, shadeFamily } = filters;
  return matches.filter(
    ({ product, variants }) =>
      (category === null || product.category === category) &&
      (method === null || product.method === method) &&
      (shadeFamily === null || product.shadeFamily === shadeFamily) &&
      (lengthIn === null || variants.some(variant => variant.lengthIn === lengthIn)),
  );
}
