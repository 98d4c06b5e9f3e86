import fc from 'fast-check';

import { findStartCodes } from './findStartCodes';

test('finds the same offsets as a byte-by-byte search', () => {
  fc.assert(
    fc.property(
      fc.uint8Array({ max: 2, maxLength: 200, size: 'max' }),
      bytes => {
        const expectedOffsets = [...bytes.keys()].filter(
          offset => bytes.subarray(offset, offset + 3).join() === '0,0,1',
        );

        expect(findStartCodes(bytes)).toEqual(expectedOffsets);
      },
    ),
    { seed: 1 },
  );
});
