import { parseSubtitleFile } from '@/services/subtitles/parseSubtitleFile';
import { SubtitleFileError } from '@/services/subtitles/SubtitleFileError';
import type { SubtitleCue } from '@/types/subtitle';

import { TICKS_PER_SECOND } from '../mpegTs/timestamps';

const HEADER_LENGTH = 1024;

export interface SubtitleSegment {
  cues: SubtitleCue[];
  /** Added to a cue time to give the video's timestamp; absent without an X-TIMESTAMP-MAP. */
  mediaOffsetSeconds?: number;
}

/** RFC 8216, 3.5. */
function parseTimestampMap(header: string): number | undefined {
  const attributes = /^X-TIMESTAMP-MAP=(.*)/m.exec(header)?.[1];
  if (!attributes) {
    return undefined;
  }
  const ticks = Number(/MPEGTS:\s*(\d+)/.exec(attributes)?.[1] ?? 0);
  const localSeconds = (/LOCAL:\s*([\d:.]+)/.exec(attributes)?.[1] ?? '0')
    .split(':')
    .reduce((seconds, field) => seconds * 60 + (Number(field) || 0), 0);
  return ticks / TICKS_PER_SECOND - localSeconds;
}

function parseCues(bytes: Uint8Array): SubtitleCue[] {
  try {
    return parseSubtitleFile(bytes);
  } catch (error) {
    // A segment without speech has no cues.
    if (error instanceof SubtitleFileError) {
      return [];
    }
    throw error;
  }
}

export function readSubtitleSegment(bytes: Uint8Array): SubtitleSegment {
  const header = new TextDecoder().decode(bytes.subarray(0, HEADER_LENGTH));
  return {
    cues: parseCues(bytes),
    mediaOffsetSeconds: parseTimestampMap(header),
  };
}
