import sharp from 'sharp';
import { ACCESSORY_DEFINITIONS, type AccessoryImageName } from '../catalog/accessoryDefinitions';
import { getAccessoryImagePath } from '../catalog/imagePaths';
import {
  drawBondRemover,
  drawColorRing,
  drawSiliconeBeads,
  drawTapeTabs,
  drawWeavingThread,
} from './accessories/supplies';
import {
  drawBeadPliers,
  drawCurvedNeedles,
  drawExtensionBrush,
  drawFusionIron,
  drawLoopTool,
  drawSectioningClips,
  drawTailComb,
} from './accessories/tools';
import type { RenderedImage } from './RenderedImage';
import { BACKGROUND_COLOR, createSvgDocument, PRODUCT_IMAGE_SIZE } from './svg';

const ACCESSORY_DRAWERS: Record<AccessoryImageName, () => string> = {
  'silicone-beads': drawSiliconeBeads,
  'weaving-thread': drawWeavingThread,
  'color-ring': drawColorRing,
  'bead-pliers': drawBeadPliers,
  'curved-needles': drawCurvedNeedles,
  'loop-tool': drawLoopTool,
  'tape-tabs': drawTapeTabs,
  'bond-remover': drawBondRemover,
  'sectioning-clips': drawSectioningClips,
  'tail-comb': drawTailComb,
  'extension-brush': drawExtensionBrush,
  'fusion-iron': drawFusionIron,
};

export function* renderAccessoryImages(): Generator<RenderedImage> {
  const { width, height } = PRODUCT_IMAGE_SIZE;
  for (const { imageName } of ACCESSORY_DEFINITIONS) {
    const svg = createSvgDocument(
      `<g filter="url(#castShadow)">
        <g transform="translate(${width / 2} ${height / 2}) scale(.95)">${ACCESSORY_DRAWERS[imageName]()}</g>
      </g>`,
    );
    const image = sharp(svg).flatten({ background: BACKGROUND_COLOR });
    yield { path: getAccessoryImagePath(imageName), image };
  }
}
