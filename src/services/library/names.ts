import { removeInvisibleCharacters, truncateText } from '@/utils/text';

/** In Unicode code points, so that an emoji counts once. */
const MAX_NAME_LENGTH = 120;
const DEFAULT_NAME = 'Untitled';

const PATH_SEPARATORS = /[/\\]/g;
const WHITESPACE_AND_CONTROLS = /[\s\u0000-\u001f\u007f-\u009f]+/g;

/** Removes invisible characters, collapses whitespace and composes accents. */
export function normalizeName(text: string): string {
  return removeInvisibleCharacters(text)
    .replace(WHITESPACE_AND_CONTROLS, ' ')
    .trim()
    .normalize('NFC');
}

function truncateName(name: string, maxLength: number): string {
  return truncateText(name, maxLength).trimEnd();
}

/** Converts any title into a valid display name. */
export function sanitizeMediaName(title: string): string {
  const name = normalizeName(title).replace(PATH_SEPARATORS, '-');
  return truncateName(name, MAX_NAME_LENGTH) || DEFAULT_NAME;
}

/**
 * Returns a function that reserves a name, adding " (1)", " (2)" and so on when it is in
 * usedNames or already reserved. Names that differ only in case conflict.
 */
export function createNameAllocator(
  usedNames: Iterable<string>,
): (name: string) => string {
  const usedKeys = new Set(Array.from(usedNames, name => name.toLowerCase()));
  const lastNumbersByName = new Map<string, number>();

  return name => {
    let uniqueName = name;
    let suffixNumber = lastNumbersByName.get(name) ?? 0;
    while (usedKeys.has(uniqueName.toLowerCase())) {
      suffixNumber += 1;
      const suffix = ` (${suffixNumber})`;
      uniqueName = truncateName(name, MAX_NAME_LENGTH - suffix.length) + suffix;
    }
    lastNumbersByName.set(name, suffixNumber);
    usedKeys.add(uniqueName.toLowerCase());
    return uniqueName;
  };
}

/** Returns name, with the lowest suffix such as " (1)" that makes it unique among usedNames. */
export function buildUniqueName(
  name: string,
  usedNames: Iterable<string>,
): string {
  return createNameAllocator(usedNames)(name);
}

/** Returns the user's message for a normalised name that breaks a rule, or undefined. */
export function getNameError(
  name: string,
  usedNames: string[],
): string | undefined {
  if (name === '') {
    return 'Enter a name.';
  }
  if (truncateName(name, MAX_NAME_LENGTH) !== name) {
    return `Use ${MAX_NAME_LENGTH} characters or fewer.`;
  }
  if (name.search(PATH_SEPARATORS) >= 0) {
    return 'A name cannot contain / or \\.';
  }
  if (buildUniqueName(name, usedNames) !== name) {
    return 'Another file already has this name.';
  }
  return undefined;
}
