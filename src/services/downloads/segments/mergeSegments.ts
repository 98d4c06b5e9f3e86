import { mergeStream } from '@/services/streams/mergeStream';
import type { FileSystem } from '@/types/adapters/fileSystem';
import type { StreamPlan } from '@/types/stream';
import { raceWithAbort } from '@/utils/abort';
import { createId } from '@/utils/createId';

import type { DownloadedMedia } from '../downloadMedia';
import { DownloadError } from '../errors';
import type { DownloadSession } from '../session';
import { getSegmentPath } from './downloadSegments';

const MAX_INTERRUPTED_MERGE_COUNT = 2;

/**
 * Runs merge while a marker file exists, which only a killed process leaves behind. A merge
 * that gets the app killed for its memory use would otherwise do so at every launch.
 */
async function runWithMarker(
  fileSystem: FileSystem,
  markerDirectory: string,
  merge: () => Promise<DownloadedMedia>,
): Promise<DownloadedMedia> {
  const interruptedCount = fileSystem.listNames(markerDirectory).length;
  if (interruptedCount >= MAX_INTERRUPTED_MERGE_COUNT) {
    fileSystem.deletePath(markerDirectory);
    throw new DownloadError(
      { errorCode: 'unsupported', errorReason: 'merge_interrupted' },
      `merge was interrupted ${interruptedCount} times`,
    );
  }
  const markerPath = `${markerDirectory}/${createId()}`;
  fileSystem.createDirectory(markerDirectory);
  fileSystem.writeFile(markerPath, '');
  return merge().finally(() => fileSystem.deletePath(markerPath));
}

export const getMergeDirectory = (directory: string): string =>
  `${directory}/merged`;

/** Merges the segments in directory once no other task is merging. */
export async function mergeSegments(
  session: DownloadSession,
  plan: StreamPlan,
  directory: string,
): Promise<DownloadedMedia> {
  const {
    adapters: { fileSystem },
    mergeMutex,
    progressTracker,
    signal,
  } = session;
  const outputDirectory = getMergeDirectory(directory);
  progressTracker.setMergeFraction(0);

  const lockAcquisition = mergeMutex.acquire();
  try {
    await raceWithAbort(lockAcquisition, signal);
    session.reserveSpace();
    fileSystem.createDirectory(outputDirectory);
    return await runWithMarker(fileSystem, `${directory}/merge-markers`, () =>
      mergeStream({
        plan,
        fileSystem,
        getSegmentPath: (trackIndex, segmentIndex) =>
          getSegmentPath(directory, trackIndex, segmentIndex),
        outputDirectory,
        signal,
        onProgress: progressTracker.setMergeFraction,
      }),
    );
  } catch (error) {
    progressTracker.setMergeFraction(undefined);
    fileSystem.deletePath(outputDirectory);
    throw error;
  } finally {
    // After an abort the lock is still granted, and must be released.
    void lockAcquisition.then(releaseLock => releaseLock());
  }
}
