import type { Mutex } from 'async-mutex';

import type { DeviceAdapters } from '@/types/adapters/device';
import type { DownloadAdapters } from '@/types/adapters/downloads';
import type { RequestContext } from '@/types/http';

import type { ProgressTracker } from './progressTracker';
import type { ConnectionPool } from './requests/connectionPool';
import { createRetryBudget, type RetryBudget } from './requests/retryBudget';

export type EngineAdapters = Pick<
  DeviceAdapters,
  'decoderList' | 'fileSystem' | 'platform'
> &
  Pick<DownloadAdapters, 'cookieStore' | 'fileTransfer' | 'httpClient'>;

/** What every request of one run of a task shares. */
export interface DownloadSession {
  adapters: EngineAdapters;
  requestContext: RequestContext;
  signal: AbortSignal;
  connectionPool: ConnectionPool;
  mergeMutex: Mutex;
  retryBudget: RetryBudget;
  progressTracker: ProgressTracker;
  /** The hosts that a probe has seen redirecting. */
  redirectingHosts: Set<string>;
  /** The bytes received by earlier runs, which iOS does not show on disk. */
  resumedBytes: number;
  /** Throws no_space unless the remaining bytes of this task and of the other running tasks fit on the disk. */
  reserveSpace(): void;
  /** Called for each request that fails without an HTTP status: a reset, a stall or a failed lookup. */
  onConnectionError(): void;
}

/** Returns a session whose requests share 3 retries and spend none of the task's. */
export function withSeparateRetries(session: DownloadSession): DownloadSession {
  return {
    ...session,
    retryBudget: createRetryBudget(() => 0, session.signal),
  };
}
