import { parseJson } from '@/utils/parseJson';

const OBJECT_START = /\{\s*"/y;
/** Matches JSON up to the next bracket outside a string. The letters are those of true, false, null and exponents. */
const BRACKET_FREE_JSON =
  /[\s\d:,.+\-aeflnrstuE]*(?:"[^"\\]*(?:\\.[^"\\]*)*"[\s\d:,.+\-aeflnrstuE]*)*/y;

interface EmbeddedJson {
  value: unknown;
  endIndex: number;
}

/** Returns the index after the object that opens at startIndex, or undefined when it contains code or never closes. */
function findEndIndex(source: string, startIndex: number): number | undefined {
  let depth = 1;
  let index = startIndex + 1;
  while (depth > 0) {
    BRACKET_FREE_JSON.lastIndex = index;
    const bracket =
      BRACKET_FREE_JSON.test(source) && source[BRACKET_FREE_JSON.lastIndex];
    if (bracket === '{' || bracket === '[') {
      depth++;
    } else if (bracket === '}' || bracket === ']') {
      depth--;
    } else {
      return undefined;
    }
    index = BRACKET_FREE_JSON.lastIndex + 1;
  }
  return index;
}

/** Parses the object at startIndex of JavaScript source, if it is valid JSON. */
export function parseEmbeddedJson(
  source: string,
  startIndex: number,
): EmbeddedJson | undefined {
  OBJECT_START.lastIndex = startIndex;
  const endIndex =
    OBJECT_START.test(source) && findEndIndex(source, startIndex);
  if (!endIndex) {
    return undefined;
  }
  const value = parseJson(source.slice(startIndex, endIndex));
  return value ? { value, endIndex } : undefined;
}
