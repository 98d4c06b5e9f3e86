import type { FileSystem } from '@/types/adapters/fileSystem';
import type { StreamSegment } from '@/types/stream';

import type { Program } from '../mpegTs/parseProgram';

export type Container = 'mpegTs' | 'mp4' | 'webm' | 'packedAudio';

export interface FileRange {
  path: string;
  offset: number;
  length: number;
}

/** A downloaded segment. Its range is the media, without an image header or ID3 tags in front. */
export interface SegmentFile extends StreamSegment, FileRange {
  container: Container;
  initialization?: SegmentFile;
  /** MPEG-TS: the segment's own program, or else that of the segment before it. */
  program?: Program;
  /** MPEG-TS: true when the segment holds its own program tables. */
  hasProgramTables?: boolean;
  /** MPEG-TS: true when the last transport packet is full, as it rarely is at the end of a frame. */
  endsAbruptly?: boolean;
  /** Packed audio: the timestamp of the first frame, from the ID3 tag. */
  startSeconds?: number;
}

export function readFileRange(
  fileSystem: FileSystem,
  { path, offset, length }: FileRange,
): Uint8Array {
  const handle = fileSystem.openFile(path, 'read');
  try {
    return handle.readBytes(offset, length);
  } finally {
    handle.close();
  }
}
