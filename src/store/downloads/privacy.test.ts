import { seedMediaFiles } from '@dev/testing/seedMediaFiles';

import {
  enqueueVideo,
  getTaskStates,
} from '../../../__tests__/support/downloads';
import {
  advanceTime,
  startQueue,
} from '../../../__tests__/support/queueHarness';
import { deleteMediaFiles } from '../library/deleteMediaFiles';
import { moveMediaFiles } from '../library/moveMediaFiles';
import { selectMediaRecordById } from '../library/selectors';
import { cancelDownload, clearCompletedDownloads } from './taskThunks';

const PRIVATE_VIDEO = { title: 'SENTINEL', isPrivate: true };

const lockFiles = ids => moveMediaFiles({ ids, locked: true });
const getDeliveredTitles = ({ adapters }) =>
  [...adapters.notifications.delivered.values()].map(({ title }) => title);

describe('a private task', () => {
  test('is "Private download" in the progress notification', async () => {
    const queue = await startQueue();

    enqueueVideo(queue, PRIVATE_VIDEO);

    expect(queue.adapters.backgroundWork.progressNotification.title).toBe(
      'Private download',
    );
  });

  test('is "Private download" in the completion notification', async () => {
    const queue = await startQueue();
    enqueueVideo(queue, PRIVATE_VIDEO);

    await queue.releaseTransfers();

    expect(getDeliveredTitles(queue)).toEqual(['Private download']);
  });

  test('saves a locked file and leaves no row', async () => {
    const queue = await startQueue();
    const id = enqueueVideo(queue, PRIVATE_VIDEO);

    await queue.releaseTransfers();

    expect(selectMediaRecordById(queue.store.getState(), id).locked).toBe(true);
    expect(getTaskStates(queue)).toEqual([]);
  });

  test('removes the row of a cancelled attempt from its page', async () => {
    const queue = await startQueue();
    await queue.dispatchAction(cancelDownload(enqueueVideo(queue)));

    enqueueVideo(queue, PRIVATE_VIDEO);

    expect(getTaskStates(queue)).toEqual(['running']);
  });

  test('leaves no row when it is cancelled', async () => {
    const queue = await startQueue();

    await queue.dispatchAction(
      cancelDownload(enqueueVideo(queue, PRIVATE_VIDEO)),
    );

    expect(getTaskStates(queue)).toEqual([]);
  });
});

test.each([
  ['a private task', queue => enqueueVideo(queue, PRIVATE_VIDEO)],
  [
    'a locked file',
    ({ store, adapters }) =>
      seedMediaFiles(store, adapters.fileSystem, [
        { name: 'SENTINEL', locked: true },
      ]),
  ],
])(
  'the name of %s gives another download no suffix',
  async (_holder, takeName) => {
    const queue = await startQueue();
    takeName(queue);

    const id = enqueueVideo(queue, { title: 'SENTINEL' });

    expect(queue.getTask(id).fileName).toBe('SENTINEL');
  },
);

describe.each([
  ['locking', lockFiles],
  ['deleting', deleteMediaFiles],
])('%s a downloaded file', (_operation, buildAction) => {
  test('removes its row', async () => {
    const queue = await startQueue();
    const id = enqueueVideo(queue);
    await queue.releaseTransfers();

    await queue.dispatchAction(buildAction([id]));

    expect(getTaskStates(queue)).toEqual([]);
  });

  test('dismisses its notification, also when its row was cleared', async () => {
    const queue = await startQueue();
    const id = enqueueVideo(queue, { title: 'SENTINEL' });
    enqueueVideo(queue, { title: 'Other' });
    await queue.releaseTransfers();
    await queue.dispatchAction(clearCompletedDownloads());

    await queue.dispatchAction(buildAction([id]));

    expect(getDeliveredTitles(queue)).toEqual(['Other']);
  });
});

test('locking a file removes the row of a cancelled attempt from its page', async () => {
  const queue = await startQueue();
  await queue.dispatchAction(cancelDownload(enqueueVideo(queue)));
  const id = enqueueVideo(queue);
  await queue.releaseTransfers();

  await queue.dispatchAction(lockFiles([id]));

  expect(getTaskStates(queue)).toEqual([]);
});

test('a launch dismisses the notification that a kill left for a locked file', async () => {
  const { adapters, store, stopRuntime } = await startQueue();
  const [{ id }] = seedMediaFiles(store, adapters.fileSystem, [
    { locked: true },
  ]);
  await stopRuntime();
  adapters.notifications.delivered.set(id, { title: 'SENTINEL' });

  await startQueue({ adapters });
  await advanceTime();

  expect(getDeliveredTitles({ adapters })).toEqual([]);
});
