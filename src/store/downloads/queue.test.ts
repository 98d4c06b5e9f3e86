import {
  enqueueVideo,
  getTaskStates,
  OFFLINE,
  ON_MOBILE_DATA,
  ON_WIFI,
  VIDEO_BYTES,
} from '../../../__tests__/support/downloads';
import {
  advanceTime,
  startQueue,
} from '../../../__tests__/support/queueHarness';
import { settingsChanged } from '../settings/slice';
import { pauseDownload } from './taskThunks';

const MARGIN_BYTES = 100_000_000;

describe('going offline', () => {
  test.each(['android', 'ios'])(
    'pauses a running task with resumeData on %s',
    async platform => {
      const queue = await startQueue({ platform });
      const id = enqueueVideo(queue);

      await queue.setNetwork(OFFLINE);

      expect(queue.getTask(id)).toMatchObject({
        state: 'paused',
        resumeData: '500000',
      });
    },
  );

  test.each([
    [4900, 'paused'],
    [5000, 'running'],
  ])(
    '%i ms after the connection returns, the task is %s',
    async (elapsedMs, expectedState) => {
      const queue = await startQueue();
      enqueueVideo(queue);
      await queue.setNetwork(OFFLINE);

      await queue.setNetwork(ON_WIFI);
      await advanceTime(elapsedMs);

      expect(getTaskStates(queue)).toEqual([expectedState]);
    },
  );

  test('spends no retries', async () => {
    const queue = await startQueue();
    enqueueVideo(queue);

    for (let dropCount = 0; dropCount < 6; dropCount++) {
      await queue.setNetwork(OFFLINE);
      await advanceTime(120_000);
      await queue.setNetwork(ON_WIFI);
      await advanceTime(5000);
    }

    expect(getTaskStates(queue)).toEqual(['running']);
  });

  test('pauses a task that failed before the system reported the loss', async () => {
    const queue = await startQueue();
    queue.adapters.remoteFiles.setUnreachableUrls(/./);
    const id = enqueueVideo(queue);
    await advanceTime(30_000);

    await queue.setNetwork(OFFLINE);

    expect(queue.getTask(id)).toMatchObject({
      state: 'paused',
      pauseReason: 'network',
    });
  });

  test('keeps the slot of a task ahead of those queued after it', async () => {
    const queue = await startQueue({ maxParallel: 1 });
    enqueueVideo(queue);
    enqueueVideo(queue);
    await queue.setNetwork(OFFLINE);

    await queue.setNetwork(ON_WIFI);
    await advanceTime(5000);

    expect(getTaskStates(queue)).toEqual(['running', 'queued']);
  });

  test('does not resume a task that the user paused', async () => {
    const queue = await startQueue();
    await queue.dispatchAction(pauseDownload(enqueueVideo(queue)));
    await queue.setNetwork(OFFLINE);

    await queue.setNetwork(ON_WIFI);
    await advanceTime(60_000);

    expect(getTaskStates(queue)).toEqual(['paused']);
  });
});

describe('Wi-Fi only', () => {
  test('requeues a running task on mobile data', async () => {
    const queue = await startQueue({ wifiOnly: true });
    enqueueVideo(queue);

    await queue.setNetwork(ON_MOBILE_DATA);

    expect(getTaskStates(queue)).toEqual(['queued']);
  });

  test('sends no request on mobile data', async () => {
    const queue = await startQueue({ wifiOnly: true });
    await queue.setNetwork(ON_MOBILE_DATA);

    enqueueVideo(queue);
    await advanceTime();

    expect(queue.adapters.remoteFiles.requests).toEqual([]);
  });

  test.each([
    ['ios', true, 'queued'],
    ['ios', false, 'running'],
    ['android', true, 'running'],
  ])(
    'in the background on %s with wifiOnly %s, a task is %s',
    async (platform, wifiOnly, expectedState) => {
      const queue = await startQueue({ platform, wifiOnly });
      enqueueVideo(queue);

      queue.adapters.appLifecycle.setState('background');

      expect(getTaskStates(queue)).toEqual([expectedState]);
    },
  );
});

describe('lowering maxParallel', () => {
  async function lowerLimitOfThreeTasks() {
    const queue = await startQueue({ maxParallel: 3 });
    ['A', 'B', 'C'].forEach(title => enqueueVideo(queue, { title }));
    await queue.dispatchAction(settingsChanged({ maxParallel: 1 }));
    return queue;
  }

  test('requeues the newest tasks', async () => {
    expect(getTaskStates(await lowerLimitOfThreeTasks())).toEqual([
      'running',
      'queued',
      'queued',
    ]);
  });

  test('loses no bytes', async () => {
    const queue = await lowerLimitOfThreeTasks();

    await queue.releaseTransfers();

    const { requests } = queue.adapters.remoteFiles;
    expect(
      requests.filter(({ headers }) => headers.Range === 'bytes=500000-'),
    ).toHaveLength(2);
  });
});

describe('the space check', () => {
  test('names the bytes to free', async () => {
    const queue = await startQueue();
    queue.adapters.fileSystem.getDiskSpace = () => ({
      freeBytes: MARGIN_BYTES + VIDEO_BYTES.length - 1,
    });

    const id = enqueueVideo(queue);
    await advanceTime();

    expect(queue.getTask(id)).toMatchObject({
      errorCode: 'no_space',
      shortfallBytes: 1,
    });
  });

  test('subtracts what other running tasks still need', async () => {
    const queue = await startQueue();
    queue.adapters.fileSystem.setFreeBytes(
      MARGIN_BYTES + 1.8 * VIDEO_BYTES.length,
    );
    enqueueVideo(queue);
    await advanceTime();

    enqueueVideo(queue);
    await advanceTime();

    expect(getTaskStates(queue)).toEqual(['running', 'failed']);
  });

  test('fails a task at once when the disk fills midway', async () => {
    const queue = await startQueue();
    const id = enqueueVideo(queue);
    await advanceTime();

    queue.adapters.fileSystem.setFreeBytes(0);
    await queue.releaseTransfers();

    expect(queue.getTask(id).errorCode).toBe('no_space');
  });
});
