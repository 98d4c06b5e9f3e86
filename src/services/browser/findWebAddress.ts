import { parse as parseHost } from 'tldts';

import { getUrlFormat } from '@/services/media/mediaFormat';
import { removeInvisibleCharacters } from '@/utils/text';
import { parseHttpUrl } from '@/utils/url';

const LINK_WITH_SCHEME = /https?:\/\/[^\s<>"“”«»，。！？、（）【】「」]+/i;
const LEADING_PUNCTUATION = /^[(<["'“‘«]+/;
const TRAILING_PUNCTUATION = '.,;:!?"\'”’»>…';
const OPENING_BRACKETS: Record<string, string> = { ')': '(', ']': '[' };
const HOST_AND_PORT = /^([^/?#:@]+)(:\d+)?(?=[/?#]|$)/;
const IPV4_ADDRESS = /^\d{1,3}(\.\d{1,3}){3}$/;

/** Suffixes of hosts on a local network, which rarely have a certificate. */
const LOCAL_SUFFIXES = ['localhost', 'local', 'lan', 'internal'];

/** Suffixes that RFC 2606 reserves, and that the public suffix list omits. */
const RESERVED_SUFFIXES = ['example', 'test', 'invalid'];

/** Removes the punctuation of the surrounding sentence, but not a bracket that link opens. */
function trimTrailingPunctuation(link: string): string {
  const unopenedBrackets = Object.keys(OPENING_BRACKETS).filter(
    bracket => !link.includes(OPENING_BRACKETS[bracket]),
  );
  const punctuation = TRAILING_PUNCTUATION + unopenedBrackets.join('');
  let length = link.length;
  while (length > 0 && punctuation.includes(link[length - 1])) {
    length -= 1;
  }
  return link.slice(0, length);
}

/** Accepts "example.com/a" and "192.168.1.2:8080", but not "node.js", "3.14" or "10:30". */
function parseSchemelessAddress(word: string): string | undefined {
  const [, host = '', port] = HOST_AND_PORT.exec(word) ?? [];
  const { domain, isIcann, publicSuffix } = parseHost(host);
  const suffix = publicSuffix ?? '';
  const isNamedServer = port !== undefined && /^[a-z][\w-]*$/i.test(host);
  const hasLocalSuffix = domain !== null && LOCAL_SUFFIXES.includes(suffix);
  if (IPV4_ADDRESS.test(host) || isNamedServer || hasLocalSuffix) {
    return parseHttpUrl(`http://${word}`)?.href;
  }
  return domain && (isIcann || RESERVED_SUFFIXES.includes(suffix))
    ? parseHttpUrl(`https://${word}`)?.href
    : undefined;
}

/** Among other words a bare host is a search term, as in "example.com reviews". */
function findSchemelessAddress(words: string[]): string | undefined {
  return words
    .map(word => trimTrailingPunctuation(word.replace(LEADING_PUNCTUATION, '')))
    .filter(word => words.length === 1 || /^www\.|\/./i.test(word))
    .map(parseSchemelessAddress)
    .find(url => url !== undefined);
}

/** A link that is the whole text keeps its final punctuation and the spaces in its file name. */
function findAddressWithScheme(text: string): string | undefined {
  const link = LINK_WITH_SCHEME.exec(text)?.[0];
  if (link === undefined) {
    return undefined;
  }
  const isFileNameWithSpaces =
    text.startsWith(link) &&
    getUrlFormat(text) !== undefined &&
    getUrlFormat(link) === undefined &&
    !LINK_WITH_SCHEME.test(text.slice(link.length));
  const isWholeText = link === text || isFileNameWithSpaces;
  return parseHttpUrl(isWholeText ? text : trimTrailingPunctuation(link))?.href;
}

/** Returns the first http(s) URL in typed, pasted or shared text, or undefined without one. */
export function findWebAddress(input: string): string | undefined {
  const text = removeInvisibleCharacters(input).trim();
  const words = text.split(/\s+/);
  // One word can be an address with another URL in its query.
  return words.length === 1
    ? (findSchemelessAddress(words) ?? findAddressWithScheme(text))
    : (findAddressWithScheme(text) ?? findSchemelessAddress(words));
}
