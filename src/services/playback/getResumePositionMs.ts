import type { MediaFile } from '@/types/library';

const END_MARGIN_MS = 1000;

/** Returns lastPositionMs, or 0 when it lies in the last second of a known duration. */
export function getResumePositionMs({
  lastPositionMs,
  durationMs,
}: MediaFile): number {
  const isFinished =
    durationMs > 0 && lastPositionMs >= durationMs - END_MARGIN_MS;
  return isFinished ? 0 : lastPositionMs;
}
