import type { SubtitleCue } from '@/types/subtitle';

export type CueTiming = Pick<SubtitleCue, 'startMs' | 'endMs'>;

// Machine translation and word processors add spaces, widen punctuation and alter the arrow.
const COLON = ' ?[:：] ?';
const ARROW = '(?:[-–—]{1,3} ?(?:>|&gt;)|→)';

/** Captures the sign, hours, minutes, seconds and fraction. Hours and fraction are optional. */
const TIMESTAMP = `(-)?(?:(\\d{1,4})${COLON})?(\\d{1,3})${COLON}(\\d{1,2})(?:[.,:，] ?(\\d{1,9}))?`;
const TIMESTAMP_GROUP_COUNT = 5;

/** Cue settings and coordinates after the end time are ignored. */
const TIMING_LINE = new RegExp(`^${TIMESTAMP}\\s*${ARROW}\\s*${TIMESTAMP}`);

const MIN_TIMING_LINE_LENGTH = '0:0→0:1'.length;

/** Converts the timestamp whose groups start at index. A negative time, from shifting a track, becomes 0. */
function convertToMs(match: RegExpExecArray, index: number): number {
  const isNegative = match[index] !== undefined;
  const hours = +(match[index + 1] ?? 0);
  const minutes = +match[index + 2];
  const seconds = +match[index + 3];
  const fractionDigits = match[index + 4] ?? '0';
  const fraction = +fractionDigits / 10 ** fractionDigits.length;
  return isNegative
    ? 0
    : Math.round((hours * 3600 + minutes * 60 + seconds + fraction) * 1000);
}

/** Parses a trimmed "start --> end" line of SRT or WebVTT; returns undefined for any other line. */
export function parseTimingLine(line: string): CueTiming | undefined {
  const match = line.length >= MIN_TIMING_LINE_LENGTH && TIMING_LINE.exec(line);
  if (!match) {
    return undefined;
  }
  return {
    startMs: convertToMs(match, 1),
    endMs: convertToMs(match, 1 + TIMESTAMP_GROUP_COUNT),
  };
}
