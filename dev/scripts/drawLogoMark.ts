/** The mark is centered on the origin and fits a square of this size. */
export const MARK_SIZE = 100;

interface Stroke {
  /** The horizontal center of the stroke at its top. */
  rootX: number;
  tipX: number;
  strandCount: number;
  /** How far the two Bézier control points have moved from `rootX` to `tipX`, from 0 to 1. */
  bend: [number, number];
}

const WEFT_Y = -36;
const WEFT_HEIGHT = 3;
const ROOT_Y = -31;
const TIP_Y = 44;
const STRAND_SPACING = 4.6;
const STRAND_WIDTH = 3.3;

/** The four strokes of a W, alternately thick and thin as in the display typeface. */
const STROKES: Stroke[] = [
  { rootX: -38, tipX: -19, strandCount: 4, bend: [0.12, 0.85] },
  { rootX: -7.5, tipX: -19, strandCount: 1, bend: [0.05, 0.6] },
  { rootX: 4, tipX: 22, strandCount: 4, bend: [0.12, 0.85] },
  { rootX: 42.5, tipX: 22, strandCount: 2, bend: [0.12, 0.7] },
];

/** The wefts that the strands hang from, which are also the letter's serifs. */
const WEFTS = [
  { x: -50, width: 24 },
  { x: -12.6, width: 28.6 },
  { x: 35, width: 15 },
];

function drawStrand(stroke: Stroke, index: number): string {
  const offset = (index - (stroke.strandCount - 1) / 2) * STRAND_SPACING;
  const rootX = stroke.rootX + offset;
  const tipX = stroke.tipX + offset * 0.12;
  const upperX = rootX + (tipX - rootX) * stroke.bend[0];
  const lowerX = rootX + (tipX - rootX) * stroke.bend[1];
  const upperY = ROOT_Y + (TIP_Y - ROOT_Y) * 0.35;
  const lowerY = ROOT_Y + (TIP_Y - ROOT_Y) * 0.65;
  const halfWidth = STRAND_WIDTH / 2;
  const lowerHalfWidth = halfWidth * 0.7;

  const leftEdge = `C${upperX - halfWidth} ${upperY} ${lowerX - lowerHalfWidth} ${lowerY} ${tipX} ${TIP_Y}`;
  const rightEdge = `C${lowerX + lowerHalfWidth} ${lowerY} ${upperX + halfWidth} ${upperY} ${rootX + halfWidth} ${ROOT_Y}`;
  return `<path d="M${rootX - halfWidth} ${ROOT_Y}${leftEdge}${rightEdge}Z"/>`;
}

/** Returns SVG elements without a fill: strands of hair that form a W. */
export function drawLogoMark(): string {
  const wefts = WEFTS.map(
    ({ x, width }) =>
      `<rect x="${x}" y="${WEFT_Y}" width="${width}" height="${WEFT_HEIGHT}" rx="${WEFT_HEIGHT / 2}"/>`,
  );
  const strands = STROKES.flatMap(stroke =>
    Array.from({ length: stroke.strandCount }, (_, index) => drawStrand(stroke, index)),
  );
  return [...wefts, ...strands].join('');
}
