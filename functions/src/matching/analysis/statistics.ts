export function computeMean(values: readonly number[]): number {
  return values.reduce((sum, value) => sum + value, 0) / values.length;
}

/** Returns the nearest-rank quantile at `fraction`, from 0 to 1, or NaN for no values. */
export function computeQuantile(values: readonly number[], fraction: number): number {
  return Float64Array.from(values).sort()[Math.round((values.length - 1) * fraction)] ?? NaN;
}

/** `start` and `end` are fractions of the length of `items`, from 0 to 1. */
export function sliceByFraction<Item>(items: readonly Item[], start: number, end: number): Item[] {
  return items.slice(Math.round(items.length * start), Math.round(items.length * end));
}
