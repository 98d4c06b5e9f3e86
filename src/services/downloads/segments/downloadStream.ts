import { DamagedSegmentError } from '@/services/streams/DamagedSegmentError';
import type { Variant } from '@/types/candidate';
import type { StreamPlan } from '@/types/stream';

import type { DownloadedMedia } from '../downloadMedia';
import type { DownloadSession } from '../session';
import { isLinkExpired } from '../toDownloadFailure';
import {
  downloadSegments,
  listPlannedSegments,
  type PlannedSegment,
} from './downloadSegments';
import { loadStreamPlan, renewStreamPlan } from './loadStreamPlan';
import { getMergeDirectory, mergeSegments } from './mergeSegments';

/** Reports the segments of track that are on disk as progress, and returns the others. */
function findMissingSegments(
  { adapters, progressTracker }: DownloadSession,
  track: PlannedSegment[],
  storedPaths: Set<string>,
): PlannedSegment[] {
  for (const { path } of track) {
    const sizeBytes = storedPaths.has(path)
      ? adapters.fileSystem.getFileSize(path)
      : undefined;
    progressTracker.setStoredBytes(path, sizeBytes ?? 0, sizeBytes);
  }
  return track.filter(({ path }) => !storedPaths.has(path));
}

async function downloadAndMerge(
  session: DownloadSession,
  plan: StreamPlan,
  directory: string,
): Promise<DownloadedMedia> {
  const storedNames =
    await session.adapters.fileSystem.listNamesAsync(directory);
  const storedPaths = new Set(storedNames.map(name => `${directory}/${name}`));
  const missingSegments = listPlannedSegments(plan, directory).map(track =>
    findMissingSegments(session, track, storedPaths),
  );
  session.reserveSpace();
  await downloadSegments(session, missingSegments);
  return mergeSegments(session, plan, directory);
}

/** Downloads the segments of an HLS or DASH variant that directory lacks, and merges them. */
export async function downloadStream(
  session: DownloadSession,
  variant: Variant,
  directory: string,
): Promise<DownloadedMedia> {
  const {
    adapters: { fileSystem },
    progressTracker,
  } = session;
  const plan = await loadStreamPlan(session, variant, directory);
  const tracks = listPlannedSegments(plan, directory);
  progressTracker.expectMerge(plan.estimatedSizeBytes);
  for (const track of tracks.filter(([segment]) => !segment.isSubtitle)) {
    progressTracker.addTrack(track.map(segment => segment.path));
  }
  fileSystem.deletePath(getMergeDirectory(directory));

  try {
    return await downloadAndMerge(session, plan, directory);
  } catch (error) {
    // The merge has deleted any damaged segments, which are often error pages.
    const isRecoverable =
      error instanceof DamagedSegmentError ||
      (isLinkExpired(error) &&
        (await renewStreamPlan(session, variant, directory)));
    if (!isRecoverable) {
      throw error;
    }
    const currentPlan = await loadStreamPlan(session, variant, directory);
    return downloadAndMerge(session, currentPlan, directory);
  }
}
