import { openLibraryStore } from '@dev/testing/openLibraryStore';
import { seedMediaFiles, seedSubtitleTrack } from '@dev/testing/seedMediaFiles';

import { deleteMediaFiles } from './deleteMediaFiles';
import { selectAllSubtitleTracks, selectMediaRecords } from './selectors';

jest.useFakeTimers();

async function openWithTwoFiles() {
  const app = await openLibraryStore();
  const [mediaFile] = seedMediaFiles(app.store, app.fileSystem, [
    { id: 'clip' },
    { id: 'other' },
  ]);
  seedSubtitleTrack(app.store, app.fileSystem, mediaFile);
  await app.flushState();
  return app;
}

test('deletes the media, its thumbnail and its subtitle files', async () => {
  const { store, fileSystem } = await openWithTwoFiles();

  await store.dispatch(deleteMediaFiles(['clip']));

  expect(fileSystem.listFilePaths('media')).toEqual([
    'media/other.jpg',
    'media/other.mp4',
  ]);
});

test('removes its records from the stored state', async () => {
  const { store, restartApp } = await openWithTwoFiles();

  await store.dispatch(deleteMediaFiles(['clip']));

  const state = (await restartApp()).store.getState();
  expect(selectMediaRecords(state)).toMatchObject([{ id: 'other' }]);
  expect(selectAllSubtitleTracks(state)).toEqual([]);
});

test('keeps the record of media that cannot be deleted', async () => {
  const { store, failAt } = await openWithTwoFiles();
  failAt('deletePath', /clip\.mp4/);

  await store.dispatch(deleteMediaFiles(['clip', 'other']));

  expect(selectMediaRecords(store.getState())).toMatchObject([{ id: 'clip' }]);
});

test('a kill after the media is deleted leaves a record that is marked missing', async () => {
  const { store, killAt, restartApp } = await openWithTwoFiles();
  killAt('deletePath', /clip\.jpg/);

  await store.dispatch(deleteMediaFiles(['clip']));

  const state = (await restartApp()).store.getState();
  expect(selectMediaRecords(state)).toMatchObject([
    { id: 'clip', isMissing: true },
    { id: 'other' },
  ]);
});
