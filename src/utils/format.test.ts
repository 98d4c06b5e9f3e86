import {
  formatBytes,
  formatCount,
  formatDuration,
  formatRelativeDate,
  formatResolution,
  joinMetadata,
  formatTimeLeft,
} from './format';

test.each([
  [0, '0 B'],
  [0.4, '0 B'],
  [412_000_000, '412 MB'],
  [1_200_000_000, '1.2 GB'],
])('formats %d bytes as %s', (byteCount, expected) => {
  expect(formatBytes(byteCount)).toBe(expected);
});

test.each([
  [-1, '0:00'],
  [59_999, '0:59'],
  [768_000, '12:48'],
  [3_600_000, '1:00:00'],
])('formats %d ms as %s', (durationMs, expected) => {
  expect(formatDuration(durationMs)).toBe(expected);
});

test.each([
  ['2027-03-01T00:00:00', 'Today'],
  ['2027-02-28T23:59:00', 'Yesterday'],
  ['2027-01-06T12:00:00', '6 Jan'],
  ['2026-12-31T12:00:00', '31 Dec 2026'],
])('formats %s as %s on 1 March 2027', (isoTime, expected) => {
  expect(formatRelativeDate(isoTime, new Date('2027-03-01T10:00:00'))).toBe(
    expected,
  );
});

test.each([
  [1, '1 file'],
  [5000, '5,000 files'],
])('formats a count of %d as %s', (count, expected) => {
  expect(formatCount(count, 'file')).toBe(expected);
});

test.each([
  [{ width: 1280, height: 720 }, '720p'],
  [{ width: 1080, height: 1920 }, '1080p'],
  [{ height: 360 }, '360p'],
  [{}, undefined],
])('labels the resolution %j as %s', (size, expected) => {
  expect(formatResolution(size)).toBe(expected);
});

test('omits absent parts from a metadata line', () => {
  expect(joinMetadata('720p', undefined, false, '8 MB')).toBe('720p · 8 MB');
});

test.each([
  [-500, '1 s left'],
  [59_000, '59 s left'],
  [59_600, '1 min left'],
  [3_900_000, '1 h 5 min left'],
])('formats %i ms remaining as "%s"', (remainingMs, expectedText) => {
  expect(formatTimeLeft(remainingMs)).toBe(expectedText);
});
