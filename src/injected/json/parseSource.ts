import { MAX_URL_LENGTH } from '@/constants/pageScript';
import { decodePercentEncoding } from '@/services/detection/decodePercentEncoding';
import {
  getContentTypeFormat,
  getUrlExtension,
  getUrlFormat,
} from '@/services/media/mediaFormat';
import { getManifestFormat } from '@/services/streams/getManifestFormat';
import type { VariantFormat } from '@/types/candidate';
import type { ReportedSource } from '@/types/pageMessage';

import { resolveUrl, unescapeHtml } from '../pageText';
import { type JsonObject, listFields } from './jsonFields';
import { CONTENT_TYPE_KEYS, getKeyRoles, hasKeyRole } from './jsonKeys';

const URL_START = /^(https?:\/|\.{0,2})\//i;
const ABSOLUTE_URL_START = /^https?:\/\/\w/;
const RELATIVE_FILE_URL = /^[\w/.%-]+\.\w{3,4}(\?|$)/;
const RELATIVE_MEDIA_URL = /^[\w/.%-]+\.(mp4|webm|m4a|mp3|m3u8|mpd)(\?|$)/;
/** The percent-encoded start of an MPD, a playlist or a URL. */
const ENCODED_START = /^(%3C|%23EXTM3U|https?%3A)/i;
/** Extensions of server programs, which can answer with media. */
const HANDLER_EXTENSION = /^(php|aspx?|ashx|jsp|cgi|\d*)$/;

/** Where a value is in its JSON document. An array's items have the keys of the array. */
export interface JsonLocation {
  key: string;
  parentKey: string;
  owner: JsonObject;
}

/** Returns the format that a content type among the fields of object names. */
function getDeclaredFormat(object: JsonObject): VariantFormat | undefined {
  for (const key of CONTENT_TYPE_KEYS) {
    const value = object[key];
    if (typeof value === 'string' && value.includes('/')) {
      return getContentTypeFormat(value);
    }
  }
  return undefined;
}

/** Returns the absolute URL that a JSON string holds, if it has the form of a URL. */
export function parseJsonUrl(
  text: string,
  baseUrl: string,
): string | undefined {
  // The app validates and normalises every reported URL, so an absolute one is not parsed here.
  if (ABSOLUTE_URL_START.test(text)) {
    return unescapeHtml(text);
  }
  return URL_START.test(text) || RELATIVE_FILE_URL.test(text)
    ? resolveUrl(unescapeHtml(text), baseUrl)
    : undefined;
}

function decodeText(text: string): string {
  if (ENCODED_START.test(text)) {
    // Form encoding writes a space as "+" instead of "%20".
    return decodePercentEncoding(
      text.includes('%20') ? text : text.replace(/\+/g, ' '),
    );
  }
  return text.startsWith('&lt;') ? unescapeHtml(text) : text;
}

/** True when the keys suggest that an extensionless URL is media. A probe then decides. */
function isMediaLocation({ key, parentKey, owner }: JsonLocation): boolean {
  const isGenericKey = hasKeyRole(key, 'genericUrl');
  const roles = getKeyRoles(isGenericKey ? parentKey : key);
  if (roles.has('thumbnail') || roles.has('nonMedia')) {
    return false;
  }
  return (
    roles.has('media') ||
    getDeclaredFormat(owner) !== undefined ||
    (isGenericKey && listFields(owner, 'bitrate').length > 0)
  );
}

function parseUrlSource(
  text: string,
  location: JsonLocation,
  baseUrl: string,
): ReportedSource | undefined {
  // A bare file name is a URL only under a key that says so.
  const isUrl =
    URL_START.test(text) ||
    (RELATIVE_MEDIA_URL.test(text) &&
      (text.includes('/') ||
        hasKeyRole(location.key, 'genericUrl') ||
        isMediaLocation(location)));
  if (!isUrl) {
    return undefined;
  }
  const format = getUrlFormat(text);
  const isMedia =
    format ||
    (isMediaLocation(location) &&
      HANDLER_EXTENSION.test(getUrlExtension(text)));
  const url = isMedia ? parseJsonUrl(text, baseUrl) : undefined;
  return url
    ? { url, format: format ?? getDeclaredFormat(location.owner) }
    : undefined;
}

/** Returns the source that a JSON string holds: a media URL or the text of a manifest. */
export function parseSource(
  rawText: string,
  location: JsonLocation,
  baseUrl: string,
): ReportedSource | undefined {
  const text = decodeText(rawText);
  const format = getManifestFormat(text);
  if (format) {
    return { url: baseUrl, manifestText: text, format };
  }
  return text.length <= MAX_URL_LENGTH
    ? parseUrlSource(text, location, baseUrl)
    : undefined;
}
