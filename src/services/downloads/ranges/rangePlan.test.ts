import fc from 'fast-check';

import {
  getMissingRanges,
  selectTransferToSplit,
  splitRanges,
  sumLengths,
} from './rangePlan';

test('getMissingRanges returns the gaps between overlapping ranges', () => {
  const storedRanges = [
    { offset: 50, length: 10 },
    { offset: 0, length: 20 },
    { offset: 5, length: 5 },
  ];

  expect(getMissingRanges(storedRanges, 100)).toEqual([
    { offset: 20, length: 30 },
    { offset: 60, length: 40 },
  ]);
});

describe('splitRanges over 8 connections', () => {
  const assertForAnyFile = assertRanges =>
    fc.assert(
      fc.property(
        fc.integer({ min: 8_000_000, max: 20_000_000_000 }),
        length => {
          assertRanges(splitRanges([{ offset: 0, length }], 8), length);
        },
      ),
      { seed: 1 },
    );

  test('covers each byte once', () =>
    assertForAnyFile((ranges, sizeBytes) => {
      expect(getMissingRanges(ranges, sizeBytes)).toEqual([]);
      expect(sumLengths(ranges)).toBe(sizeBytes);
    }));

  test('gives each connection the same number of ranges', () =>
    assertForAnyFile(ranges => expect(ranges.length % 8).toBe(0)));

  test('keeps 8 ranges and the copy of one within 100 MB', () =>
    assertForAnyFile(ranges =>
      expect(9 * ranges[0].length).toBeLessThan(100_000_000),
    ));
});

test.each([
  ['has 9 s left', 1000, 100_000, true],
  ['has 250 ms left', 1000, 800_000, false],
  ['has only just started', 100, 0, false],
  ['has too few bytes left', 60_000, 900_000, false],
])(
  'selectTransferToSplit for a transfer that %s',
  (_case, nowMs, receivedBytes, isSplit) => {
    const transfer = {
      range: { offset: 0, length: 1_000_000 },
      receivedBytes,
      startMs: 0,
    };

    expect(selectTransferToSplit([transfer], nowMs, 60) === transfer).toBe(
      isSplit,
    );
  },
);
