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

/** A negative time, which shifting a track earlier produces, becomes 0. */
function convertToMs([
  sign,
  hours = '0',
  minutes,
  seconds,
  fraction = '0',
]: string[]): number {
  const totalSeconds =
    Number(hours) * 3600 +
    Number(minutes) * 60 +
    Number(`${seconds}.${fraction}`);
  return sign ? 0 : Math.round(totalSeconds * 1000);
}

/** Parses a trimmed "start --> end" line of SRT or WebVTT; returns undefined for any other line. */
export function parseTimingLine(line: string): CueTiming | undefined {
  const groups = TIMING_LINE.exec(line)?.slice(1);
  return (
    groups && {
      startMs: convertToMs(groups),
      endMs: convertToMs(groups.slice(TIMESTAMP_GROUP_COUNT)),
    }
  );
}
