import { SHADE_FAMILIES, type ShadeFamily } from '../../../contracts/catalog';

/** Hex colors of a shade. Strands fade from `root` to `end`, or to `highlight`. */
export interface ShadeColors {
  root: string;
  end: string;
  highlight: string;
}

export interface ShadeDefinition {
  code: string;
  name: string;
  family: ShadeFamily;
  colors: ShadeColors;
  /** The file name of the shade's images, without the extension. */
  imageName: string;
}

type ShadeRow = [code: string, name: string, root: string, end: string, highlight: string];

/** The order decides which shade each product shows first, so it mixes light and dark. */
const SHADE_ROWS: Record<ShadeFamily, ShadeRow[]> = {
  solid: [
    ['2', 'Espresso', '#38241c', '#3b261d', '#442c21'],
    ['613', 'Buttermilk', '#e6cf9f', '#ebd6a8', '#f1e0b8'],
    ['99J', 'Black Cherry', '#4f1824', '#581a28', '#641f2e'],
    ['1', 'Onyx', '#131216', '#141318', '#19181e'],
    ['4', 'Chestnut', '#593a28', '#5e3d2a', '#69452f'],
    ['1B', 'Soft Black', '#211a18', '#231b19', '#2a201c'],
  ],
  balayage: [
    ['B4/27', 'Honey Melt', '#4f3323', '#cb9c5e', '#e5c48c'],
    ['B2/8', 'Caramel Drift', '#35221a', '#96623a', '#b98250'],
    ['B8/60', 'Vanilla Dusk', '#7d5e42', '#dfcfb0', '#efe5cf'],
    ['B1B/6', 'Midnight Mocha', '#201816', '#65442e', '#80593b'],
    ['B6/18', 'Almond Veil', '#634631', '#b49a78', '#d0ba98'],
    ['B3/30', 'Maple Ember', '#40281d', '#9c4f27', '#bd6f37'],
  ],
  bronde: [
    ['BR6/10', 'Toasted Pecan', '#654630', '#86613f', '#ab8659'],
    ['BR8/14', 'Golden Hour', '#876239', '#ac8148', '#cfa768'],
    ['BR5/9', 'Mushroom Silk', '#5a4b41', '#7c6b5c', '#a2917e'],
    ['BR10/16', 'Sandalwood', '#94734f', '#b6966b', '#d4b98e'],
    ['BR4/8', 'Hazel Glow', '#4e3424', '#6d4a2f', '#976c42'],
    ['BR9/18', 'Driftwood', '#7d6a56', '#9f8b73', '#c2b197'],
  ],
  highlights: [
    ['P8/22', 'Sunlit Oak', '#816040', '#8d6a47', '#dcc192'],
    ['P2/6', 'Cocoa Ribbon', '#36231b', '#3a261d', '#7d5537'],
    ['P18/613', 'Champagne Lace', '#b09772', '#b8a07b', '#f0dfb6'],
    ['P4/27', 'Toffee Ribbon', '#523524', '#593a27', '#c99858'],
    ['P12/24', 'Wheat Field', '#a27c4c', '#ab8452', '#e8c988'],
    ['P1B/30', 'Cinnamon Smoke', '#211917', '#261c19', '#94502b'],
  ],
  superblend: [
    ['SB30/33', 'Spiced Auburn', '#6b2f1d', '#6e2c1c', '#9a4c27'],
    ['SB18/22', 'Oat Milk', '#bba483', '#b9a280', '#dcc8a2'],
    ['SB2/4', 'Dark Truffle', '#3e291e', '#35221a', '#5b3c29'],
    ['SB60/101', 'Pearl Frost', '#dcd5c6', '#d2cbbf', '#f0ebdf'],
    ['SB27/30', 'Ginger Snap', '#ad6d39', '#a25e2f', '#cf9556'],
    ['SB44/51', 'Silver Birch', '#858280', '#6b6867', '#bfbcb8'],
  ],
  rooted: [
    ['R4-18/60', 'Nordic Shadow', '#5b4230', '#cbb898', '#ece1c8'],
    ['R2-4/27', 'Amber Root', '#33211a', '#7c5433', '#c4955a'],
    ['R8-613', 'Lemon Cream', '#86643f', '#e9d19c', '#f2e0b4'],
    ['R1B-33', 'Mahogany Night', '#1f1715', '#6c2c1e', '#833a24'],
    ['R6-12/24', 'Butterscotch', '#63442d', '#b98d53', '#e1bf7d'],
    ['R1-51', 'Graphite Ice', '#1c1b1e', '#9b9ca1', '#c3c4c8'],
  ],
  fantasy: [
    ['F350', 'Copper Flame', '#9a3c1b', '#b84d20', '#cf672c'],
    ['F710', 'Rose Quartz', '#c98a8e', '#e3a5ab', '#f0c2c1'],
    ['F820', 'Sapphire', '#172350', '#21428f', '#2f5fb0'],
    ['F760', 'Lilac Haze', '#806a9f', '#b29bd0', '#cdbbe2'],
    ['F850', 'Emerald Tide', '#10373a', '#146c64', '#238c7d'],
    ['F530', 'Ruby Velvet', '#66101f', '#9f162d', '#bb2740'],
  ],
};

export const SHADE_DEFINITIONS: ShadeDefinition[] = SHADE_FAMILIES.flatMap(family =>
  SHADE_ROWS[family].map(([code, name, root, end, highlight]) => ({
    code,
    name,
    family,
    colors: { root, end, highlight },
    imageName: name.toLowerCase().replaceAll(' ', '-'),
  })),
);

export function getShadeDefinition(code: string): ShadeDefinition {
  const shade = SHADE_DEFINITIONS.find(candidate => candidate.code === code);
  if (!shade) throw new Error(`No demo shade has the code "${code}".`);
  return shade;
}
