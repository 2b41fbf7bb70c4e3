import { convertRgbToLrgb } from 'culori';
import type { PixelSample } from './photoDecoding';

/** Added to linear values, so that noise in the shadows does not dominate their logarithm. */
const FLARE = 0.01;
const LOG_LINEAR_BY_BYTE = Float32Array.from({ length: 256 }, (_, byte) =>
  Math.log(convertRgbToLrgb({ r: byte / 255, g: 0, b: 0 }).r + FLARE),
);

/**
 * Opponent channels of the logarithm of linear RGB, in row-major order. Exposure and white balance
 * multiply linear RGB, so here they add a constant that cancels in any difference of pixels.
 */
export interface LogImage {
  width: number;
  height: number;
  lightness: Float32Array;
  /** Red relative to blue. */
  warmth: Float32Array;
  /** Green relative to red and blue. */
  tint: Float32Array;
}

export function convertToLogImage({ width, height, data }: PixelSample): LogImage {
  const readChannel = (byteIndex: number): number => LOG_LINEAR_BY_BYTE[data[byteIndex] ?? 0] ?? 0;
  const lightness = new Float32Array(width * height);
  const warmth = new Float32Array(width * height);
  const tint = new Float32Array(width * height);
  for (let index = 0; index < width * height; index++) {
    const red = readChannel(index * 3);
    const green = readChannel(index * 3 + 1);
    const blue = readChannel(index * 3 + 2);
    lightness[index] = (red + 2 * green + blue) / 4;
    warmth[index] = red - blue;
    tint[index] = green - (red + blue) / 2;
  }
  return { width, height, lightness, warmth, tint };
}

/** `start` and `end` are fractions of the height, from 0 (top) to 1. */
export function selectRows(image: LogImage, start: number, end: number): LogImage {
  const { width } = image;
  const startRow = Math.round(image.height * start);
  const endRow = Math.round(image.height * end);
  const slice = (channel: Float32Array): Float32Array =>
    channel.subarray(startRow * width, endRow * width);
  return {
    width,
    height: endRow - startRow,
    lightness: slice(image.lightness),
    warmth: slice(image.warmth),
    tint: slice(image.tint),
  };
}
