import type { StreamSegment } from '@/types/stream';
import type { SubtitleCue } from '@/types/subtitle';

import type { MergeContext } from '../mergeContext';
import { unwrapTimestamp } from '../mpegTs/timestamps';
import type { DownloadedTrack } from '../segments/inspectTrack';
import type { Section } from '../timeline/startSection';
import { joinRepeatedCues } from './joinRepeatedCues';
import {
  readSubtitleSegment,
  type SubtitleSegment,
} from './readSubtitleSegment';

/** Sections start slightly later in the output than in the playlist. */
const MAX_SECTION_DELAY_SECONDS = 2;
/** A timestamp map that puts cues further outside their segment does not belong to this video. */
const MAX_MAPPING_ERROR_SECONDS = 60;

/** Returns what to add to the cue times of a segment that starts at playlistSeconds. */
function getCueOffset(
  { cues, mediaOffsetSeconds }: SubtitleSegment,
  { durationSeconds = Infinity, timestampOffsetSeconds = 0 }: StreamSegment,
  playlistSeconds: number,
  sections: Section[],
): number {
  if (mediaOffsetSeconds === undefined || cues.length === 0) {
    return timestampOffsetSeconds;
  }
  const position =
    playlistSeconds + Math.min(durationSeconds / 2, MAX_SECTION_DELAY_SECONDS);
  const section = sections.findLast(
    ({ startSeconds }) => startSeconds <= position,
  );
  const cueEnd = cues[0].endMs / 1000;
  const mappedEnd = unwrapTimestamp(
    cueEnd + mediaOffsetSeconds + (section?.offsetSeconds ?? 0),
    playlistSeconds,
  );
  const isPlausible =
    Math.abs(mappedEnd - playlistSeconds) <=
    durationSeconds + MAX_MAPPING_ERROR_SECONDS;
  return isPlausible ? mappedEnd - cueEnd : timestampOffsetSeconds;
}

function shiftCues(cues: SubtitleCue[], offsetSeconds: number): SubtitleCue[] {
  const offsetMs = Math.round(offsetSeconds * 1000);
  return cues
    .map(({ startMs, endMs, text }) => ({
      startMs: Math.max(0, startMs + offsetMs),
      endMs: endMs + offsetMs,
      text,
    }))
    .filter(({ endMs }) => endMs > 0);
}

/** Returns a subtitle track's cues on the output's timeline, skipping segments that are absent or not WebVTT. */
export async function readSubtitleCues(
  { segments, getSegmentPath }: DownloadedTrack,
  sections: Section[],
  context: MergeContext,
): Promise<SubtitleCue[]> {
  const { fileSystem } = context;
  const cuesBySegment: SubtitleCue[][] = [];
  let playlistSeconds = 0;

  for (const [index, segment] of segments.entries()) {
    await context.yieldIfDue();
    const path = getSegmentPath(index);
    if (fileSystem.getFileSize(path)) {
      const content = readSubtitleSegment(await fileSystem.readBytes(path));
      const offset = getCueOffset(content, segment, playlistSeconds, sections);
      cuesBySegment.push(shiftCues(content.cues, offset));
    }
    playlistSeconds += segment.durationSeconds ?? 0;
  }
  return joinRepeatedCues(cuesBySegment.flat());
}
