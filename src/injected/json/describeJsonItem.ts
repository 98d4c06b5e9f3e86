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
function isTitleField({ path }: Field, role: KeyRole): boolean {
  const lastKey = path[path.length - 1];
  const isDirect =
    hasKeyRole(lastKey, role) && path.length <= (lastKey === 'name' ? 1 : 2);
  return isDirect || (hasKeyRole(path[0], role) && hasKeyRole(lastKey, 'text'));
}

/** Returns the first usable text: that of a direct field before a nested one, then in the order of roles. */
function findText(fields: Field[], roles: KeyRole[]): string | undefined {
  const titleFields = roles.flatMap(role =>
    fields.filter(field => isTitleField(field, role)),
  );
  const ownFields = titleFields.filter(({ path }) =>
    roles.some(role => hasKeyRole(path[0], role)),
  );
  for (const { value } of [...ownFields, ...titleFields]) {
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
    ({ path }) => path.length === 1 && hasKeyRole(path[0], 'duration'),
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
    Math.round(
      hasKeyRole(field.path[0], 'milliseconds') ? amount : amount * 1000,
    ) || undefined
  );
}

function parseSubtitleField(
  { path, value, owner }: Field,
  baseUrl: string,
): SubtitleSource | undefined {
  const isSubtitleFile =
    typeof value === 'string' &&
    ['vtt', 'srt'].includes(getUrlExtension(value)) &&
    !NON_SUBTITLE_TRACK.test(`${path} ${owner.kind}`);
  const url = isSubtitleFile && parseJsonUrl(value, baseUrl);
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
    .flatMap(field => parseSubtitleField(field, baseUrl) ?? [])
    .slice(0, MAX_SUBTITLES_PER_REPORT);
  return subtitles.length > 0 ? subtitles : undefined;
}

/** Reads what object says about the media under its mediaKeys. */
export function describeJsonItem(
  object: JsonObject,
  mediaKeys: Set<string>,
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
