import { sumBy } from '@/utils/sumBy';

import { DamagedSegmentError } from '../DamagedSegmentError';
import { MEDIA_KINDS, type PacketBatch } from '../packets';
import type { SegmentFile } from '../segments/segmentFile';
import { joinSpans, measureSpans, type Spans } from './spans';
import { JUMP_THRESHOLD_SECONDS } from './tolerances';

/** For MPEG-TS, whose structure does not show a cut between two frames. */
const STRICT_TOLERANCE_SECONDS = 0.05;
/** Covers a manifest that rounds a duration to whole seconds. */
const LENIENT_TOLERANCE_SECONDS = 0.55;
/** H.264 and H.265 reorder at most this many frames. */
const MAX_REORDERED_FRAME_COUNT = 16;

/** Returns Infinity when the manifest states no exact duration. */
function getStatedDuration(files: SegmentFile[]): number {
  return sumBy(files, ({ durationSeconds = Infinity }) => durationSeconds);
}

/**
 * Compares each segment of a track with its stated duration and with the start of the next one,
 * to tell missing media, which is an error, from a timestamp jump, which is not.
 */
export class GapDetector {
  private files: SegmentFile[] = [];
  private segmentSpans: Spans = {};
  /** Of all packets since the last jump. */
  private sectionSpans: Spans = {};
  /** The most that the manifest overstated the duration of a complete segment. */
  private overstatement = 0;
  /** The duration of the longest video frame before the current segment. */
  private earlierFrameDuration?: number;

  /** Returns whether the timestamps jump before batch. Throws when media is missing there. */
  checkBatch(batch: PacketBatch): boolean {
    const spans = measureSpans(batch);
    const startsSegment = batch.files[0] !== this.files[0];
    const isJump =
      startsSegment &&
      this.files.length > 0 &&
      this.checkBoundary(batch, spans);
    if (startsSegment) {
      this.earlierFrameDuration = isJump
        ? undefined
        : this.sectionSpans.video?.maxPacketDuration;
    }
    this.files = batch.files;
    this.segmentSpans = startsSegment
      ? spans
      : joinSpans(this.segmentSpans, spans);
    this.sectionSpans = isJump ? spans : joinSpans(this.sectionSpans, spans);
    return isJump;
  }

  /** Checks the current segment when no segment continues its timestamps. */
  checkEnding(): void {
    const lastFile = this.files.at(-1);
    const shortfall = this.measureShortfall();
    const { video, audio } = this.segmentSpans;
    // The structure of the other containers has already shown that their media is complete.
    const needsCheck = lastFile?.container === 'mpegTs' || (!video && !audio);
    if (lastFile && needsCheck && Number.isFinite(shortfall)) {
      this.assertTolerable(
        shortfall - this.overstatement,
        lastFile.endsAbruptly,
      );
      if (lastFile.endsAbruptly) {
        this.assertFrameCount();
      }
    }
  }

  /** Counts frames, because the duration of a reordered frame covers the frames that were cut off after it. */
  private assertFrameCount(): void {
    const { video, audio } = this.segmentSpans;
    const frameDuration = this.earlierFrameDuration;
    if (!video || !frameDuration) {
      return;
    }
    const contentDuration = Math.max(
      video.packetCount * frameDuration,
      audio?.contentDuration ?? 0,
    );
    const expectedDuration = getStatedDuration(this.files) - this.overstatement;
    const missingCount = Math.round(
      (expectedDuration - contentDuration) / frameDuration,
    );
    if (missingCount > 0) {
      throw new DamagedSegmentError(
        `${missingCount} video frames are missing`,
        this.files,
      );
    }
  }

  private checkBoundary(batch: PacketBatch, nextSpans: Spans): boolean {
    const gap = this.measureGap(batch, nextSpans);
    if (batch.files[0].isDiscontinuity || gap < -JUMP_THRESHOLD_SECONDS) {
      this.checkEnding();
      return Math.abs(gap) > JUMP_THRESHOLD_SECONDS;
    }

    const missing = this.measureShortfall(nextSpans);
    if (!batch.followsIntactSegment && Number.isFinite(missing)) {
      this.assertTolerable(missing, this.files[0].container === 'mpegTs');
    }
    const shortfall = Math.max(0, this.measureShortfall());
    if (Number.isFinite(shortfall)) {
      this.overstatement = Math.max(this.overstatement, shortfall);
    }
    // A gap that the stated duration includes is a pause in the source, and is kept.
    return gap - shortfall > JUMP_THRESHOLD_SECONDS;
  }

  /** Returns the smaller of the video and audio gap before batch; negative for an overlap. */
  private measureGap(batch: PacketBatch, nextSpans: Spans): number {
    const gaps = MEDIA_KINDS.flatMap(kind => {
      const [previous, next] = [this.sectionSpans[kind], nextSpans[kind]];
      if (!previous || !next) {
        return [];
      }
      const gap = next.start - previous.end;
      const isReordering =
        !batch[kind][0].isKey &&
        -gap <= MAX_REORDERED_FRAME_COUNT * previous.maxPacketDuration;
      return isReordering ? Math.max(0, gap) : gap;
    });
    return gaps.length > 0 ? Math.min(...gaps) : 0;
  }

  /** Returns what both video and audio of the current segment lack, up to the start of nextSpans. */
  private measureShortfall(nextSpans: Spans = {}): number {
    const statedDuration = getStatedDuration(this.files);
    const shortfalls = MEDIA_KINDS.map(kind => {
      const span = this.segmentSpans[kind];
      const start = span?.start ?? this.sectionSpans[kind]?.end ?? -Infinity;
      const untilNext = (nextSpans[kind]?.start ?? Infinity) - start;
      return Math.min(statedDuration, untilNext) - (span?.contentDuration ?? 0);
    });
    return Math.min(...shortfalls);
  }

  private assertTolerable(missingSeconds: number, isStrict = false): void {
    // With a variable frame rate, the last frame can last as long as any other.
    const tolerance =
      (isStrict ? STRICT_TOLERANCE_SECONDS : LENIENT_TOLERANCE_SECONDS) +
      (this.sectionSpans.video?.maxPacketDuration ?? 0);
    if (missingSeconds > tolerance) {
      throw new DamagedSegmentError(
        `${missingSeconds.toFixed(3)} s of media are missing`,
        this.files,
      );
    }
  }
}
