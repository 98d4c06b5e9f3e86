import { buildMediaFile } from '@dev/testing/buildMediaFile';

import { filterMediaFiles, sortMediaFiles } from './queryMediaFiles';

const getNames = mediaFiles => mediaFiles.map(file => file.name);

function searchNames(names, searchText) {
  const mediaFiles = names.map(name => buildMediaFile({ name }));
  return getNames(
    filterMediaFiles(mediaFiles, { searchText, kindFilter: 'all' }),
  );
}

describe('filterMediaFiles', () => {
  test.each([
    ['Crème brûlée', 'CREME brulee'],
    ['Cafe', 'café'],
    ['Łódź', 'lodz'],
    ['Straße', 'STRASSE'],
    ['İstanbul', 'istanbul'],
    ['Ёлка', 'елка'],
    ['Οδός', 'ΟΔΟΣ'],
    ['مَرْحَبًا', 'مرحبا'],
    ["Mum's party", 'mum’s'],
    ['Sunrise over the pass', '  pass   sun '],
    ['C++ (part 1)', '++ (part'],
  ])('finds "%s" with "%s"', (name, searchText) => {
    expect(searchNames([name, 'Unrelated'], searchText)).toEqual([name]);
  });

  test('omits a name that lacks one of the words', () => {
    expect(searchNames(['Sailing home'], 'sailing away')).toEqual([]);
  });

  test('keeps every file for blank text', () => {
    expect(searchNames(['One', 'Two'], '  ')).toEqual(['One', 'Two']);
  });

  test.each(['video', 'audio'])(
    'keeps only %s files under that filter',
    kindFilter => {
      const mediaFiles = ['video', 'audio'].map(kind =>
        buildMediaFile({ kind, name: kind }),
      );

      const matches = filterMediaFiles(mediaFiles, {
        searchText: '',
        kindFilter,
      });

      expect(getNames(matches)).toEqual([kindFilter]);
    },
  );
});

describe('sortMediaFiles', () => {
  const mediaFiles = [
    { name: 'Part 10', sizeBytes: 900, createdAt: '2026-02-01T00:00:00.000Z' },
    { name: 'Été', sizeBytes: 1000, createdAt: '2026-01-01T00:00:00.000Z' },
    { name: 'part 2', sizeBytes: 80, createdAt: '2026-03-01T00:00:00.000Z' },
  ].map(buildMediaFile);

  test.each([
    ['date', true, ['part 2', 'Part 10', 'Été']],
    ['date', false, ['Été', 'Part 10', 'part 2']],
    ['name', false, ['Été', 'part 2', 'Part 10']],
    ['name', true, ['Part 10', 'part 2', 'Été']],
    ['size', true, ['Été', 'Part 10', 'part 2']],
    ['size', false, ['part 2', 'Part 10', 'Été']],
  ])(
    'by %s with isDescending %s returns %j',
    (key, isDescending, expectedNames) => {
      expect(
        getNames(sortMediaFiles(mediaFiles, { key, isDescending })),
      ).toEqual(expectedNames);
    },
  );
});
