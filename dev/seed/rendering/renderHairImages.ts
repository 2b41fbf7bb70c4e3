import sharp, { type Sharp } from 'sharp';
import { METHODS, SHADE_FAMILIES, type Method, type ShadeFamily } from '../../../contracts/catalog';
import {
  getHairImagePath,
  getReferencePhotoPath,
  getSwatchPath,
  REFERENCE_PHOTO_NUMBERS,
  type ReferencePhotoNumber,
} from '../catalog/imagePaths';
import { SHADE_DEFINITIONS, type ShadeDefinition } from '../catalog/shadeDefinitions';
import { colorizeHair } from './colorizeHair';
import { createFullBleedLayout, METHOD_LAYOUTS } from './hairLayouts';
import { rasterizeHair } from './rasterizeHair';
import type { RenderedImage } from './RenderedImage';
import type { StrandMap } from './StrandMap';
import { STRAND_PATTERNS } from './strandPatterns';
import { BACKGROUND_COLOR, createSvgDocument, PRODUCT_IMAGE_SIZE } from './svg';

const SWATCH_LAYOUT = createFullBleedLayout(320, 400);
const REFERENCE_PHOTO_LAYOUT = createFullBleedLayout(208, 260);
const REFERENCE_PHOTO_EXPOSURES: Record<ReferencePhotoNumber, number> = { 1: 1.06, 2: 0.93 };
const SHADOW_COLORS = { root: '#4a3519', end: '#4a3519', highlight: '#4a3519' };

function getFamilyShades(family: ShadeFamily): ShadeDefinition[] {
  return SHADE_DEFINITIONS.filter(shade => shade.family === family);
}

/** The cream background with the soft shadow that the hair of `map` casts on it. */
async function renderBackdrop(map: StrandMap): Promise<Sharp> {
  const shadow = await colorizeHair(map, SHADOW_COLORS)
    .blur(11)
    .linear([1, 1, 1, 0.3], [0, 0, 0, 0])
    .raw()
    .toBuffer();
  const raw = { ...PRODUCT_IMAGE_SIZE, channels: 4 } as const;
  const pixels = await sharp({ create: { ...raw, background: BACKGROUND_COLOR } })
    .composite([{ input: shadow, raw, left: 9, top: 11 }])
    .raw()
    .toBuffer();
  return sharp(pixels, { raw });
}

function drawAttachments(method: Method, rootColor: string): Buffer {
  const { pieces, drawAttachment } = METHOD_LAYOUTS[method];
  const attachments = pieces.map(
    piece =>
      `<g transform="translate(${piece.centerX} ${piece.top})" filter="url(#contactShadow)">
        ${drawAttachment(piece, rootColor)}
      </g>`,
  );
  return createSvgDocument(attachments.join(''));
}

export async function* renderProductImages(
  method: Method,
  family: ShadeFamily,
): AsyncGenerator<RenderedImage> {
  const layout = { ...PRODUCT_IMAGE_SIZE, pieces: METHOD_LAYOUTS[method].pieces };
  const seed = 1 + METHODS.indexOf(method) * SHADE_FAMILIES.length + SHADE_FAMILIES.indexOf(family);
  const map = rasterizeHair(layout, STRAND_PATTERNS[family], seed);
  const backdrop = await renderBackdrop(map);
  for (const shade of getFamilyShades(family)) {
    const hair = await colorizeHair(map, shade.colors).raw().toBuffer();
    const image = backdrop
      .clone()
      .composite([
        { input: hair, raw: { ...PRODUCT_IMAGE_SIZE, channels: 4 } },
        { input: drawAttachments(method, shade.colors.root) },
      ])
      .removeAlpha();
    yield { path: getHairImagePath(method, shade), image };
  }
}

/** Fills any gap between the strands of a full-bleed `map` with the root color. */
export function renderFullBleedHair(map: StrandMap, shade: ShadeDefinition): Sharp {
  return colorizeHair(map, shade.colors).flatten({ background: shade.colors.root });
}

export function* renderSwatches(family: ShadeFamily): Generator<RenderedImage> {
  const map = rasterizeHair(SWATCH_LAYOUT, STRAND_PATTERNS[family], 100);
  for (const shade of getFamilyShades(family)) {
    yield { path: getSwatchPath(shade), image: renderFullBleedHair(map, shade) };
  }
}

export function* renderReferencePhotos(family: ShadeFamily): Generator<RenderedImage> {
  for (const photoNumber of REFERENCE_PHOTO_NUMBERS) {
    const map = rasterizeHair(REFERENCE_PHOTO_LAYOUT, STRAND_PATTERNS[family], 100 + photoNumber);
    for (const shade of getFamilyShades(family)) {
      const image = renderFullBleedHair(map, shade).linear(REFERENCE_PHOTO_EXPOSURES[photoNumber]);
      yield { path: getReferencePhotoPath(shade, photoNumber), image };
    }
  }
}
