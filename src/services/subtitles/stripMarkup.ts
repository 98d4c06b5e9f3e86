import { decodeHTMLStrict } from 'entities/decode';

const TAG_NAMES =
  'a|b|big|c|center|del|div|em|font|i|ins|lang|mark|p|rb|rp|rt|ruby|s|small|span|strike|strong|sub|sup|tt|u|v';

/**
 * Only these forms are markup, so that "a < b", "<3" and "<inaudible>" stay text.
 * No pattern reads past the next opening bracket, which keeps the scan linear.
 */
const MARKUP_PATTERNS = {
  rubyAnnotation: '<r[pt]>[^<]*</r[pt]>',
  openingTag: `<(?:${TAG_NAMES})(?:\\.[^\\s<>]*)? ?/?>`,
  spacedItalicTag: '< i >',
  closingTag: '< ?/ ?[a-z][^\\s<>]* ?>',
  tagWithAttributes: '<[a-z][a-z\\d]* +[a-z-]+ ?=[^<>]*>',
  voiceOrLanguageTag: '<(?:v|lang)(?:\\.[^\\s<>]*)?\\s[^<>]*>',
  karaokeTimestamp: '<\\d+:[\\d:.,]+>',
  assOverride: '\\{\\\\[^{}]*\\}',
  microDvdCode: '\\{[cfpsy]:[^\\s{}]*\\}',
};

const MARKUP = new RegExp(Object.values(MARKUP_PATTERNS).join('|'), 'gi');
const LINE_BREAK_MARKUP = /<\/?[bB][rR] ?\/?>|\\N/g;
const ASS_HARD_SPACE = /\\h/g;

/** Converts the text of a cue to plain text without tags, entities or blank lines. */
export function stripMarkup(cueText: string): string {
  const text = cueText
    .replace(LINE_BREAK_MARKUP, '\n')
    .replace(MARKUP, '')
    .replace(ASS_HARD_SPACE, ' ');
  return decodeHTMLStrict(text)
    .split('\n')
    .map(line => line.trim())
    .filter(line => line !== '')
    .join('\n');
}
