import type { StreamTrack } from '@/types/stream';

import { DamagedSegmentError } from '../DamagedSegmentError';
import type { MergeContext } from '../mergeContext';
import { inspectSegment } from './inspectSegment';
import type { SegmentFile } from './segmentFile';

export interface DownloadedTrack extends StreamTrack {
  getSegmentPath(segmentIndex: number): string;
}

/** Gives each media segment the initialization segment and program in effect for it. */
function linkSegments(files: SegmentFile[]): SegmentFile[] {
  let initialization: SegmentFile | undefined;
  let program: SegmentFile['program'];
  return files.flatMap(file => {
    program = file.program ?? program;
    if (file.isInitialization) {
      initialization = file;
      return [];
    }
    // EXT-X-MAP cannot be unset, so it also precedes an ad in another container.
    const isInitialized = initialization?.container === file.container;
    return { ...file, program, ...(isInitialized && { initialization }) };
  });
}

/** Returns a track's media segments. Reports all that are absent, truncated or not media at once. */
export async function inspectTrack(
  { segments, getSegmentPath }: DownloadedTrack,
  context: MergeContext,
): Promise<SegmentFile[]> {
  const files: SegmentFile[] = [];
  const damagedFiles: { path: string }[] = [];
  for (const [index, segment] of segments.entries()) {
    await context.yieldIfDue();
    const path = getSegmentPath(index);
    const sizeBytes = context.fileSystem.getFileSize(path) ?? 0;
    const file = await inspectSegment({ ...segment, path, sizeBytes }, context);
    if (file) {
      files.push(file);
    } else if (sizeBytes > 0 || !segment.isOptional) {
      damagedFiles.push({ path });
    }
  }

  if (damagedFiles.length > 0) {
    throw new DamagedSegmentError(
      `${damagedFiles.length} of ${segments.length} segments are absent, truncated or not media`,
      damagedFiles,
    );
  }
  return linkSegments(files);
}
