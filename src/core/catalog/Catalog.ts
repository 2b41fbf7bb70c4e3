import {
  METHOD_LABELS,
  SHADE_FAMILIES,
  SHADE_FAMILY_LABELS,
  type Product,
  type ProductDocument,
  type Shade,
  type ShadeDocument,
  type Variant,
} from '../../../contracts/catalog';
import type { LabeledLine } from '../../../contracts/lines';

const LOW_STOCK_COUNT = 10;

/** A variant with its product and shade. */
export interface CatalogItem {
  variant: Variant;
  product: Product;
  shade: Shade | null;
}

export interface Catalog {
  /** In `sortIndex` order. */
  products: ProductDocument[];
  /** By family, then by name. */
  shades: ShadeDocument[];
  /** Every length on sale, shortest first. */
  lengths: number[];
  productsById: ReadonlyMap<string, Product>;
  shadesByCode: ReadonlyMap<string, Shade>;
  itemsByVariantId: ReadonlyMap<string, CatalogItem>;
}

function compareShades(first: Shade, second: Shade): number {
  const familyOrder = SHADE_FAMILIES.indexOf(first.family) - SHADE_FAMILIES.indexOf(second.family);
  return familyOrder || (first.name < second.name ? -1 : 1);
}

export function buildCatalog(products: ProductDocument[], shades: ShadeDocument[]): Catalog {
  const sortedProducts = [...products].sort((first, second) => first.sortIndex - second.sortIndex);
  const shadesByCode = new Map(shades.map(shade => [shade.code, shade]));
  const itemsByVariantId = new Map<string, CatalogItem>();
  for (const product of sortedProducts) {
    for (const variant of product.variants) {
      const shade = shadesByCode.get(variant.shadeCode ?? '') ?? null;
      itemsByVariantId.set(variant.id, { variant, product, shade });
    }
  }
  return {
    products: sortedProducts,
    shades: [...shades].sort(compareShades),
    lengths: listLengths(products.flatMap(product => product.variants)),
    productsById: new Map(products.map(product => [product.id, product])),
    shadesByCode,
    itemsByVariantId,
  };
}

export function formatLength(lengthIn: number): string {
  return `${lengthIn}″`;
}

/** Returns "Honey Melt · 22″", or an accessory's title. */
export function getItemTitle({ variant, product, shade }: CatalogItem): string {
  const name = shade?.name ?? variant.shadeCode ?? product.title;
  return variant.lengthIn ? `${name} · ${formatLength(variant.lengthIn)}` : name;
}

/** Returns "Volume weft", or an accessory's option. */
export function getItemOptions({ variant, product }: CatalogItem): string {
  return product.method
    ? METHOD_LABELS[product.method]
    : (variant.optionName ?? product.packDescription);
}

/** Returns "Honey Melt · 22″ · Volume weft". */
export function getItemLabel(item: CatalogItem): string {
  return [getItemTitle(item), getItemOptions(item)].filter(Boolean).join(' · ');
}

export function getItemImageUrl({ product, shade }: CatalogItem): string | undefined {
  return shade?.swatchUrl ?? product.images[0]?.url;
}

export function createLine(item: CatalogItem, quantity: number): LabeledLine {
  return { variantId: item.variant.id, quantity, label: getItemLabel(item) };
}

export interface StockStatus {
  label: string;
  color: 'success' | 'warning' | 'textSecondary';
}

export function getStockStatus({ available, stockCount }: Variant): StockStatus {
  if (!available) {
    return { label: 'Sold out', color: 'textSecondary' };
  }
  if (stockCount !== null && stockCount > 0 && stockCount <= LOW_STOCK_COUNT) {
    return { label: `Only ${stockCount} left`, color: 'warning' };
  }
  return { label: 'In stock', color: 'success' };
}

/** Returns the distinct lengths of `variants`, shortest first. */
export function listLengths(variants: readonly Variant[]): number[] {
  const lengths = new Set(variants.flatMap(variant => variant.lengthIn ?? []));
  return [...lengths].sort((first, second) => first - second);
}

/** Returns "B4/27 · Balayage". */
export function describeShade(shade: Shade): string {
  return `${shade.code} · ${SHADE_FAMILY_LABELS[shade.family]}`;
}
