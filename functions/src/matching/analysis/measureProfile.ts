import { convertRgbToLab65 } from 'culori';
import { convertToLogImage, selectRows, type LogImage } from './logImage';
import { measureTexture } from './measureTexture';
import type { PixelSample } from './photoDecoding';
import { SHADE_PROFILE_VERSION, type ShadeProfile } from './shadeProfile';
import { computeMean, createQuantileLookup } from './statistics';

interface LogColor {
  lightness: number;
  warmth: number;
  tint: number;
}

/** Mean colors of three lightness bands, without gaps between strands and without glare. */
interface ZoneColors {
  /** The band that shine affects least. */
  dark: LogColor;
  middle: LogColor;
  /** The band that shadows affect least. */
  light: LogColor;
}

function averageBand(zone: LogImage, minLightness: number, maxLightness: number): LogColor {
  const sum = { lightness: 0, warmth: 0, tint: 0 };
  let count = 0;
  zone.lightness.forEach((lightness, index) => {
    if (lightness >= minLightness && lightness <= maxLightness) {
      sum.lightness += lightness;
      sum.warmth += zone.warmth[index] ?? 0;
      sum.tint += zone.tint[index] ?? 0;
      count += 1;
    }
  });
  return { lightness: sum.lightness / count, warmth: sum.warmth / count, tint: sum.tint / count };
}

function measureZone(image: LogImage, start: number, end: number): ZoneColors {
  const zone = selectRows(image, start, end);
  const getQuantile = createQuantileLookup(zone.lightness);
  return {
    dark: averageBand(zone, getQuantile(0.05), getQuantile(0.35)),
    middle: averageBand(zone, getQuantile(0.2), getQuantile(0.9)),
    light: averageBand(zone, getQuantile(0.65), getQuantile(0.95)),
  };
}

function averageZones(zones: ZoneColors[]): ZoneColors {
  const averageColors = (band: keyof ZoneColors): LogColor => ({
    lightness: computeMean(zones.map(zone => zone[band].lightness)),
    warmth: computeMean(zones.map(zone => zone[band].warmth)),
    tint: computeMean(zones.map(zone => zone[band].tint)),
  });
  return {
    dark: averageColors('dark'),
    middle: averageColors('middle'),
    light: averageColors('light'),
  };
}

function measureMeanColor({ width, height, data }: PixelSample): ShadeProfile['meanColor'] {
  const averageChannel = (channelIndex: number): number => {
    let sum = 0;
    for (let index = channelIndex; index < data.length; index += 3) {
      sum += data[index] ?? 0;
    }
    return sum / (width * height) / 255;
  };
  const { l, a, b } = convertRgbToLab65({
    r: averageChannel(0),
    g: averageChannel(1),
    b: averageChannel(2),
  });
  return { l, a, b };
}

/** Expects the roots at the top of `sample`. */
export function measureProfile(sample: PixelSample): ShadeProfile {
  const image = convertToLogImage(sample);
  const roots = measureZone(image, 0, 0.1);
  const transition = measureZone(image, 0.1, 0.2);
  const upperLengths = measureZone(image, 0.2, 0.45);
  const lowerLengths = measureZone(image, 0.45, 0.7);
  const ends = measureZone(image, 0.7, 1);
  const midLengths = averageZones([upperLengths, lowerLengths]);
  const lengths = averageZones([upperLengths, lowerLengths, ends]);

  return {
    version: SHADE_PROFILE_VERSION,
    meanColor: measureMeanColor(sample),
    features: {
      lightness: lengths.light.lightness,
      warmth: lengths.middle.warmth,
      tint: lengths.middle.tint,
      rootLightness: roots.dark.lightness - midLengths.dark.lightness,
      transitionLightness: transition.dark.lightness - midLengths.dark.lightness,
      endLightness: ends.middle.lightness - midLengths.middle.lightness,
      rootWarmth: averageZones([roots, transition]).middle.warmth - midLengths.middle.warmth,
      endWarmth: ends.middle.warmth - midLengths.middle.warmth,
      highlightContrast: lengths.light.lightness - lengths.dark.lightness,
      highlightWarmth: lengths.light.warmth - lengths.dark.warmth,
      ...measureTexture(selectRows(image, 0.2, 1)),
    },
  };
}
