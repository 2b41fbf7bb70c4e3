import type { Product, Variant } from '../../../contracts/catalog';

export interface VariantDraft extends Omit<Variant, 'id' | 'available'> {
  wholesaleDollars: number;
}

/** A product before it has IDs, a position and absolute image URLs. */
export interface ProductDraft extends Omit<Product, 'id' | 'sortIndex' | 'images' | 'variants'> {
  packWeightGrams: number;
  images: { path: string; shadeCode: string | null }[];
  variants: VariantDraft[];
}
