import { convertRgbToLab65, convertRgbToLrgb } from 'culori';
import type { PixelSample } from './photoDecoding';
import { SHADE_PROFILE_VERSION, type ShadeProfile } from './shadeProfile';
import { computeMean, sliceByFraction } from './statistics';

/** Added to linear values, so that noise in the shadows does not dominate their logarithm. */
const FLARE = 0.01;
const LOG_LINEAR_BY_BYTE = Array.from({ length: 256 }, (_, byte) =>
  Math.log(convertRgbToLrgb({ r: byte / 255, g: 0, b: 0 }).r + FLARE),
);

/** Horizontal distances in sample pixels. */
const STRAND_OFFSET_PX = 3;
const STREAK_OFFSET_PX = 14;
/** Keeps `streakiness` finite for a flat swatch. */
const CONTRAST_FLOOR = 0.02;

interface LogColor {
  lightness: number;
  warmth: number;
  tint: number;
}

interface ZoneColors {
  overall: LogColor;
  dark: LogColor;
  light: LogColor;
}

function convertToLogColors({ width, height, data }: PixelSample): LogColor[] {
  const readChannel = (byteIndex: number): number => LOG_LINEAR_BY_BYTE[data[byteIndex] ?? 0] ?? 0;
  return Array.from({ length: width * height }, (_, pixelIndex) => {
    const red = readChannel(pixelIndex * 3);
    const green = readChannel(pixelIndex * 3 + 1);
    const blue = readChannel(pixelIndex * 3 + 2);
    return {
      lightness: (red + 2 * green + blue) / 4,
      warmth: red - blue,
      tint: green - (red + blue) / 2,
    };
  });
}

function averageColors(colors: readonly LogColor[]): LogColor {
  return {
    lightness: computeMean(colors.map(color => color.lightness)),
    warmth: computeMean(colors.map(color => color.warmth)),
    tint: computeMean(colors.map(color => color.tint)),
  };
}

/** The bands leave out the darkest pixels (gaps between strands) and the lightest (glare). */
function measureZone(pixels: readonly LogColor[], start: number, end: number): ZoneColors {
  const byLightness = sliceByFraction(pixels, start, end).sort(
    (first, second) => first.lightness - second.lightness,
  );
  return {
    overall: averageColors(sliceByFraction(byLightness, 0.2, 0.9)),
    dark: averageColors(sliceByFraction(byLightness, 0.05, 0.35)),
    light: averageColors(sliceByFraction(byLightness, 0.65, 0.95)),
  };
}

/** Returns the mean lightness difference between pixels that are `offset` columns apart. */
function measureContrast(pixels: readonly LogColor[], width: number, offset: number): number {
  const differences: number[] = [];
  pixels.forEach((pixel, index) => {
    const neighbor = pixels[index + offset];
    if (neighbor && (index % width) + offset < width) {
      differences.push(Math.abs(neighbor.lightness - pixel.lightness));
    }
  });
  return computeMean(differences) + CONTRAST_FLOOR;
}

function measureMeanColor({ data }: PixelSample): ShadeProfile['meanColor'] {
  const averageChannel = (channel: number): number =>
    data.reduce((sum, byte, index) => (index % 3 === channel ? sum + byte : sum), 0) /
    (data.length / 3) /
    255;
  const { l, a, b } = convertRgbToLab65({
    r: averageChannel(0),
    g: averageChannel(1),
    b: averageChannel(2),
  });
  return { l, a, b };
}

/** Expects the roots at the top of `sample`. */
export function measureProfile(sample: PixelSample): ShadeProfile {
  const pixels = convertToLogColors(sample);
  const roots = measureZone(pixels, 0, 0.2);
  const upperLengths = measureZone(pixels, 0.2, 0.45);
  const lowerLengths = measureZone(pixels, 0.45, 0.7);
  const ends = measureZone(pixels, 0.7, 1);

  const midLengths = averageColors([upperLengths.overall, lowerLengths.overall]);
  const zonesBelowRoots = [upperLengths, lowerLengths, ends];
  const dark = averageColors(zonesBelowRoots.map(zone => zone.dark));
  const light = averageColors(zonesBelowRoots.map(zone => zone.light));

  return {
    version: SHADE_PROFILE_VERSION,
    meanColor: measureMeanColor(sample),
    features: {
      ...averageColors(zonesBelowRoots.map(zone => zone.overall)),
      rootLightness: roots.overall.lightness - midLengths.lightness,
      endLightness: ends.overall.lightness - midLengths.lightness,
      warmthGradient: ends.overall.warmth - roots.overall.warmth,
      highlightContrast: light.lightness - dark.lightness,
      highlightWarmth: light.warmth - dark.warmth,
      streakiness: Math.log(
        measureContrast(pixels, sample.width, STREAK_OFFSET_PX) /
          measureContrast(pixels, sample.width, STRAND_OFFSET_PX),
      ),
    },
  };
}
