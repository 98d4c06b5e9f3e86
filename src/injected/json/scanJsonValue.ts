import type { MediaReport } from '@/types/pageMessage';
import { parseJson } from '@/utils/parseJson';
import { removeDuplicates } from '@/utils/removeDuplicates';

import { buildObjectItems } from './buildObjectItems';
import type { KeyedItems } from './groupFieldItems';
import { groupListItems, groupUrlItems } from './groupListItems';
import { isJsonContainer, type JsonObject } from './jsonFields';
import { createItem, type JsonItem } from './jsonItem';
import { hasKeyRole } from './jsonKeys';
import { type JsonLocation, parseSource } from './parseSource';

const MAX_DEPTH = 80;
const MAX_SOURCE_COUNT = 1000;
const MAX_REPORT_COUNT = 200;
/** Matches the start of a URL, a manifest or nested JSON. Any other string is skipped. */
const RELEVANT_TEXT_START = /^(\s*[<#{[]|[/.%&]|http|[\w%-]+[/.]\w)/i;
const IMAGE_URL = /^[h/][^?]*\.(jpe?g|png|webp|gif|svg|avif|heic)(\?|$)/;
const NESTED_JSON_START = /^\s*(\{\s*"|\[\s*[{["])/;

const NO_ITEMS: JsonItem[] = [];

interface Scan {
  baseUrl: string;
  sourceCount: number;
}

function markFallback(item: JsonItem): void {
  for (const source of item.sources) {
    source.isFallback = true;
  }
}

function scanString(
  text: string,
  location: JsonLocation,
  depth: number,
  scan: Scan,
): JsonItem[] {
  if (NESTED_JSON_START.test(text)) {
    const { key, parentKey, owner } = location;
    return scanValue(parseJson(text), key, parentKey, owner, depth + 1, scan);
  }
  const source = parseSource(text, location, scan.baseUrl);
  if (!source) {
    return NO_ITEMS;
  }
  scan.sourceCount++;
  return [createItem(source)];
}

/** False for a string from which the scan takes no source, whatever its key. */
export function mayHoldMedia(text: string): boolean {
  return RELEVANT_TEXT_START.test(text) && !IMAGE_URL.test(text);
}

function scanObject(
  owner: JsonObject,
  parentKey: string,
  depth: number,
  scan: Scan,
): JsonItem[] {
  let fields: KeyedItems[] | undefined;
  for (const key in owner) {
    const items = scanValue(owner[key], key, parentKey, owner, depth + 1, scan);
    if (items.length > 0 && !hasKeyRole(key, 'ignored')) {
      if (hasKeyRole(key, 'fallback')) {
        items.forEach(markFallback);
      }
      (fields ??= []).push({ key, items });
    }
  }
  return fields
    ? buildObjectItems(owner, parentKey, fields, scan.baseUrl)
    : NO_ITEMS;
}

function scanArray(
  members: unknown[],
  location: JsonLocation,
  depth: number,
  scan: Scan,
): JsonItem[] {
  const { key, parentKey, owner } = location;
  let items: JsonItem[] | undefined;
  for (let index = 0; index < members.length; index++) {
    const memberItems = scanValue(
      members[index],
      key,
      parentKey,
      owner,
      depth + 1,
      scan,
    );
    if (memberItems.length > 0) {
      (items ??= []).push(...memberItems);
    }
  }
  if (!items) {
    return NO_ITEMS;
  }
  if (!members.some(isJsonContainer)) {
    return groupUrlItems(items, location);
  }
  const groupedItems = groupListItems(items, key);
  for (const item of groupedItems) {
    item.hasEncodingList = true;
  }
  return groupedItems;
}

/** Takes the fields of a JsonLocation separately, because most values need no location object. */
function scanValue(
  value: unknown,
  key: string,
  parentKey: string,
  owner: JsonObject,
  depth: number,
  scan: Scan,
): JsonItem[] {
  if (depth > MAX_DEPTH || scan.sourceCount >= MAX_SOURCE_COUNT) {
    return NO_ITEMS;
  }
  if (typeof value === 'string') {
    return mayHoldMedia(value)
      ? scanString(value, { key, parentKey, owner }, depth, scan)
      : NO_ITEMS;
  }
  if (!isJsonContainer(value)) {
    return NO_ITEMS;
  }
  return Array.isArray(value)
    ? scanArray(value, { key, parentKey, owner }, depth, scan)
    : scanObject(value, key, depth, scan);
}

function toMediaReport(item: JsonItem): MediaReport {
  const { origin, itemIds, thumbnailUrl, durationMs, subtitles } = item;
  return {
    origin,
    itemIds,
    thumbnailUrl,
    durationMs,
    subtitles,
    title: item.title ?? item.summary,
    sources: removeDuplicates(
      item.sources,
      source => source.manifestText ?? source.url,
    ),
  };
}

/**
 * Returns one report for each video or audio item in a parsed JSON value. The scan is bottom-up:
 * each media URL starts as an item, and each enclosing array or object either merges its items,
 * as encodings of one video, or marks them complete, as separate videos.
 */
export function scanJsonValue(value: unknown, baseUrl: string): MediaReport[] {
  const items = scanValue(value, '', '', {}, 0, { baseUrl, sourceCount: 0 });
  return items.slice(0, MAX_REPORT_COUNT).map(toMediaReport);
}
