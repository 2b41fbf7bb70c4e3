export function computeMean(values: readonly number[] | Float32Array): number {
  let sum = 0;
  for (const value of values) {
    sum += value;
  }
  return sum / values.length;
}

/** Sorts `values` once and returns the nearest-rank quantile for any `fraction` from 0 to 1. */
export function createQuantileLookup(values: ArrayLike<number>): (fraction: number) => number {
  const sortedValues = new Float32Array(values).sort();
  return fraction => sortedValues[Math.round((sortedValues.length - 1) * fraction)] ?? NaN;
}

export function computeMedian(values: ArrayLike<number>): number {
  return createQuantileLookup(values)(0.5);
}
