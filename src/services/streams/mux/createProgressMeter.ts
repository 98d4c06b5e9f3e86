import { sumBy } from '@/utils/sumBy';

import type { PacketBatch } from '../packets';
import type { SegmentFile } from '../segments/segmentFile';

/**
 * Returns a function that takes each written batch and gives the finished fraction of trackFiles.
 * Tracks are written in step, so one track measures the whole merge.
 */
export function createProgressMeter(
  trackFiles: SegmentFile[],
): (batch: PacketBatch) => number {
  const startOffsets = new Map<SegmentFile, number>();
  let totalBytes = 0;
  for (const file of trackFiles) {
    startOffsets.set(file, totalBytes);
    totalBytes += file.length;
  }

  let finishedBytes = 0;
  return ({ files, video, audio }) => {
    const startOffset = startOffsets.get(files[0]);
    if (startOffset !== undefined) {
      const packetBytes = sumBy(
        [...video, ...audio],
        ({ data }) => data.length,
      );
      finishedBytes = Math.max(finishedBytes, startOffset) + packetBytes;
    }
    return Math.min(1, finishedBytes / totalBytes);
  };
}
