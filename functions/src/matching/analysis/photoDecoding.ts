import type { Sharp } from 'sharp';
import { AppError } from '../../../../contracts/errors';
import { analysisErrors } from './analysisErrors';

const MAX_PREPARED_SIDE_PX = 1600;
const MAX_INPUT_PIXEL_COUNT = 50_000_000;
const MIN_SIDE_PX = 64;
const MAX_ASPECT_RATIO = 10;
/** Excludes SVG and the other formats that libvips decodes but cameras do not produce. */
const PHOTO_FORMATS = ['jpeg', 'png', 'webp'];

/** Every photo is measured at about this area, so texture does not depend on its resolution. */
const SAMPLE_PIXEL_COUNT = 200 * 400;
/** Removed from each edge of a sample, where background and weft seams appear. */
const EDGE_TRIM_FRACTION = 0.06;

/** 8-bit sRGB pixels in row-major order, three bytes each. */
export interface PixelSample {
  width: number;
  height: number;
  data: Uint8Array;
}

interface Dimensions {
  width: number;
  height: number;
}

function assertDimensions({ width, height }: Dimensions): void {
  const shorterSide = Math.min(width, height);
  if (width * height > MAX_INPUT_PIXEL_COUNT) {
    throw analysisErrors.create(
      'photo_too_large',
      `Image of ${width}x${height} px exceeds ${MAX_INPUT_PIXEL_COUNT} pixels.`,
    );
  }
  if (shorterSide < MIN_SIDE_PX || Math.max(width, height) > shorterSide * MAX_ASPECT_RATIO) {
    throw analysisErrors.create(
      'photo_too_small',
      `Image of ${width}x${height} px has a side below ${MIN_SIDE_PX} px or an aspect ratio above ${MAX_ASPECT_RATIO}.`,
    );
  }
}

/** Validates the header before any pixel is decoded, then runs `render` on the upright image. */
async function processPhoto<Result>(
  bytes: Uint8Array,
  render: (image: Sharp, dimensions: Dimensions) => Promise<Result>,
): Promise<Result> {
  // A static import would add libvips to the cold start of every function.
  const { default: sharp } = await import('sharp');
  try {
    // assertDimensions enforces the pixel limit, with an error that users can act on.
    const image = sharp(bytes, { autoOrient: true, limitInputPixels: false });
    const { format, autoOrient: dimensions } = await image.metadata();
    if (!PHOTO_FORMATS.includes(format)) {
      throw analysisErrors.create('photo_unreadable', `Unsupported image format ${format}.`);
    }
    assertDimensions(dimensions);
    return await render(image.flatten({ background: 'white' }).toColorspace('srgb'), dimensions);
  } catch (error) {
    throw error instanceof AppError
      ? error
      : analysisErrors.create('photo_unreadable', 'Image decoding failed.', error);
  }
}

/** sharp converts an embedded color profile to sRGB and writes no metadata by default. */
export function preparePhoto(bytes: Uint8Array): Promise<Uint8Array> {
  return processPhoto(bytes, image =>
    image
      .resize(MAX_PREPARED_SIDE_PX, MAX_PREPARED_SIDE_PX, {
        fit: 'inside',
        withoutEnlargement: true,
      })
      .jpeg({ quality: 88 })
      .toBuffer(),
  );
}

export function samplePixels(bytes: Uint8Array): Promise<PixelSample> {
  return processPhoto(bytes, async (image, dimensions) => {
    const scale = Math.sqrt(SAMPLE_PIXEL_COUNT / (dimensions.width * dimensions.height));
    const scaledWidth = Math.round(dimensions.width * scale);
    const scaledHeight = Math.round(dimensions.height * scale);
    const left = Math.round(scaledWidth * EDGE_TRIM_FRACTION);
    const top = Math.round(scaledHeight * EDGE_TRIM_FRACTION);
    const width = scaledWidth - 2 * left;
    const height = scaledHeight - 2 * top;
    const data = await image
      .resize(scaledWidth, scaledHeight, { fit: 'fill', fastShrinkOnLoad: false })
      .extract({ left, top, width, height })
      .raw()
      .toBuffer();
    return { width, height, data };
  });
}
