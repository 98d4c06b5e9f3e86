import { buildCandidate } from '@dev/testing/buildCandidate';
import { buildVariant } from '@dev/testing/buildVariant';

import { pickVariant } from './pickVariant';

const [highVideo, lowVideo] = [720, 360].map(height =>
  buildVariant({ height }),
);
const [highAudio, lowAudio] = [128_000, 64_000].map(bitrate =>
  buildVariant({ bitrate, isAudioOnly: true }),
);

test('picks the first variant for "highest"', () => {
  const candidate = buildCandidate({ variants: [highVideo, lowVideo] });
  expect(pickVariant(candidate, 'highest')).toBe(highVideo);
});

test('skips the audio-only variant of a video for "lowest"', () => {
  const variants = [highVideo, lowVideo, highAudio];
  expect(pickVariant(buildCandidate({ variants }), 'lowest')).toBe(lowVideo);
});

test('picks the last variant of an audio candidate for "lowest"', () => {
  const candidate = buildCandidate({ variants: [highAudio, lowAudio] });
  expect(pickVariant(candidate, 'lowest')).toBe(lowAudio);
});
