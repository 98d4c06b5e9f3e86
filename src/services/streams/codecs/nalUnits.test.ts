import { joinNalUnits, replaceStartCodes } from './nalUnits';

test('replacing 4-byte start codes gives the same bytes as joining the units', () => {
  const bytes = Uint8Array.of(0, 0, 0, 1, 9, 16, 0, 0, 0, 1, 65, 154, 7);
  const expectedBytes = joinNalUnits([
    bytes.subarray(4, 6),
    bytes.subarray(10),
  ]);

  const result = replaceStartCodes(new DataView(bytes.buffer), [
    { start: 4, end: 6 },
    { start: 10, end: 13 },
  ]);

  expect(result).toEqual(expectedBytes);
});

test('leaves the bytes unchanged when a start code has only 3 bytes', () => {
  const bytes = Uint8Array.of(0, 0, 0, 1, 9, 16, 0, 0, 1, 65, 154, 7);
  const originalBytes = bytes.slice();

  const result = replaceStartCodes(new DataView(bytes.buffer), [
    { start: 4, end: 6 },
    { start: 9, end: 12 },
  ]);

  expect(result).toBeUndefined();
  expect(bytes).toEqual(originalBytes);
});
