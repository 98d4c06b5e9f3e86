import { getCueTextAt } from './getCueTextAt';

const CUES = [
  { startMs: 1000, endMs: 9000, text: 'Long' },
  { startMs: 2000, endMs: 3000, text: 'Short' },
];

test.each([
  [999, ''],
  [1000, 'Long'],
  [2000, 'Long\nShort'],
  [3000, 'Long'],
  [9000, ''],
])('at %i ms returns %j', (positionMs, expectedText) => {
  expect(getCueTextAt(CUES, positionMs)).toBe(expectedText);
});

test('returns a repeated cue once', () => {
  expect(getCueTextAt([CUES[0], CUES[0]], 1000)).toBe('Long');
});

test('truncates a cue that is too long to lay out', () => {
  const cue = { startMs: 0, endMs: 1, text: 'a'.repeat(100_000) };

  expect(getCueTextAt([cue], 0)).toHaveLength(1000);
});
