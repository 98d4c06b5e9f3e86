import { buildCandidate } from '@dev/testing/buildCandidate';

import {
  describeCandidateSource,
  describeVariantFormat,
  describeVariantSize,
} from './describeMedia';

test.each([
  [{ format: 'mp4', width: 640, height: 360, bitrate: 1 }, '640 × 360 · MP4'],
  [{ format: 'm4a', bitrate: 127_900 }, '128 kbps · M4A'],
  [{ format: 'hls' }, 'HLS'],
  [{ format: 'mp3', extension: 'ogg' }, 'OGG'],
])('describes the format of %j as %j', (variant, expectedText) => {
  expect(describeVariantFormat(variant)).toBe(expectedText);
});

test.each([
  [{ sizeBytes: 61_000_000 }, '61 MB'],
  [{ sizeBytes: 61_000_000, isSizeEstimated: true }, '~61 MB'],
  [{}, undefined],
])('describes the size of %j as %j', (variant, expectedText) => {
  expect(describeVariantSize(variant)).toBe(expectedText);
});

test.each([
  [[], 'a.example'],
  [['English'], 'a.example · English subtitles'],
  [['English', 'Dansk'], 'a.example · 2 subtitle tracks'],
])('describes a source with the subtitles %j as %j', (labels, expectedText) => {
  const candidate = buildCandidate({
    pageUrl: 'https://www.a.example/watch',
    subtitles: labels.map(label => ({ label, url: 'https://a.example/a.vtt' })),
  });
  expect(describeCandidateSource(candidate)).toBe(expectedText);
});
