import { z } from 'zod';
import { httpUrlSchema, idSchema } from './common';

export const METHODS = [
  'volume_weft',
  'thin_weft',
  'tape_weft',
  'tape_in',
  'k_tip',
  'bulk',
  'clip_in',
] as const;
export type Method = (typeof METHODS)[number];

export const METHOD_LABELS: Record<Method, string> = {
  volume_weft: 'Volume weft',
  thin_weft: 'Thin weft',
  tape_weft: 'Tape weft',
  tape_in: 'Tape-in',
  k_tip: 'K-tip',
  bulk: 'Bulk',
  clip_in: 'Clip-in',
};

export const SHADE_FAMILIES = [
  'solid',
  'balayage',
  'bronde',
  'highlights',
  'superblend',
  'rooted',
  'fantasy',
] as const;
export type ShadeFamily = (typeof SHADE_FAMILIES)[number];

export const SHADE_FAMILY_LABELS: Record<ShadeFamily, string> = {
  solid: 'Solid',
  balayage: 'Balayage',
  bronde: 'Bronde',
  highlights: 'Highlights',
  superblend: 'Superblend',
  rooted: 'Rooted',
  fantasy: 'Fantasy',
};

export const shadeCodeSchema = z.string().min(1).max(24);

export const shadeSchema = z.object({
  id: idSchema,
  code: shadeCodeSchema,
  name: z.string().min(1).max(80),
  family: z.enum(SHADE_FAMILIES),
  swatchUrl: httpUrlSchema,
  referencePhotoUrls: z.array(httpUrlSchema).max(12),
});
export type Shade = z.infer<typeof shadeSchema>;

/** Has no price: the catalog is public, and prices belong to an account. */
const variantSchema = z.object({
  id: idSchema,
  sku: z.string().min(1).max(64),
  lengthIn: z.int().min(18).max(28).nullable(),
  shadeCode: shadeCodeSchema.nullable(),
  /** Distinguishes the variants of an accessory, for example "Dark brown". */
  optionName: z.string().min(1).max(80).nullable(),
  available: z.boolean(),
  /** `null` when the store does not publish a count. */
  stockCount: z.int().nonnegative().nullable(),
});
export type Variant = z.infer<typeof variantSchema>;

const productImageSchema = z.object({
  url: httpUrlSchema,
  shadeCode: shadeCodeSchema.nullable(),
});

/** A hair product is one method in one shade family. Its variants are shade × length. */
export const productSchema = z.object({
  id: idSchema,
  title: z.string().min(1).max(120),
  description: z.string().max(2000),
  category: z.enum(['hair', 'accessory']),
  method: z.enum(METHODS).nullable(),
  shadeFamily: z.enum(SHADE_FAMILIES).nullable(),
  /** The contents of one pack, for example "50 g · 20 pieces". */
  packDescription: z.string().max(80),
  /** Position in the catalog, ascending. */
  sortIndex: z.int(),
  images: z.array(productImageSchema).min(1).max(250),
  variants: z.array(variantSchema).min(1).max(2000),
});
export type Product = z.infer<typeof productSchema>;

const contentHashSchema = z.object({ contentHash: z.string() });

export const productDocumentSchema = productSchema.extend(contentHashSchema.shape);
export type ProductDocument = z.infer<typeof productDocumentSchema>;

export const shadeDocumentSchema = shadeSchema.extend(contentHashSchema.shape);
export type ShadeDocument = z.infer<typeof shadeDocumentSchema>;

/** `catalog/meta`: the content hash of each document by ID, so a phone fetches only changes. */
export const catalogManifestSchema = z.object({
  products: z.record(idSchema, z.string()).default({}),
  shades: z.record(idSchema, z.string()).default({}),
});
export type CatalogManifest = z.infer<typeof catalogManifestSchema>;
