import { gzipSync } from 'node:zlib';

import { MAX_MANIFEST_BYTES } from '@/services/streams/limits';
import { retryDownload } from '@/store/downloads/taskThunks';

import {
  downloadFrom,
  LOGIN_PAGE,
  startApp,
  startServer,
  waitUntil,
} from '../support/downloadHarness';
import {
  buildPlaylist,
  getDurationSeconds,
  getHlsReply,
  isSegmentRequest,
  SEGMENTS,
} from '../support/hlsReplies';

const STALL = { kind: 'stall', afterBytes: 10_000 };

test.each(['android', 'ios'])(
  'merges a playlist that is served as video/mp4 on %s',
  async platform => {
    const task = await downloadFrom(
      request => ({
        ...getHlsReply(request),
        headers: { 'content-type': 'video/mp4' },
      }),
      { platform },
    );

    expect(getDurationSeconds(task)).toBe(6);
  },
);

test('reads a playlist that is compressed regardless of Accept-Encoding', async () => {
  const task = await downloadFrom(request =>
    isSegmentRequest(request)
      ? getHlsReply(request)
      : {
          body: gzipSync(buildPlaylist()),
          headers: { 'content-encoding': 'gzip' },
        },
  );

  expect(getDurationSeconds(task)).toBe(6);
});

test.each([
  ['honours', false],
  ['ignores', true],
])(
  'merges byte-range segments from a server that %s Range',
  async (_behaviour, ignoresRange) => {
    const entries = SEGMENTS.map(
      ({ length }, index) =>
        `#EXT-X-BYTERANGE:${length}${index === 0 ? '@0' : ''}\nall.ts`,
    );

    const task = await downloadFrom(request => ({
      body: isSegmentRequest(request)
        ? Buffer.concat(SEGMENTS)
        : buildPlaylist(entries),
      ignoresRange,
    }));

    expect(getDurationSeconds(task)).toBe(6);
  },
);

test.each([
  [
    'encrypted',
    buildPlaylist(undefined, '#EXT-X-KEY:METHOD=AES-128,URI="key"'),
  ],
  ['live', buildPlaylist().replace('#EXT-X-ENDLIST', '')],
  ['manifest_too_large', buildPlaylist().padEnd(MAX_MANIFEST_BYTES + 1)],
])(
  'refuses a stream as %s before requesting a segment',
  async (errorReason, body) => {
    const task = await downloadFrom(() => ({ body }));

    expect(task).toMatchObject({ errorCode: 'unsupported', errorReason });
    expect(task.requests.filter(isSegmentRequest)).toEqual([]);
  },
);

test('requests a segment again when it arrives as an error page', async () => {
  const task = await downloadFrom(request =>
    request.index === 2 ? { body: LOGIN_PAGE } : getHlsReply(request),
  );

  expect(getDurationSeconds(task)).toBe(6);
});

describe('when the segment URLs have expired', () => {
  /** Fails a download, then retries it against a playlist of renewedEntries. */
  async function retryWithPlaylist(renewedEntries) {
    let entries = ['0.ts?expired', '1.ts?expired', '2.ts?expired'];
    const server = await startServer(request => {
      const [path, signature] = request.path.split('?');
      if (signature === 'expired') {
        return { status: 403 };
      }
      return signature
        ? getHlsReply({ path })
        : { body: buildPlaylist(entries) };
    });
    const app = await startApp();
    const { id } = await app.downloadUrl(server.url);
    entries = renewedEntries;
    app.store.dispatch(retryDownload(id));
    return app.waitForResult(id);
  }

  test("completes with the playlist's new URLs for the same segments", async () => {
    const task = await retryWithPlaylist(['0.ts?new', '1.ts?new', '2.ts?new']);

    expect(getDurationSeconds(task)).toBe(6);
  });

  test('fails when the playlist now lists other segments', async () => {
    const task = await retryWithPlaylist(['1.ts?new', '2.ts?new']);

    expect(task.errorReason).toBe('link_expired');
  });
});

