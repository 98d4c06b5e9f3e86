import fc from 'fast-check';

import { joinSpans, measureSpans } from './spans';

const packetLists = fc.array(
  fc.record({ timestamp: fc.integer(), duration: fc.nat() }),
);
const batches = fc.record({ video: packetLists, audio: packetLists });

test('joining the spans of two batches equals measuring their packets together', () => {
  fc.assert(
    fc.property(batches, batches, (first, second) => {
      const expectedSpans = measureSpans({
        video: [...first.video, ...second.video],
        audio: [...first.audio, ...second.audio],
      });

      expect(joinSpans(measureSpans(first), measureSpans(second))).toEqual(
        expectedSpans,
      );
    }),
    { seed: 1 },
  );
});
