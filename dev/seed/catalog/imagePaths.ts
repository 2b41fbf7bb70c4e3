import type { Method } from '../../../contracts/catalog';
import type { AccessoryImageName } from './accessoryDefinitions';
import type { ShadeDefinition } from './shadeDefinitions';

// All paths are relative to dev/seed/images.

export const REFERENCE_PHOTO_NUMBERS = [1, 2] as const;
export type ReferencePhotoNumber = (typeof REFERENCE_PHOTO_NUMBERS)[number];

export function getHairImagePath(method: Method, shade: ShadeDefinition): string {
  return `products/${method.replace('_', '-')}/${shade.imageName}.webp`;
}

export function getSwatchPath(shade: ShadeDefinition): string {
  return `swatches/${shade.imageName}.webp`;
}

export function getReferencePhotoPath(
  shade: ShadeDefinition,
  photoNumber: ReferencePhotoNumber,
): string {
  return `references/${shade.imageName}-${photoNumber}.webp`;
}

export function getAccessoryImagePath(imageName: AccessoryImageName): string {
  return `accessories/${imageName}.webp`;
}
