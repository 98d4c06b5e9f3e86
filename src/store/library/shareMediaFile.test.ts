import { openLibraryStore } from '@dev/testing/openLibraryStore';
import { seedMediaFiles } from '@dev/testing/seedMediaFiles';

import { lockerClosed, lockerOpened } from '../locker/slice';
import { deleteMediaFiles } from './deleteMediaFiles';
import { moveMediaFiles } from './moveMediaFiles';
import { shareMediaFile } from './shareMediaFile';

jest.useFakeTimers();

async function openWithClip({ platform = 'android', ...overrides } = {}) {
  const app = await openLibraryStore({ platform });
  seedMediaFiles(app.store, app.fileSystem, [
    { id: 'clip', name: 'Sailing home', ...overrides },
  ]);
  return app;
}

test('sends the media under its display name', async () => {
  const { store, shareSheet } = await openWithClip();

  await store.dispatch(shareMediaFile('clip'));

  expect(shareSheet.sharedFiles).toEqual([
    { fileName: 'Sailing home.mp4', content: 'media of clip' },
  ]);
});

test('deletes the copy when the sheet closes on iOS', async () => {
  const { store, fileSystem } = await openWithClip({ platform: 'ios' });

  await store.dispatch(shareMediaFile('clip'));

  expect(fileSystem.listFilePaths('temp')).toEqual([]);
});

test('deletes the copy when the sheet fails', async () => {
  const { store, fileSystem, shareSheet } = await openWithClip();
  shareSheet.shareFile = () => Promise.reject(new Error('no activity'));

  await expect(store.dispatch(shareMediaFile('clip'))).rejects.toThrow(
    'no activity',
  );

  expect(fileSystem.listFilePaths('temp')).toEqual([]);
});

test.each([
  ['deleted', deleteMediaFiles(['clip'])],
  ['locked', moveMediaFiles({ ids: ['clip'], locked: true })],
])('deletes the copy when the file is %s', async (_operation, thunk) => {
  const { store, fileSystem } = await openWithClip();
  await store.dispatch(shareMediaFile('clip'));

  await store.dispatch(thunk);

  expect(fileSystem.listFilePaths('temp')).toEqual([]);
});

test('reports the bytes that the copy lacks', async () => {
  const { store, fileSystem } = await openWithClip({ sizeBytes: 500_000_000 });
  fileSystem.setFreeBytes(400_000_000);

  expect(await store.dispatch(shareMediaFile('clip'))).toEqual({
    shortfallBytes: 200_000_000,
  });
});

describe('a locked file', () => {
  test('is not shared while the Locker is closed', async () => {
    const { store, shareSheet } = await openWithClip({ locked: true });

    await store.dispatch(shareMediaFile('clip'));

    expect(shareSheet.sharedFiles).toEqual([]);
  });

  test('is not shared when the Locker closes during the copy', async () => {
    const { store, shareSheet } = await openWithClip({ locked: true });
    store.dispatch(lockerOpened());

    const completion = store.dispatch(shareMediaFile('clip'));
    store.dispatch(lockerClosed());
    await completion;

    expect(shareSheet.sharedFiles).toEqual([]);
  });

  test('is still shared when the Locker closes behind the open sheet', async () => {
    const { store, shareSheet, systemScreen } = await openWithClip({
      locked: true,
    });
    store.dispatch(lockerOpened());
    const closeSheet = systemScreen.holdOpen();
    const completion = store.dispatch(shareMediaFile('clip'));
    await jest.advanceTimersByTimeAsync(0);

    store.dispatch(lockerClosed());
    closeSheet();
    await completion;

    expect(shareSheet.sharedFiles).toHaveLength(1);
  });
});
