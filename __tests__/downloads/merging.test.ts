import { mergeStream } from '@/services/streams/mergeStream';
import { selectProgressById } from '@/store/downloads/selectors';
import { cancelDownload, retryDownload } from '@/store/downloads/taskThunks';
import { raceWithAbort } from '@/utils/abort';

import {
  startApp,
  startServer,
  installFakeIntervals,
  waitUntil,
} from '../support/downloadHarness';
import { getDurationSeconds, getHlsReply } from '../support/hlsReplies';

jest.mock('@/services/streams/mergeStream', () => ({
  mergeStream: jest.fn(
    jest.requireActual('@/services/streams/mergeStream').mergeStream,
  ),
}));

/** Makes the next merge stop at 40% until it is aborted. Resolves when it has started. */
function holdNextMerge() {
  return new Promise(resolve => {
    mergeStream.mockImplementationOnce(({ signal, onProgress }) => {
      onProgress(0.4);
      resolve();
      return raceWithAbort(new Promise(() => {}), signal);
    });
  });
}

async function startHeldMerge() {
  installFakeIntervals();
  mergeStream.mockClear();
  const server = await startServer(getHlsReply);
  const app = await startApp();
  const id = app.enqueueUrl(server.url);
  await holdNextMerge();
  server.requests.length = 0;
  return { app, id, server };
}

function sampleMergeFraction({ store }, id) {
  jest.advanceTimersByTime(500);
  return selectProgressById(store.getState())[id]?.mergeFraction;
}

async function interruptTwoMerges() {
  const { app, id, server } = await startHeldMerge();
  const [secondApp] = await Promise.all([
    app.killAndRelaunch(),
    holdNextMerge(),
  ]);
  const thirdApp = await secondApp.killAndRelaunch();
  return { app: thirdApp, server, task: await thirdApp.waitForResult(id) };
}

test('reports the progress of a merge', async () => {
  const { app, id } = await startHeldMerge();

  expect(sampleMergeFraction(app, id)).toBe(0.4);
});

test('keeps the foreground service during a merge', async () => {
  const { app } = await startHeldMerge();

  jest.advanceTimersByTime(500);

  expect(app.adapters.backgroundWork.progressNotification.body).toBe('Merging');
});

test('a merge continues offline', async () => {
  const { app, id } = await startHeldMerge();

  app.adapters.networkMonitor.setState({ isOnline: false, isWifi: false });

  expect(app.getTask(id).state).toBe('running');
});

test('a second merge starts only when the first has ended', async () => {
  const { app, id, server } = await startHeldMerge();
  const bytesPerTask = app.getTempBytes();
  const secondId = app.enqueueUrl(server.url);
  await waitUntil(() => app.getTempBytes() === 2 * bytesPerTask);
  expect(mergeStream).toHaveBeenCalledTimes(1);

  app.store.dispatch(cancelDownload(id));

  expect((await app.waitForResult(secondId)).state).toBe('completed');
});

test('a merge restarts after a kill without any request', async () => {
  const { app, id, server } = await startHeldMerge();

  const task = await (await app.killAndRelaunch()).waitForResult(id);

  expect(getDurationSeconds(task)).toBe(6);
  expect(server.requests).toEqual([]);
});

test('two interrupted merges fail the task', async () => {
  const { task } = await interruptTwoMerges();

  expect(task).toMatchObject({
    state: 'failed',
    errorReason: 'merge_interrupted',
  });
});

test('Retry after two interrupted merges uses the kept segments', async () => {
  const { app, server, task } = await interruptTwoMerges();

  app.store.dispatch(retryDownload(task.id));

  expect(getDurationSeconds(await app.waitForResult(task.id))).toBe(6);
  expect(server.requests).toEqual([]);
});

test('the space check counts the merged copy', async () => {
  const server = await startServer(getHlsReply);
  const app = await startApp();
  app.adapters.fileSystem.getDiskSpace = () => ({ freeBytes: 100_001_000 });

  const { errorCode } = await app.downloadUrl(server.url);

  expect(errorCode).toBe('no_space');
});
