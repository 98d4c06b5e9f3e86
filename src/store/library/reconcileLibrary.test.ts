import { openLibraryStore } from '@dev/testing/openLibraryStore';
import { seedMediaFiles, seedSubtitleTrack } from '@dev/testing/seedMediaFiles';

import { reconcileLibrary } from './reconcileLibrary';
import {
  selectMediaRecordById,
  selectMediaRecords,
  selectSubtitleTracks,
} from './selectors';

jest.useFakeTimers();

async function openWithFiles(overrides) {
  const app = await openLibraryStore();
  const mediaFiles = seedMediaFiles(app.store, app.fileSystem, overrides);
  await app.flushState();
  return { ...app, mediaFiles };
}

async function reconcileClip({ store }) {
  await store.dispatch(reconcileLibrary());
  return selectMediaRecordById(store.getState(), 'clip');
}

async function restartWithUnreadableState({ fileSystem, restartApp }) {
  for (const path of fileSystem.listFilePaths('state')) {
    fileSystem.writeFile(path, '{"sequenceNu');
  }
  return (await restartApp()).store.getState();
}

test('changes no record when the disk agrees with the state', async () => {
  const { store } = await openWithFiles([{}, { locked: true }]);
  const { library } = store.getState();

  await store.dispatch(reconcileLibrary());

  expect(store.getState().library).toBe(library);
});

test('makes two file system calls however many files there are', async () => {
  const { store, fileSystem } = await openWithFiles(Array(200).fill({}));
  const spies = Object.keys(fileSystem).map(method =>
    jest.spyOn(fileSystem, method),
  );

  await store.dispatch(reconcileLibrary());

  expect(spies.flatMap(spy => spy.mock.calls)).toEqual([
    ['media'],
    ['.locker'],
  ]);
});

test('keeps the record of a missing file and marks it', async () => {
  const app = await openWithFiles([{ id: 'clip', locked: true }]);
  app.fileSystem.deletePath('.locker/clip.mp4');

  expect(await reconcileClip(app)).toMatchObject({
    isMissing: true,
    locked: true,
  });
});

test('clears the mark when a missing file is back', async () => {
  const app = await openWithFiles([{ id: 'clip', isMissing: true }]);

  expect((await reconcileClip(app)).isMissing).toBe(false);
});

test('locks a file that is in both directories', async () => {
  const app = await openWithFiles([{ id: 'clip' }, { locked: true }]);
  await app.fileSystem.copyFile('media/clip.mp4', '.locker/clip.mp4');

  expect((await reconcileClip(app)).locked).toBe(true);
});

test('deletes sidecars that have neither media nor a record', async () => {
  const app = await openWithFiles([{ id: 'clip' }]);
  app.fileSystem.writeFile('media/orphan.jpg', 'thumbnail');
  app.fileSystem.writeFile('media/orphan.track.srt', 'subtitle');

  await reconcileClip(app);

  expect(app.fileSystem.listFilePaths('media')).toEqual([
    'media/clip.jpg',
    'media/clip.mp4',
  ]);
});

describe('with unreadable state', () => {
  test('recovers every file, locked according to its directory', async () => {
    const app = await openWithFiles([
      { id: 'first' },
      { id: 'second' },
      { id: 'song', kind: 'audio' },
      { id: 'secret', locked: true },
    ]);

    const state = await restartWithUnreadableState(app);

    expect(selectMediaRecords(state)).toMatchObject([
      { path: 'media/first.mp4', name: 'Recovered video', locked: false },
      { path: 'media/second.mp4', name: 'Recovered video (1)', locked: false },
      { path: 'media/song.m4a', name: 'Recovered audio', locked: false },
      { path: '.locker/secret.mp4', name: 'Recovered video', locked: true },
    ]);
  });

  test('recovers the thumbnail', async () => {
    const state = await restartWithUnreadableState(
      await openWithFiles([{ id: 'clip' }]),
    );

    expect(selectMediaRecordById(state, 'clip').thumbnailPath).toBe(
      'media/clip.jpg',
    );
  });

  test('recovers the subtitle tracks', async () => {
    const app = await openWithFiles([{ id: 'clip' }]);
    const track = seedSubtitleTrack(
      app.store,
      app.fileSystem,
      app.mediaFiles[0],
    );

    const state = await restartWithUnreadableState(app);

    expect(selectSubtitleTracks(state, 'clip')).toEqual([
      { ...track, label: 'Subtitles 1' },
    ]);
  });

  test('recovers a file whose journal is incomplete', async () => {
    const app = await openWithFiles([{ id: 'clip' }]);
    app.fileSystem.writeFile('media/clip.json', '{"mediaFi');

    const state = await restartWithUnreadableState(app);

    expect(selectMediaRecordById(state, 'clip').name).toBe('Recovered video');
  });
});
