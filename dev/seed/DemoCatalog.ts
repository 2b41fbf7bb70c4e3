import type { Product, Shade } from '../../contracts/catalog';

/** What the dev store sells. */
export interface DemoCatalog {
  products: Product[];
  shades: Shade[];
  /** USD cents by variant ID. */
  wholesaleAmounts: Record<string, number>;
  retailAmounts: Record<string, number>;
  /** Shipping weight of one pack by product ID. */
  packWeightGrams: Record<string, number>;
}
