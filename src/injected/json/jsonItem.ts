import { MAX_SOURCES_PER_REPORT } from '@/constants/pageScript';
import type { MediaReport } from '@/types/pageMessage';

import type { JsonDescription } from './describeJsonItem';

/** The media found in one JSON value. */
export interface JsonItem extends MediaReport, JsonDescription {
  /** True once the item is known to be a whole video, so that no neighbour joins it. */
  isComplete?: boolean;
  /** True when the item contains a list of encodings, and so is not an encoding itself. */
  hasEncodingList?: boolean;
  /** The label, height or bitrate beside the URL. Enclosing objects do not inherit it. */
  quality?: string;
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
  return countDistinct(items.map(item => item.itemIds?.[0])) > 1;
}

export function countEncodings(items: JsonItem[]): number {
  return countDistinct(
    items.map(({ quality, sources: [{ format, height, bitrate }] }) =>
      [format, height, bitrate, quality].join(),
    ),
  );
}

export function mergeItems(items: JsonItem[]): JsonItem {
  const findField = <Field extends keyof JsonItem>(
    field: Field,
  ): JsonItem[Field] | undefined => items.find(item => item[field])?.[field];
  return {
    origin: items[0].origin,
    sources: items
      .flatMap(item => item.sources)
      .slice(0, MAX_SOURCES_PER_REPORT),
    itemIds: items.flatMap(item => item.itemIds ?? []),
    hasEncodingList: findField('hasEncodingList'),
    title: findField('title'),
    summary: findField('summary'),
    thumbnailUrl: findField('thumbnailUrl'),
    durationMs: findField('durationMs'),
    subtitles: findField('subtitles'),
  };
}
