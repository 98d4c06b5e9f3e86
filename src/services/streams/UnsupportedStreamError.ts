import type { UnsupportedStreamReason } from '@/types/stream';

/** A stream that cannot be saved. message is technical; reason selects the user's sentence. */
export class UnsupportedStreamError extends Error {
  override readonly name: string = 'UnsupportedStreamError';
  readonly reason: UnsupportedStreamReason;
  /** The refused manifest's child playlists and track files; set by inspectStream. */
  memberUrls: string[] = [];

  constructor(reason: UnsupportedStreamReason, message: string = reason) {
    super(message);
    this.reason = reason;
  }
}
