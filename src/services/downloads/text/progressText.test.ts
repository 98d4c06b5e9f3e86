import { formatByteProgress } from './progressText';

test.each([
  [{ bytesReceived: 264e6, bytesTotal: 412e6 }, '264 / 412 MB'],
  [{ bytesReceived: 264e6, bytesTotal: 1.2e9 }, '264 MB / 1.2 GB'],
  [
    { bytesReceived: 0, bytesTotal: 80e6, isTotalEstimated: true },
    '0 / ~80 MB',
  ],
  [{ bytesReceived: 5e6 }, '5 MB'],
])('formatByteProgress(%j) is "%s"', (progress, expectedText) => {
  expect(formatByteProgress(progress)).toBe(expectedText);
});
