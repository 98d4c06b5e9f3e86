import { hasKeyRole, type KeyRole } from './jsonKeys';

export type JsonObject = Record<string, unknown>;

/** True for objects and arrays. */
export function isJsonContainer(value: unknown): value is JsonObject {
  return typeof value === 'object' && value !== null;
}

/** Returns object's own strings and numbers whose keys have role, as text. */
export function listFields(object: JsonObject, role: KeyRole): string[] {
  return Object.keys(object)
    .filter(
      key =>
        ['string', 'number'].includes(typeof object[key]) &&
        hasKeyRole(key, role),
    )
    .map(key => String(object[key]));
}

export function getNumberField(
  object: JsonObject,
  role: KeyRole,
): number | undefined {
  return Math.round(Number(listFields(object, role)[0])) || undefined;
}
