/** Returns the next pseudorandom number in (0, 1). */
export type RandomGenerator = () => number;

/** A Lehmer generator, so that the same `seed` renders the same image on every machine. */
export function createRandomGenerator(seed: number): RandomGenerator {
  let state = seed * 7919;
  return () => (state = (state * 48271) % 2147483647) / 2147483647;
}

/** Eases from 0 at `start` to 1 at `end`. */
export function smoothstep(start: number, end: number, value: number): number {
  const ratio = Math.min(1, Math.max(0, (value - start) / (end - start)));
  return ratio * ratio * (3 - 2 * ratio);
}

export function createRange(count: number): number[] {
  return Array.from({ length: count }, (_, index) => index);
}
