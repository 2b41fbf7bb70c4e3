import type { LogImage } from './logImage';
import type { ShadeFeatures } from './shadeProfile';
import { computeMedian, createQuantileLookup } from './statistics';

/** Distances in pixels of a `PixelSample`. */
const STRAND_OFFSET_PX = 3;
const STREAK_OFFSET_PX = 14;
const BLOCK_SIDE_PX = 4;

/** The variation that JPEG noise alone produces. It keeps the logarithms finite for flat images. */
const NOISE_FLOOR = 0.02;

/** Returns the mean lightness difference between pixels that are `offset` columns apart. */
function measureContrast({ width, height, lightness }: LogImage, offset: number): number {
  let sum = 0;
  for (let row = 0; row < height; row++) {
    for (let column = offset; column < width; column++) {
      const index = row * width + column;
      sum += Math.abs((lightness[index] ?? 0) - (lightness[index - offset] ?? 0));
    }
  }
  return sum / (height * (width - offset)) + NOISE_FLOOR;
}

function averageBlock(channel: Float32Array, width: number, left: number, top: number): number {
  let sum = 0;
  for (let row = top; row < top + BLOCK_SIDE_PX; row++) {
    for (let column = left; column < left + BLOCK_SIDE_PX; column++) {
      sum += channel[row * width + column] ?? 0;
    }
  }
  return sum / BLOCK_SIDE_PX ** 2;
}

/** Returns the typical range of `channel` within a row, which a root-to-end gradient cannot raise. */
function measureSpread({ width, height }: LogImage, channel: Float32Array): number {
  const rowRanges: number[] = [];
  for (let top = 0; top + BLOCK_SIDE_PX <= height; top += BLOCK_SIDE_PX) {
    const blockMeans: number[] = [];
    for (let left = 0; left + BLOCK_SIDE_PX <= width; left += BLOCK_SIDE_PX / 2) {
      blockMeans.push(averageBlock(channel, width, left, top));
    }
    const getQuantile = createQuantileLookup(blockMeans);
    rowRanges.push(getQuantile(0.9) - getQuantile(0.1));
  }
  return computeMedian(rowRanges) + NOISE_FLOOR;
}

/** Measures across the strands, which must run roughly vertically in `image`. */
export function measureTexture(
  image: LogImage,
): Pick<ShadeFeatures, 'streakiness' | 'warmthSpread' | 'tintSpread'> {
  return {
    streakiness: Math.log(
      measureContrast(image, STREAK_OFFSET_PX) / measureContrast(image, STRAND_OFFSET_PX),
    ),
    warmthSpread: Math.log(measureSpread(image, image.warmth)),
    tintSpread: Math.log(measureSpread(image, image.tint)),
  };
}
