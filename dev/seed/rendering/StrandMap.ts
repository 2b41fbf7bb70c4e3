export const CHANNELS = { coverage: 0, end: 1, highlight: 2, light: 3, sheen: 4 } as const;
const CHANNEL_COUNT = 5;

/** One point of a strand. Its root color has the weight `1 - end - highlight`. */
export interface StrandSample {
  end: number;
  highlight: number;
  light: number;
  sheen: number;
}

/**
 * Rasterized hair without color: per-pixel weights, premultiplied by coverage. Rasterizing is the
 * slow step, so all shades of a family are colorized from one map.
 */
export class StrandMap {
  private readonly values: Float32Array;

  constructor(
    readonly width: number,
    readonly height: number,
  ) {
    this.values = new Float32Array(width * height * CHANNEL_COUNT);
  }

  getValue(pixelIndex: number, channel: number): number {
    return this.values[pixelIndex * CHANNEL_COUNT + channel] ?? 0;
  }

  blendSample(x: number, y: number, sample: StrandSample, alpha: number): void {
    if (!this.containsPixel(x, y)) return;
    const pixelIndex = y * this.width + x;
    this.blendValue(pixelIndex, CHANNELS.coverage, 1, alpha);
    this.blendValue(pixelIndex, CHANNELS.end, sample.end, alpha);
    this.blendValue(pixelIndex, CHANNELS.highlight, sample.highlight, alpha);
    this.blendValue(pixelIndex, CHANNELS.light, sample.light, alpha);
    this.blendValue(pixelIndex, CHANNELS.sheen, sample.sheen, alpha);
  }

  darkenPixel(x: number, y: number, ratio: number): void {
    if (!this.containsPixel(x, y)) return;
    const pixelIndex = y * this.width + x;
    this.blendValue(pixelIndex, CHANNELS.light, 0, ratio);
    this.blendValue(pixelIndex, CHANNELS.sheen, 0, ratio * 2);
  }

  private containsPixel(x: number, y: number): boolean {
    return x >= 0 && y >= 0 && x < this.width && y < this.height;
  }

  private blendValue(pixelIndex: number, channel: number, value: number, alpha: number): void {
    const current = this.getValue(pixelIndex, channel);
    this.values[pixelIndex * CHANNEL_COUNT + channel] = current + (value - current) * alpha;
  }
}
