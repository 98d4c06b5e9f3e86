const NON_ASCII_CHARACTERS = /[\u0080-\uffff]/g;

/** Latin, Greek and Cyrillic accents, Hebrew and Arabic vowel marks, and the emoji variation selector. */
const COMBINING_MARKS = /[\u0300-\u036f\u0591-\u05c7\u064b-\u065f\ufe0f]/g;

/** Characters that Unicode does not decompose, and the quotes that iOS keyboards substitute. */
const EQUIVALENTS: Record<string, string> = {
  ß: 'ss',
  æ: 'ae',
  œ: 'oe',
  ø: 'o',
  đ: 'd',
  ł: 'l',
  ı: 'i',
  ς: 'σ',
  '‘': "'",
  '’': "'",
  '“': '"',
  '”': '"',
};

/** Removes case and accents from text, for comparison. */
export function foldText(text: string): string {
  // On Hermes, normalize() calls into the platform.
  if (text.search(NON_ASCII_CHARACTERS) < 0) {
    return text.toLowerCase();
  }
  return text
    .normalize('NFKD')
    .toLowerCase()
    .replace(COMBINING_MARKS, '')
    .replace(
      NON_ASCII_CHARACTERS,
      character => EQUIVALENTS[character] ?? character,
    );
}
