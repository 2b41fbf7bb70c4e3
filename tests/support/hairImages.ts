import sharp, { type Sharp } from 'sharp';
import { measureProfile } from '../../functions/src/matching/analysis/measureProfile';
import { samplePixels } from '../../functions/src/matching/analysis/photoDecoding';
import type { ReferenceShade } from '../../functions/src/services/ShadeAnalyzer';

export type Rgb = readonly [red: number, green: number, blue: number];

export const BLONDE: Rgb = [205, 175, 130];
export const COPPER: Rgb = [160, 85, 45];
export const BROWN: Rgb = [90, 62, 45];
export const BLACK: Rgb = [24, 22, 22];

const WIDTH = 200;
const HEIGHT = 400;
const ROOT_HEIGHT = 80;
const SECTION_WIDTH = 16;

export interface HairOptions {
  color: Rgb;
  rootColor?: Rgb;
  /** The color of every second section. */
  highlightColor?: Rgb;
  /** Selects another arrangement of strands, as a second photo of the same hair has. */
  seed?: number;
}

/** Returns a deterministic pseudo-random value from -1 to 1. */
function hashToNoise(value: number): number {
  return (Math.sin(value * 12.9898) * 43758.5453) % 1;
}

function renderImage(getPixel: (column: number, row: number) => number[]): Sharp {
  const data = new Uint8ClampedArray(WIDTH * HEIGHT * 3);
  for (let index = 0; index < WIDTH * HEIGHT; index++) {
    data.set(getPixel(index % WIDTH, Math.floor(index / WIDTH)), index * 3);
  }
  return sharp(data, { raw: { width: WIDTH, height: HEIGHT, channels: 3 } }).jpeg({ quality: 95 });
}

/** Renders vertical strands as a 200 × 400 px JPEG. */
export function renderHair({ color, rootColor, highlightColor, seed = 0 }: HairOptions): Sharp {
  return renderImage((column, row) => {
    const isHighlight = Math.floor(column / SECTION_WIDTH) % 2 === 1;
    const lengthColor = highlightColor && isHighlight ? highlightColor : color;
    const strandColor = rootColor && row < ROOT_HEIGHT ? rootColor : lengthColor;
    const shading = 1 + 0.2 * hashToNoise(seed * WIDTH + column);
    return strandColor.map(channel => channel * shading);
  });
}

/** Renders a grain without a direction as a 200 × 400 px JPEG. */
export function renderFabric(color: Rgb): Sharp {
  return renderImage((column, row) => {
    const shading = 1 + 0.2 * hashToNoise(row * WIDTH + column);
    return color.map(channel => channel * shading);
  });
}

/** Renders and measures one reference photo for each shade code in `catalog`. */
export function measureShades(catalog: Record<string, HairOptions>): Promise<ReferenceShade[]> {
  return Promise.all(
    Object.entries(catalog).map(async ([code, options]) => {
      const sample = await samplePixels(await renderHair(options).toBuffer());
      return { code, name: code, profiles: [measureProfile(sample)] };
    }),
  );
}
