import sharp from 'sharp';
import {
  BLACK,
  BLONDE,
  BROWN,
  COPPER,
  measureShades,
  renderFabric,
  renderHair,
} from '../../../../tests/support/hairImages';
import { createShadeAnalyzer } from './createShadeAnalyzer';
import { shadeProfileSchema } from './shadeProfile';

const analyzer = createShadeAnalyzer({ visionProvider: null });

const CATALOG = {
  blonde: { color: BLONDE },
  rooted: { color: BLONDE, rootColor: BROWN },
  highlighted: { color: BROWN, highlightColor: BLONDE },
  bronde: { color: [148, 118, 88] },
  copper: { color: COPPER },
  brown: { color: BROWN },
  black: { color: BLACK },
};

async function analyzeImage(image, catalog = CATALOG) {
  const photo = await analyzer.preparePhoto(await image.toBuffer());
  return analyzer.analyzePhoto(photo, await measureShades(catalog));
}

async function getBestSuggestion(image, catalog = CATALOG) {
  return (await analyzeImage(image, catalog)).suggestions[0];
}

describe('ranking', () => {
  it.each(Object.keys(CATALOG))('matches another photo of %s hair', async code => {
    const best = await getBestSuggestion(renderHair({ ...CATALOG[code], seed: 1 }));

    expect(best.shadeCode).toBe(code);
  });

  it('returns three suggestions in descending order of confidence', async () => {
    const { suggestions } = await analyzeImage(renderHair({ color: BROWN }));

    const confidences = suggestions.map(suggestion => suggestion.confidence);
    expect(confidences).toHaveLength(3);
    expect(confidences).toEqual(confidences.toSorted((first, second) => second - first));
  });

  it.each([
    ['underexposure', [0.85, 0.85, 0.85]],
    ['overexposure', [1.15, 1.15, 1.15]],
    ['a warm cast', [1.04, 1, 0.96]],
    ['a cool cast', [0.96, 1, 1.04]],
  ])('tolerates %s', async (_, gains) => {
    const image = renderHair({ color: BROWN, seed: 1 }).linear(gains, [0, 0, 0]);

    expect((await getBestSuggestion(image)).shadeCode).toBe('brown');
  });

  it('uses the closest reference of a shade', async () => {
    const [blonde, copper, brown] = await measureShades({
      blonde: { color: BLONDE },
      copper: { color: COPPER },
      brown: { color: BROWN },
    });
    const shades = [copper, { ...brown, profiles: [...blonde.profiles, ...brown.profiles] }];

    const analysis = await analyzer.analyzePhoto(
      await renderHair({ color: BROWN }).toBuffer(),
      shades,
    );

    expect(analysis.suggestions[0].shadeCode).toBe('brown');
  });

  it('fails when no shade has a reference', async () => {
    const photo = await renderHair({ color: BROWN }).toBuffer();

    await expect(
      analyzer.analyzePhoto(photo, [{ code: '2', name: 'Brown', profiles: [] }]),
    ).rejects.toMatchObject({ code: 'shades_unavailable' });
  });
});

describe('confidence', () => {
  it('is high for a distinct shade', async () => {
    const best = await getBestSuggestion(renderHair({ color: COPPER, seed: 1 }));

    expect(best.confidence).toBeGreaterThan(0.85);
  });

  it('is split between near-identical dark shades', async () => {
    const catalog = { ...CATALOG, softBlack: { color: [30, 25, 23] } };

    const best = await getBestSuggestion(renderHair({ color: BLACK }), catalog);

    expect(best.confidence).toBeLessThan(0.6);
  });

  it('falls with distance when there is no competitor', async () => {
    const catalog = { brown: { color: BROWN } };

    const near = await getBestSuggestion(renderHair({ color: BROWN }), catalog);
    const far = await getBestSuggestion(renderHair({ color: COPPER }), catalog);

    expect(far.confidence).toBeLessThan(near.confidence - 0.2);
  });
});

describe('no match', () => {
  it.each([
    ['too_dark', () => renderHair({ color: BLONDE }).linear(0.06)],
    ['blown_out', () => renderHair({ color: BLONDE }).linear(2)],
    ['not_hair', () => renderFabric(BROWN)],
    ['far_from_every_shade', () => renderHair({ color: [40, 160, 70] })],
  ])('names the cause %s', async (cause, createImage) => {
    expect(await analyzeImage(createImage())).toEqual({ outcome: 'no_match', cause });
  });
});

describe('measureReference', () => {
  it.each([
    ['a photo', () => renderHair({ color: BROWN })],
    ['a grayscale photo', () => renderHair({ color: BROWN }).toColorspace('b-w')],
    [
      'a flat swatch with an alpha channel',
      () => sharp({ create: { width: 80, height: 80, channels: 4, background: 'black' } }).png(),
    ],
  ])('returns a valid profile for %s', async (_, createImage) => {
    const profile = await analyzer.measureReference(await createImage().toBuffer());

    expect(shadeProfileSchema.parse(profile)).toEqual(profile);
  });
});
