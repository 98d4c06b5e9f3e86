import { parse, setOptions, type types } from 'hls-parser';

import { getManifestFormat } from '../getManifestFormat';
import {
  assertWithinLimit,
  MAX_MANIFEST_BYTES,
  MAX_RENDITION_COUNT,
  MAX_SEGMENT_COUNT,
} from '../limits';
import { runParser } from '../manifest/runParser';
import { UnsupportedStreamError } from '../UnsupportedStreamError';

/** The tags that affect the saved file. A malformed tag of another kind must not fail it. */
const USED_TAG =
  /^#EXT(M3U|INF|-X-(BYTERANGE|DEFINE|DISCONTINUITY|ENDLIST|GAP|I-FRAMES-ONLY|KEY|MAP|MEDIA|PLAYLIST-TYPE|SESSION-KEY|STREAM-INF|TARGETDURATION))(:|$)/;
const RENDITION_TAG = /^#EXT-X-(MEDIA|STREAM-INF):/;
/** A URI and the used tags that can precede it. */
const MAX_LINES_PER_ENTRY = 8;

/** A private-use character that replaces "'", which hls-parser reads as a quotation mark. */
const ESCAPED_APOSTROPHE = '\uE000';

// Real playlists break minor rules of RFC 8216, each of which the library would log.
setOptions({ silent: true });

function escapeLine(line: string): string {
  // hls-parser throws on a segment title that is not ASCII.
  return line.startsWith('#EXTINF')
    ? line.split(',', 1)[0]
    : line.replaceAll("'", ESCAPED_APOSTROPHE);
}

/** hls-parser would start a first byte range without an offset at -1, and so shift every later one. */
function addFirstRangeOffset(text: string): string {
  return text.replace(/^#EXT-X-BYTERANGE:.*/m, line =>
    line.includes('@') ? line : `${line}@0`,
  );
}

/** Restores a URI or name that parsePlaylist returned. */
export function unescapeValue(value: string): string {
  return value.replaceAll(ESCAPED_APOSTROPHE, "'");
}

function isUriLine(line: string): boolean {
  return line !== '' && !line.startsWith('#');
}

function assertLineCounts(lines: string[]): void {
  const renditionCount = lines.filter(line => RENDITION_TAG.test(line)).length;
  const entryLimit =
    renditionCount > 0 ? MAX_RENDITION_COUNT : MAX_SEGMENT_COUNT;
  assertWithinLimit(renditionCount, entryLimit, 'renditions');
  assertWithinLimit(lines.filter(isUriLine).length, entryLimit, 'URIs');
  assertWithinLimit(lines.length, entryLimit * MAX_LINES_PER_ENTRY, 'lines');
}

/** Parses a master or media playlist. Pass its URIs and names through unescapeValue. */
export function parsePlaylist(
  text: string,
): types.MasterPlaylist | types.MediaPlaylist {
  assertWithinLimit(text.length, MAX_MANIFEST_BYTES, 'characters');
  if (getManifestFormat(text) !== 'hls') {
    throw new UnsupportedStreamError(
      'invalid_manifest',
      'playlist does not start with #EXTM3U',
    );
  }
  const lines = text
    .split(/[\r\n]+/)
    .map(line => line.trim())
    .filter(line => isUriLine(line) || USED_TAG.test(line));
  assertLineCounts(lines);
  const escapedText = lines.map(escapeLine).join('\n');
  return runParser(() => parse(addFirstRangeOffset(escapedText)));
}
