import type { MediaKind } from '@/types/library';

import { readAscii } from '../../media/binary';
import { readFileRange } from '../../media/fileRange';
import { DamagedSegmentError } from '../DamagedSegmentError';
import type { MergeContext } from '../mergeContext';
import type { Packet, PacketBatch } from '../packets';
import type { SegmentFile } from '../segments/segmentFile';
import { readLibraryBatches } from './readLibraryBatches';

const ID3_V1_TAG_LENGTH = 128;

/** mediabunny drops an incomplete last frame without an error, so compare with the file's end. */
function assertEndsWithPacket(
  file: SegmentFile,
  { data }: Packet,
  { fileSystem }: MergeContext,
): void {
  const length = Math.min(file.length, data.length + ID3_V1_TAG_LENGTH);
  const offset = file.offset + file.length - length;
  const tail = readFileRange(fileSystem, { path: file.path, offset, length });
  const hasTag = readAscii(tail, data.length, 3) === 'TAG';
  const frame = hasTag ? tail : tail.subarray(-data.length);
  if (!data.every((byte, index) => byte === frame[index])) {
    throw new DamagedSegmentError('the last audio frame is truncated', [file]);
  }
}

/** Demuxes ADTS or MP3 segments. One without an ID3 timestamp continues the segment before it. */
export async function* readPackedAudioBatches(
  files: SegmentFile[],
  kinds: MediaKind[],
  context: MergeContext,
): AsyncGenerator<PacketBatch> {
  let nextTimestamp = 0;
  for (const file of files) {
    nextTimestamp = file.startSeconds ?? nextTimestamp;
    let lastPacket: Packet | undefined;
    for await (const batch of readLibraryBatches([file], kinds, context)) {
      for (const packet of batch.audio) {
        packet.timestamp = nextTimestamp;
        nextTimestamp += packet.duration;
        lastPacket = { ...packet };
      }
      yield batch;
    }
    if (lastPacket) {
      assertEndsWithPacket(file, lastPacket, context);
    }
  }
}
