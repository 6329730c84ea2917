const INITIAL_DELAY_MS = 1_000;
const MAX_DELAY_MS = 30_000;

/** Exponential, and randomized over its upper half so that phones don't retry in step. */
export function computeBackoffMs(failureCount: number): number {
  const limit = Math.min(
    MAX_DELAY_MS,
    INITIAL_DELAY_MS * 2 ** (failureCount - 1),
  );
  return Math.round((limit * (1 + Math.random())) / 2);
}
