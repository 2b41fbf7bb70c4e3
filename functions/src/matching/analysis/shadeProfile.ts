import { z } from 'zod';

/** Increment when a measurement changes, so that catalog sync measures the references again. */
export const SHADE_PROFILE_VERSION = 1;

/** In the units of `LogImage`. Exposure and white balance shift only the first three features. */
const shadeFeaturesSchema = z.object({
  lightness: z.number(),
  warmth: z.number(),
  tint: z.number(),

  // Each of these is a zone's value minus that of the mid-lengths.
  rootLightness: z.number(),
  transitionLightness: z.number(),
  endLightness: z.number(),
  rootWarmth: z.number(),
  endWarmth: z.number(),

  /** Lightness of the light strands minus that of the dark strands. */
  highlightContrast: z.number(),
  /** Warmth of the light strands minus that of the dark strands. */
  highlightWarmth: z.number(),
  /** Log ratio of the contrast between wide sections to that between adjacent strands. */
  streakiness: z.number(),
  /** Log range of warmth across the strands. A blend of tones raises it more than shadows do. */
  warmthSpread: z.number(),
  /** Log range of tint across the strands. */
  tintSpread: z.number(),
});
export type ShadeFeatures = z.infer<typeof shadeFeaturesSchema>;

export const shadeProfileSchema = z.object({
  version: z.literal(SHADE_PROFILE_VERSION),
  /** CIELAB, D65. */
  meanColor: z.object({ l: z.number(), a: z.number(), b: z.number() }),
  features: shadeFeaturesSchema,
});
export type ShadeProfile = z.infer<typeof shadeProfileSchema>;
