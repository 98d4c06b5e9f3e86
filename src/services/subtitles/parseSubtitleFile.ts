import type { SubtitleCue } from '@/types/subtitle';

import { decodeSubtitleBytes } from './decodeSubtitleBytes';
import { endsWithIdentifier, extractTextLines } from './extractTextLines';
import { type CueTiming, parseTimingLine } from './parseTimingLine';
import { stripMarkup } from './stripMarkup';
import { SubtitleFileError } from './SubtitleFileError';

/** Converting a CRLF file to CRLF again gives "\r\r\n". */
const CR_LINE_ENDINGS = /\r(?:\r?\n)?/g;
const BLANK_LINES = /\n\s+\n/g;

/** NUL padding and the DOS end-of-file marker. */
const FILLER_CHARACTERS = /[\0\x1a]+/g;

interface CueBlock {
  timing: CueTiming;
  /** The trimmed lines from after the timing line to before the next cue. */
  lines: string[];
}

/** Splits at timing lines, because indexes and blank lines are often missing or repeated. */
function splitCueBlocks(text: string): CueBlock[] {
  const blocks: CueBlock[] = [];
  let lines: string[] = [];
  for (const rawLine of text.split('\n')) {
    const line = rawLine.trim();
    const timing = parseTimingLine(line);
    if (!timing) {
      lines.push(line);
      continue;
    }
    if (endsWithIdentifier(lines)) {
      lines.pop();
    }
    lines = [];
    blocks.push({ timing, lines });
  }
  return blocks;
}

/** Returns the text with LF line endings and no consecutive blank lines. */
function readText(bytes: Uint8Array): string {
  try {
    return decodeSubtitleBytes(bytes)
      .replace(FILLER_CHARACTERS, '')
      .replace(CR_LINE_ENDINGS, '\n')
      .replace(BLANK_LINES, '\n\n');
  } catch (error) {
    throw new SubtitleFileError('unreadable', `decoding failed: ${error}`);
  }
}

/**
 * Parses an SRT or WebVTT file into plain-text cues ordered by startMs, skipping damaged cues.
 * Throws SubtitleFileError when no cue is readable.
 * The package @plussub/srt-vtt-parser is not used, because it reads "00:00:01.500" in an SRT file as 1 ms.
 */
export function parseSubtitleFile(bytes: Uint8Array): SubtitleCue[] {
  const text = readText(bytes);
  const isWebVtt = text.trimStart().startsWith('WEBVTT');
  const cues = splitCueBlocks(text)
    .map(({ timing, lines }) => ({
      startMs: timing.startMs,
      endMs: timing.endMs,
      text: stripMarkup(extractTextLines(lines, isWebVtt).join('\n')),
    }))
    .filter(cue => cue.text !== '' && cue.endMs > cue.startMs)
    .sort((first, second) => first.startMs - second.startMs);
  if (cues.length === 0) {
    throw new SubtitleFileError(
      'unreadable',
      `no readable cue in ${bytes.length} bytes`,
    );
  }
  return cues;
}
