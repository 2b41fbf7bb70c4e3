import { getShadeDefinition } from '../catalog/shadeDefinitions';
import { createFullBleedLayout } from './hairLayouts';
import { rasterizeHair } from './rasterizeHair';
import { renderFullBleedHair } from './renderHairImages';
import { STRAND_PATTERNS } from './strandPatterns';

const WIDTH = 32;
const HEIGHT = 40;

function renderGrayPixels(seed) {
  const map = rasterizeHair(createFullBleedLayout(WIDTH, HEIGHT), STRAND_PATTERNS.balayage, seed);
  return renderFullBleedHair(map, getShadeDefinition('B4/27')).grayscale().raw().toBuffer();
}

function getMeanBrightness(pixels) {
  return pixels.reduce((sum, value) => sum + value, 0) / pixels.length;
}

test('the same seed renders the same pixels', async () => {
  expect(await renderGrayPixels(1)).toEqual(await renderGrayPixels(1));
});

test('another seed renders other strands', async () => {
  expect(await renderGrayPixels(1)).not.toEqual(await renderGrayPixels(2));
});

test('a balayage is darker at the root than at the ends', async () => {
  const pixels = await renderGrayPixels(1);
  const rootBrightness = getMeanBrightness(pixels.subarray(0, WIDTH));
  const endBrightness = getMeanBrightness(pixels.subarray(-WIDTH));
  expect(rootBrightness).toBeLessThan(endBrightness / 2);
});
