import { DamagedSegmentError } from '../DamagedSegmentError';
import { unwrapTimestamp } from '../mpegTs/timestamps';
import type { Packet, PacketBatch } from '../packets';
import { GapDetector } from './GapDetector';

/** The longest pause between two packets of a segment whose duration is not stated. */
const MAX_PAUSE_SECONDS = 600;
const PAUSE_MARGIN_SECONDS = 30;

export interface MarkedBatch extends PacketBatch {
  /** True for a track's first batch, and for one whose timestamps do not continue those before it. */
  startsSection: boolean;
}

/** Applies the manifest's offset and undoes rollover. Returns the last timestamp. */
function normalizeTimestamps(
  { files, video, audio }: PacketBatch,
  previousTimestamp: number | undefined,
): number | undefined {
  const { timestampOffsetSeconds = 0 } = files[0];
  let reference = previousTimestamp;
  for (const packet of [...video, ...audio]) {
    const timestamp = packet.timestamp + timestampOffsetSeconds;
    reference = unwrapTimestamp(timestamp, reference ?? timestamp);
    packet.timestamp = reference;
  }
  return reference;
}

function assertPlausibleTimestamps({ files, video, audio }: PacketBatch): void {
  const maxPause =
    (files[0].durationSeconds ?? MAX_PAUSE_SECONDS) + PAUSE_MARGIN_SECONDS;
  const isImplausible = (
    packet: Packet,
    index: number,
    all: Packet[],
  ): boolean =>
    packet.duration > maxPause ||
    (index > 0 &&
      Math.abs(packet.timestamp - all[index - 1].timestamp) > maxPause);
  if (video.some(isImplausible) || audio.some(isImplausible)) {
    throw new DamagedSegmentError(
      `timestamps jump by over ${maxPause} s within the segment`,
      files,
    );
  }
}

/** Drops the frames before the first key frame, which cannot be decoded. */
function dropUntilKeyFrame(packets: Packet[]): Packet[] {
  const keyFrameIndex = packets.findIndex(({ isKey }) => isKey);
  return keyFrameIndex < 0 ? [] : packets.slice(keyFrameIndex);
}

/** Splits one track's batches into sections of continuous timestamps. Yields no empty batch. */
export async function* markTimestampJumps(
  batches: AsyncIterable<PacketBatch>,
): AsyncGenerator<MarkedBatch> {
  const gapDetector = new GapDetector();
  let lastTimestamp: number | undefined;
  let startsSection = true;
  let needsKeyFrame = true;

  for await (const batch of batches) {
    lastTimestamp = normalizeTimestamps(batch, lastTimestamp);
    assertPlausibleTimestamps(batch);
    if (gapDetector.checkBatch(batch)) {
      startsSection = true;
      needsKeyFrame = true;
    }
    const video: Packet[] = needsKeyFrame
      ? dropUntilKeyFrame(batch.video)
      : batch.video;
    needsKeyFrame &&= video.length === 0;
    if (video.length > 0 || batch.audio.length > 0) {
      yield { ...batch, video, startsSection };
      startsSection = false;
    }
  }
  gapDetector.checkEnding();
}
