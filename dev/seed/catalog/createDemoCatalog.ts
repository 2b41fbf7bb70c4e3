import { SHADE_FAMILIES, type Shade, type Variant } from '../../../contracts/catalog';
import type { DemoCatalog } from '../DemoCatalog';
import { ACCESSORY_DEFINITIONS, type AccessoryDefinition } from './accessoryDefinitions';
import { createHairProductDrafts } from './hairProductDrafts';
import {
  getAccessoryImagePath,
  getReferencePhotoPath,
  getSwatchPath,
  REFERENCE_PHOTO_NUMBERS,
} from './imagePaths';
import type { ProductDraft } from './ProductDraft';
import { SHADE_DEFINITIONS, type ShadeDefinition } from './shadeDefinitions';

/** Values of `scale` that give about 2,000 and about 20,000 variants. */
export const CATALOG_SCALES = { standard: 1, large: 10 } as const;

// Above 2^53, as a real store's IDs can be, so code that parses an ID as a number fails in tests.
const FIRST_SHADE_ID = 9_100_000_000_000_001n;
const FIRST_PRODUCT_ID = 9_200_000_000_000_001n;
const FIRST_VARIANT_ID = 9_300_000_000_000_001n;

const RETAIL_MARKUP = 2;
const NUMBERED_SHADES_PER_FAMILY = 7;

interface DemoCatalogOptions {
  /** The URL at which dev/seed/images is served, without a trailing slash. */
  imageBaseUrl: string;
  /** Each step above 1 adds a numbered collection of 49 shades, 49 products and 2,058 variants. */
  scale?: number;
}

function formatId(firstId: bigint, index: number): string {
  return String(firstId + BigInt(index));
}

/** Copies of the demo shades that have unique codes and reuse the images. */
function createNumberedShades(collectionNumber: number): ShadeDefinition[] {
  return SHADE_FAMILIES.flatMap(family => {
    const familyShades = SHADE_DEFINITIONS.filter(shade => shade.family === family);
    return [...familyShades, ...familyShades]
      .slice(0, NUMBERED_SHADES_PER_FAMILY)
      .map((shade, shadeIndex) => {
        const shadeNumber = collectionNumber * 10 + shadeIndex;
        return {
          ...shade,
          code: `${shade.code}N${shadeNumber}`,
          name: `${shade.name} ${shadeNumber}`,
        };
      });
  });
}

function createAccessoryDraft(accessory: AccessoryDefinition): ProductDraft {
  const { imageName, wholesaleDollars, variants, ...details } = accessory;
  return {
    ...details,
    category: 'accessory',
    method: null,
    shadeFamily: null,
    images: [{ path: getAccessoryImagePath(imageName), shadeCode: null }],
    variants: variants.map(({ sku, optionName, stockCount = null }) => ({
      sku,
      lengthIn: null,
      shadeCode: null,
      optionName,
      stockCount,
      wholesaleDollars,
    })),
  };
}

function createShade(shade: ShadeDefinition, index: number, imageBaseUrl: string): Shade {
  return {
    id: formatId(FIRST_SHADE_ID, index),
    code: shade.code,
    name: shade.name,
    family: shade.family,
    swatchUrl: `${imageBaseUrl}/${getSwatchPath(shade)}`,
    referencePhotoUrls: REFERENCE_PHOTO_NUMBERS.map(
      photoNumber => `${imageBaseUrl}/${getReferencePhotoPath(shade, photoNumber)}`,
    ),
  };
}

/** Deterministic. A larger `scale` only appends, so the IDs of the standard catalog are stable. */
export function createDemoCatalog({ imageBaseUrl, scale = 1 }: DemoCatalogOptions): DemoCatalog {
  if (!Number.isInteger(scale) || scale < 1) {
    throw new RangeError(`scale must be a positive integer, received ${scale}.`);
  }

  const shades = [...SHADE_DEFINITIONS];
  const drafts = [
    ...createHairProductDrafts(SHADE_DEFINITIONS),
    ...ACCESSORY_DEFINITIONS.map(createAccessoryDraft),
  ];
  for (let collectionNumber = 2; collectionNumber <= scale; collectionNumber++) {
    const numberedShades = createNumberedShades(collectionNumber);
    shades.push(...numberedShades);
    for (const draft of createHairProductDrafts(numberedShades)) {
      drafts.push({ ...draft, title: `${draft.title} ${collectionNumber}` });
    }
  }

  const catalog: DemoCatalog = {
    products: [],
    shades: shades.map((shade, index) => createShade(shade, index, imageBaseUrl)),
    wholesaleAmounts: {},
    retailAmounts: {},
    packWeightGrams: {},
  };
  let variantCount = 0;
  for (const [sortIndex, { packWeightGrams, ...draft }] of drafts.entries()) {
    const variants: Variant[] = [];
    for (const { wholesaleDollars, ...variant } of draft.variants) {
      const variantId = formatId(FIRST_VARIANT_ID, variantCount++);
      variants.push({ ...variant, id: variantId, available: variant.stockCount !== 0 });
      catalog.wholesaleAmounts[variantId] = wholesaleDollars * 100;
      catalog.retailAmounts[variantId] = wholesaleDollars * 100 * RETAIL_MARKUP;
    }
    const productId = formatId(FIRST_PRODUCT_ID, sortIndex);
    const images = draft.images.map(({ path, shadeCode }) => ({
      url: `${imageBaseUrl}/${path}`,
      shadeCode,
    }));
    catalog.products.push({ ...draft, id: productId, sortIndex, images, variants });
    catalog.packWeightGrams[productId] = packWeightGrams;
  }
  return catalog;
}
