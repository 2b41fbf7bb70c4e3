import type { ReferenceShade, ShadeAnalysis, ShadeAnalyzer } from '../../services/ShadeAnalyzer';
import { analysisErrors } from './analysisErrors';
import { measureProfile } from './measureProfile';
import { preparePhoto, samplePixels } from './photoDecoding';
import { findExposureProblem, hasStrandTexture } from './photoQuality';
import { MAX_MATCH_DISTANCE, rankShades } from './rankShades';
import { requestVisionVerdict, type VisionProviderSettings } from './visionProvider';

const SUGGESTION_COUNT = 3;
const SHORTLIST_LENGTH = 6;

export interface ShadeAnalyzerSettings {
  visionProvider: VisionProviderSettings | null;
}

async function analyzePhoto(
  visionProvider: VisionProviderSettings | null,
  preparedJpeg: Uint8Array,
  shades: readonly ReferenceShade[],
): Promise<ShadeAnalysis> {
  if (shades.every(shade => shade.profiles.length === 0)) {
    throw analysisErrors.create('shades_unavailable', 'No shade has a reference profile.');
  }
  const sample = await samplePixels(preparedJpeg);
  const exposureProblem = findExposureProblem(sample);
  if (exposureProblem) {
    return { outcome: 'no_match', cause: exposureProblem };
  }

  const shortlist = rankShades(measureProfile(sample), shades).slice(0, SHORTLIST_LENGTH);
  const shortlistedShades = shortlist.map(({ shade }) => shade);
  const verdict = visionProvider
    ? await requestVisionVerdict(visionProvider, preparedJpeg, shortlistedShades)
    : { isHair: hasStrandTexture(sample), shadeCodes: shortlistedShades.map(({ code }) => code) };
  if (!verdict.isHair) {
    return { outcome: 'no_match', cause: 'not_hair' };
  }

  const selection = shortlist
    .filter(({ shade }) => verdict.shadeCodes.includes(shade.code))
    .slice(0, SUGGESTION_COUNT);
  if (selection.every(({ distance }) => distance > MAX_MATCH_DISTANCE)) {
    return { outcome: 'no_match', cause: 'far_from_every_shade' };
  }
  return {
    outcome: 'match',
    suggestions: selection.map(({ shade, confidence }) => ({ shadeCode: shade.code, confidence })),
  };
}

export function createShadeAnalyzer({ visionProvider }: ShadeAnalyzerSettings): ShadeAnalyzer {
  return {
    preparePhoto,
    measureReference: async bytes => measureProfile(await samplePixels(bytes)),
    analyzePhoto: (preparedJpeg, shades) => analyzePhoto(visionProvider, preparedJpeg, shades),
  };
}
