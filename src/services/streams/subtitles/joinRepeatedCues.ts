import type { SubtitleCue } from '@/types/subtitle';

/** Covers the rounding of each segment's timestamp map. */
const MAX_CUE_GAP_MS = 2;

/** Joins the copies or parts of a cue that spans several segments. Returns cues ordered by startMs. */
export function joinRepeatedCues(cues: SubtitleCue[]): SubtitleCue[] {
  const joined: SubtitleCue[] = [];
  const latestByText = new Map<string, SubtitleCue>();
  for (const cue of [...cues].sort(
    (first, second) => first.startMs - second.startMs,
  )) {
    const latest = latestByText.get(cue.text);
    if (latest && cue.startMs <= latest.endMs + MAX_CUE_GAP_MS) {
      latest.endMs = Math.max(latest.endMs, cue.endMs);
    } else {
      const copy = { ...cue };
      joined.push(copy);
      latestByText.set(cue.text, copy);
    }
  }
  return joined;
}
