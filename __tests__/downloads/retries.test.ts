import { retryDownload } from '@/store/downloads/taskThunks';

import {
  downloadFrom,
  FILES,
  getRetryDelays,
  hashBody,
  LARGE_FILE,
  SMALL_FILE,
  startApp,
  startServer,
  installFakeIntervals,
  waitUntil,
} from '../support/downloadHarness';

test.each([
  [400, { errorCode: 'http_4xx' }],
  [403, { errorCode: 'http_4xx', errorReason: 'link_expired' }],
  [410, { errorCode: 'http_4xx', errorReason: 'link_expired' }],
  [429, { errorCode: 'http_4xx' }],
  [500, { errorCode: 'http_5xx' }],
  [503, { errorCode: 'http_5xx' }],
])('a lasting HTTP %i fails with %j', async (status, expectedFailure) => {
  const task = await downloadFrom(() => ({ status }));

  expect(task).toMatchObject({ state: 'failed', ...expectedFailure });
});

test.each(FILES)(
  'the transfers of a %s file are retried after 1, 2 and 4 s',
  async (_size, body) => {
    await downloadFrom(({ index }) =>
      index === 0 ? { body } : { status: 500 },
    );

    expect(getRetryDelays()).toEqual([1000, 2000, 4000]);
  },
);

test('completes when the third retry succeeds', async () => {
  const { state } = await downloadFrom(({ index }) =>
    index < 3 ? { status: 500 } : { body: SMALL_FILE },
  );

  expect(state).toBe('completed');
});

test('waits for Retry-After instead of its own delay', async () => {
  await downloadFrom(({ index }) =>
    index === 0
      ? { status: 500, headers: { 'retry-after': '3' } }
      : { body: SMALL_FILE },
  );

  expect(new Set(getRetryDelays())).toEqual(new Set([3000]));
});

test('fails at once when Retry-After is an hour', async () => {
  const { requests } = await downloadFrom(() => ({
    status: 503,
    headers: { 'retry-after': '3600' },
  }));

  expect(requests).toHaveLength(1);
});

test('resets the retry count each time the task passes its highest byte count', async () => {
  await downloadFrom(() => ({
    body: SMALL_FILE,
    interruption: { kind: 'close', afterBytes: 200_000 },
  }));

  expect(new Set(getRetryDelays())).toEqual(new Set([1000]));
});

test('does not reset the retry count for bytes that it had before', async () => {
  const { errorCode } = await downloadFrom(() => ({
    body: SMALL_FILE,
    ignoresRange: true,
    interruption: { kind: 'close', afterBytes: 200_000 },
  }));

  expect(errorCode).toBe('network');
});

test('fails as network on a redirect loop', async () => {
  const { errorCode } = await downloadFrom(() => ({
    status: 302,
    headers: { location: '/video' },
  }));

  expect(errorCode).toBe('network');
});

test('on iOS, pauses when no host of the task accepts a connection', async () => {
  const { close, url } = await startServer(() => ({}));
  await close();
  const app = await startApp({ platform: 'ios' });

  const id = app.enqueueUrl(url);
  await waitUntil(() => app.getTask(id).state === 'paused');

  expect(app.getTask(id).pauseReason).toBe('network');
});

test('on iOS, fails when the host answers but resets every transfer', async () => {
  const { errorCode } = await downloadFrom(
    () => ({
      body: SMALL_FILE,
      ignoresRange: true,
      interruption: { kind: 'close', afterBytes: 200_000 },
    }),
    { platform: 'ios' },
  );

  expect(errorCode).toBe('network');
});

test('retries a transfer after 20 s without bytes', async () => {
  installFakeIntervals();
  const stall = { kind: 'stall', afterBytes: 200_000 };
  const server = await startServer(({ index }) => ({
    body: SMALL_FILE,
    interruption: index === 1 ? stall : undefined,
  }));
  const app = await startApp();
  const id = app.enqueueUrl(server.url);
  await waitUntil(() => app.getTempBytes() >= stall.afterBytes);

  jest.advanceTimersByTime(20_000);

  expect((await app.waitForResult(id)).hash).toBe(hashBody(SMALL_FILE));
});

test.each([429, 503])(
  'spends no retry on a server that answers a third connection with %i',
  async status => {
    const { hash } = await downloadFrom(({ openCount }) =>
      openCount > 2 ? { status } : { body: LARGE_FILE, latencyMs: 5 },
    );

    expect(hash).toBe(hashBody(LARGE_FILE));
    expect(getRetryDelays()).toEqual([]);
  },
);

test('Retry continues a failed task from its stored bytes', async () => {
  let isRepaired = false;
  const server = await startServer(({ index }) =>
    index < 2 || isRepaired
      ? {
          body: SMALL_FILE,
          interruption: { kind: 'close', afterBytes: 600_000 },
        }
      : { status: 500 },
  );
  const app = await startApp();
  const { id } = await app.downloadUrl(server.url);

  isRepaired = true;
  app.store.dispatch(retryDownload(id));
  await app.waitForResult(id);

  expect(server.requests.map(({ headers }) => headers.range)).toContain(
    'bytes=600000-',
  );
});
