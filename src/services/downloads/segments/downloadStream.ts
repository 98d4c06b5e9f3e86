import { UnsupportedStreamError } from '@/services/streams/UnsupportedStreamError';
import type { Variant } from '@/types/candidate';

import type { DownloadedMedia } from '../downloadMedia';
import type { DownloadSession } from '../session';
import {
  downloadSegments,
  listPlannedSegments,
  type PlannedSegment,
} from './downloadSegments';
import { loadStreamPlan } from './loadStreamPlan';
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

  async function downloadAndMerge(): Promise<DownloadedMedia> {
    const storedPaths = new Set(
      fileSystem.listNames(directory).map(name => `${directory}/${name}`),
    );
    const missingSegments = tracks.map(track =>
      findMissingSegments(session, track, storedPaths),
    );
    session.reserveSpace();
    await downloadSegments(session, missingSegments);
    return mergeSegments(session, plan, directory);
  }

  return downloadAndMerge().catch(error => {
    // The merge has deleted the damaged segments, which were often error pages; they get one more try.
    if (
      error instanceof UnsupportedStreamError &&
      error.reason === 'damaged_segment'
    ) {
      return downloadAndMerge();
    }
    throw error;
  });
}
