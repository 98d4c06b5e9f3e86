import {
  type EncodedPacket,
  EncodedPacketSink,
  type Input,
  type InputTrack,
} from 'mediabunny';

import type { MediaKind } from '@/types/library';
import { throwIfAborted } from '@/utils/abort';

import { toSegmentError } from '../DamagedSegmentError';
import type { MergeContext } from '../mergeContext';
import {
  MAX_BATCH_BYTES,
  type Packet,
  type PacketBatch,
  type TrackFormats,
} from '../packets';
import type { SegmentFile } from '../segments/segmentFile';
import { openInput } from './openInput';
import { readAudioFormat, readVideoFormat } from './readTrackFormat';

const MAX_BATCH_PACKET_COUNT = 500;

/** What all MP4 fragments after one initialization segment have in common. */
export interface ParsedInitialization {
  input: Input;
  formats: TrackFormats;
}

interface PacketCursor {
  kind: MediaKind;
  sink: EncodedPacketSink;
  /** The next packet; null at the end of the track. */
  packet: EncodedPacket | null;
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
  initialization?: ParsedInitialization,
): AsyncGenerator<PacketBatch> {
  const input = openInput(files, context, initialization?.input);
  try {
    const [video] = kinds.includes('video') ? await input.getVideoTracks() : [];
    const [audio] = kinds.includes('audio') ? await input.getAudioTracks() : [];
    const formats = initialization?.formats ?? {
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
