import type { HairPiece } from './rasterizeHair';
import { defineGradient, repeatSvg } from './svg';

/** Returns SVG for what holds `piece` together. The origin is the top center of the piece. */
export type AttachmentDrawer = (piece: HairPiece, rootColor: string) => string;

const TAPE_GLOSS = defineGradient('tapeGloss', 'x', ['#fff1', '#fff4', '#fff1', '#fff0', '#fff2']);
const LINER = defineGradient('liner', 'y', ['#e3f1f8', '#bfdcec', '#a9cde2']);

function drawBand(width: number, y: number, height: number, color: string): string {
  const box = `x="${-width / 2}" y="${y}" width="${width}" height="${height}" rx="3"`;
  return `<rect ${box} fill="${color}"/><rect ${box} fill="url(#cylinderY)" opacity=".6"/>`;
}

function drawStitches(width: number, y: number): string {
  const line = `d="M${-width / 2 + 4} 0H${width / 2 - 3}" stroke-dasharray="6 3" stroke-width="1.5"`;
  return `<path ${line} transform="translate(0 ${y + 1})" stroke="#0007"/>
    <path ${line} transform="translate(0 ${y})" stroke="#fff6"/>`;
}

function drawTape(width: number, height: number, color: string): string {
  const box = `x="${-width / 2}" y="-8" width="${width}" height="${height}" rx="4"`;
  const embeddedStrands = repeatSvg(
    Math.floor(width / 3) - 1,
    index =>
      `<path d="M${3 - width / 2 + index * 3} -6v${height - 3}" stroke="#000" opacity="${0.05 + ((index * 7) % 5) * 0.025}"/>`,
  );
  return `${TAPE_GLOSS}<rect ${box} fill="${color}"/>${embeddedStrands}
    <rect ${box} fill="url(#tapeGloss)" stroke="#0003"/>
    <path d="M${4 - width / 2} -5.5h${width - 8}" stroke="#fff5" stroke-width="1.5"/>`;
}

/** The tape's backing paper, covering `left` to `right` and peeled back at `right`. */
function drawLiner(left: number, right: number, height: number): string {
  const bottom = height - 8;
  return `${LINER}<path d="M${left} -8H${right}L${right - 20} ${bottom}H${left}Z" fill="url(#liner)"/>
    <path d="M${right} -8L${right - 20} ${bottom}Q${right - 26} ${bottom - 20} ${right - 54} ${bottom - 26}L${right - 36} -24Q${right - 10} -22 ${right} -8Z"
      fill="#fdfdfb" filter="url(#contactShadow)"/>`;
}

function drawSnapClip(centerX: number): string {
  const teeth = repeatSvg(7, index => `<path d="M${index * 5 - 15} -7v15"/>`);
  return `<g transform="translate(${centerX} 6)" filter="url(#contactShadow)">
    <rect x="-25" y="-11" width="50" height="23" rx="10" fill="#0006" stroke="url(#steelY)" stroke-width="4.5"/>
    <g stroke="#e3e5e7" stroke-width="1.8" stroke-linecap="round">${teeth}</g>
    <rect x="-19" y="6" width="38" height="5" rx="2.5" fill="#2a2523"/>
  </g>`;
}

export const drawLayeredSeam: AttachmentDrawer = ({ width }, rootColor) =>
  repeatSvg(3, index => {
    const y = 10 - index * 10;
    return drawBand(width + 6, y, 11, rootColor) + drawStitches(width, y + 5);
  });

export const drawThinSeam: AttachmentDrawer = ({ width }, rootColor) =>
  drawBand(width + 8, -2, 5, rootColor);

export const drawTapeStrip: AttachmentDrawer = ({ width }, rootColor) =>
  drawTape(width + 6, 38, rootColor) + drawLiner(-width / 2 - 3, width * 0.16, 38);

export const drawTapeTab: AttachmentDrawer = ({ width }, rootColor) =>
  drawTape(width + 5, 36, rootColor);

export const drawKeratinBond: AttachmentDrawer = ({ width }, rootColor) => {
  const outline = `d="M${-width / 2 - 1} 14V-16q0 -7 5 -7h${width - 8}q5 0 5 7V14q${-width / 2 - 1} 5 ${-width - 2} 0Z"`;
  return `<path ${outline} fill="${rootColor}"/><path ${outline} fill="url(#cylinderX)" opacity=".8"/>
    <path d="M-2.5 -17v24" stroke="#fff7" stroke-width="1.5" stroke-linecap="round"/>`;
};

/** The cut root ends of a bundle above a wrapped cord. */
export const drawBundleTie: AttachmentDrawer = ({ width }, rootColor) => {
  const cutEnds = repeatSvg(width * 2, index => {
    const x = ((index * 0.618034) % 1) * width - width / 2;
    const strand = `d="M${x * 0.94} 0Q${x} -22 ${x * 1.22} ${-44 + (index % 5) + (x * x) / 260}" fill="none"`;
    return `<path ${strand} stroke="${rootColor}" stroke-width="1.6"/>
      <path ${strand} stroke="${index % 3 ? '#0003' : '#fff2'}" stroke-width=".7"/>`;
  });
  const cord = repeatSvg(
    7,
    index =>
      `<rect x="${-width / 2 - 4}" y="${index * 5 - 8}" width="${width + 8}" height="5.5" rx="2.7" fill="url(#goldX)" stroke="#5d451466" stroke-width=".8"/>`,
  );
  return cutEnds + cord;
};

export const drawClipBand: AttachmentDrawer = ({ width }, rootColor) => {
  const clipCount = Math.round(width / 95);
  const clips = repeatSvg(clipCount, index =>
    drawSnapClip(((index + 0.5) / clipCount - 0.5) * width),
  );
  return (
    drawBand(width + 6, -10, 33, rootColor) +
    drawStitches(width, -6) +
    drawStitches(width, 18) +
    clips
  );
};
