import sharp, { type Sharp } from 'sharp';
import type { ShadeColors } from '../catalog/shadeDefinitions';
import { CHANNELS, type StrandMap } from './StrandMap';

const RGB_CHANNELS = [0, 1, 2];

function parseChannel(hexColor: string, channel: number): number {
  return parseInt(hexColor.slice(1 + channel * 2, 3 + channel * 2), 16);
}

/** Returns the hair of `map` in `colors`, on a transparent background. */
export function colorizeHair(map: StrandMap, colors: ShadeColors): Sharp {
  const { width, height } = map;
  const pixels = new Uint8ClampedArray(width * height * 4);
  const peakValue = Math.max(...RGB_CHANNELS.map(channel => parseChannel(colors.end, channel)));

  for (const channel of RGB_CHANNELS) {
    const root = parseChannel(colors.root, channel);
    const end = parseChannel(colors.end, channel);
    const highlight = parseChannel(colors.highlight, channel);
    // Weak channels fall off faster, so shadows saturate like real hair instead of turning gray.
    const falloff = 0.8 + 0.7 * Math.sqrt(1 - end / peakValue);

    for (let pixelIndex = 0; pixelIndex < width * height; pixelIndex++) {
      const coverage = map.getValue(pixelIndex, CHANNELS.coverage);
      if (coverage === 0) continue;
      const endWeight = map.getValue(pixelIndex, CHANNELS.end) / coverage;
      const highlightWeight = map.getValue(pixelIndex, CHANNELS.highlight) / coverage;
      const light = map.getValue(pixelIndex, CHANNELS.light) / coverage;
      const sheen = map.getValue(pixelIndex, CHANNELS.sheen) / coverage;
      const base = root + (end - root) * endWeight + (highlight - root) * highlightWeight;
      const diffuse = base * (1 + (light - 1) * falloff);
      // Part of the reflection is white and part takes the hair's color.
      const specular = sheen * (255 - diffuse) * (0.13 + base / 620);
      pixels[pixelIndex * 4 + channel] = diffuse + specular;
      pixels[pixelIndex * 4 + 3] = coverage * 255;
    }
  }
  return sharp(pixels, { raw: { width, height, channels: 4 } });
}
