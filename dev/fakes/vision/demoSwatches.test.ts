import { readdir, readFile } from 'node:fs/promises';
import path from 'node:path';
import { createShadeAnalyzer } from '../../../functions/src/matching/analysis/createShadeAnalyzer';

const SWATCH_DIRECTORY = path.join(__dirname, '../../seed/images/swatches');

it('accepts every demo swatch as hair and matches it to its own shade', async () => {
  const analyzer = createShadeAnalyzer({ visionProvider: null });
  const fileNames = await readdir(SWATCH_DIRECTORY);
  const swatches = await Promise.all(
    fileNames.map(fileName => readFile(path.join(SWATCH_DIRECTORY, fileName))),
  );
  const profiles = await Promise.all(swatches.map(analyzer.measureReference));
  const shades = fileNames.map((code, index) => ({
    code,
    name: code,
    profiles: [profiles[index]],
  }));

  const analyses = await Promise.all(
    swatches.map(async swatch =>
      analyzer.analyzePhoto(await analyzer.preparePhoto(swatch), shades),
    ),
  );

  expect(analyses.map(({ cause, suggestions }) => cause ?? suggestions[0].shadeCode)).toEqual(
    fileNames,
  );
});
