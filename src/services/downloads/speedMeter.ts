const SPEED_WINDOW_MS = 3000;

/** Takes the bytes transferred so far, and returns the bytes per second over the last 3 s. */
export type SpeedMeter = (transferredBytes: number, nowMs: number) => number;

export function createSpeedMeter(startMs: number): SpeedMeter {
  const samples = [{ transferredBytes: 0, timeMs: startMs }];
  return (transferredBytes, nowMs) => {
    while (samples.length > 1 && nowMs - samples[0].timeMs > SPEED_WINDOW_MS) {
      samples.shift();
    }
    const [oldest] = samples;
    samples.push({ transferredBytes, timeMs: nowMs });
    const elapsedMs = Math.max(1, nowMs - oldest.timeMs);
    return Math.round(
      ((transferredBytes - oldest.transferredBytes) * 1000) / elapsedMs,
    );
  };
}
