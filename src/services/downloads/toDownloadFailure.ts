import type { DownloadFailure } from '@/types/download';

import { hasHttpStatus, HttpStatusError } from '../http/HttpStatusError';
import { ResponseTooLargeError } from '../http/ResponseTooLargeError';
import { UnsupportedStreamError } from '../streams/UnsupportedStreamError';
import { DownloadError } from './errors';

const EXPIRED_LINK_STATUSES = [401, 403, 404, 410];
const DISK_FULL_PATTERN = /ENOSPC|EDQUOT|EFBIG|No space left/i;
/** iOS localises its error messages, so a full disk also shows as this little free space. */
const FULL_DISK_FREE_BYTES = 1_000_000;

export function isLinkExpired(error: unknown): boolean {
  return hasHttpStatus(error, EXPIRED_LINK_STATUSES);
}

/** Classifies error, given the free bytes on the disk when it was thrown. */
export function toDownloadFailure(
  error: unknown,
  freeBytes: number,
): DownloadFailure {
  if (error instanceof DownloadError) {
    return error.failure;
  }
  if (error instanceof UnsupportedStreamError) {
    return { errorCode: 'unsupported', errorReason: error.reason };
  }
  if (error instanceof ResponseTooLargeError) {
    return { errorCode: 'unsupported', errorReason: 'manifest_too_large' };
  }
  if (error instanceof HttpStatusError) {
    return isLinkExpired(error)
      ? { errorCode: 'http_4xx', errorReason: 'link_expired' }
      : { errorCode: error.status < 500 ? 'http_4xx' : 'http_5xx' };
  }
  const isDiskFull =
    freeBytes < FULL_DISK_FREE_BYTES || DISK_FULL_PATTERN.test(String(error));
  return { errorCode: isDiskFull ? 'no_space' : 'network' };
}
