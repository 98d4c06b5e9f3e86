import type { ByteRange } from '@/types/http';
import { sumBy } from '@/utils/sumBy';

/** Eight ranges in flight, and the copy of one that is being appended, stay near 100 MB. */
const MAX_RANGE_BYTES = 11_000_000;
/** A shorter range would cost more in latency than its connection adds. */
const MIN_RANGE_BYTES = 128_000;
/** Splitting must save this much time beyond the latency of reconnecting. */
const MIN_SPLIT_GAIN_MS = 500;

export interface RangeProgress {
  range: ByteRange;
  receivedBytes: number;
  startMs: number;
}

export function sumLengths(ranges: ByteRange[]): number {
  return sumBy(ranges, range => range.length);
}

/** Returns the parts of a file of sizeBytes that storedRanges, which may overlap, do not cover. */
export function getMissingRanges(
  storedRanges: ByteRange[],
  sizeBytes: number,
): ByteRange[] {
  // The empty range at sizeBytes makes the end of the file a gap like any other.
  const boundaries = [...storedRanges, { offset: sizeBytes, length: 0 }].sort(
    (first, second) => first.offset - second.offset,
  );
  const missingRanges: ByteRange[] = [];
  let coveredEnd = 0;
  for (const { offset, length } of boundaries) {
    if (offset > coveredEnd) {
      missingRanges.push({ offset: coveredEnd, length: offset - coveredEnd });
    }
    coveredEnd = Math.max(coveredEnd, offset + length);
  }
  return missingRanges;
}

function divideRange(
  { offset, length }: ByteRange,
  count: number,
): ByteRange[] {
  const getBoundary = (index: number): number =>
    offset + Math.floor((length * index) / count);
  return Array.from({ length: count }, (_, index) => ({
    offset: getBoundary(index),
    length: getBoundary(index + 1) - getBoundary(index),
  }));
}

/** Splits ranges into as few requests as let connectionCount equally fast connections end together. */
export function splitRanges(
  ranges: ByteRange[],
  connectionCount: number,
): ByteRange[] {
  const bytesPerConnection = sumLengths(ranges) / connectionCount;
  const roundCount = Math.ceil(bytesPerConnection / MAX_RANGE_BYTES);
  const targetLength = Math.max(
    bytesPerConnection / roundCount,
    MIN_RANGE_BYTES,
  );
  return ranges.flatMap(range =>
    divideRange(
      range,
      Math.max(
        Math.round(range.length / targetLength),
        Math.ceil(range.length / MAX_RANGE_BYTES),
      ),
    ),
  );
}

/** Returns the transfer that would end last, if splitting its remainder between idle connections saves time. */
export function selectTransferToSplit<Transfer extends RangeProgress>(
  transfers: Transfer[],
  nowMs: number,
  latencyMs: number,
): Transfer | undefined {
  const thresholdMs = MIN_SPLIT_GAIN_MS + 2 * latencyMs;
  const getRemainingMs = ({
    range,
    receivedBytes,
    startMs,
  }: Transfer): number =>
    ((range.length - receivedBytes) * (nowMs - startMs)) / (receivedBytes || 1);
  return transfers
    .filter(
      transfer =>
        transfer.range.length - transfer.receivedBytes >= 2 * MIN_RANGE_BYTES &&
        nowMs - transfer.startMs > thresholdMs &&
        getRemainingMs(transfer) > thresholdMs,
    )
    .sort((first, second) => getRemainingMs(second) - getRemainingMs(first))[0];
}
