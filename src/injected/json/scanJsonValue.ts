import type { MediaReport } from '@/types/pageMessage';
import { parseJson } from '@/utils/parseJson';
import { removeDuplicates } from '@/utils/removeDuplicates';

import { buildObjectItems } from './buildObjectItems';
import type { KeyedItems } from './groupFieldItems';
import { groupListItems, groupUrlItems } from './groupListItems';
import { isJsonContainer, type JsonObject } from './jsonFields';
import type { JsonItem } from './jsonItem';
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

function markFallback(item: JsonItem): JsonItem {
  return {
    ...item,
    sources: item.sources.map(source => ({ ...source, isFallback: true })),
  };
}

function scanString(
  text: string,
  location: JsonLocation,
  depth: number,
  scan: Scan,
): JsonItem[] {
  if (NESTED_JSON_START.test(text)) {
    return scanValue(parseJson(text), location, depth + 1, scan);
  }
  const source = parseSource(text, location, scan.baseUrl);
  if (!source) {
    return NO_ITEMS;
  }
  scan.sourceCount++;
  return [{ origin: 'json', sources: [source] }];
}

function mayHoldMedia(value: unknown): boolean {
  return typeof value === 'string'
    ? RELEVANT_TEXT_START.test(value) && !IMAGE_URL.test(value)
    : isJsonContainer(value);
}

function scanObject(
  owner: JsonObject,
  parentKey: string,
  depth: number,
  scan: Scan,
): JsonItem[] {
  const fields: KeyedItems[] = [];
  for (const key in owner) {
    const value = owner[key];
    const items = mayHoldMedia(value)
      ? scanValue(value, { key, parentKey, owner }, depth + 1, scan)
      : NO_ITEMS;
    if (items.length > 0 && !hasKeyRole(key, 'ignored')) {
      fields.push({
        key,
        items: hasKeyRole(key, 'fallback') ? items.map(markFallback) : items,
      });
    }
  }
  return fields.length > 0
    ? buildObjectItems(owner, parentKey, fields, scan.baseUrl)
    : NO_ITEMS;
}

function scanArray(
  members: unknown[],
  location: JsonLocation,
  depth: number,
  scan: Scan,
): JsonItem[] {
  const items: JsonItem[] = [];
  for (const member of members.filter(mayHoldMedia)) {
    items.push(...scanValue(member, location, depth + 1, scan));
  }
  if (items.length === 0) {
    return NO_ITEMS;
  }
  return members.some(isJsonContainer)
    ? groupListItems(items, location.key).map(item => ({
        ...item,
        hasEncodingList: true,
      }))
    : groupUrlItems(items, location);
}

function scanValue(
  value: unknown,
  location: JsonLocation,
  depth: number,
  scan: Scan,
): JsonItem[] {
  if (depth > MAX_DEPTH || scan.sourceCount >= MAX_SOURCE_COUNT) {
    return NO_ITEMS;
  }
  if (typeof value === 'string') {
    return scanString(value, location, depth, scan);
  }
  if (Array.isArray(value)) {
    return scanArray(value, location, depth, scan);
  }
  return isJsonContainer(value)
    ? scanObject(value, location.key, depth, scan)
    : NO_ITEMS;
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
  const rootLocation = { key: '', parentKey: '', owner: {} };
  const items = scanValue(value, rootLocation, 0, { baseUrl, sourceCount: 0 });
  return items.slice(0, MAX_REPORT_COUNT).map(toMediaReport);
}
