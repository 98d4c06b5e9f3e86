import { getContentTypeFormat } from '@/services/detection/mediaFormat';
import { parseJson } from '@/services/detection/parseJson';
import type { VariantFormat } from '@/types/candidate';
import type { MediaReport } from '@/types/pageMessage';
import { removeDuplicates } from '@/utils/removeDuplicates';

import { buildObjectItems } from './buildObjectItems';
import {
  groupListItems,
  type JsonItem,
  type KeyedItems,
} from './groupJsonItems';
import { isJsonContainer, type JsonObject } from './jsonFields';
import { CONTENT_TYPE_KEYS, hasKeyRole } from './jsonKeys';
import { type JsonLocation, parseSource } from './parseSource';

const MAX_DEPTH = 80;
const MAX_SOURCE_COUNT = 1000;
const MAX_REPORT_COUNT = 200;
/** Rules out most text in one step: all but URLs, manifests and nested JSON. */
const RELEVANT_TEXT_START = /^(\s*[<#{[]|[/.%&]|http|[\w%-]+[/.]\w)/i;
const NESTED_JSON_START = /^\s*(\{\s*"|\[\s*[{["])/;

const NO_ITEMS: JsonItem[] = [];

interface Scan {
  baseUrl: string;
  sourceCount: number;
}

function getDeclaredFormat(object: JsonObject): VariantFormat | undefined {
  for (const key of CONTENT_TYPE_KEYS) {
    const value = object[key];
    if (typeof value === 'string' && value.includes('/')) {
      return getContentTypeFormat(value);
    }
  }
  return undefined;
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

function scanObject(
  object: JsonObject,
  objectKey: string,
  depth: number,
  scan: Scan,
): JsonItem[] {
  const declaredFormat = getDeclaredFormat(object);
  const fields: KeyedItems[] = [];
  for (const key of Object.keys(object)) {
    const items = scanValue(
      object[key],
      { key, parentKey: objectKey, declaredFormat },
      depth + 1,
      scan,
    );
    if (items.length > 0 && !hasKeyRole(key, 'ignored')) {
      fields.push({
        key,
        items: hasKeyRole(key, 'fallback') ? items.map(markFallback) : items,
      });
    }
  }
  return fields.length > 0
    ? buildObjectItems(object, objectKey, fields, scan.baseUrl)
    : NO_ITEMS;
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
  if (typeof value === 'string' && RELEVANT_TEXT_START.test(value)) {
    return scanString(value, location, depth, scan);
  }
  if (Array.isArray(value)) {
    return groupListItems(
      value.flatMap(member => scanValue(member, location, depth + 1, scan)),
      location.key,
    );
  }
  return isJsonContainer(value)
    ? scanObject(value, location.key, depth, scan)
    : NO_ITEMS;
}

/** Returns one report for each video or audio item in a parsed JSON value. */
export function scanJsonValue(value: unknown, baseUrl: string): MediaReport[] {
  return scanValue(value, { key: '', parentKey: '' }, 0, {
    baseUrl,
    sourceCount: 0,
  })
    .slice(0, MAX_REPORT_COUNT)
    .map(({ isComplete, quality, summary, sources, ...report }) => ({
      ...report,
      title: report.title ?? summary,
      sources: removeDuplicates(
        sources,
        source => source.manifestText ?? source.url,
      ),
    }));
}
