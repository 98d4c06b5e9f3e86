import type { FileHandle } from '@/types/adapters/fileSystem';
import type { StreamSegment } from '@/types/stream';

import type { MergeContext } from '../mergeContext';
import { parseProgram } from '../mpegTs/parseProgram';
import { isPadded, PACKET_LENGTH, SYNC_BYTE } from '../mpegTs/transportPacket';
import { UnsupportedStreamError } from '../UnsupportedStreamError';
import { detectContainer, isPackedAc3 } from './detectContainer';
import { readId3Timestamp } from './id3';
import { isStructureComplete } from './isStructureComplete';
import type { SegmentFile } from './segmentFile';

/** The second length is read only when the media starts late, as after a whole image. */
const LEADING_BYTE_COUNTS = [8192, 1_048_576];

interface DownloadedSegment extends StreamSegment {
  path: string;
  sizeBytes: number;
}

/** Returns the first result of parse on LEADING_BYTE_COUNTS bytes from offset. */
function parseLeadingBytes<Result>(
  handle: FileHandle,
  offset: number,
  parse: (leadingBytes: Uint8Array) => Result | undefined,
): Result | undefined {
  for (const length of LEADING_BYTE_COUNTS) {
    const result = parse(handle.readBytes(offset, length));
    if (result) {
      return result;
    }
  }
}

function inspectTransportStream(
  handle: FileHandle,
  file: SegmentFile,
): SegmentFile | undefined {
  const length = file.length - (file.length % PACKET_LENGTH);
  const tail = handle.readBytes(
    file.offset + length - PACKET_LENGTH,
    PACKET_LENGTH + 1,
  );
  const endsWithinPacket = tail[PACKET_LENGTH] === SYNC_BYTE;
  if (endsWithinPacket) {
    return undefined;
  }
  const program = parseLeadingBytes(handle, file.offset, parseProgram);
  return {
    ...file,
    length,
    program,
    hasProgramTables: program !== undefined,
    endsAbruptly: !isPadded(tail),
  };
}

async function inspectOpenSegment(
  handle: FileHandle,
  segment: DownloadedSegment,
  context: MergeContext,
): Promise<SegmentFile | undefined> {
  const start = parseLeadingBytes(handle, 0, detectContainer);
  if (!start) {
    if (parseLeadingBytes(handle, 0, isPackedAc3)) {
      throw new UnsupportedStreamError('unsupported_codec', 'packed AC-3');
    }
    return undefined;
  }

  const file = {
    ...segment,
    ...start,
    length: segment.sizeBytes - start.offset,
  };
  switch (file.container) {
    case 'mpegTs':
      return inspectTransportStream(handle, file);
    case 'packedAudio':
      return {
        ...file,
        startSeconds: readId3Timestamp(handle.readBytes(0, file.offset)),
      };
    default:
      return (await isStructureComplete(handle, file, context))
        ? file
        : undefined;
  }
}

/** Identifies a segment's container from its headers. Returns undefined when it is not media or is truncated. */
export async function inspectSegment(
  segment: DownloadedSegment,
  context: MergeContext,
): Promise<SegmentFile | undefined> {
  if (segment.sizeBytes === 0) {
    return undefined;
  }
  const handle = context.fileSystem.openFile(segment.path, 'read');
  try {
    return await inspectOpenSegment(handle, segment, context);
  } finally {
    handle.close();
  }
}
