export type AccessoryImageName =
  | 'silicone-beads'
  | 'weaving-thread'
  | 'color-ring'
  | 'bead-pliers'
  | 'curved-needles'
  | 'loop-tool'
  | 'tape-tabs'
  | 'bond-remover'
  | 'sectioning-clips'
  | 'tail-comb'
  | 'extension-brush'
  | 'fusion-iron';

export interface AccessoryDefinition {
  imageName: AccessoryImageName;
  title: string;
  description: string;
  packDescription: string;
  packWeightGrams: number;
  wholesaleDollars: number;
  variants: { sku: string; optionName: string | null; stockCount?: number }[];
}

export const ACCESSORY_DEFINITIONS: AccessoryDefinition[] = [
  {
    imageName: 'silicone-beads',
    title: 'Silicone-lined beads',
    description: '5 mm aluminum beads with a soft lining that grips without creasing the hair.',
    packDescription: '500 beads',
    packWeightGrams: 60,
    wholesaleDollars: 18,
    variants: [
      { sku: 'BEAD-BLK', optionName: 'Black' },
      { sku: 'BEAD-DBR', optionName: 'Dark brown' },
      { sku: 'BEAD-LBR', optionName: 'Light brown' },
      { sku: 'BEAD-BLD', optionName: 'Blonde', stockCount: 3 },
    ],
  },
  {
    imageName: 'weaving-thread',
    title: 'Weaving thread',
    description: 'Bonded nylon thread that stays tight when wet and resists tangling as you sew.',
    packDescription: '1 spool · 300 m',
    packWeightGrams: 45,
    wholesaleDollars: 8,
    variants: [
      { sku: 'THREAD-BLK', optionName: 'Black' },
      { sku: 'THREAD-DBR', optionName: 'Dark brown' },
      { sku: 'THREAD-LBR', optionName: 'Light brown', stockCount: 0 },
      { sku: 'THREAD-BLD', optionName: 'Blonde' },
    ],
  },
  {
    imageName: 'color-ring',
    title: 'Color ring',
    description: 'Every shade as a labeled, real-hair swatch, for confirming a match in the chair.',
    packDescription: '42 swatches',
    packWeightGrams: 180,
    wholesaleDollars: 65,
    variants: [{ sku: 'RING-42', optionName: null }],
  },
  {
    imageName: 'bead-pliers',
    title: 'Bead pliers',
    description: 'Stainless steel pliers with a flat tip to close beads and grooves to open them.',
    packDescription: '1 tool',
    packWeightGrams: 110,
    wholesaleDollars: 32,
    variants: [{ sku: 'PLIERS', optionName: null }],
  },
  {
    imageName: 'curved-needles',
    title: 'Curved needles',
    description: 'Blunt-tipped C needles with a wide eye, for sewing wefts close to the scalp.',
    packDescription: '6 needles',
    packWeightGrams: 15,
    wholesaleDollars: 6,
    variants: [
      { sku: 'NEEDLE-S', optionName: 'Small' },
      { sku: 'NEEDLE-L', optionName: 'Large' },
    ],
  },
  {
    imageName: 'loop-tool',
    title: 'Loop tool',
    description: 'Holds a row of beads on a fine wire loop and threads each section in one pull.',
    packDescription: '2 tools',
    packWeightGrams: 30,
    wholesaleDollars: 9,
    variants: [{ sku: 'LOOP', optionName: null }],
  },
  {
    imageName: 'tape-tabs',
    title: 'Replacement tape',
    description: 'Medical-grade, no-shine tape for retaping tape-ins and tape wefts at a move-up.',
    packDescription: '120 tabs or a 5 m roll',
    packWeightGrams: 35,
    wholesaleDollars: 12,
    variants: [
      { sku: 'TAPE-TABS', optionName: 'Pre-cut tabs' },
      { sku: 'TAPE-ROLL', optionName: 'Roll' },
    ],
  },
  {
    imageName: 'bond-remover',
    title: 'Bond remover',
    description: 'Releases tape and keratin in about a minute. Clarify before you reapply.',
    packDescription: '120 ml',
    packWeightGrams: 160,
    wholesaleDollars: 14,
    variants: [{ sku: 'REMOVER-120', optionName: null }],
  },
  {
    imageName: 'sectioning-clips',
    title: 'Sectioning clips',
    description: 'Long metal clips that hold a clean parting and a weft without leaving a dent.',
    packDescription: '6 clips',
    packWeightGrams: 70,
    wholesaleDollars: 11,
    variants: [
      { sku: 'CLIPS-GLD', optionName: 'Gold' },
      { sku: 'CLIPS-BLK', optionName: 'Black' },
    ],
  },
  {
    imageName: 'tail-comb',
    title: 'Pintail comb',
    description: 'A heat-resistant carbon comb with a steel tail for precise, even sections.',
    packDescription: '1 comb',
    packWeightGrams: 20,
    wholesaleDollars: 7,
    variants: [{ sku: 'COMB', optionName: null }],
  },
  {
    imageName: 'extension-brush',
    title: 'Extension brush',
    description: 'Soft boar and nylon bristles on a cushion that glides over beads and bonds.',
    packDescription: '1 brush',
    packWeightGrams: 120,
    wholesaleDollars: 16,
    variants: [{ sku: 'BRUSH', optionName: null }],
  },
  {
    imageName: 'fusion-iron',
    title: 'Fusion iron',
    description: 'Narrow plates for melting K-tip bonds, adjustable from 100 to 220 °C.',
    packDescription: '1 tool',
    packWeightGrams: 340,
    wholesaleDollars: 85,
    variants: [{ sku: 'IRON', optionName: null, stockCount: 5 }],
  },
];
