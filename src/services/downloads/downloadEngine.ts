import { Mutex } from 'async-mutex';

import type { DownloadSource } from '@/types/download';
import { runInAbortScope } from '@/utils/abort';
import { sumBy } from '@/utils/sumBy';

import { getSpaceShortfall } from '../storage/freeSpace';
import { type DownloadedMedia, downloadMedia } from './downloadMedia';
import { type Sidecars, startSidecarDownloads } from './downloadSidecars';
import { DownloadError } from './errors';
import type { ProgressTracker } from './progressTracker';
import { createConnectionPool } from './requests/connectionPool';
import { createRetryBudget } from './requests/retryBudget';
import type { DownloadSession, EngineAdapters } from './session';

interface DownloadJob {
  source: DownloadSource;
  directory: string;
  resumedBytes: number;
  progressTracker: ProgressTracker;
  signal: AbortSignal;
  onArtworkSaved(path: string): void;
}

/** Runs downloads that share the hosts' connections, the free space and the merge mutex. */
export interface DownloadEngine {
  /** Resolves to complete, verified files in job.directory. An abort keeps what has arrived. */
  runDownload(job: DownloadJob): Promise<DownloadedMedia & Sidecars>;
  /** While true, every remaining segment is submitted to the system at once. */
  setSuspending(isSuspending: boolean): void;
}

export function createDownloadEngine(
  adapters: EngineAdapters,
  onConnectionError: DownloadSession['onConnectionError'],
): DownloadEngine {
  const connectionPool = createConnectionPool();
  const mergeMutex = new Mutex();
  const runningJobs = new Set<DownloadJob>();
  const jobsWithReservation = new Set<DownloadJob>();

  function reserveSpace(job: DownloadJob): void {
    jobsWithReservation.add(job);
    const requiredBytes = sumBy(
      [...jobsWithReservation],
      ({ progressTracker }) => progressTracker.getRemainingBytes(),
    );
    const shortfallBytes = getSpaceShortfall(
      adapters.fileSystem,
      requiredBytes,
    );
    if (shortfallBytes > 0) {
      jobsWithReservation.delete(job);
      throw new DownloadError(
        { errorCode: 'no_space', shortfallBytes },
        `free space is ${shortfallBytes} bytes short`,
      );
    }
  }

  function createSession(
    job: DownloadJob,
    signal: AbortSignal,
  ): DownloadSession {
    const { source, resumedBytes, progressTracker } = job;
    return {
      adapters,
      requestContext: source.requestContext,
      signal,
      connectionPool,
      mergeMutex,
      retryBudget: createRetryBudget(
        progressTracker.getHighestByteCount,
        signal,
      ),
      progressTracker,
      redirectingHosts: new Set(),
      resumedBytes,
      reserveSpace: () => reserveSpace(job),
      onConnectionError,
    };
  }

  async function downloadAll(
    job: DownloadJob,
    signal: AbortSignal,
  ): Promise<DownloadedMedia & Sidecars> {
    const session = createSession(job, signal);
    adapters.fileSystem.createDirectory(job.directory);
    const collectSidecars = startSidecarDownloads(session, job);
    const media = await downloadMedia(
      session,
      job.source.variant,
      job.directory,
    );
    const { artworkTempPath, subtitles } = await collectSidecars();
    return {
      ...media,
      artworkTempPath,
      subtitles: [...media.subtitles, ...subtitles],
    };
  }

  return {
    setSuspending: connectionPool.setUnlimited,
    async runDownload(job) {
      runningJobs.add(job);
      try {
        return await runInAbortScope(job.signal, ({ signal }) =>
          downloadAll(job, signal),
        );
      } finally {
        runningJobs.delete(job);
        jobsWithReservation.delete(job);
        if (runningJobs.size === 0) {
          connectionPool.resetLimits();
        }
      }
    },
  };
}
