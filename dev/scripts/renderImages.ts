// Redraws the demo catalog's images and the app's bundled images. The output is committed.
import { mkdir } from 'node:fs/promises';
import path from 'node:path';
import { METHODS, SHADE_FAMILIES } from '../../contracts/catalog';
import { renderAccessoryImages } from '../seed/rendering/renderAccessoryImages';
import { renderAppImages } from '../seed/rendering/renderAppImages';
import type { RenderedImage } from '../seed/rendering/RenderedImage';
import {
  renderProductImages,
  renderReferencePhotos,
  renderSwatches,
} from '../seed/rendering/renderHairImages';

const CATALOG_IMAGE_DIRECTORY = path.join(__dirname, '../seed/images');
const APP_IMAGE_DIRECTORY = path.join(__dirname, '../../src/assets/images');

async function* renderCatalogImages(): AsyncGenerator<RenderedImage> {
  yield* renderAccessoryImages();
  for (const family of SHADE_FAMILIES) {
    console.log(`Rendering the ${family} shades`);
    yield* renderSwatches(family);
    yield* renderReferencePhotos(family);
    for (const method of METHODS) yield* renderProductImages(method, family);
  }
}

async function writeImages(): Promise<void> {
  await mkdir(APP_IMAGE_DIRECTORY, { recursive: true });
  for await (const { path: imagePath, image } of renderAppImages()) {
    await image
      .jpeg({ quality: 86, mozjpeg: true })
      .toFile(path.join(APP_IMAGE_DIRECTORY, imagePath));
  }
  for await (const { path: imagePath, image } of renderCatalogImages()) {
    const outputPath = path.join(CATALOG_IMAGE_DIRECTORY, imagePath);
    await mkdir(path.dirname(outputPath), { recursive: true });
    await image.webp({ quality: 82 }).toFile(outputPath);
  }
}

void writeImages();
