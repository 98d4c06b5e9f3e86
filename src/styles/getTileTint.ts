import { tileTints } from './tokens';

/** Returns a tint that is always the same for the same key. */
export function getTileTint(key: string): (typeof tileTints)[number] {
  const codeSum = Array.from(key).reduce(
    (sum, character) => sum + character.charCodeAt(0),
    0,
  );
  return tileTints[codeSum % tileTints.length];
}
