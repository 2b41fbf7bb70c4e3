import type { NoMatchCause } from '../../../contracts/shadeMatches';
import type { ShadeProfile } from '../matching/analysis/shadeProfile';

export interface ReferenceShade {
  code: string;
  name: string;
  /** One profile for each reference photo. A shade without profiles is never suggested. */
  profiles: ShadeProfile[];
}

export interface ShadeSuggestion {
  shadeCode: string;
  /** From 0 to 1. The confidences of one analysis sum to less than 1. */
  confidence: number;
}

export type ShadeAnalysis =
  /** One to three suggestions, in descending order of confidence. */
  | { outcome: 'match'; suggestions: ShadeSuggestion[] }
  | { outcome: 'no_match'; cause: NoMatchCause };

/** Expected failures reject with an error from `analysisErrors`. */
export interface ShadeAnalyzer {
  /** Returns an upright sRGB JPEG without metadata, at most 1600 px on its longer side. */
  preparePhoto(bytes: Uint8Array): Promise<Uint8Array>;
  /** Measures a reference photo or a swatch image as the store serves it. */
  measureReference(bytes: Uint8Array): Promise<ShadeProfile>;
  /** `preparedJpeg` must come from `preparePhoto`, because a provider receives it unchanged. */
  analyzePhoto(preparedJpeg: Uint8Array, shades: readonly ReferenceShade[]): Promise<ShadeAnalysis>;
}
