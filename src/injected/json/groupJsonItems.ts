import { MAX_SOURCES_PER_REPORT } from '@/constants/pageScript';
import { removeQualityLabels } from '@/services/detection/mediaUrl';
import type { MediaReport } from '@/types/pageMessage';

import type { JsonDescription } from './describeJsonItem';
import { hasKeyRole, isRenditionLabel } from './jsonKeys';

/** A key such as "7301942", "Video:12" or "clip_2", in an object that is used as a list. */
const ID_KEY = /\d{5}|^\d+$|^(v|video|clip|item|post|id)[_-]?\d+$|:./i;

/** The media found in one JSON value. */
export interface JsonItem extends MediaReport, JsonDescription {
  /** True once the item is known to be a whole video, so that no neighbour joins it. */
  isComplete?: boolean;
  /** The label, height or bitrate beside the URL. Enclosing objects do not inherit it. */
  quality?: string;
}

export interface KeyedItems {
  key: string;
  items: JsonItem[];
}

function countDistinct(values: unknown[]): number {
  return new Set(values.filter(value => value !== undefined)).size;
}

function hasConflict(
  items: JsonItem[],
  field: 'title' | 'thumbnailUrl',
): boolean {
  return countDistinct(items.map(item => item[field])) > 1;
}

function hasDistinctIds(items: JsonItem[]): boolean {
  return countDistinct(items.map(item => item.itemIds?.[0])) > 1;
}

function mergeItems(items: JsonItem[]): JsonItem {
  const findField = <Field extends keyof JsonItem>(
    field: Field,
  ): JsonItem[Field] | undefined => items.find(item => item[field])?.[field];
  return {
    origin: items[0].origin,
    sources: items
      .flatMap(item => item.sources)
      .slice(0, MAX_SOURCES_PER_REPORT),
    itemIds: items.flatMap(item => item.itemIds ?? []),
    title: findField('title'),
    summary: findField('summary'),
    thumbnailUrl: findField('thumbnailUrl'),
    durationMs: findField('durationMs'),
    subtitles: findField('subtitles'),
  };
}

/** Returns the URL without its host, extension and quality label. */
function getPathStem({ sources: [{ url, manifestText }] }: JsonItem): string {
  return (
    manifestText ??
    removeQualityLabels(
      url
        .replace(/^\w+:\/\/[^/]+/, '')
        .replace(/\.(mp4|webm|m3u8|mpd)(\?.*)?$/, ''),
    )
  );
}

function getEncodingKey({
  quality,
  sources: [{ format, height, bitrate }],
}: JsonItem): string {
  return [format, height, bitrate, quality].join();
}

/** Decides whether the members of the list at key are encodings of one video, or a feed. */
function areRenditions(items: JsonItem[], key: string): boolean {
  if (items.some(item => item.isComplete) || hasConflict(items, 'title')) {
    return false;
  }
  if (hasKeyRole(key, 'renditions')) {
    return true;
  }
  // Encodings can have ids too.
  const areIdsOfEncodings =
    !hasKeyRole(key, 'feed') && items.every(item => item.quality);
  const hasOwnIdentity =
    hasKeyRole(key, 'otherItem') ||
    hasConflict(items, 'thumbnailUrl') ||
    (hasDistinctIds(items) && !areIdsOfEncodings);
  const areDistinctEncodings =
    items.every(item => item.sources.length === 1) &&
    countDistinct(items.map(getEncodingKey)) === items.length;
  return (
    !hasOwnIdentity &&
    (areDistinctEncodings || countDistinct(items.map(getPathStem)) === 1)
  );
}

/** Returns the videos that the members of the list at key describe. */
export function groupListItems(items: JsonItem[], key: string): JsonItem[] {
  if (items.length < 2) {
    return items;
  }
  return areRenditions(items, key)
    ? [mergeItems(items)]
    : items.map(item => ({ ...item, isComplete: true }));
}

function arePartsOfOneVideo(parts: JsonItem[], fields: KeyedItems[]): boolean {
  const hasOwnIdentity =
    hasConflict(parts, 'thumbnailUrl') ||
    (hasDistinctIds(parts) && countDistinct(parts.map(getEncodingKey)) === 1);
  return (
    !hasConflict(parts, 'title') &&
    (!hasOwnIdentity || fields.every(({ key }) => isRenditionLabel(key)))
  );
}

/** Returns the videos that the fields of one object describe: one, unless there is evidence of several. */
export function groupFieldItems(
  fields: KeyedItems[],
  objectKey: string,
  objectTitle: string | undefined,
): JsonItem[] {
  const allItems = fields.flatMap(field => field.items);
  if (fields.every(({ key }) => ID_KEY.test(key) && !isRenditionLabel(key))) {
    return groupListItems(allItems, objectKey);
  }

  const parts = fields
    .filter(({ key }) => !hasKeyRole(key, 'otherItem'))
    .flatMap(field => field.items)
    .filter(item => !item.isComplete)
    .filter(
      item =>
        allItems.length === 1 || countDistinct([item.title, objectTitle]) < 2,
    );
  const isOneVideo = parts.length > 0 && arePartsOfOneVideo(parts, fields);
  const mergedParts = new Set(isOneVideo ? parts : []);
  const otherItems = allItems
    .filter(item => !mergedParts.has(item))
    .map(item => ({ ...item, isComplete: true }));
  return isOneVideo ? [mergeItems(parts), ...otherItems] : otherItems;
}
