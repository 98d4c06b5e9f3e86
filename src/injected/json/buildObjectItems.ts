import { MAX_ITEM_IDS_PER_REPORT } from '@/constants/pageScript';

import { describeJsonItem } from './describeJsonItem';
import { groupFieldItems, type KeyedItems } from './groupFieldItems';
import { getNumberField, type JsonObject, listFields } from './jsonFields';
import type { JsonItem } from './jsonItem';
import { hasKeyRole, type KeyRole } from './jsonKeys';

const QUALITY_ROLES: KeyRole[] = ['quality', 'height', 'bitrate'];
const JSON_LD_TYPE = /(Video|Audio)Object/;

/** Adds the fields of object that describe an encoding or mark the item as JSON-LD. */
function addSiblingFields(item: JsonItem, object: JsonObject): JsonItem {
  const width = getNumberField(object, 'width');
  const height = getNumberField(object, 'height');
  const bitrate = getNumberField(object, 'bitrate');
  return {
    ...item,
    origin: JSON_LD_TYPE.test(JSON.stringify(object['@type'] ?? ''))
      ? 'json_ld'
      : item.origin,
    sources: item.sources.map(source => ({
      ...source,
      width: source.width ?? width,
      height: source.height ?? height,
      bitrate: source.bitrate ?? bitrate,
    })),
  };
}

/** Returns the videos of object, given the media that its fields hold. */
export function buildObjectItems(
  object: JsonObject,
  objectKey: string,
  fields: KeyedItems[],
  baseUrl: string,
): JsonItem[] {
  const description = describeJsonItem(
    object,
    new Set(fields.map(({ key }) => key)),
    baseUrl,
  );
  const contentFields = fields.filter(
    ({ key }) => fields.length === 1 || !hasKeyRole(key, 'soundtrack'),
  );

  const hasOwnUrl = fields.some(({ key }) => typeof object[key] === 'string');
  const quality = hasOwnUrl
    ? QUALITY_ROLES.flatMap(role => listFields(object, role))[0]
    : undefined;
  const objectIds = listFields(object, 'id');

  return groupFieldItems(contentFields, objectKey, description.title).map(
    item => {
      const sharedFields = {
        title: item.title ?? description.title,
        summary: item.summary ?? description.summary,
        itemIds: [...objectIds, ...(item.itemIds ?? [])].slice(
          0,
          MAX_ITEM_IDS_PER_REPORT,
        ),
      };
      // The videos of a carousel share the post's caption and id, and nothing else.
      if (item.isComplete) {
        return {
          ...item,
          ...sharedFields,
          title: item.title ?? item.summary ?? description.title,
        };
      }
      return {
        ...addSiblingFields(item, object),
        ...sharedFields,
        quality,
        thumbnailUrl: item.thumbnailUrl ?? description.thumbnailUrl,
        durationMs: item.durationMs ?? description.durationMs,
        subtitles: item.subtitles ?? description.subtitles,
      };
    },
  );
}
