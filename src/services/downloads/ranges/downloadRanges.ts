import type { ByteRange } from '@/types/http';
import { runInAbortScope } from '@/utils/abort';
import { waitForDelay } from '@/utils/waitForDelay';

import { RangeMismatchError, RestartError } from '../errors';
import { isProbeNeeded, probeRange } from '../requests/remoteFile';
import { runRequest } from '../requests/runRequest';
import { runWorkers, type Worker } from '../runWorkers';
import type { DownloadSession } from '../session';
import { getReceivedBytes, type RangeDownload } from './rangeDownload';
import type { RangeClaim } from './rangeQueue';
import { transferRange } from './transferRange';

const IDLE_POLL_INTERVAL_MS = 50;

function getRequestRange(
  download: RangeDownload,
  { range }: RangeClaim,
): ByteRange {
  return {
    offset: download.extent.offset + range.offset,
    length: Math.min(range.length, download.maxRequestBytes),
  };
}

/** Checks that the server still serves ranges, and records whether it shortens them. */
async function probeClaim(
  session: DownloadSession,
  download: RangeDownload,
  claim: RangeClaim,
  previousError: unknown,
): Promise<void> {
  const range = getRequestRange(download, claim);
  // Only a request for the whole range shows a shortened reply. One byte of the body is read.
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
    // A split aborts the transfer on purpose.
    if (!claim.isSplit) {
      throw error;
    }
  } finally {
    storedRange.length = partStore.addPart(path, storedRange.offset);
    queue.releaseRange(claim, storedRange.length);
  }
}

function transferRanges(
  session: DownloadSession,
  download: RangeDownload,
): Promise<void> {
  const { file, queue, connectionCount, latencyMs = 0 } = download;

  const runConnection: Worker = async (workerSession, completeAll) => {
    while (!queue.isComplete()) {
      if (queue.hasPendingRange()) {
        await runRequest(
          workerSession,
          file.finalUrl ?? file.url,
          previousError =>
            runInAbortScope(workerSession.signal, controller =>
              transferNextRange(
                workerSession,
                download,
                controller,
                previousError,
              ),
            ),
        );
      } else {
        queue.splitSlowestRange(latencyMs);
        await waitForDelay(IDLE_POLL_INTERVAL_MS, workerSession.signal);
      }
    }
    completeAll();
  };

  return runWorkers(session, Array(connectionCount).fill(runConnection));
}

/**
 * Requests the missing ranges and assembles them at the download's dataPath.
 * onTransferred runs after the last response, while the last parts are still being appended.
 */
export function downloadRanges(
  session: DownloadSession,
  download: RangeDownload,
  onTransferred?: (session: DownloadSession) => Promise<void>,
): Promise<void> {
  const { partStore, extent } = download;
  return runWorkers(session, [
    workerSession => partStore.assembleParts(workerSession, extent.length),
    async workerSession => {
      await transferRanges(workerSession, download);
      await onTransferred?.(workerSession);
    },
  ]);
}
