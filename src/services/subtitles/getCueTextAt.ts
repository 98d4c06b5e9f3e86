import type { SubtitleCue } from '@/types/subtitle';

/** Exceeds what a phone's screen can show. The layout of a 1 MB cue would block the UI thread. */
const MAX_TEXT_LENGTH = 1000;

/** Returns the distinct texts of the cues that cover positionMs, one below the other. */
export function getCueTextAt(cues: SubtitleCue[], positionMs: number): string {
  const texts = cues
    .filter(cue => cue.startMs <= positionMs && positionMs < cue.endMs)
    .map(cue => cue.text);
  return [...new Set(texts)].join('\n').slice(0, MAX_TEXT_LENGTH);
}