describe('a missing segment', () => {
  async function downloadWithMissingSegment() {
    const missingPaths = new Set(['/1.ts']);
    // The missing segment is refused only after the others have been stored.
    const server = await startServer(request =>
      missingPaths.has(request.path)
        ? { status: 404, latencyMs: 10 }
        : getHlsReply(request),
    );
    const app = await startApp();
    return {
      app,
      server,
      missingPaths,
      task: await app.downloadUrl(server.url),
    };
  }

  test('fails the task', async () => {
    const { task } = await downloadWithMissingSegment();

    expect(task).toMatchObject({ errorCode: 'http_4xx', mediaFile: undefined });
  });

  test('is all that Retry requests', async () => {
    const { app, server, missingPaths, task } =
      await downloadWithMissingSegment();
    missingPaths.clear();
    server.requests.length = 0;

    app.store.dispatch(retryDownload(task.id));
    await app.waitForResult(task.id);

    expect(server.requests.map(request => request.path)).toEqual(['/1.ts']);
  });
});

test('continues partial segments after a kill', async () => {
  const server = await startServer(request => ({
    ...getHlsReply(request),
    interruption: request.headers.range ? undefined : STALL,
  }));
  const app = await startApp();
  const id = app.enqueueUrl(server.url);
  await waitUntil(
    () => app.getTempBytes() >= SEGMENTS.length * STALL.afterBytes,
  );
  server.requests.length = 0;

  const task = await (await app.killAndRelaunch()).waitForResult(id);

  expect(getDurationSeconds(task)).toBe(6);
  expect(server.requests.map(({ headers }) => headers.range)).toEqual(
    SEGMENTS.map(() => 'bytes=10000-'),
  );
});

test('sends no cookie to the host that a segment redirects to', async () => {
  const cdn = await startServer(getHlsReply);
  const site = await startServer(request =>
    isSegmentRequest(request)
      ? { status: 302, headers: { location: cdn.origin + request.path } }
      : getHlsReply(request),
  );
  const app = await startApp();
  app.adapters.cookieStore.setCookieHeader(site.url, 'session=site');

  await app.downloadUrl(site.url);

  expect(new Set(cdn.requests.map(({ headers }) => headers.cookie))).toEqual(
    new Set([undefined]),
  );
});

describe('a stream of 40 stalled segments on iOS', () => {
  async function startStalledStream() {
    const playlist = buildPlaylist(
      Array.from({ length: 40 }, (_, index) => `${index}.ts`),
    );
    const server = await startServer(request =>
      isSegmentRequest(request)
        ? { body: SEGMENTS[0], interruption: STALL }
        : { body: playlist },
    );
    const { adapters, enqueueUrl } = await startApp({ platform: 'ios' });
    const downloadSegment = jest.spyOn(
      adapters.fileTransfer,
      'downloadSegment',
    );
    enqueueUrl(server.url);
    await waitUntil(() => server.requests.length > 16);
    return { adapters, server, downloadSegment };
  }

  test('uses 16 connections in the foreground', async () => {
    const { downloadSegment } = await startStalledStream();

    expect(downloadSegment).toHaveBeenCalledTimes(16);
  });

  test('hands every segment to the system on entering the background', async () => {
    const { adapters, server, downloadSegment } = await startStalledStream();

    adapters.appLifecycle.setState('background');
    await waitUntil(() => server.requests.length > 17);

    expect(downloadSegment).toHaveBeenCalledTimes(40);
  });
});

describe('HTTP 403 for a last DASH segment that a rounded duration implies', () => {
  const MANIFEST = `<MPD type="static" mediaPresentationDuration="PT2.5S"><Period>
    <AdaptationSet mimeType="video/mp2t"><Representation id="0">
      <SegmentTemplate media="$Number$.ts" duration="2" startNumber="0"/>
    </Representation></AdaptationSet>
  </Period></MPD>`;

  function downloadRoundedStream({ expiresAfterFirstSegment }) {
    let isExpired = false;
    return downloadFrom(({ path }) => {
      if (isExpired || path === '/1.ts') {
        return { status: 403 };
      }
      isExpired = expiresAfterFirstSegment && path === '/0.ts';
      return { body: path === '/0.ts' ? SEGMENTS[0] : MANIFEST };
    });
  }

  test('completes while the first segment is still served', async () => {
    const task = await downloadRoundedStream({
      expiresAfterFirstSegment: false,
    });

    expect(getDurationSeconds(task)).toBe(2);
  });

  test('fails when the first segment is now refused too', async () => {
    const task = await downloadRoundedStream({
      expiresAfterFirstSegment: true,
    });

    expect(task.errorReason).toBe('link_expired');
  });
});
