import { buildPaddedMp4 } from '@dev/testing/buildPaddedMp4';

import {
  downloadFrom,
  FILES,
  hashBody,
  LARGE_FILE,
  startApp,
  startServer,
  installFakeIntervals,
} from '../support/downloadHarness';

const isWholeFileRequest = ({ headers }) => headers.range === undefined;

/** Holds range transfers until releaseCount have started. Returns a getter for the most at once. */
function trackConcurrency({ fileTransfer }, releaseCount) {
  const { downloadSegment } = fileTransfer;
  let openCount = 0;
  let peakCount = 0;
  let releaseTransfers;
  const release = new Promise(resolve => (releaseTransfers = resolve));
  fileTransfer.downloadSegment = async request => {
    peakCount = Math.max(peakCount, ++openCount);
    if (openCount === releaseCount) {
      releaseTransfers();
    }
    await release;
    await downloadSegment(request).finally(() => openCount--);
  };
  return () => peakCount;
}

test.each([
  [1, 8],
  [3, 16],
])(
  '%i large files from one host use %i connections',
  async (fileCount, expectedCount) => {
    const server = await startServer(() => ({ body: LARGE_FILE }));
    const app = await startApp();
    const getPeakCount = trackConcurrency(app.adapters, expectedCount);

    await Promise.all(
      Array.from({ length: fileCount }, () => app.downloadUrl(server.url)),
    );

    expect(getPeakCount()).toBe(expectedCount);
  },
);

test('a file under 8 MB is one transfer', async () => {
  const body = buildPaddedMp4(7_999_999);

  const { requests } = await downloadFrom(() => ({ body }));

  expect(requests.filter(isWholeFileRequest)).toHaveLength(1);
});

test('a large file is one transfer on iOS', async () => {
  const { requests } = await downloadFrom(() => ({ body: LARGE_FILE }), {
    platform: 'ios',
  });

  expect(requests.filter(isWholeFileRequest)).toHaveLength(1);
});

test('idle connections take over the range of a stalled one before it times out', async () => {
  installFakeIntervals();

  const { hash } = await downloadFrom(({ index }) => ({
    body: LARGE_FILE,
    interruption: index === 3 ? { kind: 'stall', afterBytes: 1000 } : undefined,
  }));

  expect(hash).toBe(hashBody(LARGE_FILE));
});

describe.each(FILES)(
  'each request for a %s file behind a redirect',
  (_size, body) => {
    const requestContext = {
      referer: 'https://player.example/embed/7?t=1',
      userAgent: 'WebView/1.0',
    };
    const getHeaderValues = ({ requests }, name) =>
      new Set(requests.map(({ headers }) => headers[name]));

    async function downloadThroughRedirect() {
      const cdn = await startServer(() => ({ body }));
      const site = await startServer(() => ({
        status: 307,
        headers: { location: cdn.url },
      }));
      const app = await startApp();
      app.adapters.cookieStore.setCookieHeader(site.url, 'session=site');
      app.adapters.cookieStore.setCookieHeader(cdn.url, 'token=cdn');
      await app.downloadUrl(site.url, { requestContext });
      return { site, cdn };
    }

    test('carries only the cookies of its own host', async () => {
      const { site, cdn } = await downloadThroughRedirect();

      expect(getHeaderValues(site, 'cookie')).toEqual(
        new Set(['session=site']),
      );
      expect(getHeaderValues(cdn, 'cookie')).toEqual(new Set(['token=cdn']));
    });

    test('carries the Referer and User-Agent of the frame', async () => {
      const { cdn } = await downloadThroughRedirect();

      expect(getHeaderValues(cdn, 'referer')).toEqual(
        new Set([requestContext.referer]),
      );
      expect(getHeaderValues(cdn, 'user-agent')).toEqual(
        new Set([requestContext.userAgent]),
      );
    });
  },
);
