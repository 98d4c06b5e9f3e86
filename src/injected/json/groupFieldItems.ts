import { groupListItems } from './groupListItems';
import {
  countDistinct,
  countEncodings,
  hasConflict,
  hasDistinctIds,
  type JsonItem,
  markComplete,
  mergeItems,
} from './jsonItem';
import { hasKeyRole, isRenditionLabel } from './jsonKeys';

/** A key such as "7301942", "Video:12" or "clip_2", in an object that is used as a list. */
const ID_KEY = /\d{5}|^\d+$|^(v|video|clip|item|post|id)[_-]?\d+$|:./i;

export interface KeyedItems {
  key: string;
  items: JsonItem[];
}

function listItems(fields: KeyedItems[]): JsonItem[] {
  return fields.length === 1
    ? fields[0].items
    : fields.flatMap(field => field.items);
}

/** False for a key such as "related" or "author", whose media is not that of the enclosing object. */
function isOwnField({ key }: KeyedItems): boolean {
  return !hasKeyRole(key, 'otherItem') && !hasKeyRole(key, 'otherSubject');
}

function arePartsOfOneVideo(parts: JsonItem[], fields: KeyedItems[]): boolean {
  if (parts.length < 2) {
    return parts.length === 1;
  }
  const hasOwnIdentity =
    hasConflict(parts, 'thumbnailUrl') ||
    (hasDistinctIds(parts) && countEncodings(parts) === 1);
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
  const allItems = listItems(fields);
  if (allItems.length === 1 && isOwnField(fields[0])) {
    return allItems;
  }
  if (fields.every(({ key }) => ID_KEY.test(key) && !isRenditionLabel(key))) {
    return groupListItems(allItems, objectKey);
  }

  // An item with another title than the object's is a separate video.
  const parts = listItems(fields.filter(isOwnField)).filter(
    item => !item.isComplete && countDistinct([item.title, objectTitle]) < 2,
  );
  if (!arePartsOfOneVideo(parts, fields)) {
    allItems.forEach(markComplete);
    return allItems;
  }
  const otherItems = allItems.filter(item => !parts.includes(item));
  otherItems.forEach(markComplete);
  return [mergeItems(parts), ...otherItems];
}
