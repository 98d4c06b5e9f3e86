export type DownloadState =
  'queued' | 'running' | 'paused' | 'completed' | 'failed' | 'cancelled';

export type DownloadErrorCode =
  'network' | 'http_4xx' | 'http_5xx' | 'no_space' | 'unsupported';

export interface DownloadTask {
  id: string;
  sourceUrl: string;
  pageUrl: string;
  variantLabel: string;
  fileName: string;
  state: DownloadState;
  bytesReceived: number;
  bytesTotal?: number;
  /** Bytes per second. */
  speedBps: number;
  errorCode?: DownloadErrorCode;
  resumeData?: string;
  /** ISO 8601. */
  createdAt: string;
  /** ISO 8601. */
  finishedAt?: string;
  mediaFileId?: string;
  /** True when the file goes straight to the Locker. */
  isPrivate: boolean;
}
