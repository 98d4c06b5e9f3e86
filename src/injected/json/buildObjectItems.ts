import { MAX_ITEM_IDS_PER_REPORT } from '@/constants/pageScript';

import { describeJsonItem } from './describeJsonItem';
import {
  groupFieldItems,
  type JsonItem,
  type KeyedItems,
} from './groupJsonItems';
import { getNumberField, type JsonObject, listFields } from './jsonFields';
import { hasKeyRole } from './jsonKeys';

const JSON_LD_TYPE = /(Video|Audio)Object/;

/** Adds the fields of object that describe an encoding or identify the item. */
function addSiblingFields(item: JsonItem, object: JsonObject): JsonItem {
  const width = getNumberField(object, 'width');
  const height = getNumberField(object, 'height');
  const bitrate = getNumberField(object, 'bitrate');
  return {
    ...item,
    origin: JSON_LD_TYPE.test(String(object['@type']))
      ? 'json_ld'
      : item.origin,
    quality: listFields(object, 'quality')[0],
    itemIds: [...listFields(object, 'id'), ...(item.itemIds ?? [])].slice(
      0,
      MAX_ITEM_IDS_PER_REPORT,
    ),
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

  return groupFieldItems(contentFields, objectKey, description.title).map(
    item => {
      // The videos of a carousel share the post's caption, and nothing else.
      const title = item.title ?? description.title;
      if (item.isComplete) {
        return { ...item, title };
      }
      return {
        ...addSiblingFields(item, object),
        title,
        thumbnailUrl: item.thumbnailUrl ?? description.thumbnailUrl,
        durationMs: item.durationMs ?? description.durationMs,
        subtitles: item.subtitles ?? description.subtitles,
      };
    },
  );
}
