import type { ByteReader } from '@/services/media/byteReader';
import { concatBytes } from '@/utils/concatBytes';
import { sumBy } from '@/utils/sumBy';

import { type FileRange, readFileRange } from '../../media/fileRange';
import type { MergeContext } from '../mergeContext';
import type { SegmentFile } from './segmentFile';

/** Returns the parts of ranges that hold bytes start to end of their concatenation. */
function sliceRanges(
  ranges: FileRange[],
  start: number,
  end: number,
): FileRange[] {
  const slices: FileRange[] = [];
  let position = 0;
  for (const { path, offset, length } of ranges) {
    const from = Math.max(start - position, 0);
    const to = Math.min(end - position, length);
    if (from < to) {
      slices.push({ path, offset: offset + from, length: to - from });
    }
    position += length;
  }
  return slices;
}

/** Presents ranges, in order, as one file. */
export function createRangeReader(
  ranges: FileRange[],
  context: MergeContext,
): ByteReader {
  return {
    sizeBytes: sumBy(ranges, ({ length }) => length),
    async readBytes(offset, length) {
      await context.yieldIfDue();
      const parts = sliceRanges(ranges, offset, offset + length).map(range =>
        readFileRange(context.fileSystem, range),
      );
      return parts.length === 1 ? parts[0] : concatBytes(parts);
    },
  };
}

/** Presents consecutive segments, after their initialization segment, as one file. */
export function createSegmentReader(
  files: SegmentFile[],
  context: MergeContext,
): ByteReader {
  const { initialization } = files[0];
  const ranges = initialization ? [initialization, ...files] : files;
  return createRangeReader(ranges, context);
}
