import type {
  DetectedSource,
  ProbedMedia,
  ProbeResult,
  ProbeResults,
} from '@/types/detection';

/** Two encodings of one video differ by a few frames and the audio encoder's padding. */
const DURATION_TOLERANCE_MS = 1000;

export function getProbedMedia(
  source: DetectedSource,
  probeResults: ProbeResults,
): ProbedMedia | undefined {
  const result = probeResults[source.id];
  return result?.status === 'media' ? result : undefined;
}

/** True when result shows a source that is not media, or that this phone cannot play. */
export function isSourceExcluded(result: ProbeResult | undefined): boolean {
  return result?.status === 'unusable' || result?.status === 'unplayable';
}

/** Decides by result or, without a conclusive one, by whether the page named a format. */
export function isLikelyMedia(
  source: DetectedSource,
  result: ProbeResult | undefined,
): boolean {
  return !result || result.status === 'failed'
    ? source.format !== undefined
    : !isSourceExcluded(result);
}

/** Returns false when either duration is unknown. */
export function areDurationsEqual(firstMs = NaN, secondMs = NaN): boolean {
  return Math.abs(firstMs - secondMs) <= DURATION_TOLERANCE_MS;
}

/** Returns false when either duration is unknown. */
export function areDurationsDifferent(
  firstMs = NaN,
  secondMs = NaN,
  toleranceMs = DURATION_TOLERANCE_MS,
): boolean {
  return Math.abs(firstMs - secondMs) > toleranceMs;
}
