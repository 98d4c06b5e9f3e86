import { unwrapTimestamp } from '../mpegTs/timestamps';
import { MEDIA_KINDS } from '../packets';
import type { SegmentFile } from '../segments/segmentFile';
import type { MarkedBatch } from './markTimestampJumps';
import { getEarliestStart, measureSpans } from './spans';
import { MAX_TRACK_SKEW_SECONDS } from './tolerances';
import type { TrackCursor } from './TrackCursor';

/** Audio that starts up to this long before zero is encoder delay, which the edit list hides. */
const MAX_ENCODER_DELAY_SECONDS = 0.2;
const MAX_MIXED_CONTAINER_SKEW_SECONDS = 1;

/** A stretch of the output whose source timestamps are continuous. */
export interface Section {
  /** In the output. */
  startSeconds: number;
  /** Added to a timestamp of the first track to give its time in the output. */
  offsetSeconds: number;
}

function getClockType({
  container,
  startSeconds,
}: SegmentFile): 'mpeg' | 'media' | undefined {
  if (container === 'packedAudio') {
    return startSeconds === undefined ? undefined : 'mpeg';
  }
  return container === 'mpegTs' ? 'mpeg' : 'media';
}

/** Returns how far apart two segments can start when their timestamps come from one clock. */
function getMaxSkew(first: SegmentFile, second: SegmentFile): number {
  const [firstType, secondType] = [first, second].map(getClockType);
  if (!firstType || !secondType) {
    return 0;
  }
  return firstType === secondType
    ? MAX_TRACK_SKEW_SECONDS
    : MAX_MIXED_CONTAINER_SKEW_SECONDS;
}

function getStart(batch: MarkedBatch): number {
  return getEarliestStart(measureSpans(batch));
}

/** Returns what moves batch onto reference's clock. Tracks on unrelated clocks start together. */
function getClockOffset(batch: MarkedBatch, reference: MarkedBatch): number {
  const [start, referenceStart] = [batch, reference].map(getStart);
  const unwrappedStart = unwrapTimestamp(start, referenceStart);
  const sharesClock =
    Math.abs(unwrappedStart - referenceStart) <=
    getMaxSkew(batch.files[0], reference.files[0]);
  return (sharesClock ? unwrappedStart : referenceStart) - start;
}

/** Returns the least offset with which the next batch overlaps nothing that cursor has taken. */
function getMinimumOffset({ nextBatch, endSeconds }: TrackCursor): number {
  const spans = measureSpans(nextBatch!);
  const offsets = MEDIA_KINDS.map(
    kind =>
      (endSeconds[kind] ?? 0) - (spans[kind]?.start ?? getEarliestStart(spans)),
  );
  return Math.max(...offsets);
}

/**
 * Sets the offsets of cursors, whose next batches all start a section. One shift applies to
 * all of them, so video and audio keep their relation and no error accumulates.
 */
export function startSection(cursors: TrackCursor[]): Section {
  const batches = cursors.map(({ nextBatch }) => nextBatch!);
  const clockOffsets = batches.map(batch => getClockOffset(batch, batches[0]));
  const minimumShift = Math.max(
    ...cursors.map(
      (cursor, index) => getMinimumOffset(cursor) - clockOffsets[index],
    ),
  );
  const startSeconds = cursors[0].getPosition();
  const hasEncoderDelay =
    startSeconds === 0 &&
    minimumShift > 0 &&
    minimumShift <= MAX_ENCODER_DELAY_SECONDS &&
    batches[0].video.every(({ timestamp }) => timestamp >= 0);
  const shift = hasEncoderDelay ? 0 : minimumShift;

  cursors.forEach((cursor, index) => {
    cursor.offsetSeconds = shift + clockOffsets[index];
    batches[index].startsSection = false;
  });
  return { startSeconds, offsetSeconds: shift };
}
