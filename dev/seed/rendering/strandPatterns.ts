import type { ShadeFamily } from '../../../contracts/catalog';

/** How a shade's three colors are distributed. Positions are fractions of the strand length. */
export interface StrandPattern {
  fadeStart: number;
  fadeLength: number;
  /** The range of `fadeStart` across locks. */
  fadeVariation: number;
  /** The share of locks that consist mostly of the highlight color. */
  highlightLockRatio: number;
  /** The share of highlight strands in the other locks. */
  highlightStrandRatio: number;
}

const NO_ROOT = { fadeStart: -0.1, fadeLength: 0.1, fadeVariation: 0 };

export const STRAND_PATTERNS: Record<ShadeFamily, StrandPattern> = {
  solid: { ...NO_ROOT, highlightLockRatio: 0.3, highlightStrandRatio: 0.2 },
  highlights: { ...NO_ROOT, highlightLockRatio: 0.42, highlightStrandRatio: 0.05 },
  superblend: {
    fadeStart: -0.2,
    fadeLength: 0.5,
    fadeVariation: 0.3,
    highlightLockRatio: 0.04,
    highlightStrandRatio: 0.45,
  },
  balayage: {
    fadeStart: 0.12,
    fadeLength: 0.38,
    fadeVariation: 0.22,
    highlightLockRatio: 0.4,
    highlightStrandRatio: 0.1,
  },
  bronde: {
    fadeStart: -0.05,
    fadeLength: 0.35,
    fadeVariation: 0.25,
    highlightLockRatio: 0.35,
    highlightStrandRatio: 0.25,
  },
  rooted: {
    fadeStart: 0.07,
    fadeLength: 0.17,
    fadeVariation: 0.05,
    highlightLockRatio: 0.5,
    highlightStrandRatio: 0.15,
  },
  fantasy: {
    fadeStart: 0,
    fadeLength: 0.5,
    fadeVariation: 0.2,
    highlightLockRatio: 0.3,
    highlightStrandRatio: 0.15,
  },
};
