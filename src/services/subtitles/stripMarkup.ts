import { decodeHTMLStrict } from 'entities/decode';

const TAG_NAMES =
  'a|b|big|c|center|del|div|em|font|i|ins|lang|mark|p|rb|rp|rt|ruby|s|small|span|strike|strong|sub|sup|tt|u|v';

/**
 * Only these forms are markup, so that "a < b", "<3" and "<inaudible>" stay text.
 * No pattern reads past the next opening bracket, which keeps the scan linear.
 */
const MARKUP_PATTERNS = {
  openingTag: `<(?:${TAG_NAMES})(?:\\.[^\\s<>]*)? ?/?>`,
  spacedItalicTag: '< i >',
  closingTag: '< ?/ ?[a-z][^\\s<>]* ?>',
  tagWithAttributes: '<[a-z][\\w-]* +[a-z-]+ ?=[^<>]*>',
  voiceOrLanguageTag: '<(?:v|lang)(?:\\.[^\\s<>]*)?\\s[^<>]*>',
  karaokeTimestamp: '<\\d+:[\\d:.,]+>',
  assOverride: '\\{\\\\[^{}]*\\}',
  microDvdCode: '\\{[cfpsy]:[^\\s{}]*\\}',
  braceTag: '\\{/?[biu]\\}',
};

const MARKUP = new RegExp(Object.values(MARKUP_PATTERNS).join('|'), 'gi');
const MARKUP_START = /[<{\\&]/;
const RUBY_ANNOTATION = /<r[pt]>[^<]*<\/r[pt]>/gi;
const PLAIN_OPENING_TAG = /<([a-z][\w-]*)>/gi;
const PLAIN_CLOSING_TAG = /<\/[\w-]+>/g;
const LINE_BREAK_MARKUP = /<\/?[bB][rR] ?\/?>|\\N/g;
const ASS_HARD_SPACE = /\\h/g;

/** Removes ruby annotations, and the opening tags, of any name, that text also closes. */
function removePairedTags(text: string): string {
  if (!text.includes('</')) {
    return text;
  }
  const closingTags = new Set(text.match(PLAIN_CLOSING_TAG));
  return text
    .replace(RUBY_ANNOTATION, '')
    .replace(PLAIN_OPENING_TAG, (tag, name) =>
      closingTags.has(`</${name}>`) ? '' : tag,
    );
}

/** Removes the tags of cueText, with the lines that they leave blank, and decodes its entities. */
export function stripMarkup(cueText: string): string {
  if (!MARKUP_START.test(cueText)) {
    return cueText;
  }
  const text = removePairedTags(cueText)
    .replace(LINE_BREAK_MARKUP, '\n')
    .replace(MARKUP, '')
    .replace(ASS_HARD_SPACE, ' ');
  return decodeHTMLStrict(text)
    .split('\n')
    .map(line => line.trim())
    .filter(line => line !== '')
    .join('\n');
}
