export interface ClockSample {
  /** Phone time at which the request was sent. */
  sentAt: number;
  /** Phone time at which the response arrived. */
  receivedAt: number;
  /** Server time, read at some moment between the two. */
  serverTime: number;
}

/**
 * Estimates server time minus phone time. A sample only bounds the offset, so
 * an estimate within its bounds is kept: a slow response can't displace what a
 * fast one measured, while a change to the phone's clock still does.
 */
export function estimateClockOffset(
  previousOffsetMs: number | null,
  { sentAt, receivedAt, serverTime }: ClockSample,
): number {
  const lowerBound = serverTime - receivedAt;
  const upperBound = serverTime - sentAt;
  const isPreviousWithinBounds =
    previousOffsetMs !== null &&
    previousOffsetMs >= lowerBound &&
    previousOffsetMs <= upperBound;
  return isPreviousWithinBounds
    ? previousOffsetMs
    : Math.round((lowerBound + upperBound) / 2);
}
