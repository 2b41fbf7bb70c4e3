import { createRandomGenerator, createRange, smoothstep, type RandomGenerator } from './math';
import { StrandMap, type StrandSample } from './StrandMap';
import type { StrandPattern } from './strandPatterns';

/** Hair that hangs from one attachment. Distances are in pixels. */
export interface HairPiece {
  centerX: number;
  top: number;
  width: number;
  length: number;
  /** The width at mid-length and at the ends, as multiples of `width`. */
  flare: number;
  endFlare: number;
  waveAmplitude: number;
  /** The wave's total phase over `length`, in radians. */
  waveAngle: number;
  lockWidth: number;
  lockCount: number;
}

export interface HairLayout {
  width: number;
  height: number;
  /** Ordered back to front. */
  pieces: HairPiece[];
}

/** One pixel row of a lock: a group of strands that share a curve and its lighting. */
interface LockRow {
  y: number;
  progress: number;
  centerX: number;
  halfWidth: number;
  light: number;
  /** The cosine and sine of the angle between the lock and the light. */
  lightCosine: number;
  lightSine: number;
}

const STRANDS_PER_PIXEL = 2.2;
const FILL_LIGHT_RATIO = 0.4;
const LOCK_SHADOW_RADIUS = 7;
const LOCK_SHADOW_OPACITY = 0.075;

function traceLock(
  piece: HairPiece,
  lockIndex: number,
  imageWidth: number,
  nextRandom: RandomGenerator,
): LockRow[] {
  // The golden ratio spreads any number of locks evenly, which leaves no gap at the attachment.
  const position = ((lockIndex * 0.618034 + nextRandom() * 0.03) % 1) - 0.5;
  const rootOffset = position * (piece.width - piece.lockWidth);
  const rowCount = Math.round(piece.length * (1 - 0.07 * nextRandom() - 0.2 * position ** 2));
  const phase =
    (nextRandom() - 0.5) * 0.8 +
    ((piece.centerX + rootOffset * piece.flare) / imageWidth - 0.5) * 2;
  const depthLight = 0.86 + 0.2 * (lockIndex / piece.lockCount) + (nextRandom() - 0.5) * 0.08;
  const edgeLight = 1 - 1.1 * Math.abs(position + 0.05) ** 3;

  return createRange(rowCount).map(rowIndex => {
    const progress = rowIndex / piece.length;
    const spread =
      1 +
      (piece.flare - 1) * smoothstep(-0.02, 0.5, progress) +
      (piece.endFlare - piece.flare) * smoothstep(0.5, 1.1, progress);
    const clumping = 1 - 0.6 * smoothstep(0.55, 1, rowIndex / rowCount);
    const angle = progress * piece.waveAngle + phase * smoothstep(0, 0.7, progress);
    const wave = Math.sin(angle) * piece.waveAmplitude * smoothstep(0.03, 0.5, progress);
    const lightCosine = Math.cos(angle - 1.5);
    return {
      y: piece.top + rowIndex,
      progress,
      centerX: piece.centerX + rootOffset * spread + wave,
      halfWidth: (piece.lockWidth / 2) * spread * clumping,
      light: depthLight * edgeLight * (0.96 + 0.1 * lightCosine),
      lightCosine,
      lightSine: Math.sin(angle - 1.5),
    };
  });
}

/** Darkens the hair behind a lock, which separates the locks in depth. */
function drawLockShadow(map: StrandMap, rows: LockRow[]): void {
  for (const { y, progress, centerX, halfWidth } of rows) {
    const radius = halfWidth + LOCK_SHADOW_RADIUS;
    const opacity =
      LOCK_SHADOW_OPACITY * smoothstep(-0.3, 0.4, progress) * smoothstep(0.95, 0.75, progress);
    for (let x = Math.ceil(centerX - radius); x < centerX + radius; x++) {
      map.darkenPixel(x, y, opacity * smoothstep(radius, halfWidth / 2, Math.abs(x - centerX)));
    }
  }
}

function drawStrand(
  map: StrandMap,
  rows: LockRow[],
  pattern: StrandPattern,
  nextRandom: RandomGenerator,
): void {
  const rootPosition = nextRandom() * 2 - 1;
  const endPosition = rootPosition + (nextRandom() - 0.5) * 1.2;
  const isFlyaway = nextRandom() < 0.012;
  const drift = (nextRandom() - 0.5) * (isFlyaway ? 70 : 7);
  const endProgress = (rows.at(-1)?.progress ?? 1) * (1 - 0.15 * nextRandom() ** 2);
  const brightness = 0.8 + 0.38 * nextRandom();
  const gloss = 0.35 + nextRandom() ** 2;
  const sheenPhase = (nextRandom() - 0.5) * 0.8;
  const [phaseCosine, phaseSine] = [Math.cos(sheenPhase), Math.sin(sheenPhase)];
  const fadeStart = pattern.fadeStart + (nextRandom() - 0.5) * 0.1;
  const isHighlight = nextRandom() < pattern.highlightStrandRatio;
  const sample: StrandSample = { end: 0, highlight: 0, light: 0, sheen: 0 };

  for (const row of rows) {
    const { y, progress } = row;
    if (progress > endProgress) break;
    const fade = smoothstep(fadeStart, fadeStart + pattern.fadeLength, progress);
    const alignment = row.lightCosine * phaseCosine - row.lightSine * phaseSine;
    const lobe = alignment * alignment * alignment * alignment;
    sample.end = isHighlight ? 0 : fade;
    sample.highlight = isHighlight ? fade : 0;
    sample.light = row.light * brightness;
    sample.sheen = lobe * lobe * gloss * (alignment > 0 ? 1 : FILL_LIGHT_RATIO);

    const position = rootPosition + (endPosition - rootPosition) * progress;
    const x = row.centerX + position * row.halfWidth + drift * progress * progress;
    const alpha = (isFlyaway ? 0.35 : 0.75) * smoothstep(endProgress, endProgress - 0.12, progress);
    const leftX = Math.floor(x);
    map.blendSample(leftX, y, sample, alpha * (1 - (x - leftX)));
    map.blendSample(leftX + 1, y, sample, alpha * (x - leftX));
  }
}

export function rasterizeHair(layout: HairLayout, pattern: StrandPattern, seed: number): StrandMap {
  const map = new StrandMap(layout.width, layout.height);
  const nextRandom = createRandomGenerator(seed);
  for (const piece of layout.pieces) {
    const strandCount = piece.lockWidth * piece.flare * STRANDS_PER_PIXEL;
    for (let lockIndex = 0; lockIndex < piece.lockCount; lockIndex++) {
      const rows = traceLock(piece, lockIndex, layout.width, nextRandom);
      const isHighlightLock = nextRandom() < pattern.highlightLockRatio;
      const lockPattern = {
        ...pattern,
        fadeStart: pattern.fadeStart + (nextRandom() - 0.5) * pattern.fadeVariation,
        highlightStrandRatio: isHighlightLock ? 0.9 : pattern.highlightStrandRatio,
      };
      drawLockShadow(map, rows);
      for (let strandIndex = 0; strandIndex < strandCount; strandIndex++) {
        drawStrand(map, rows, lockPattern, nextRandom);
      }
    }
  }
  return map;
}
