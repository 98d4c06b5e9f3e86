import type { MediaKind } from '@/types/library';
import { sumBy } from '@/utils/sumBy';

import { createAdtsScanner } from '../codecs/adts';
import { scanH264Frames } from '../codecs/h264';
import type { MergeContext } from '../mergeContext';
import { type Frame, FrameAssembler } from '../mpegTs/FrameAssembler';
import type { Program } from '../mpegTs/parseProgram';
import { TransportDemuxer } from '../mpegTs/TransportDemuxer';
import { MAX_BATCH_BYTES, type PacketBatch } from '../packets';
import type { SegmentFile } from '../segments/segmentFile';

type FrameBatch = Pick<PacketBatch, 'files' | 'followsIntactSegment'> &
  Record<MediaKind, Frame[]>;

function createBatch(file: SegmentFile): FrameBatch {
  return { files: [file], followsIntactSegment: false, video: [], audio: [] };
}

function isFull({ video, audio }: FrameBatch): boolean {
  return (
    sumBy([...video, ...audio], ({ data }) => data.length) >= MAX_BATCH_BYTES
  );
}

/** Cuts consecutive MPEG-TS segments into H.264 and ADTS frames, batched by segment. */
export async function* readFrameBatches(
  files: SegmentFile[],
  program: Program,
  context: MergeContext,
): AsyncGenerator<FrameBatch> {
  const demuxer = new TransportDemuxer(program);
  const videoAssembler = new FrameAssembler(scanH264Frames);
  const audioAssembler = new FrameAssembler(createAdtsScanner());
  let batch = createBatch(files[0]);

  for (const file of files) {
    for await (const chunk of demuxer.readSegment(file, context)) {
      // A video frame ends only where the next one starts, which can be in the next segment.
      const carriedCount = videoAssembler.hasPendingFrame() ? 1 : 0;
      const { video, audio } = demuxer.runParser(() => ({
        video: videoAssembler.appendFragments(chunk.video),
        audio: audioAssembler.appendFragments(chunk.audio),
      }));
      batch.video.push(...video.splice(0, carriedCount));

      if (batch.files[0] !== file || isFull(batch)) {
        yield batch;
        batch = createBatch(file);
      }
      batch.video = batch.video.concat(video);
      batch.audio = batch.audio.concat(audio);
      batch.followsIntactSegment = demuxer.followsIntactSegment();
    }
  }

  demuxer.assertComplete();
  batch.video.push(...videoAssembler.flushFrames());
  yield batch;
}
