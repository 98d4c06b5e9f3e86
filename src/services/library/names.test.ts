import fc from 'fast-check';

import { buildUniqueName, getNameError, sanitizeMediaName } from './names';

describe('sanitizeMediaName', () => {
  test.each([
    ['path separators', 'AC/DC \\ live', 'AC-DC - live'],
    ['line breaks and padding', '  Two\r\n\tlines ', 'Two lines'],
    ['a direction override', 'clip\u202e4pm.exe', 'clip4pm.exe'],
    ['decomposed accents', 'Cafe\u0301', 'Café'],
    ['only whitespace', ' \u200b\u00a0', 'Untitled'],
    ['121 emoji', '🎉'.repeat(121), '🎉'.repeat(120)],
  ])('cleans a title with %s', (_condition, title, expectedName) => {
    expect(sanitizeMediaName(title)).toBe(expectedName);
  });

  test('returns a valid name for any title', () => {
    fc.assert(
      fc.property(
        fc.string({ unit: 'binary', maxLength: 300, size: 'max' }),
        title => {
          expect(getNameError(sanitizeMediaName(title), [])).toBeUndefined();
        },
      ),
      { seed: 1 },
    );
  });
});

describe('buildUniqueName', () => {
  test.each([
    [[], 'Clip'],
    [['Clip'], 'Clip (1)'],
    [['CLIP'], 'Clip (1)'],
    [['Clip', 'Clip (1)', 'Clip (3)'], 'Clip (2)'],
  ])('with %j in use returns "%s"', (usedNames, expectedName) => {
    expect(buildUniqueName('Clip', usedNames)).toBe(expectedName);
  });

  test('shortens a 120-character name to fit the suffix', () => {
    const name = '🎉'.repeat(120);

    expect(buildUniqueName(name, [name])).toBe(`${'🎉'.repeat(116)} (1)`);
  });
});

describe('getNameError', () => {
  test.each([
    ['1 character', 'a'],
    ['120 characters', 'a'.repeat(120)],
    ['120 emoji', '🎉'.repeat(120)],
  ])('accepts %s', (_condition, name) => {
    expect(getNameError(name, ['Other'])).toBeUndefined();
  });

  test.each([
    ['no characters', '', 'Enter a name.'],
    ['121 characters', 'a'.repeat(121), 'Use 120 characters or fewer.'],
    ['a slash', 'a/b', 'A name cannot contain / or \\.'],
    ['a backslash', 'a\\b', 'A name cannot contain / or \\.'],
    [
      'a used name in another case',
      'other',
      'Another file already has this name.',
    ],
  ])('refuses %s', (_condition, name, expectedMessage) => {
    expect(getNameError(name, ['Other'])).toBe(expectedMessage);
  });
});
