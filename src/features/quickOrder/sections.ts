import { METHOD_LABELS, METHODS, type Method } from '../../../contracts/catalog';
import type { Catalog, CatalogItem } from '../../core/catalog/Catalog';

/** A tab of Quick Order. */
export type Section = Method | 'accessories';

export const SECTION_LABELS: Record<Section, string> = {
  ...METHOD_LABELS,
  accessories: 'Accessories',
};

const SECTIONS: Section[] = [...METHODS, 'accessories'];

export function getSection({ product }: Pick<CatalogItem, 'product'>): Section {
  return product.method ?? 'accessories';
}

/** Returns the sections that have products, in tab order. */
export function listSections(catalog: Catalog): Section[] {
  const stockedSections = new Set(catalog.products.map(product => getSection({ product })));
  return SECTIONS.filter(section => stockedSections.has(section));
}

export function listItems(catalog: Catalog, variantIds: readonly string[]): CatalogItem[] {
  return variantIds.flatMap(variantId => catalog.itemsByVariantId.get(variantId) ?? []);
}

export function listSectionItems(catalog: Catalog, section: Section): CatalogItem[] {
  const products = catalog.products.filter(product => getSection({ product }) === section);
  return listItems(
    catalog,
    products.flatMap(product => product.variants.map(variant => variant.id)),
  );
}
