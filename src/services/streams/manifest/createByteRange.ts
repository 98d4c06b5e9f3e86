import type { ByteRange } from '@/types/http';

import { UnsupportedStreamError } from '../UnsupportedStreamError';

/** Refuses a manifest's byte range that no Range header can express. */
export function createByteRange(offset: number, length: number): ByteRange {
  if (
    ![offset, length].every(Number.isSafeInteger) ||
    offset < 0 ||
    length < 1
  ) {
    throw new UnsupportedStreamError(
      'invalid_manifest',
      `invalid byte range: offset ${offset}, length ${length}`,
    );
  }
  return { offset, length };
}
