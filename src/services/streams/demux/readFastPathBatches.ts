import { queryMediaInput } from '@/services/media/queryMediaInput';

import { readAdtsFormat } from '../codecs/adts';
import { buildAvcRecord } from '../codecs/parameterSets';
import { DamagedSegmentError } from '../DamagedSegmentError';
import type { MergeContext } from '../mergeContext';
import { FrameClock } from '../mpegTs/FrameClock';
import type { Program } from '../mpegTs/parseProgram';
import type { Packet, PacketBatch, VideoFormat } from '../packets';
import { createSegmentReader } from '../segments/createSegmentReader';
import type { SegmentFile } from '../segments/segmentFile';
import { readFrameBatches } from './readFrameBatches';
import { readVideoFormat } from './readTrackFormat';

/** mediabunny reads on until every stream of the program has started, which one may never do. */
const MAX_PROBE_BYTES = 32_000_000;

/** Has mediabunny read the picture size and colours from files. packets must hold a key frame. */
async function probeVideoFormat(
  files: SegmentFile[],
  packets: Packet[],
  context: MergeContext,
): Promise<VideoFormat> {
  const keyFrameIndex = packets.findIndex(({ isKey }) => isKey);
  const reader = createSegmentReader(files, context);
  const format = await queryMediaInput(
    { ...reader, sizeBytes: Math.min(reader.sizeBytes, MAX_PROBE_BYTES) },
    async input => readVideoFormat((await input.getVideoTracks())[0]),
  );
  const description =
    buildAvcRecord([packets[keyFrameIndex]]) ??
    buildAvcRecord(packets.slice(0, keyFrameIndex));
  if (!format || !description) {
    throw new DamagedSegmentError('no readable H.264 parameter sets', [
      files[0],
    ]);
  }
  return { ...format, config: { ...format.config, description } };
}

/**
 * Demuxes consecutive MPEG-TS segments of H.264 and AAC. Each chunk is parsed synchronously,
 * where mediabunny's demuxer awaits every 188-byte packet.
 */
export async function* readFastPathBatches(
  files: SegmentFile[],
  program: Program,
  context: MergeContext,
): AsyncGenerator<PacketBatch> {
  const videoClock = new FrameClock();
  const audioClock = new FrameClock();
  let videoFormat: VideoFormat | undefined;

  for await (const frames of readFrameBatches(files, program, context)) {
    const video = videoClock.toPackets(frames.video);
    const audio = audioClock.toPackets(frames.audio);
    if (!videoFormat && video.some(({ isKey }) => isKey)) {
      // The key frame can end in the next segment.
      const filesRead = files.slice(0, files.indexOf(frames.files[0]) + 2);
      videoFormat = await probeVideoFormat(filesRead, video, context);
    }
    const audioFormat = audio[0] && readAdtsFormat(audio[0].data);
    yield {
      ...frames,
      video,
      audio,
      formats: { video: videoFormat, audio: audioFormat },
    };
  }
}
