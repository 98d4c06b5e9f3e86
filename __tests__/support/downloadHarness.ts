import { createHttpFileTransfer } from '@dev/adapters/httpFileTransfer';
import { createNodeAdapters } from '@dev/adapters/node';
import { startFaultServer } from '@dev/site/faultServer';
import { buildCandidate } from '@dev/testing/buildCandidate';
import { buildPaddedMp4 } from '@dev/testing/buildPaddedMp4';
import { buildVariant } from '@dev/testing/buildVariant';
import { createHash } from 'node:crypto';
import fs from 'node:fs';
import os from 'node:os';
import path from 'node:path';
import { setTimeout } from 'node:timers/promises';

import { isTaskUnfinished } from '@/services/downloads/taskState';
import { enqueueDownload } from '@/store/downloads/enqueueDownload';
import { selectTaskById } from '@/store/downloads/selectors';
import { selectMediaRecordById } from '@/store/library/selectors';
import { startRuntime } from '@/store/startRuntime';
import { waitForState } from '@/store/waitForState';
import { sumBy } from '@/utils/sumBy';
import { waitForDelay } from '@/utils/waitForDelay';

// Back-offs are recorded and take 1 ms; longer waits are timeouts and keep their duration.
jest.mock('@/utils/waitForDelay', () => {
  const actual = jest.requireActual('@/utils/waitForDelay');
  return {
    waitForDelay: jest.fn((delayMs, signal) =>
      actual.waitForDelay(delayMs < 5000 ? 1 : delayMs, signal),
    ),
  };
});

/** Downloaded over one connection. */
export const SMALL_FILE = buildPaddedMp4(1_000_000);
/** The smallest file that is downloaded in parallel ranges. */
export const LARGE_FILE = buildPaddedMp4(8_000_000);
export const FILES = [
  ['small', SMALL_FILE],
  ['large', LARGE_FILE],
];
export const LOGIN_PAGE = '<!doctype html><title>Sign in</title>';

const cleanupFunctions = [];

afterEach(async () => {
  for (const cleanUp of cleanupFunctions.splice(0).reverse()) {
    await cleanUp();
  }
  // redux-persist clears its interval on the next tick, before another test fakes clearInterval.
  await setTimeout(2);
  waitForDelay.mockClear();
  jest.useRealTimers();
});

/** Returns the waits of a second or more, without the sidecar timeout. */
export function getRetryDelays() {
  return waitForDelay.mock.calls
    .map(([delayMs]) => delayMs)
    .filter(delayMs => delayMs >= 1000 && delayMs < 5000);
}

/** Fakes the intervals that count a stall and sample progress, and nothing else. */
export function installFakeIntervals() {
  jest.useFakeTimers({
    doNotFake: [
      'Date',
      'clearImmediate',
      'clearTimeout',
      'hrtime',
      'nextTick',
      'performance',
      'queueMicrotask',
      'setImmediate',
      'setTimeout',
    ],
  });
}

export function hashBody(body) {
  return createHash('sha1').update(body.subarray(0, body.length)).digest('hex');
}

export function sumSentBytes(requests) {
  return sumBy(requests, request => request.sentBytes);
}

export async function waitUntil(condition) {
  while (!condition()) {
    await setTimeout(2);
  }
}

export async function startServer(getReply) {
  const server = await startFaultServer(getReply);
  cleanupFunctions.push(server.close);
  return { ...server, url: `${server.origin}/video` };
}

function createTempDirectory() {
  const directory = fs.mkdtempSync(path.join(os.tmpdir(), 'reelkeep-'));
  cleanupFunctions.push(() => fs.rmSync(directory, { recursive: true }));
  return directory;
}

/** Starts the store and its controllers with real HTTP and real files. */
export async function startApp({
  platform = 'android',
  directory = createTempDirectory(),
} = {}) {
  const adapters = { ...createNodeAdapters(directory), platform };
  adapters.fileTransfer = createHttpFileTransfer(adapters.httpClient, adapters);
  const { store, startupCompletion, stopRuntime } =
    await startRuntime(adapters);
  cleanupFunctions.push(stopRuntime);
  await startupCompletion;

  const app = {
    adapters,
    store,
    getTask: id => selectTaskById(store.getState(), id),
    getTempBytes: () =>
      sumBy(
        fs
          .readdirSync(directory, { recursive: true })
          .filter(name => name.startsWith('temp')),
        name => adapters.fileSystem.getFileSize(name) ?? 0,
      ),
    enqueueUrl(url, candidateOverrides = {}) {
      const candidate = buildCandidate({
        pageUrl: new URL('/watch', url).href,
        variants: [buildVariant({ url })],
        ...candidateOverrides,
      });
      return store.dispatch(
        enqueueDownload({
          candidate,
          variant: candidate.variants[0],
          isPrivate: false,
        }),
      );
    },
    /** Resolves to the finished task, with its media file and that file's hash. */
    async waitForResult(id) {
      const state = await waitForState(
        store,
        () => !isTaskUnfinished(app.getTask(id)),
      );
      const mediaFile = selectMediaRecordById(state, id);
      const hash =
        mediaFile &&
        hashBody(await adapters.fileSystem.readBytes(mediaFile.path));
      return { ...app.getTask(id), mediaFile, hash };
    },
    downloadUrl: (url, candidateOverrides = {}) =>
      app.waitForResult(app.enqueueUrl(url, candidateOverrides)),
    /** Models a kill: the next launch sees the files as they are now, without any clean-up. */
    async killAndRelaunch() {
      const snapshot = createTempDirectory();
      fs.cpSync(directory, snapshot, { recursive: true });
      await stopRuntime();
      return startApp({ platform, directory: snapshot });
    },
  };
  return app;
}

/** Downloads the one URL of a new server in a new app. */
export async function downloadFrom(getReply, appOptions = {}) {
  const server = await startServer(getReply);
  const app = await startApp(appOptions);
  return { ...(await app.downloadUrl(server.url)), requests: server.requests };
}
