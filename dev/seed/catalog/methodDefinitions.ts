import type { Method } from '../../../contracts/catalog';

export type LengthIn = 18 | 20 | 22 | 24 | 26 | 28;
export const LENGTHS_IN: LengthIn[] = [18, 20, 22, 24, 26, 28];

export interface MethodDefinition {
  skuPrefix: string;
  /** The method's name in the middle of a product title. */
  titleSuffix: string;
  description: string;
  packDescription: string;
  packWeightGrams: number;
  wholesaleDollarsByLength: Record<LengthIn, number>;
}

export const METHOD_DEFINITIONS: Record<Method, MethodDefinition> = {
  volume_weft: {
    skuPrefix: 'VW',
    titleSuffix: 'volume weft',
    description:
      'One full weft for a complete row, triple-layered on a stitched seam that you can cut to fit. Move up every 6–8 weeks.',
    packDescription: '145 g',
    packWeightGrams: 145,
    wholesaleDollarsByLength: { 18: 260, 20: 320, 22: 390, 24: 470, 26: 570, 28: 680 },
  },
  thin_weft: {
    skuPrefix: 'TH',
    titleSuffix: 'thin weft',
    description:
      'A seam under 1 mm with no return hair, so it lies flat on fine hair. Stack two or three for a full row. Move up every 6–8 weeks.',
    packDescription: '60 g',
    packWeightGrams: 60,
    wholesaleDollarsByLength: { 18: 150, 20: 180, 22: 210, 24: 250, 26: 300, 28: 360 },
  },
  tape_weft: {
    skuPrefix: 'TW',
    titleSuffix: 'tape weft',
    description:
      'One continuous, pre-taped strip that you cut to the row. No beads or thread needed. Retape and move up every 6–8 weeks.',
    packDescription: '50 g',
    packWeightGrams: 50,
    wholesaleDollarsByLength: { 18: 130, 20: 155, 22: 180, 24: 215, 26: 255, 28: 300 },
  },
  tape_in: {
    skuPrefix: 'TI',
    titleSuffix: 'tape-in',
    description:
      'Twenty pre-taped 4 cm tabs make ten sandwiches. Allow two packs for volume and three or four for length. Move up every 6–8 weeks.',
    packDescription: '50 g · 20 pieces',
    packWeightGrams: 50,
    wholesaleDollarsByLength: { 18: 90, 20: 105, 22: 125, 24: 150, 26: 185, 28: 220 },
  },
  k_tip: {
    skuPrefix: 'KT',
    titleSuffix: 'K-tip',
    description:
      'One-gram strands with color-matched keratin bonds that you can split for the hairline. Allow five to seven packs for a full head. Replace at 12–20 weeks.',
    packDescription: '25 g · 25 strands',
    packWeightGrams: 25,
    wholesaleDollarsByLength: { 18: 70, 20: 85, 22: 100, 24: 120, 26: 145, 28: 170 },
  },
  bulk: {
    skuPrefix: 'BK',
    titleSuffix: 'bulk hair',
    description:
      'Loose hair tied at the root end with the cuticles aligned, for braiding, custom bonds and ventilating.',
    packDescription: '100 g',
    packWeightGrams: 100,
    wholesaleDollarsByLength: { 18: 160, 20: 195, 22: 230, 24: 280, 26: 335, 28: 400 },
  },
  clip_in: {
    skuPrefix: 'CI',
    titleSuffix: 'clip-in set',
    description:
      'A full head in seven pieces with silicone-lined clips, for events and for clients to wear at home. Remove before sleeping.',
    packDescription: '140 g · 7 pieces',
    packWeightGrams: 140,
    wholesaleDollarsByLength: { 18: 150, 20: 180, 22: 210, 24: 250, 26: 295, 28: 350 },
  },
};
