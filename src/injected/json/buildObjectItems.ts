import { MAX_ITEM_IDS_PER_REPORT } from '@/constants/pageScript';

import { describeJsonItem } from './describeJsonItem';
import { groupFieldItems, type KeyedItems } from './groupFieldItems';
import { getNumberField, type JsonObject, listFields } from './jsonFields';
import { addDescription, type JsonItem } from './jsonItem';
import { hasKeyRole } from './jsonKeys';

const JSON_LD_TYPE = /(Video|Audio)Object/;

/** Adds the fields of object that describe an encoding or mark the item as JSON-LD. */
function addSiblingFields(item: JsonItem, object: JsonObject): void {
  const width = getNumberField(object, 'width');
  const height = getNumberField(object, 'height');
  const bitrate = getNumberField(object, 'bitrate');
  for (const source of item.sources) {
    source.width ??= width;
    source.height ??= height;
    source.bitrate ??= bitrate;
  }
  const type = object['@type'];
  if (type && JSON_LD_TYPE.test(JSON.stringify(type))) {
    item.origin = 'json_ld';
  }
}

function findQuality(object: JsonObject): string | undefined {
  return (
    listFields(object, 'quality')[0] ??
    listFields(object, 'height')[0] ??
    listFields(object, 'bitrate')[0]
  );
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
    fields.map(({ key }) => key),
    baseUrl,
  );
  const contentFields = fields.filter(
    ({ key }) => fields.length === 1 || !hasKeyRole(key, 'soundtrack'),
  );

  const hasOwnUrl = fields.some(({ key }) => typeof object[key] === 'string');
  const quality = hasOwnUrl ? findQuality(object) : undefined;
  const objectIds = listFields(object, 'id');

  const items = groupFieldItems(contentFields, objectKey, description.title);
  for (const item of items) {
    item.itemIds = objectIds
      .concat(item.itemIds)
      .slice(0, MAX_ITEM_IDS_PER_REPORT);
    if (item.isComplete) {
      // The videos of a carousel share the post's caption and id, and nothing else.
      item.title ??= item.summary ?? description.title;
      item.summary ??= description.summary;
    } else {
      item.quality = quality;
      addDescription(item, description);
      addSiblingFields(item, object);
    }
  }
  return items;
}
