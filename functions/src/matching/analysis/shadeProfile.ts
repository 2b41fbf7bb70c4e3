import { z } from 'zod';

/** Increment when a measurement changes, so that catalog sync measures the references again. */
export const SHADE_PROFILE_VERSION = 1;

/**
 * The features are logarithms of linear RGB. Exposure and white balance multiply the channels, so
 * they shift `lightness`, `warmth` and `tint` and cancel in every other feature.
 */
const shadeFeaturesSchema = z.object({
  lightness: z.number(),
  /** Red relative to blue. */
  warmth: z.number(),
  /** Green relative to red and blue. */
  tint: z.number(),
  /** Lightness of the roots minus that of the mid-lengths. */
  rootLightness: z.number(),
  /** Lightness of the ends minus that of the mid-lengths. */
  endLightness: z.number(),
  /** Warmth of the ends minus that of the roots. */
  warmthGradient: z.number(),
  /** Lightness of the light strands minus that of the dark strands. */
  highlightContrast: z.number(),
  /** Warmth of the light strands minus that of the dark strands. */
  highlightWarmth: z.number(),
  /** Contrast between wide sections relative to that between adjacent strands. */
  streakiness: z.number(),
});
export type ShadeFeatures = z.infer<typeof shadeFeaturesSchema>;

export const shadeProfileSchema = z.object({
  version: z.literal(SHADE_PROFILE_VERSION),
  /** CIELAB, D65. */
  meanColor: z.object({ l: z.number(), a: z.number(), b: z.number() }),
  features: shadeFeaturesSchema,
});
export type ShadeProfile = z.infer<typeof shadeProfileSchema>;
