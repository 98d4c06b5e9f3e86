const URL_PARTS_PATTERN = /^(\w+:\/\/[^/?#]*)([^?#]*)([^#]*)/;
const REJECTED_CHARACTERS = /[|{}^`\\]|%(?![\da-f]{2})/gi;
const BRACKETS = /[[\]]/g;

/**
 * Percent-encodes the characters that browsers accept and java.net.URI rejects, and drops
 * the fragment. Every other character is kept, because it may be part of a signature.
 */
export function encodeNativeUrl(url: string): string {
  const [, origin = url, path = '', query = ''] =
    URL_PARTS_PATTERN.exec(url) ?? [];
  const target = path.replace(BRACKETS, encodeURIComponent) + query;
  return origin + target.replace(REJECTED_CHARACTERS, encodeURIComponent);
}
