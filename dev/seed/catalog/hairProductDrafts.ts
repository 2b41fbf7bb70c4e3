import { SHADE_FAMILY_LABELS, type Method, type ShadeFamily } from '../../../contracts/catalog';
import { getHairImagePath } from './imagePaths';
import { LENGTHS_IN, METHOD_DEFINITIONS } from './methodDefinitions';
import type { ProductDraft, VariantDraft } from './ProductDraft';
import type { ShadeDefinition } from './shadeDefinitions';

const METHOD_ORDER: Method[] = [
  'volume_weft',
  'tape_in',
  'k_tip',
  'bulk',
  'clip_in',
  'thin_weft',
  'tape_weft',
];

const FAMILY_ORDER: ShadeFamily[] = [
  'balayage',
  'solid',
  'rooted',
  'fantasy',
  'highlights',
  'superblend',
  'bronde',
];

const FAMILY_DESCRIPTIONS: Record<ShadeFamily, string> = {
  solid: 'Remy hair in one even tone from root to end.',
  balayage: 'Remy hair, hand-painted from a deeper root to lighter ends.',
  bronde: 'Remy hair between brown and blonde, with soft dimension.',
  highlights: 'Remy hair in two tones, set in ribbons from root to end.',
  superblend: 'Remy hair in two tones, mixed strand by strand.',
  rooted: 'Remy hair with a short shadow root that hides the attachment.',
  fantasy: 'Remy hair in vivid and pastel color, with no lifting needed.',
};

/** Walkthroughs and tests rely on the stock of these SKUs. */
const FIXED_STOCK_COUNTS: Record<string, number> = { 'VW-B427-22': 4, 'VW-B427-28': 0 };

/** Primes, so that limited stock does not repeat at the same length or shade. */
const SOLD_OUT_INTERVAL = 47;
const LOW_STOCK_INTERVAL = 37;

function getStockCount(sku: string, variantIndex: number): number | null {
  const fixedCount = FIXED_STOCK_COUNTS[sku];
  if (fixedCount !== undefined) return fixedCount;
  if ((variantIndex + 1) % SOLD_OUT_INTERVAL === 0) return 0;
  if ((variantIndex + 1) % LOW_STOCK_INTERVAL === 0) return 1 + (variantIndex % 5);
  return null;
}

function createVariantDrafts(
  method: Method,
  shades: ShadeDefinition[],
  productIndex: number,
): VariantDraft[] {
  const { skuPrefix, wholesaleDollarsByLength } = METHOD_DEFINITIONS[method];
  return shades.flatMap((shade, shadeIndex) =>
    LENGTHS_IN.map((lengthIn, lengthIndex) => {
      const sku = `${skuPrefix}-${shade.code.replace(/\W/g, '')}-${lengthIn}`;
      const variantIndex =
        (productIndex * shades.length + shadeIndex) * LENGTHS_IN.length + lengthIndex;
      return {
        sku,
        lengthIn,
        shadeCode: shade.code,
        optionName: null,
        stockCount: getStockCount(sku, variantIndex),
        wholesaleDollars: wholesaleDollarsByLength[lengthIn],
      };
    }),
  );
}

function rotateLeft<Item>(items: Item[], count: number): Item[] {
  const offset = count % items.length;
  return [...items.slice(offset), ...items.slice(0, offset)];
}

/**
 * One product for each method and family, ordered as a Latin square: each round of seven has every
 * method and every family once, and starts each family at its next shade.
 */
export function createHairProductDrafts(shades: ShadeDefinition[]): ProductDraft[] {
  return METHOD_ORDER.flatMap((_, roundIndex) => {
    const families = rotateLeft(FAMILY_ORDER, roundIndex * 2);
    return METHOD_ORDER.map((method, methodIndex): ProductDraft => {
      const family = families[methodIndex] as ShadeFamily;
      const definition = METHOD_DEFINITIONS[method];
      const familyShades = shades.filter(shade => shade.family === family);
      const productShades = rotateLeft(familyShades, roundIndex);
      const productIndex = roundIndex * METHOD_ORDER.length + methodIndex;
      return {
        title: `${SHADE_FAMILY_LABELS[family]} ${definition.titleSuffix}`,
        description: `${definition.description} ${FAMILY_DESCRIPTIONS[family]}`,
        category: 'hair',
        method,
        shadeFamily: family,
        packDescription: definition.packDescription,
        packWeightGrams: definition.packWeightGrams,
        images: productShades.map(shade => ({
          path: getHairImagePath(method, shade),
          shadeCode: shade.code,
        })),
        variants: createVariantDrafts(method, productShades, productIndex),
      };
    });
  });
}
