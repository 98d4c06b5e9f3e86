export const TICKS_PER_SECOND = 90_000;

/** MPEG-TS timestamps have 33 bits, so they roll over about every 26.5 hours. */
const ROLLOVER_SECONDS = 2 ** 33 / TICKS_PER_SECOND;

/** Returns seconds plus the number of rollovers that brings it nearest to referenceSeconds. */
export function unwrapTimestamp(
  seconds: number,
  referenceSeconds: number,
): number {
  const rolloverCount = Math.round(
    (referenceSeconds - seconds) / ROLLOVER_SECONDS,
  );
  return seconds + rolloverCount * ROLLOVER_SECONDS;
}
