import {
  enqueueVideo,
  getTaskStates,
  ON_MOBILE_DATA,
} from '../../../__tests__/support/downloads';
import {
  advanceTime,
  startQueue,
} from '../../../__tests__/support/queueHarness';
import { selectPageProblem } from '../browser/selectors';
import { pageRequested, pageStatusChanged } from '../browser/slice';
import { cancelDownload } from './taskThunks';

const EVERY_URL = /./;
const MEDIA_HOST = /cdn\.example/;
const MEDIA_AND_PAGE_HOSTS = /(cdn|videos)\.example/;
const OTHER_SITE_URL = 'https://other.example/watch';
const STALL_TIMEOUT_MS = 20_000;

/** Starts a task, makes urlPattern unreachable halfway through it, and waits for the stall. */
async function startInterruptedTask(urlPattern, platform = 'ios') {
  const queue = await startQueue({ platform, maxParallel: 1 });
  const id = enqueueVideo(queue);
  await advanceTime();
  queue.adapters.remoteFiles.setUnreachableUrls(urlPattern);
  await advanceTime(STALL_TIMEOUT_MS);
  return { ...queue, id, remoteFiles: queue.adapters.remoteFiles };
}

function listReachabilityRequests({ remoteFiles }) {
  return remoteFiles.requests.filter(({ url }) => !url.endsWith('.mp4'));
}

describe('on iOS, losing the internet behind a connected network', () => {
  test('pauses a running task with resumeData at its first failure', async () => {
    const queue = await startInterruptedTask(EVERY_URL);

    expect(queue.getTask(queue.id)).toMatchObject({
      state: 'paused',
      pauseReason: 'network',
      resumeData: '500000',
    });
  });

  test('pauses a task when requests hang instead of failing', async () => {
    const queue = await startQueue({ platform: 'ios' });
    enqueueVideo(queue);
    await advanceTime();
    queue.adapters.httpClient.sendRequest = () => new Promise(() => {});

    await advanceTime(STALL_TIMEOUT_MS + 10_000);

    expect(getTaskStates(queue)).toEqual(['paused']);
  });

  test('spends no retries', async () => {
    const queue = await startInterruptedTask(EVERY_URL);

    await advanceTime(600_000);

    expect(getTaskStates(queue)).toEqual(['paused']);
  });

  test.each([
    [4900, 'paused'],
    [7000, 'running'],
  ])(
    'leaves the task, %i ms after the internet returns, %s',
    async (elapsedMs, expectedState) => {
      const queue = await startInterruptedTask(EVERY_URL);

      queue.remoteFiles.setUnreachableUrls();
      await advanceTime(elapsedMs);

      expect(getTaskStates(queue)).toEqual([expectedState]);
    },
  );

  test('resumes the task 5 s after a change to another network', async () => {
    const queue = await startInterruptedTask(EVERY_URL);

    queue.remoteFiles.setUnreachableUrls();
    await queue.setNetwork(ON_MOBILE_DATA);
    await advanceTime(5000);

    expect(getTaskStates(queue)).toEqual(['running']);
  });

  test('asks only the hosts of the task, without headers', async () => {
    const queue = await startInterruptedTask(EVERY_URL);

    expect(listReachabilityRequests(queue)).toEqual([
      { url: 'https://cdn.example/favicon.ico', headers: {} },
      { url: 'https://videos.example/favicon.ico', headers: {} },
    ]);
  });

  test('asks no host once the task is cancelled', async () => {
    const queue = await startInterruptedTask(EVERY_URL);
    await queue.dispatchAction(cancelDownload(queue.id));
    queue.remoteFiles.requests.length = 0;

    await advanceTime(60_000);

    expect(queue.remoteFiles.requests).toEqual([]);
  });
});

describe('on iOS, with the internet reachable', () => {
  test('a task whose media host is down fails as network', async () => {
    const queue = await startInterruptedTask(MEDIA_HOST);

    await advanceTime(7000);

    expect(queue.getTask(queue.id).errorCode).toBe('network');
  });

  test('a task whose whole site is down fails once the user opens another site', async () => {
    const queue = await startInterruptedTask(MEDIA_AND_PAGE_HOSTS);

    queue.store.dispatch(pageRequested(OTHER_SITE_URL));
    queue.store.dispatch(pageStatusChanged({ url: OTHER_SITE_URL }));
    await advanceTime(15_000);

    expect(queue.getTask(queue.id).errorCode).toBe('network');
  });

  test('a task whose whole site is down does not block the next task', async () => {
    const queue = await startInterruptedTask(MEDIA_AND_PAGE_HOSTS);
    await queue.releaseTransfers();

    enqueueVideo(queue, { url: OTHER_SITE_URL });
    await advanceTime(15_000);

    expect(getTaskStates(queue)).toEqual(['failed', 'completed']);
  });

  test('a site that is down does not put the Browser offline', async () => {
    const { store } = await startInterruptedTask(MEDIA_AND_PAGE_HOSTS);

    expect(selectPageProblem(store.getState())).toBeUndefined();
  });
});

test('on Android, which reports reachability, no host is asked', async () => {
  const queue = await startInterruptedTask(EVERY_URL, 'android');

  expect(listReachabilityRequests(queue)).toEqual([]);
});
