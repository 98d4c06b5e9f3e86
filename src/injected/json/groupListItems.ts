import {
  getResourceKey,
  removeQualityLabels,
} from '@/services/detection/mediaUrl';

import { listFields } from './jsonFields';
import {
  countDistinct,
  countEncodings,
  hasConflict,
  hasDistinctIds,
  type JsonItem,
  markComplete,
  mergeItems,
} from './jsonItem';
import { hasKeyRole } from './jsonKeys';
import type { JsonLocation } from './parseSource';

/** Returns the URL without its host, extension, signature and quality label. */
function getPathStem({ sources: [{ url, manifestText }] }: JsonItem): string {
  return (
    manifestText ??
    removeQualityLabels(
      getResourceKey(url).replace(
        /^\w+:\/\/[^/]+|\.(mp4|webm|m3u8|mpd)\b/g,
        '',
      ),
    )
  );
}

/** True when the members of the list at key are separate videos. */
function areFeedItems(items: JsonItem[], key: string): boolean {
  // Encodings can also have ids, or be listed under "videos", so two weak indicators are required.
  const weakIndicators = [
    hasKeyRole(key, 'feed'),
    items.some(item => !item.quality),
    hasDistinctIds(items),
  ];
  return (
    hasKeyRole(key, 'otherItem') ||
    hasConflict(items, 'title') ||
    hasConflict(items, 'thumbnailUrl') ||
    items.some(item => item.hasEncodingList) ||
    weakIndicators.filter(Boolean).length >= 2
  );
}

/** Decides whether the members of the list at key are encodings of one video, or a feed. */
function areEncodings(items: JsonItem[], key: string): boolean {
  if (hasKeyRole(key, 'renditions')) {
    return (
      !hasConflict(items, 'title') ||
      countDistinct(items.map(item => item.sources[0].height)) === items.length
    );
  }
  return (
    !areFeedItems(items, key) &&
    (countEncodings(items) === items.length ||
      countDistinct(items.map(getPathStem)) === 1)
  );
}

/** Returns the videos that the members of the list at key describe. */
export function groupListItems(items: JsonItem[], key: string): JsonItem[] {
  if (items.length < 2) {
    return items;
  }
  if (!items.some(item => item.isComplete) && areEncodings(items, key)) {
    return [mergeItems(items)];
  }
  items.forEach(markComplete);
  return items;
}

/** Like groupListItems, for a list of bare URLs. Beside a height or a bitrate, they are mirrors. */
export function groupUrlItems(
  items: JsonItem[],
  { key, owner }: JsonLocation,
): JsonItem[] {
  const areMirrors =
    items.length > 1 &&
    [...listFields(owner, 'height'), ...listFields(owner, 'bitrate')].length >
      0;
  return areMirrors ? [mergeItems(items)] : groupListItems(items, key);
}
