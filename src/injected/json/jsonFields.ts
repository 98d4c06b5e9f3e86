import { hasKeyRole, type KeyRole } from './jsonKeys';

export type JsonObject = Record<string, unknown>;

/** True for objects and arrays. */
export function isJsonContainer(value: unknown): value is JsonObject {
  return typeof value === 'object' && value !== null;
}

/** Returns object's own strings and numbers whose keys have role, as text. */
export function listFields(object: JsonObject, role: KeyRole): string[] {
  const texts: string[] = [];
  for (const key in object) {
    const value = object[key];
    if (
      (typeof value === 'string' || typeof value === 'number') &&
      hasKeyRole(key, role)
    ) {
      texts.push(String(value));
    }
  }
  return texts;
}

export function getNumberField(
  object: JsonObject,
  role: KeyRole,
): number | undefined {
  return Math.round(Number(listFields(object, role)[0])) || undefined;
}
