import type { MediaReport } from '@/types/pageMessage';
import { parseJson } from '@/utils/parseJson';

import { parseScriptLiterals } from './parseScriptLiterals';
import { scanJsonValue } from './scanJsonValue';

export const MAX_JSON_LENGTH = 32 * 1024 * 1024;
const MAX_SCRIPT_LENGTH = 4 * 1024 * 1024;
const MAX_LITERAL_COUNT = 5000;

const MEDIA_HINT =
  /mp[34d]|m3u|m4[av]|webm|\.mov|\.mkv|mpeg|video|audio|play|stream|hls|dash|manifest|progressive|rendition|variant|sources|bitrate|media_?url/i;

/** A prefilter: text without a match holds no media and is not parsed. */
export function hasMediaHint(text: string): boolean {
  return MEDIA_HINT.test(text);
}

/** Native parsing is several times faster, and covers JSON and `state = {…};`. */
function parseValues(text: string): unknown[] {
  const start = text.search(/[{[]/);
  const end = Math.max(text.lastIndexOf('}'), text.lastIndexOf(']'));
  const value = parseJson(text.slice(start, end + 1));
  return value === undefined
    ? parseScriptLiterals(text.slice(0, MAX_SCRIPT_LENGTH)).slice(
        0,
        MAX_LITERAL_COUNT,
      )
    : [value];
}

/** Returns the media in text: JSON, a sequence of JSON values, or a script with literals. */
export function scanJsonText(text: string, baseUrl: string): MediaReport[] {
  return text.length <= MAX_JSON_LENGTH && hasMediaHint(text)
    ? parseValues(text).flatMap(value => scanJsonValue(value, baseUrl))
    : [];
}
