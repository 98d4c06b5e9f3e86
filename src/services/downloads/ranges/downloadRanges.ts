import type { ByteRange } from '@/types/http';
import { runInAbortScope } from '@/utils/abort';
import { waitForDelay } from '@/utils/waitForDelay';

import { RangeMismatchError, RestartError } from '../errors';
import {
  isProbeNeeded,
  probeRange,
  type RemoteFile,
} from '../requests/remoteFile';
import { runRequest } from '../requests/runRequest';
import { runWorkers } from '../runWorkers';
import type { DownloadSession } from '../session';
import type { WorkPaths } from '../workPaths';
import { openPartStore, type PartStore } from './partStore';
import { getMissingRanges } from './rangePlan';
import {
  createRangeQueue,
  type RangeClaim,
  type RangeQueue,
} from './rangeQueue';
import { transferRange } from './transferRange';

const IDLE_POLL_INTERVAL_MS = 50;

interface RangeJob {
  file: RemoteFile;
  /** The part of file to download. Offsets in the queue and the part store are relative to it. */
  extent: ByteRange;
  paths: WorkPaths;
  connectionCount: number;
  latencyMs?: number;
}

interface RangeDownload extends RangeJob {
  queue: RangeQueue;
  partStore: PartStore;
  /** The longest range that the server sends whole. */
  maxRequestBytes: number;
  /** What each response has stored, in the order of the requests. */
  responseRanges: ByteRange[];
}

function getReceivedBytes({ extent, queue }: RangeDownload): number {
  return extent.length - queue.getRemainingBytes();
}

function getRequestRange(
  download: RangeDownload,
  { range }: RangeClaim,
): ByteRange {
  return {
    offset: download.extent.offset + range.offset,
    length: Math.min(range.length, download.maxRequestBytes),
  };
}

/** Checks that the server still serves ranges, and learns whether it shortens them. */
async function probeClaim(
  session: DownloadSession,
  download: RangeDownload,
  claim: RangeClaim,
  previousError: unknown,
): Promise<void> {
  const range = getRequestRange(download, claim);
  const length = previousError instanceof RangeMismatchError ? range.length : 1;
  const { supportsRange, servedLength = 0 } = await probeRange(
    session,
    download.file,
    { ...range, length },
    1,
  );
  if (!supportsRange || servedLength > length) {
    throw new RestartError('range_ignored');
  }
  if (servedLength < length) {
    download.maxRequestBytes = servedLength;
  }
}

async function transferNextRange(
  session: DownloadSession,
  download: RangeDownload,
  controller: AbortController,
  previousError: unknown,
): Promise<void> {
  const { file, paths, partStore, queue } = download;
  const claim = queue.claimRange(() => controller.abort());
  if (!claim) {
    return;
  }
  const claimSession = { ...session, signal: controller.signal };
  const path = partStore.createPartPath(claim.range.offset);
  const storedRange = { offset: claim.range.offset, length: 0 };
  download.responseRanges.push(storedRange);
  try {
    if (await isProbeNeeded(session, file, previousError)) {
      await probeClaim(claimSession, download, claim, previousError);
    }
    await transferRange(claimSession, file, {
      byteRange: getRequestRange(download, claim),
      path,
      onVerified: () => partStore.markVerified(path),
      onProgress(bytesWritten) {
        claim.receivedBytes = bytesWritten;
        session.progressTracker.setReceivedBytes(
          paths.path,
          getReceivedBytes(download),
        );
      },
    });
  } catch (error) {
    if (!claim.isSplit) {
      throw error;
    }
  } finally {
    storedRange.length = partStore.addPart(path, storedRange.offset);
    queue.releaseRange(claim, storedRange.length);
  }
}

async function runConnection(
  session: DownloadSession,
  download: RangeDownload,
): Promise<boolean> {
  const { file, queue, latencyMs = 0 } = download;
  while (queue.getRemainingBytes() > 0) {
    if (queue.hasPendingRange()) {
      await runRequest(session, file.finalUrl ?? file.url, previousError =>
        runInAbortScope(session.signal, controller =>
          transferNextRange(session, download, controller, previousError),
        ),
      );
    } else {
      queue.splitSlowestRange(latencyMs);
      await waitForDelay(IDLE_POLL_INTERVAL_MS, session.signal);
    }
  }
  return false;
}

/** Reads what earlier runs have stored for job, and reports it as progress. */
export function openRangeDownload(
  session: DownloadSession,
  job: RangeJob,
): RangeDownload {
  const { extent, paths, connectionCount } = job;
  const partStore = openPartStore(
    session.adapters.fileSystem,
    paths.directory,
    paths.dataPath,
  );
  const responseRanges = partStore.getStoredRanges();
  const missingRanges = getMissingRanges(responseRanges, extent.length);
  const queue = createRangeQueue(missingRanges, connectionCount);
  const download = {
    ...job,
    partStore,
    queue,
    responseRanges,
    maxRequestBytes: Infinity,
  };
  session.progressTracker.setStoredBytes(
    paths.path,
    getReceivedBytes(download),
    extent.length,
  );
  return download;
}

/** Requests the missing ranges and assembles them at the download's dataPath. */
export function downloadRanges(
  session: DownloadSession,
  download: RangeDownload,
): Promise<void> {
  const { partStore, extent, connectionCount } = download;
  return runWorkers(session, [
    workerSession =>
      partStore.assembleParts(workerSession, extent.length).then(() => true),
    ...Array.from(
      { length: connectionCount },
      () => (workerSession: DownloadSession) =>
        runConnection(workerSession, download),
    ),
  ]);
}
