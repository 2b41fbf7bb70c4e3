import { createRange } from './math';

export const PRODUCT_IMAGE_SIZE = { width: 640, height: 800 };
export const BACKGROUND_COLOR = '#f4efe3';

export function repeatSvg(count: number, drawItem: (index: number) => string): string {
  return createRange(count).map(drawItem).join('');
}

/** Spaces `colors` evenly across the bounding box of the shape that uses the gradient. */
export function defineGradient(id: string, axis: 'x' | 'y', colors: string[]): string {
  const stops = colors.map(
    (color, index) => `<stop offset="${index / (colors.length - 1)}" stop-color="${color}"/>`,
  );
  const direction = axis === 'x' ? 'x2="1" y2="0"' : 'x2="0" y2="1"';
  return `<linearGradient id="${id}" ${direction}>${stops.join('')}</linearGradient>`;
}

const GOLD = ['#8a6a24', '#d9b861', '#fbeebb', '#dcbb66', '#b08c39', '#7d5e1c', '#b9984a'];
const STEEL = ['#74787d', '#d5d8db', '#ffffff', '#c3c7cb', '#93989d', '#64686d', '#a9adb1'];
const BLACK = ['#0d0c0c', '#353130', '#4d4846', '#242120', '#161413', '#0b0a0a', '#252221'];
/** Translucent light and shade that make any fill look cylindrical. */
const CYLINDER = ['#0007', '#0000', '#fff5', '#fff0', '#0002', '#0005', '#0007'];

/** Each material has a horizontal gradient `<name>X` and a vertical gradient `<name>Y`. */
const MATERIALS = Object.entries({ gold: GOLD, steel: STEEL, black: BLACK, cylinder: CYLINDER })
  .map(
    ([name, colors]) =>
      defineGradient(`${name}X`, 'x', colors) + defineGradient(`${name}Y`, 'y', colors),
  )
  .join('');

const FILTERS = `
  <filter id="contactShadow" x="-50%" y="-50%" width="200%" height="220%" color-interpolation-filters="sRGB">
    <feDropShadow dx="1" dy="2" stdDeviation="1.8" flood-color="#1d1208" flood-opacity=".4"/>
  </filter>
  <filter id="castShadow" filterUnits="userSpaceOnUse" x="0" y="0" width="640" height="800" color-interpolation-filters="sRGB">
    <feDropShadow dx="9" dy="13" stdDeviation="11" flood-color="#4a3519" flood-opacity=".3"/>
  </filter>`;

/** Wraps `content` in a document that defines the shared materials and shadow filters. */
export function createSvgDocument(content: string, size = PRODUCT_IMAGE_SIZE): Buffer {
  return Buffer.from(
    `<svg xmlns="http://www.w3.org/2000/svg" width="${size.width}" height="${size.height}">
      <defs>${MATERIALS}${FILTERS}</defs>${content}
    </svg>`,
  );
}
