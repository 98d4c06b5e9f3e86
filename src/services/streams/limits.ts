import { UnsupportedStreamError } from './UnsupportedStreamError';

export const MAX_MANIFEST_BYTES = 16 * 1024 * 1024;

/** Per track. */
export const MAX_SEGMENT_COUNT = 100_000;

/** Per track. A template or a variable can expand a short manifest into far more. */
export const MAX_TOTAL_URL_LENGTH = 4 * MAX_MANIFEST_BYTES;

/** Both manifest parsers take quadratic time in the number of renditions. */
export const MAX_RENDITION_COUNT = 500;

/** Refuses a manifest whose count of unitName exceeds limit. */
export function assertWithinLimit(
  count: number,
  limit: number,
  unitName: string,
): void {
  if (count > limit) {
    throw new UnsupportedStreamError(
      'manifest_too_large',
      `manifest has ${count} ${unitName}, limit is ${limit}`,
    );
  }
}
