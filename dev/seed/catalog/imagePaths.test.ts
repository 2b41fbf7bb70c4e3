import { readdirSync, statSync } from 'node:fs';
import path from 'node:path';
import { CATALOG_SCALES, createDemoCatalog } from './createDemoCatalog';

const imageDirectory = path.join(__dirname, '../images');
const committedPaths = readdirSync(imageDirectory, { recursive: true })
  .filter(relativePath => relativePath.endsWith('.webp'))
  .map(relativePath => path.join(imageDirectory, relativePath));

test('the catalog references exactly the committed images', () => {
  const { products, shades } = createDemoCatalog({
    imageBaseUrl: imageDirectory,
    scale: CATALOG_SCALES.large,
  });
  const referencedPaths = [
    ...products.flatMap(product => product.images.map(image => image.url)),
    ...shades.flatMap(shade => [shade.swatchUrl, ...shade.referencePhotoUrls]),
  ].map(url => path.normalize(url));
  expect(new Set(referencedPaths)).toEqual(new Set(committedPaths));
});

test('the committed images total at most 10 MB', () => {
  const byteCount = committedPaths.reduce((sum, imagePath) => sum + statSync(imagePath).size, 0);
  expect(byteCount).toBeLessThanOrEqual(10_000_000);
});
