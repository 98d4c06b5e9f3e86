import { MAX_SOURCES_PER_REPORT } from '@/constants/pageScript';
import type { MediaReport, ReportedSource } from '@/types/pageMessage';

import type { JsonDescription } from './describeJsonItem';

/** The media found in one JSON value. Each enclosing array and object updates it in place. */
export interface JsonItem extends MediaReport, JsonDescription {
  itemIds: string[];
  /** True once the item is known to be a whole video, so that no neighbour joins it. */
  isComplete: boolean;
  /** True when the item contains a list of encodings, and so is not an encoding itself. */
  hasEncodingList: boolean;
  /** The label, height or bitrate beside the URL. Enclosing objects do not inherit it. */
  quality?: string;
}

/** Sets every field, so that all items share one object shape and property access stays fast. */
export function createItem(source: ReportedSource): JsonItem {
  return {
    origin: 'json',
    sources: [source],
    itemIds: [],
    isComplete: false,
    hasEncodingList: false,
    quality: undefined,
    title: undefined,
    summary: undefined,
    thumbnailUrl: undefined,
    durationMs: undefined,
    subtitles: undefined,
  };
}

export function markComplete(item: JsonItem): void {
  item.isComplete = true;
}

/** Copies the fields of description that item lacks. */
export function addDescription(
  item: JsonItem,
  description: JsonDescription,
): void {
  item.title ??= description.title;
  item.summary ??= description.summary;
  item.thumbnailUrl ??= description.thumbnailUrl;
  item.durationMs ??= description.durationMs;
  item.subtitles ??= description.subtitles;
}

export function countDistinct(values: unknown[]): number {
  return new Set(values.filter(value => value !== undefined)).size;
}

export function hasConflict(
  items: JsonItem[],
  field: 'title' | 'thumbnailUrl',
): boolean {
  return countDistinct(items.map(item => item[field])) > 1;
}

export function hasDistinctIds(items: JsonItem[]): boolean {
  return countDistinct(items.map(item => item.itemIds[0])) > 1;
}

export function countEncodings(items: JsonItem[]): number {
  return countDistinct(
    items.map(({ quality, sources: [{ format, height, bitrate }] }) =>
      [format, height, bitrate, quality].join(),
    ),
  );
}

/** Merges items into the first of them, and returns it. */
export function mergeItems(items: JsonItem[]): JsonItem {
  const target = items[0];
  for (const item of items.slice(1)) {
    target.sources.push(...item.sources);
    target.itemIds.push(...item.itemIds);
    target.hasEncodingList ||= item.hasEncodingList;
    addDescription(target, item);
  }
  target.sources = target.sources.slice(0, MAX_SOURCES_PER_REPORT);
  target.quality = undefined;
  return target;
}
