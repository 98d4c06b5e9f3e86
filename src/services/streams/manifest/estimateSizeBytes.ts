/** Returns undefined unless both bitrate (bits per second) and durationSeconds are known. */
export function estimateSizeBytes(
  bitrate: number | undefined,
  durationSeconds: number,
): number | undefined {
  return Math.round(((bitrate ?? 0) * durationSeconds) / 8) || undefined;
}
