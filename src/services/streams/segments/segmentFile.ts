import type { StreamSegment } from '@/types/stream';

import type { FileRange } from '../../media/fileRange';
import type { Program } from '../mpegTs/parseProgram';

export type Container = 'mpegTs' | 'mp4' | 'webm' | 'packedAudio';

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
  /** MP4: true when mediabunny recognises the first box without the initialization segment before it. */
  isFragment?: boolean;
  /** Packed audio: the timestamp of the first frame, from the ID3 tag. */
  startSeconds?: number;
}
