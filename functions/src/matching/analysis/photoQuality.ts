import type { PixelSample } from './photoDecoding';
import { computeMedian, createQuantileLookup } from './statistics';

/** Black hair is dark but has shine, so underexposure is judged by the brightest 1% of pixels. */
const MIN_HIGHLIGHT_LUMA = 22;
const CLIPPED_LUMA = 245;
const MAX_CLIPPED_FRACTION = 0.3;

const BLOCK_SIDE_PX = 12;
/** Squared luma gradient that JPEG and quantization noise produce on a flat surface. */
const NOISE_ENERGY = 1;
const MIN_STRAND_COHERENCE = 0.45;

function convertToLuma({ width, height, data }: PixelSample): Float32Array {
  return new Float32Array(width * height).map((_, pixelIndex) => {
    const red = data[pixelIndex * 3] ?? 0;
    const green = data[pixelIndex * 3 + 1] ?? 0;
    const blue = data[pixelIndex * 3 + 2] ?? 0;
    return 0.299 * red + 0.587 * green + 0.114 * blue;
  });
}

export function findExposureProblem(sample: PixelSample): 'too_dark' | 'blown_out' | null {
  const luma = convertToLuma(sample);
  if (createQuantileLookup(luma)(0.99) < MIN_HIGHLIGHT_LUMA) {
    return 'too_dark';
  }
  const clippedCount = luma.filter(value => value >= CLIPPED_LUMA).length;
  return clippedCount / luma.length > MAX_CLIPPED_FRACTION ? 'blown_out' : null;
}

/** Structure tensor coherence of one block: 1 for parallel lines at any angle, 0 for none. */
function measureCoherence(luma: Float32Array, width: number, left: number, top: number): number {
  let sumXX = 0;
  let sumYY = 0;
  let sumXY = 0;
  for (let row = top; row < top + BLOCK_SIDE_PX; row++) {
    for (let column = left; column < left + BLOCK_SIDE_PX; column++) {
      const index = row * width + column;
      const gradientX = (luma[index + 1] ?? 0) - (luma[index - 1] ?? 0);
      const gradientY = (luma[index + width] ?? 0) - (luma[index - width] ?? 0);
      sumXX += gradientX ** 2;
      sumYY += gradientY ** 2;
      sumXY += gradientX * gradientY;
    }
  }
  return Math.hypot(sumXX - sumYY, 2 * sumXY) / (sumXX + sumYY + NOISE_ENERGY * BLOCK_SIDE_PX ** 2);
}

/** Whether most of `sample` consists of locally parallel lines. Wood grain also passes. */
export function hasStrandTexture(sample: PixelSample): boolean {
  const luma = convertToLuma(sample);
  const coherences: number[] = [];
  for (let top = 1; top + BLOCK_SIDE_PX < sample.height; top += BLOCK_SIDE_PX) {
    for (let left = 1; left + BLOCK_SIDE_PX < sample.width; left += BLOCK_SIDE_PX) {
      coherences.push(measureCoherence(luma, sample.width, left, top));
    }
  }
  return computeMedian(coherences) >= MIN_STRAND_COHERENCE;
}
