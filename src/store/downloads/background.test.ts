import { enqueueVideo, OFFLINE } from '../../../__tests__/support/downloads';
import {
  advanceTime,
  startQueue,
} from '../../../__tests__/support/queueHarness';
import { pauseDownload } from './taskThunks';

test('asks for the notification permission at the first download only', async () => {
  const queue = await startQueue();
  const requestPermission = jest.spyOn(
    queue.adapters.notifications,
    'requestPermission',
  );

  enqueueVideo(queue);
  await queue.releaseTransfers();
  enqueueVideo(queue);
  await advanceTime();

  expect(requestPermission).toHaveBeenCalledTimes(1);
});

test('announces a completed download', async () => {
  const queue = await startQueue();
  const id = enqueueVideo(queue);

  await queue.releaseTransfers();

  expect(queue.adapters.notifications.delivered.get(id)).toEqual({
    title: 'Sunrise',
    body: 'Download complete',
  });
});

test('keeps the foreground service while waiting for the network', async () => {
  const queue = await startQueue();
  enqueueVideo(queue);

  await queue.setNetwork(OFFLINE);

  expect(queue.adapters.backgroundWork.progressNotification.body).toBe(
    'Waiting for connection',
  );
});

test('stops all background work when the user pauses the last task', async () => {
  const queue = await startQueue();

  await queue.dispatchAction(pauseDownload(enqueueVideo(queue)));

  expect(queue.adapters.backgroundWork).toMatchObject({
    progressNotification: undefined,
    isDeferredWorkEnabled: false,
  });
});

test('enables deferred work while a task is pending', async () => {
  const queue = await startQueue();

  enqueueVideo(queue);

  expect(queue.adapters.backgroundWork.isDeferredWorkEnabled).toBe(true);
});

test('a deferred launch lasts until the unfinished task has completed', async () => {
  const queue = await startQueue();
  const id = enqueueVideo(queue);
  await queue.stopRuntime();
  const nextQueue = await startQueue({ adapters: queue.adapters });

  const stateAtEnd = queue.adapters.backgroundWork
    .runDeferredWork()
    .then(() => nextQueue.getTask(id).state);
  await advanceTime(1000);
  await nextQueue.releaseTransfers();

  expect(await stateAtEnd).toBe('completed');
});
