import type { SubtitleCue } from '@/types/subtitle';

/** More than fills a phone's screen; laying out a damaged file's megabyte would block the app. */
const MAX_TEXT_LENGTH = 1000;

/** Returns the distinct texts of the cues that cover positionMs, one below the other. */
export function getCueTextAt(cues: SubtitleCue[], positionMs: number): string {
  const texts = cues
    .filter(cue => cue.startMs <= positionMs && positionMs < cue.endMs)
    .map(cue => cue.text);
  return [...new Set(texts)].join('\n').slice(0, MAX_TEXT_LENGTH);
}
