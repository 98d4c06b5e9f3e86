import type { DownloadFailure } from '@/types/download';

/** A failure that no automatic retry can fix. */
export class DownloadError extends Error {
  override readonly name: string = 'DownloadError';
  readonly failure: DownloadFailure;

  constructor(failure: DownloadFailure, message: string) {
    super(message);
    this.failure = failure;
  }
}

/** A transfer's length differs from that of its Range header; only a probe can determine the cause. */
export class RangeMismatchError extends Error {
  override readonly name: string = 'RangeMismatchError';
}

/** The stored bytes of a file cannot be continued, so it must start again from offset 0. */
export class RestartError extends Error {
  override readonly name: string = 'RestartError';
  readonly reason: 'file_changed' | 'range_ignored';

  constructor(reason: RestartError['reason']) {
    super(`stored bytes cannot be continued: ${reason}`);
    this.reason = reason;
  }
}
