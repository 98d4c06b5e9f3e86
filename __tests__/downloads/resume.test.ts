import { buildPaddedMp4 } from '@dev/testing/buildPaddedMp4';

import {
  cancelDownload,
  pauseDownload,
  resumeDownload,
} from '@/store/downloads/taskThunks';

import {
  FILES,
  hashBody,
  SMALL_FILE,
  startApp,
  startServer,
  sumSentBytes,
  waitUntil,
} from '../support/downloadHarness';

/** The probe and the samples that verify a joined file. */
const MAX_OVERHEAD_BYTES = 32_000;

describe.each(FILES)('a %s file that has partly arrived', (_size, body) => {
  /** Stalls each transfer 100 kB before its end, which is too little to be split. */
  async function startStalledDownload() {
    const reply = {
      body,
      headers: { etag: '"1"' },
      interruption: { kind: 'stall', afterBytes: 900_000 },
    };
    const server = await startServer(() => reply);
    const app = await startApp();
    const id = app.enqueueUrl(server.url);
    await waitUntil(() => app.getTempBytes() >= 0.9 * body.length);
    reply.interruption = undefined;
    server.requests.length = 0;
    return { app, id, reply, server };
  }

  test('requests only its missing bytes after a pause', async () => {
    const { app, id, server } = await startStalledDownload();

    app.store.dispatch(pauseDownload(id));
    app.store.dispatch(resumeDownload(id));

    expect((await app.waitForResult(id)).hash).toBe(hashBody(body));
    expect(sumSentBytes(server.requests)).toBeLessThan(
      0.1 * body.length + MAX_OVERHEAD_BYTES,
    );
  });

  test('requests only its missing bytes after a kill', async () => {
    const { app, id, server } = await startStalledDownload();

    const nextApp = await app.killAndRelaunch();

    expect((await nextApp.waitForResult(id)).hash).toBe(hashBody(body));
    expect(sumSentBytes(server.requests)).toBeLessThan(
      0.1 * body.length + MAX_OVERHEAD_BYTES,
    );
  });

  test('restarts when it was replaced while the app was closed', async () => {
    const { app, id, reply } = await startStalledDownload();
    Object.assign(reply, {
      body: buildPaddedMp4(body.length, 1),
      headers: { etag: '"2"' },
    });

    const nextApp = await app.killAndRelaunch();

    expect((await nextApp.waitForResult(id)).hash).toBe(hashBody(reply.body));
  });

  test('leaves no temporary file once it completes', async () => {
    const { app, id } = await startStalledDownload();

    const nextApp = await app.killAndRelaunch();
    await nextApp.waitForResult(id);

    expect(nextApp.getTempBytes()).toBe(0);
  });

  test('leaves no temporary file when it is cancelled', async () => {
    const { app, id } = await startStalledDownload();

    app.store.dispatch(cancelDownload(id));
    await waitUntil(() => app.getTempBytes() === 0);

    expect(app.adapters.fileSystem.listNames('temp/downloads')).toEqual([]);
  });
});

describe('a file without a validator that is replaced after 200 kB', () => {
  const STALL = { kind: 'stall', afterBytes: 200_000 };
  const replacement = SMALL_FILE.subarray(0, SMALL_FILE.length);
  replacement.fill(1, 15_000, 150_000);

  test('is not resumed after a kill', async () => {
    const server = await startServer(({ index }) =>
      index < 2
        ? { body: SMALL_FILE, interruption: STALL }
        : { body: replacement },
    );
    const app = await startApp();
    const id = app.enqueueUrl(server.url);
    await waitUntil(() => app.getTempBytes() >= 200_000);

    const nextApp = await app.killAndRelaunch();
    await nextApp.waitForResult(id);

    expect(server.requests.map(({ headers }) => headers.range)).not.toContain(
      'bytes=200000-',
    );
  });

  test('restarts when the kill follows a resume', async () => {
    const replies = [
      { body: SMALL_FILE },
      { body: SMALL_FILE, interruption: { ...STALL, kind: 'close' } },
      { body: replacement, interruption: { ...STALL, afterBytes: 600_000 } },
    ];
    const server = await startServer(
      ({ index }) => replies[index] ?? { body: replacement },
    );
    const app = await startApp();
    const id = app.enqueueUrl(server.url);
    await waitUntil(() => app.getTempBytes() >= 600_000);

    const nextApp = await app.killAndRelaunch();

    expect((await nextApp.waitForResult(id)).hash).toBe(hashBody(replacement));
  });
});
