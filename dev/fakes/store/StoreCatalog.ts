import {
  METHOD_LABELS,
  productSchema,
  shadeSchema,
  type Product,
  type Shade,
  type Variant,
} from '../../../contracts/catalog';
import type { Line } from '../../../contracts/lines';
import type { OrderLine } from '../../../contracts/orders';
import type { PriceTier } from '../../../contracts/prices';
import type { DemoCatalog } from '../../seed/DemoCatalog';
import { getRecord } from './records';

const DEFAULT_PACK_WEIGHT_GRAMS = 100;
const DEFAULT_RETAIL_MARKUP = 2;

interface Listing {
  product: Product;
  variant: Variant;
}

/** Products and shades as the API serves them. A malformed product is served but not sold. */
export class StoreCatalog {
  readonly rawProducts = new Map<string, unknown>();
  readonly rawShades = new Map<string, unknown>();
  readonly products = new Map<string, Product>();
  private readonly shades = new Map<string, Shade>();
  private readonly listings = new Map<string, Listing>();
  private amounts: Record<PriceTier, Record<string, number>> = { retail: {}, wholesale: {} };
  private packWeightGrams: Record<string, number> = {};

  constructor(
    catalog: DemoCatalog,
    private readonly onChange: () => void,
  ) {
    this.loadCatalog(catalog);
  }

  replaceCatalog(catalog: DemoCatalog): void {
    [this.rawProducts, this.rawShades, this.products, this.shades, this.listings].forEach(map =>
      map.clear(),
    );
    this.loadCatalog(catalog);
    this.onChange();
  }

  putProduct(productId: string, rawProduct: unknown, wholesaleAmount: number): void {
    this.removeProduct(productId);
    const { data: product } = productSchema.safeParse(rawProduct);
    if (!product) {
      this.rawProducts.set(productId, rawProduct);
      return;
    }
    this.indexProduct(productId, product);
    for (const variant of product.variants) {
      this.amounts.wholesale[variant.id] ??= wholesaleAmount;
      this.amounts.retail[variant.id] ??= wholesaleAmount * DEFAULT_RETAIL_MARKUP;
    }
  }

  removeProduct(productId: string): void {
    this.products.get(productId)?.variants.forEach(variant => this.listings.delete(variant.id));
    this.products.delete(productId);
    this.rawProducts.delete(productId);
    this.onChange();
  }

  putShade(shadeId: string, rawShade: unknown): void {
    this.removeShade(shadeId);
    this.indexShade(shadeId, rawShade);
  }

  removeShade(shadeId: string): void {
    this.shades.delete(shadeId);
    this.rawShades.delete(shadeId);
    this.onChange();
  }

  getListing(variantId: string): Listing {
    return getRecord(this.listings, variantId, 'variant');
  }

  /** Returns `null` for a variant that the store does not sell. */
  getListAmount(variantId: string, tier: PriceTier): number | null {
    return this.listings.has(variantId) ? (this.amounts[tier][variantId] ?? null) : null;
  }

  setWholesaleAmount(variantId: string, amount: number): void {
    this.amounts.wholesale[variantId] = amount;
  }

  /** Returns `null` for unlimited stock. */
  getStockCount(variantId: string): number | null {
    const { variant } = this.getListing(variantId);
    return variant.available ? variant.stockCount : 0;
  }

  setStockCount(variantId: string, stockCount: number | null): void {
    Object.assign(this.getListing(variantId).variant, { stockCount, available: stockCount !== 0 });
    this.onChange();
  }

  getWeightGrams(lines: Line[]): number {
    return lines.reduce((sum, { variantId, quantity }) => {
      const { product } = this.getListing(variantId);
      return sum + quantity * (this.packWeightGrams[product.id] ?? DEFAULT_PACK_WEIGHT_GRAMS);
    }, 0);
  }

  describeVariant(variantId: string): Pick<OrderLine, 'title' | 'options' | 'imageUrl'> {
    const { product, variant } = this.getListing(variantId);
    const shade = [...this.shades.values()].find(candidate => candidate.code === variant.shadeCode);
    const name = shade?.name ?? product.title;
    return {
      title: variant.lengthIn === null ? name : `${name} · ${variant.lengthIn}″`,
      options: product.method ? METHOD_LABELS[product.method] : (variant.optionName ?? ''),
      imageUrl: shade?.swatchUrl ?? product.images[0]?.url ?? null,
    };
  }

  private loadCatalog(catalog: DemoCatalog): void {
    const copy = structuredClone(catalog);
    copy.products.forEach(product => this.indexProduct(product.id, product));
    copy.shades.forEach(shade => this.indexShade(shade.id, shade));
    this.amounts = { retail: copy.retailAmounts, wholesale: copy.wholesaleAmounts };
    this.packWeightGrams = copy.packWeightGrams;
  }

  private indexShade(shadeId: string, rawShade: unknown): void {
    this.rawShades.set(shadeId, rawShade);
    const { data: shade } = shadeSchema.safeParse(rawShade);
    if (shade) {
      this.shades.set(shadeId, shade);
    }
  }

  private indexProduct(productId: string, product: Product): void {
    this.rawProducts.set(productId, product);
    this.products.set(productId, product);
    product.variants.forEach(variant => this.listings.set(variant.id, { product, variant }));
  }
}
