import {
  ADTS,
  CustomSource,
  type EncodedPacket,
  EncodedPacketSink,
  Input,
  type InputFormat,
  type InputTrack,
  MATROSKA,
  MP3,
  MP4,
  MPEG_TS,
  QTFF,
  WEBM,
} from 'mediabunny';

import type { MediaKind } from '@/types/library';
import { throwIfAborted } from '@/utils/abort';

import { toSegmentError } from '../DamagedSegmentError';
import type { MergeContext } from '../mergeContext';
import { MAX_BATCH_BYTES, type Packet, type PacketBatch } from '../packets';
import { createSegmentReader } from '../segments/createSegmentReader';
import type { Container, SegmentFile } from '../segments/segmentFile';
import { readAudioFormat, readVideoFormat } from './readTrackFormat';

const MAX_BATCH_PACKET_COUNT = 500;

const INPUT_FORMATS: Record<Container, InputFormat[]> = {
  mpegTs: [MPEG_TS],
  mp4: [MP4, QTFF],
  webm: [WEBM, MATROSKA],
  packedAudio: [ADTS, MP3],
};

interface PacketCursor {
  kind: MediaKind;
  sink: EncodedPacketSink;
  /** The next packet; null at the end of the track. */
  packet: EncodedPacket | null;
}

function openInput(files: SegmentFile[], context: MergeContext): Input {
  const { container } = files[0];
  const reader = createSegmentReader(files, context);
  const source = new CustomSource({
    getSize: () => reader.sizeBytes,
    read: (start, end) => reader.readBytes(start, end - start),
    // The MPEG-TS demuxer is slow, so it gets short reads, between which the merge yields.
    prefetchProfile: container === 'mpegTs' ? 'fileSystem' : 'network',
    handleUnhandledError: () => undefined,
  });
  return new Input({ source, formats: INPUT_FORMATS[container] });
}

async function openCursor(track: InputTrack): Promise<PacketCursor> {
  const sink = new EncodedPacketSink(track);
  const kind = track.isVideoTrack() ? 'video' : 'audio';
  return { kind, sink, packet: await sink.getFirstPacket() };
}

function findEarliestCursor([first, second]: PacketCursor[]):
  PacketCursor | undefined {
  const firstTimestamp = first?.packet?.timestamp ?? Infinity;
  return second?.packet && second.packet.timestamp < firstTimestamp
    ? second
    : first;
}

/** Advances cursors in time order until a batch is full or they end. */
async function readPackets(
  cursors: PacketCursor[],
  context: MergeContext,
): Promise<Record<MediaKind, Packet[]>> {
  const packets: Record<MediaKind, Packet[]> = { video: [], audio: [] };
  let byteCount = 0;
  for (let count = 0; count < MAX_BATCH_PACKET_COUNT; count++) {
    const cursor = findEarliestCursor(cursors);
    if (!cursor?.packet || byteCount >= MAX_BATCH_BYTES) {
      break;
    }
    const { data, type, timestamp, duration } = cursor.packet;
    const isKey = type === 'key' || cursor.kind === 'audio';
    packets[cursor.kind].push({ data, isKey, timestamp, duration });
    byteCount += data.length;
    cursor.packet = await cursor.sink.getNextPacket(cursor.packet);
    if (context.isYieldDue()) {
      await context.yieldIfDue();
    }
  }
  return packets;
}

/** Demuxes files as one input with mediabunny, reading the first track of each of kinds. */
export async function* readLibraryBatches(
  files: SegmentFile[],
  kinds: MediaKind[],
  context: MergeContext,
): AsyncGenerator<PacketBatch> {
  const input = openInput(files, context);
  try {
    const [video] = kinds.includes('video') ? await input.getVideoTracks() : [];
    const [audio] = kinds.includes('audio') ? await input.getAudioTracks() : [];
    const formats = {
      video: video && (await readVideoFormat(video)),
      audio: audio && (await readAudioFormat(audio)),
    };
    const tracks = [video, audio].filter(track => track !== undefined);
    const cursors = await Promise.all(tracks.map(openCursor));
    do {
      const packets = await readPackets(cursors, context);
      yield { files, formats, followsIntactSegment: false, ...packets };
    } while (cursors.some(({ packet }) => packet));
  } catch (error) {
    throwIfAborted(context.signal);
    throw toSegmentError(error, files);
  } finally {
    input.dispose();
  }
}
