const NON_ASCII_CHARACTER = /[\u0080-\uffff]/;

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
const REPLACED_CHARACTERS = new RegExp(
  `[${Object.keys(EQUIVALENTS).join('')}]`,
  'g',
);

/** Removes case and accents from text, for comparison. */
export function foldText(text: string): string {
  // On Hermes, normalize() calls into the platform.
  if (!NON_ASCII_CHARACTER.test(text)) {
    return text.toLowerCase();
  }
  return text
    .normalize('NFKD')
    .toLowerCase()
    .replace(COMBINING_MARKS, '')
    .replace(REPLACED_CHARACTERS, character => EQUIVALENTS[character]);
}
