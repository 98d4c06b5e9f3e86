import { isJsonContainer, type JsonObject } from './jsonFields';
import { hasKeyRole, type KeyRole } from './jsonKeys';

const MAX_FIELD_COUNT = 400;
const MAX_PATH_LENGTH = 4;
const UNRELATED_ROLES: KeyRole[] = ['otherSubject', 'otherItem', 'ignored'];

export interface Field {
  /** The keys that lead to value, without array indexes. */
  path: string[];
  value: unknown;
  owner: JsonObject;
}

/** Lists the scalar fields in and below object, nearest first, except under its excludedKeys. */
export function listNearbyFields(
  object: JsonObject,
  excludedKeys: Set<string>,
): Field[] {
  // A breadth-first search: the loop also visits the fields that it appends.
  const fields: Field[] = [{ path: [], value: object, owner: object }];

  function appendChildren(owner: JsonObject, path: string[]): void {
    const keys = Object.keys(owner).slice(0, MAX_FIELD_COUNT - fields.length);
    for (const key of keys) {
      const isExcluded =
        (owner === object && excludedKeys.has(key)) ||
        UNRELATED_ROLES.some(role => hasKeyRole(key, role));
      if (!isExcluded) {
        const childPath = Array.isArray(owner) ? path : [...path, key];
        fields.push({ path: childPath, value: owner[key], owner });
      }
    }
  }

  for (const { path, value } of fields) {
    if (isJsonContainer(value) && path.length < MAX_PATH_LENGTH) {
      appendChildren(value, path);
    }
  }
  return fields.filter(({ value }) => value && !isJsonContainer(value));
}
