import { MAX_TEXT_LENGTH } from '@/constants/pageScript';
import { collapseWhitespace } from '@/utils/text';
import { parseHttpUrl } from '@/utils/url';

const CHARACTER_REFERENCE =
  /&(?:#(\d{1,6})|#x([\da-f]{1,5})|(amp|lt|gt|quot|apos|nbsp));/gi;

const NAMED_CHARACTERS: Record<string, string> = {
  amp: '&',
  lt: '<',
  gt: '>',
  quot: '"',
  apos: "'",
  nbsp: ' ',
};

/** Reverses a server's HTML escaping. DOMParser is no option: it throws under Trusted Types. */
export function unescapeHtml(text: string): string {
  return text.replace(
    CHARACTER_REFERENCE,
    (_, decimal?: string, hexadecimal?: string, name?: string) =>
      name
        ? NAMED_CHARACTERS[name.toLowerCase()]
        : String.fromCodePoint(Number(decimal ?? `0x${hexadecimal}`)),
  );
}

/** Returns text on one line and within MAX_TEXT_LENGTH, or undefined when it is blank. */
export function normalizeText(
  text: string | null | undefined,
): string | undefined {
  const line = collapseWhitespace(text ?? '');
  return (
    line.slice(0, MAX_TEXT_LENGTH).replace(/[\ud800-\udbff]$/, '') || undefined
  );
}

/** Returns the absolute form of text, or undefined unless it is an http(s) URL. */
export function resolveUrl(
  text: string | null | undefined,
  baseUrl: string = document.baseURI,
): string | undefined {
  return text ? parseHttpUrl(text, baseUrl)?.href : undefined;
}
