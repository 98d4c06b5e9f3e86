import { joinInPlace } from './joinInPlace';

function createParts() {
  const bytes = Uint8Array.of(0, 0, 3, 4, 0, 5);
  return [bytes.subarray(2, 4), bytes.subarray(5)];
}

it.each([[[]], [[1, 2]], [[1, 1, 2]]])(
  'puts the prefix %j before the parts',
  prefix => {
    expect(joinInPlace(Uint8Array.from(prefix), createParts())).toEqual(
      Uint8Array.of(...prefix, 3, 4, 5),
    );
  },
);

it('reuses the buffer of the parts when the prefix fits before them', () => {
  const parts = createParts();

  expect(joinInPlace(Uint8Array.of(1, 2), parts).buffer).toBe(parts[0].buffer);
});
