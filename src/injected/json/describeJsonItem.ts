import { MAX_SUBTITLES_PER_REPORT } from '@/constants/pageScript';
import { getUrlExtension, getUrlFormat } from '@/services/media/mediaFormat';
import type { SubtitleSource } from '@/types/candidate';
import type { MediaDescription } from '@/types/pageMessage';

import { normalizeText, unescapeHtml } from '../pageText';
import { type JsonObject, listFields } from './jsonFields';
import { hasKeyRole, isRenditionLabel, type KeyRole } from './jsonKeys';
import { type Field, listNearbyFields } from './listNearbyFields';
import { parseJsonUrl } from './parseSource';

/** A value such as "main_video" is not a title. */
const IDENTIFIER = /^[a-z]+(_[a-z]+)+$/;
const SUBTITLE_EXTENSIONS = ['vtt', 'srt'];
/** Players also use WebVTT for chapters and seek-bar images. */
const NON_SUBTITLE_TRACK = /thumb|chapter|sprite|storyboard|metadata/i;
const ISO_DURATION = /^PT(?:(\d+)H)?(?:(\d+)M)?(?:([\d.]+)S)?$/;
/** X appends a short link to the text of each post that has media. */
const TRAILING_LINK = / ?https?:\/\/\S+$/;

export interface JsonDescription extends MediaDescription {
  /** A description or alternative text, which stands in for a missing title. */
  summary?: string;
}

/** Matches "title", "video.title", and "caption.text" at any depth. */
function isTitleField({ path, roles }: Field, role: KeyRole): boolean {
  const isDirect = roles.has(role) && path.length <= 2 && path[1] !== 'name';
  return isDirect || (roles.has('text') && hasKeyRole(path[0], role));
}

/** Returns the first usable text: that of a direct field before a nested one, then in the order of roles. */
function findText(fields: Field[], roles: KeyRole[]): string | undefined {
  const ownFields: Field[] = [];
  const nestedFields: Field[] = [];
  for (const role of roles) {
    for (const field of fields.filter(field => isTitleField(field, role))) {
      const isOwn = roles.some(ownRole => hasKeyRole(field.path[0], ownRole));
      (isOwn ? ownFields : nestedFields).push(field);
    }
  }
  for (const { value } of ownFields.concat(nestedFields)) {
    const text = normalizeText(unescapeHtml(String(value)))?.replace(
      TRAILING_LINK,
      '',
    );
    if (
      text &&
      !isRenditionLabel(text) &&
      !getUrlFormat(text) &&
      !IDENTIFIER.test(text)
    ) {
      return text;
    }
  }
  return undefined;
}

function findThumbnailUrl(
  fields: Field[],
  baseUrl: string,
): string | undefined {
  for (const { path, value } of fields) {
    const isThumbnail =
      path.slice(0, 2).some(key => hasKeyRole(key, 'thumbnail')) &&
      !getUrlFormat(String(value));
    const url = isThumbnail && parseJsonUrl(String(value), baseUrl);
    if (url) {
      return url;
    }
  }
  return undefined;
}

function findDurationMs(fields: Field[]): number | undefined {
  const field = fields.find(
    ({ path, roles }) => path.length === 1 && roles.has('duration'),
  );
  if (!field) {
    return undefined;
  }
  const [isoText, hours = 0, minutes = 0, seconds = 0] =
    ISO_DURATION.exec(String(field.value)) ?? [];
  const amount = isoText
    ? Number(hours) * 3600 + Number(minutes) * 60 + Number(seconds)
    : Number(field.value);
  return (
    Math.round(field.roles.has('milliseconds') ? amount : amount * 1000) ||
    undefined
  );
}

function isSubtitleField({ path, value, owner }: Field): boolean {
  return (
    SUBTITLE_EXTENSIONS.includes(getUrlExtension(String(value))) &&
    !NON_SUBTITLE_TRACK.test(`${path} ${owner.kind}`)
  );
}

function parseSubtitleField(
  { value, owner }: Field,
  baseUrl: string,
): SubtitleSource | undefined {
  const url = parseJsonUrl(String(value), baseUrl);
  if (!url) {
    return undefined;
  }
  const label =
    listFields(owner, 'label')[0] ?? listFields(owner, 'language')[0];
  return { url, label: normalizeText(label) ?? 'Subtitles' };
}

function findSubtitles(
  fields: Field[],
  baseUrl: string,
): SubtitleSource[] | undefined {
  const subtitles = fields
    .filter(isSubtitleField)
    .flatMap(field => parseSubtitleField(field, baseUrl) ?? [])
    .slice(0, MAX_SUBTITLES_PER_REPORT);
  return subtitles.length > 0 ? subtitles : undefined;
}

/** Reads what object says about the media under its mediaKeys. */
export function describeJsonItem(
  object: JsonObject,
  mediaKeys: string[],
  baseUrl: string,
): JsonDescription {
  const fields = listNearbyFields(object, mediaKeys);
  const textFields = fields.filter(({ value }) => typeof value === 'string');
  const durationMs = findDurationMs(fields);
  // Most objects are encodings, with only numbers beside their URL.
  if (textFields.length === 0) {
    return { durationMs };
  }
  return {
    title: findText(textFields, ['title', 'caption']),
    summary: findText(textFields, ['summary']),
    thumbnailUrl: findThumbnailUrl(textFields, baseUrl),
    durationMs,
    subtitles: findSubtitles(textFields, baseUrl),
  };
}
