import { escapeText } from 'entities/escape';

import type { SubtitleCue } from '@/types/subtitle';

const MS_PER_HOUR = 3_600_000;

function formatCueTime(timeMs: number): string {
  const hours = String(Math.floor(timeMs / MS_PER_HOUR)).padStart(2, '0');
  const minutesToMilliseconds = new Date(timeMs % MS_PER_HOUR)
    .toISOString()
    .slice('1970-01-01T00:'.length, -'Z'.length);
  return `${hours}:${minutesToMilliseconds}`;
}

/** Returns a WebVTT file of plain-text cues. */
export function formatWebVtt(cues: SubtitleCue[]): string {
  const blocks = cues.map(
    ({ startMs, endMs, text }) =>
      `${formatCueTime(startMs)} --> ${formatCueTime(endMs)}\n${escapeText(text)}\n`,
  );
  return ['WEBVTT\n', ...blocks].join('\n');
}
