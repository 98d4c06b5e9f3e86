import { groupListItems } from './groupListItems';
import {
  countDistinct,
  countEncodings,
  hasConflict,
  hasDistinctIds,
  type JsonItem,
  mergeItems,
} from './jsonItem';
import { hasKeyRole, isRenditionLabel } from './jsonKeys';

/** A key such as "7301942", "Video:12" or "clip_2", in an object that is used as a list. */
const ID_KEY = /\d{5}|^\d+$|^(v|video|clip|item|post|id)[_-]?\d+$|:./i;

export interface KeyedItems {
  key: string;
  items: JsonItem[];
}

function arePartsOfOneVideo(parts: JsonItem[], fields: KeyedItems[]): boolean {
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
  const allItems = fields.flatMap(field => field.items);
  if (fields.every(({ key }) => ID_KEY.test(key) && !isRenditionLabel(key))) {
    return groupListItems(allItems, objectKey);
  }

  // An item under a key such as "related", or with another title than the object's, is a separate video.
  const parts = fields
    .filter(
      ({ key }) =>
        !hasKeyRole(key, 'otherItem') && !hasKeyRole(key, 'otherSubject'),
    )
    .flatMap(field => field.items)
    .filter(item => !item.isComplete)
    .filter(
      item =>
        allItems.length === 1 || countDistinct([item.title, objectTitle]) < 2,
    );
  const isOneVideo = parts.length > 0 && arePartsOfOneVideo(parts, fields);
  const mergedParts = new Set(isOneVideo ? parts : []);
  const otherItems = allItems
    .filter(item => !mergedParts.has(item))
    .map(item => ({ ...item, isComplete: true }));
  return isOneVideo ? [mergeItems(parts), ...otherItems] : otherItems;
}
