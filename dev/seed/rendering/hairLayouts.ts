import type { Method } from '../../../contracts/catalog';
import {
  drawBundleTie,
  drawClipBand,
  drawKeratinBond,
  drawLayeredSeam,
  drawTapeStrip,
  drawTapeTab,
  drawThinSeam,
  type AttachmentDrawer,
} from './attachments';
import { createRange } from './math';
import type { HairLayout, HairPiece } from './rasterizeHair';

interface MethodLayout {
  pieces: HairPiece[];
  drawAttachment: AttachmentDrawer;
}

/** The top margin keeps the attachment inside a centered square crop. */
const WEFT: HairPiece = {
  centerX: 320,
  top: 104,
  width: 310,
  length: 640,
  flare: 1.16,
  endFlare: 1.1,
  waveAmplitude: 19,
  waveAngle: 13,
  lockWidth: 15,
  lockCount: 130,
};

const THIN_WEFT = { ...WEFT, width: 230, flare: 1.03, endFlare: 0.9, lockWidth: 10, lockCount: 84 };
const TAPE_TAB = { ...WEFT, width: 84, flare: 1.08, endFlare: 0.75, lockWidth: 11, lockCount: 36 };
const K_TIP = { ...WEFT, width: 11, flare: 3.3, endFlare: 2.4, lockWidth: 3, lockCount: 13 };
const CLIP_WEFT = { ...WEFT, flare: 1.06, endFlare: 0.98, waveAmplitude: 15, waveAngle: 9.5 };

export const METHOD_LAYOUTS: Record<Method, MethodLayout> = {
  volume_weft: { pieces: [WEFT], drawAttachment: drawLayeredSeam },
  thin_weft: {
    pieces: [
      { ...THIN_WEFT, centerX: 262, top: 98, length: 590, waveAmplitude: 9, waveAngle: 8 },
      { ...THIN_WEFT, centerX: 380, top: 156, length: 590, waveAmplitude: 9, waveAngle: 8 },
    ],
    drawAttachment: drawThinSeam,
  },
  tape_weft: {
    pieces: [{ ...WEFT, width: 360, flare: 1, endFlare: 0.88, waveAmplitude: 11, waveAngle: 8.5 }],
    drawAttachment: drawTapeStrip,
  },
  tape_in: {
    pieces: createRange(4).map(index => ({
      ...TAPE_TAB,
      centerX: 158 + index * 108,
      waveAmplitude: 15,
    })),
    drawAttachment: drawTapeTab,
  },
  k_tip: {
    pieces: createRange(9).map(index => ({
      ...K_TIP,
      centerX: 152 + index * 42,
      top: 114 + (index - 4) ** 2,
      length: 620,
      waveAmplitude: 15,
    })),
    drawAttachment: drawKeratinBond,
  },
  bulk: {
    pieces: [
      {
        ...WEFT,
        top: 138,
        width: 62,
        length: 610,
        flare: 3.5,
        endFlare: 3.7,
        waveAmplitude: 16,
        waveAngle: 13,
        lockWidth: 4,
        lockCount: 100,
      },
    ],
    drawAttachment: drawBundleTie,
  },
  clip_in: {
    pieces: [
      { ...CLIP_WEFT, width: 380, length: 560 },
      { ...CLIP_WEFT, top: 178, width: 285, length: 530, lockCount: 100 },
      { ...CLIP_WEFT, top: 252, width: 190, length: 495, lockCount: 70 },
    ],
    drawAttachment: drawClipBand,
  },
};

/** Hair that fills the frame, from the root at the top to just above the ends. */
export function createFullBleedLayout(width: number, height: number): HairLayout {
  const piece: HairPiece = {
    centerX: width / 2,
    top: 0,
    width: width * 1.3,
    length: height * 1.3,
    flare: 1,
    endFlare: 1,
    waveAmplitude: height * 0.036,
    waveAngle: 13,
    lockWidth: width * 0.04,
    lockCount: 220,
  };
  return { width, height, pieces: [piece] };
}
