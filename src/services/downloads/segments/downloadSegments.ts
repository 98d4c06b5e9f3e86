import type { StreamPlan } from '@/types/stream';
import { throwIfAborted } from '@/utils/abort';

import { MAX_CONNECTIONS_PER_HOST } from '../requests/connectionPool';
import { runWorkers, type Worker } from '../runWorkers';
import { type DownloadSession, withSeparateRetries } from '../session';
import {
  downloadSegment,
  type SegmentJob,
  type WholeFileCache,
} from './downloadSegment';

/** The most segments that a task submits to iOS at once before the app is suspended. */
const MAX_BACKGROUND_SEGMENT_COUNT = 1000;

export interface PlannedSegment extends SegmentJob {
  isSubtitle: boolean;
}

export function getSegmentPath(
  directory: string,
  trackIndex: number,
  segmentIndex: number,
): string {
  return `${directory}/${trackIndex}-${segmentIndex}`;
}

/** Returns the segments of each track of plan, with their paths in directory. */
export function listPlannedSegments(
  plan: StreamPlan,
  directory: string,
): PlannedSegment[][] {
  return plan.tracks.map(({ role, segments }, trackIndex) =>
    segments.map((segment, segmentIndex) => ({
      ...segment,
      path: getSegmentPath(directory, trackIndex, segmentIndex),
      firstSegmentUrl: segments[0].url,
      isSubtitle: role === 'subtitles',
      isWholeTrack: role !== 'subtitles' && segments.length === 1,
    })),
  );
}

/** Orders segments by their relative position, so that every track's size is soon known. */
function interleaveSegments(tracks: PlannedSegment[][]): PlannedSegment[] {
  return tracks
    .flatMap(track =>
      track.map((segment, index) => ({
        segment,
        position: index / track.length,
      })),
    )
    .sort((first, second) => first.position - second.position)
    .map(({ segment }) => segment);
}

/** Downloads the segments of tracks over as many connections as their hosts allow. */
export function downloadSegments(
  session: DownloadSession,
  tracks: PlannedSegment[][],
): Promise<void> {
  const pendingSegments = interleaveSegments(tracks).reverse();
  const subtitleRetryBudget = withSeparateRetries(session).retryBudget;
  const wholeFiles: WholeFileCache = new Map();
  let remainingCount = pendingSegments.length;

  async function downloadPlannedSegment(
    workerSession: DownloadSession,
    segment: PlannedSegment,
  ): Promise<void> {
    if (segment.isSubtitle) {
      // The video is complete without its subtitles.
      const subtitleSession = {
        ...workerSession,
        retryBudget: subtitleRetryBudget,
      };
      await downloadSegment(subtitleSession, segment, wholeFiles).catch(() =>
        throwIfAborted(workerSession.signal),
      );
    } else {
      await downloadSegment(workerSession, segment, wholeFiles);
    }
    remainingCount -= 1;
  }

  const createWorker =
    (workerIndex: number): Worker =>
    async (workerSession, completeAll) => {
      while (pendingSegments.length > 0) {
        // These workers exist only on iOS, and submit their segments just before suspension.
        if (workerIndex >= MAX_CONNECTIONS_PER_HOST) {
          await session.connectionPool.waitUntilUnlimited(workerSession.signal);
        }
        const segment = pendingSegments.pop();
        if (segment) {
          await downloadPlannedSegment(workerSession, segment);
        }
      }
      if (remainingCount === 0) {
        completeAll();
      }
    };

  const maxWorkerCount =
    session.adapters.platform === 'ios'
      ? MAX_BACKGROUND_SEGMENT_COUNT
      : MAX_CONNECTIONS_PER_HOST;
  const workerCount = Math.min(maxWorkerCount, remainingCount);
  return runWorkers(
    session,
    Array.from({ length: workerCount }, (_, index) => createWorker(index)),
  );
}
