import { differenceCiede2000 } from 'culori';
import type { ReferenceShade } from '../../services/ShadeAnalyzer';
import type { ShadeFeatures, ShadeProfile } from './shadeProfile';

/** The expected difference between two photos of one shade: `absolute + relative × magnitude`. */
interface Tolerance {
  absolute: number;
  relative: number;
}

/** A camera's tone curve and saturation scale a feature, which gives the relative part. */
const PROCESSING_GAIN = 0.12;

const FEATURE_TOLERANCES: Record<keyof ShadeFeatures, Tolerance> = {
  lightness: { absolute: 0.1, relative: PROCESSING_GAIN },
  warmth: { absolute: 0.06, relative: PROCESSING_GAIN },
  tint: { absolute: 0.06, relative: PROCESSING_GAIN },
  rootLightness: { absolute: 0.2, relative: PROCESSING_GAIN },
  transitionLightness: { absolute: 0.2, relative: PROCESSING_GAIN },
  endLightness: { absolute: 0.2, relative: PROCESSING_GAIN },
  rootWarmth: { absolute: 0.07, relative: PROCESSING_GAIN },
  endWarmth: { absolute: 0.07, relative: PROCESSING_GAIN },
  highlightContrast: { absolute: 0.05, relative: PROCESSING_GAIN },
  highlightWarmth: { absolute: 0.05, relative: PROCESSING_GAIN },
  streakiness: { absolute: 0.08, relative: PROCESSING_GAIN },
  // A gain adds a constant to the logarithm of a range, so these have no relative part.
  warmthSpread: { absolute: 0.2, relative: 0 },
  tintSpread: { absolute: 0.2, relative: 0 },
};
const FEATURE_NAMES = Object.keys(FEATURE_TOLERANCES) as (keyof ShadeFeatures)[];

/** CIEDE2000 with kL = 2, which halves the weight of lightness and therefore of exposure. */
const measureColorDifference = differenceCiede2000(2, 1, 1);
/** The color difference that lighting can explain. Any excess is added to the distance. */
const LIGHTING_COLOR_DIFFERENCE = 12;

/** The distance at which a shade is as likely as the hair being in no shade of the catalog. */
const UNLISTED_SHADE_DISTANCE = 8;
/** Beyond this distance, confidence is below about 1%. */
export const MAX_MATCH_DISTANCE = 15;
/** A photo never replaces a check against the color ring. */
const MAX_CONFIDENCE = 0.95;

/** Above 1 because the features are correlated, so their sum overstates the evidence. */
const BASE_TEMPERATURE = 1.25;
/** Below this CIELAB lightness, the temperature rises linearly to four times its base. */
const DARK_PHOTO_LIGHTNESS = 25;

export interface RankedShade {
  shade: ReferenceShade;
  distance: number;
  confidence: number;
}

/** Sums a pseudo-Huber loss, so one feature that a shadow or a crop distorts cannot dominate. */
function measureFeatureDistance(photo: ShadeFeatures, reference: ShadeFeatures): number {
  return FEATURE_NAMES.reduce((distance, name) => {
    const { absolute, relative } = FEATURE_TOLERANCES[name];
    const magnitude = (Math.abs(photo[name]) + Math.abs(reference[name])) / 2;
    const residual = (photo[name] - reference[name]) / (absolute + relative * magnitude);
    return distance + Math.sqrt(1 + residual ** 2) - 1;
  }, 0);
}

function measureDistance(photo: ShadeProfile, reference: ShadeProfile): number {
  const colorDifference = measureColorDifference(
    { mode: 'lab65', ...reference.meanColor },
    { mode: 'lab65', ...photo.meanColor },
  );
  return (
    measureFeatureDistance(photo.features, reference.features) +
    Math.max(0, colorDifference - LIGHTING_COLOR_DIFFERENCE)
  );
}

/** Near black, shades differ by a few 8-bit levels, which sensor noise and flare also produce. */
function computeTemperature(photo: ShadeProfile): number {
  const darkness = Math.max(0, 1 - photo.meanColor.l / DARK_PHOTO_LIGHTNESS);
  return BASE_TEMPERATURE * (1 + 3 * darkness);
}

/**
 * Ranks `shades` by the distance to their closest reference. Confidence is a shade's share of the
 * total likelihood, so it falls both with distance and with each close competitor.
 */
export function rankShades(photo: ShadeProfile, shades: readonly ReferenceShade[]): RankedShade[] {
  const measuredShades = shades
    .filter(shade => shade.profiles.length > 0)
    .map(shade => ({
      shade,
      distance: Math.min(...shade.profiles.map(profile => measureDistance(photo, profile))),
    }))
    .sort((first, second) => first.distance - second.distance);

  const temperature = computeTemperature(photo);
  const computeLikelihood = (distance: number): number => Math.exp(-distance / temperature);
  const totalLikelihood = measuredShades.reduce(
    (sum, { distance }) => sum + computeLikelihood(distance),
    computeLikelihood(UNLISTED_SHADE_DISTANCE),
  );
  return measuredShades.map(({ shade, distance }) => ({
    shade,
    distance,
    confidence: (MAX_CONFIDENCE * computeLikelihood(distance)) / totalLikelihood,
  }));
}
