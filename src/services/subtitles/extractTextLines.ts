const CUE_INDEX = /^\d+$/;

/** After a blank line, these start a block that is not dialogue: metadata or a damaged cue. */
const BLOCK_START =
  /^(?:NOTE|STYLE|REGION|WEBVTT)(?:\s|$)|^\d+$|^\d+:\d+[:.,]\d|-->/;

/** Returns whether the last of lines, which directly precedes a timing line, identifies that cue. */
export function endsWithIdentifier(lines: string[]): boolean {
  return CUE_INDEX.test(lines.at(-1) ?? '') || lines.at(-2) === '';
}

/**
 * Returns the dialogue among the trimmed lines between one timing line and the next cue.
 * A blank line ends the text of a WebVTT cue, whereas SRT text can continue after one.
 */
export function extractTextLines(lines: string[], isWebVtt: boolean): string[] {
  const textLines: string[] = [];
  let followsBlankLine = false;
  for (const line of lines) {
    if (line !== '') {
      const isTextComplete = isWebVtt && textLines.length > 0;
      if (followsBlankLine && (isTextComplete || BLOCK_START.test(line))) {
        break;
      }
      textLines.push(line);
    }
    followsBlankLine = line === '';
  }
  return textLines;
}
