import type { MediaCandidate, Variant } from './candidate';
import type { MediaKind } from './library';
import type { UnsupportedStreamReason } from './stream';

export type DownloadState =
  'queued' | 'running' | 'paused' | 'completed' | 'failed' | 'cancelled';

export type DownloadErrorCode =
  'network' | 'http_4xx' | 'http_5xx' | 'no_space' | 'unsupported';

/** A cause that has its own sentence, more specific than that of its errorCode. */
export type DownloadErrorReason =
  UnsupportedStreamReason | 'link_expired' | 'merge_interrupted' | 'not_media';

export interface DownloadFailure {
  errorCode: DownloadErrorCode;
  errorReason?: DownloadErrorReason;
  /** With no_space: the bytes to free, when known. */
  shortfallBytes?: number;
}

/** What a task keeps of its candidate in order to run again after a restart. */
export interface DownloadSource extends Pick<
  MediaCandidate,
  'durationMs' | 'requestContext' | 'subtitles' | 'thumbnailUrl'
> {
  variant: Variant;
}

export interface DownloadProgress {
  bytesReceived: number;
  bytesTotal?: number;
  /** True while the size of a stream is extrapolated. */
  isTotalEstimated?: boolean;
  /** Bytes per second. */
  speedBps: number;
  /** From 0 to 1; present once a stream has all its segments. */
  mergeFraction?: number;
}

/** Its byte counts date from its last stop; the progress slice has those of a running task. */
export interface DownloadTask
  extends Omit<DownloadProgress, 'mergeFraction'>, Partial<DownloadFailure> {
  id: string;
  sourceUrl: string;
  pageUrl: string;
  variantLabel: string;
  fileName: string;
  kind: MediaKind;
  state: DownloadState;
  /** With state "paused": a task that the network paused resumes by itself. */
  pauseReason?: 'user' | 'network';
  /** The decimal count of bytes that a stopped task continues from. */
  resumeData?: string;
  /** ISO 8601. */
  createdAt: string;
  /** ISO 8601. */
  finishedAt?: string;
  mediaFileId?: string;
  /** True when the file goes straight to the Locker. */
  isPrivate: boolean;
  /** The page's artwork in the temporary directory, once it has arrived. */
  artworkPath?: string;
  /** Absent once the task is completed. */
  source?: DownloadSource;
}
