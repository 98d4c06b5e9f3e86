import { buildCandidate } from '@dev/testing/buildCandidate';
import { buildVariant } from '@dev/testing/buildVariant';
import { seedMediaFiles } from '@dev/testing/seedMediaFiles';
import { TEST_PIN } from '@dev/testing/seedPin';
import { startStoreWithPin } from '@dev/testing/startLockerStore';

import { enqueueDownload } from '../downloads/enqueueDownload';
import { importStarted } from '../library/importSlice';
import { selectLibraryFiles } from '../library/selectors';
import { authorizeWithPin } from './accessThunks';
import { removePin } from './removePin';
import { selectHasPin } from './selectors';

let store;
let adapters;

const countLibraryFiles = () => selectLibraryFiles(store.getState()).length;

function enqueuePrivateDownload() {
  store.dispatch(
    enqueueDownload({
      candidate: buildCandidate(),
      variant: buildVariant(),
      isPrivate: true,
    }),
  );
}

beforeEach(async () => {
  jest.useFakeTimers();
  ({ store, adapters } = await startStoreWithPin());
  seedMediaFiles(store, adapters.fileSystem, [
    { locked: true },
    { locked: true },
  ]);
  await store.dispatch(authorizeWithPin('removePin', TEST_PIN));
});

afterEach(() => jest.useRealTimers());

test('empties the secure store', async () => {
  expect(await store.dispatch(removePin())).toBe('removed');
  expect(adapters.secureStore.values.size).toBe(0);
});

test('keeps the PIN when a file cannot be moved', async () => {
  jest.spyOn(adapters.fileSystem, 'moveFile').mockImplementationOnce(() => {
    throw new Error('EIO');
  });

  expect(await store.dispatch(removePin())).toBe('files_remain');
  expect(selectHasPin(store.getState())).toBe(true);
});

test('moves nothing during an import into the Locker', async () => {
  store.dispatch(importStarted('locker'));

  expect(await store.dispatch(removePin())).toBe('files_remain');
  expect(countLibraryFiles()).toBe(0);
});

test('has moved every file out when the deletion of the PIN fails', async () => {
  adapters.secureStore.isWritable = false;

  await expect(store.dispatch(removePin())).rejects.toThrow(
    'remains after its deletion',
  );
  expect(countLibraryFiles()).toBe(2);
});

test('moves nothing while a private download is unfinished', async () => {
  enqueuePrivateDownload();

  expect(await store.dispatch(removePin())).toBe('private_download');
  expect(countLibraryFiles()).toBe(0);
});

test('keeps the PIN when a private download starts while the files move', async () => {
  adapters.fileSystem.yieldToEventLoop = async () => enqueuePrivateDownload();

  await store.dispatch(removePin());

  expect(selectHasPin(store.getState())).toBe(true);
});
