import type { Sharp } from 'sharp';

/** An image that is not yet encoded, and its path relative to the output directory. */
export interface RenderedImage {
  path: string;
  image: Sharp;
}
