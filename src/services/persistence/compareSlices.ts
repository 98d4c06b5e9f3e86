import type { SliceState } from './stateFile';

/** Distinguishes null, arrays and objects, unlike typeof. */
function getTypeTag(value: unknown): string {
  return Object.prototype.toString.call(value);
}

/** Returns whether each top-level field that both slices have is of the same type in both. */
export function areFieldTypesEqual(
  first: SliceState,
  second: SliceState,
): boolean {
  return Object.keys(first)
    .filter(key => key in second)
    .every(key => getTypeTag(first[key]) === getTypeTag(second[key]));
}

/** Compares the top-level fields by identity. */
export function areFieldsEqual(first: SliceState, second: SliceState): boolean {
  return Object.keys({ ...first, ...second }).every(
    key => first[key] === second[key],
  );
}
