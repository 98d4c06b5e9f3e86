import { isJsonContainer, type JsonObject } from './jsonFields';
import { getKeyRoles, type KeyRoles } from './jsonKeys';

const MAX_FIELD_COUNT = 400;
const MAX_PATH_LENGTH = 4;
const NO_ROLES: KeyRoles = new Set();

export interface Field<Value = unknown> {
  /** The keys that lead to value, without array indexes. */
  path: string[];
  /** The roles of the last key of path. */
  roles: KeyRoles;
  value: Value;
  owner: JsonObject;
}

function isUnrelated(roles: KeyRoles): boolean {
  return (
    roles.has('otherSubject') || roles.has('otherItem') || roles.has('ignored')
  );
}

/** Lists the scalar fields in and below object, nearest first, except under its excludedKeys. */
export function listNearbyFields(
  object: JsonObject,
  excludedKeys: string[],
): Field[] {
  const scalars: Field[] = [];
  const containers: Field<JsonObject>[] = [
    { path: [], roles: NO_ROLES, value: object, owner: object },
  ];
  let fieldCount = containers.length;

  // A breadth-first search: the loop also visits the containers that it appends.
  for (const parent of containers) {
    const owner = parent.value;
    const isArray = Array.isArray(owner);
    for (const key of Object.keys(owner).slice(
      0,
      MAX_FIELD_COUNT - fieldCount,
    )) {
      const roles = isArray ? parent.roles : getKeyRoles(key);
      if (
        isUnrelated(roles) ||
        (owner === object && excludedKeys.includes(key))
      ) {
        continue;
      }
      fieldCount++;
      const value = parent.value[key];
      const path = isArray ? parent.path : [...parent.path, key];
      if (isJsonContainer(value)) {
        if (path.length < MAX_PATH_LENGTH) {
          containers.push({ path, roles, value, owner });
        }
      } else if (value) {
        scalars.push({ path, roles, value, owner });
      }
    }
  }
  return scalars;
}
