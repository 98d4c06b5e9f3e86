import { openLibraryStore } from '@dev/testing/openLibraryStore';
import { seedMediaFiles, seedSubtitleTrack } from '@dev/testing/seedMediaFiles';

import { moveMediaFiles } from './moveMediaFiles';
import {
  selectLockedMediaRecords,
  selectMediaRecordById,
  selectSubtitleTracks,
} from './selectors';

jest.useFakeTimers();

const IDS = ['clip'];

async function openWithClip(locked) {
  const app = await openLibraryStore();
  const [mediaFile] = seedMediaFiles(app.store, app.fileSystem, [
    { id: 'clip', name: 'Holiday', locked },
  ]);
  seedSubtitleTrack(app.store, app.fileSystem, mediaFile);
  await app.flushState();
  return app;
}

/** Asserts that the record, the media, the thumbnail and the subtitle are all in directory, and nowhere else. */
function expectClipIn({ store, fileSystem }, directory) {
  const [track] = selectSubtitleTracks(store.getState(), 'clip');
  const path = `${directory}/clip.mp4`;
  const thumbnailPath = `${directory}/clip.jpg`;
  const trackPath = `${directory}/clip.${track.id}.srt`;

  expect(selectMediaRecordById(store.getState(), 'clip')).toMatchObject({
    name: 'Holiday',
    locked: directory === '.locker',
    path,
    thumbnailPath,
  });
  expect(track.path).toBe(trackPath);
  expect(
    fileSystem.listFilePaths().filter(filePath => filePath.includes('clip')),
  ).toEqual([path, thumbnailPath, trackPath].sort());
}

describe('moving in', () => {
  const moveIn = app =>
    app.store.dispatch(moveMediaFiles({ ids: IDS, locked: true }));

  test('takes the thumbnail and the subtitles along', async () => {
    const app = await openWithClip(false);

    await moveIn(app);

    expectClipIn(app, '.locker');
  });

  test('gives the hidden directory a .nomedia file', async () => {
    const app = await openWithClip(false);

    await moveIn(app);

    expect(app.fileSystem.getFileSize('.locker/.nomedia')).toBe(0);
  });

  test('locks the record of a missing file', async () => {
    const app = await openWithClip(false);
    app.fileSystem.deletePath('media/clip.mp4');

    await moveIn(app);

    expect(selectLockedMediaRecords(app.store.getState())).toHaveLength(1);
  });

  const FILE_STEPS = [
    ['creating the directory', 'media', 'createDirectory', /locker/],
    ['writing .nomedia', 'media', 'writeFile', /nomedia/],
    ['deleting copies for sharing', 'media', 'deletePath', /share/],
    ['moving the media', 'media', 'moveFile', /mp4$/],
    ['moving the thumbnail', '.locker', 'moveFile', /jpg$/],
    ['moving the subtitle', '.locker', 'moveFile', /srt$/],
  ];

  test.each([
    ...FILE_STEPS,
    ['writing the state', '.locker', 'writeFile', /^state/],
  ])(
    'a kill before %s leaves everything in %s',
    async (_step, expectedDirectory, method, pathPattern) => {
      const app = await openWithClip(false);
      app.killAt(method, pathPattern);

      await moveIn(app);

      expectClipIn(await app.restartApp(), expectedDirectory);
    },
  );

  test.each(FILE_STEPS)(
    'an error while %s leaves everything in the Library',
    async (_step, _directoryAfterKill, method, pathPattern) => {
      const app = await openWithClip(false);
      app.failAt(method, pathPattern);

      await moveIn(app);

      expectClipIn(app, 'media');
    },
  );
});

describe('moving out', () => {
  const moveOut = app =>
    app.store.dispatch(moveMediaFiles({ ids: IDS, locked: false }));

  test('takes the thumbnail and the subtitles along', async () => {
    const app = await openWithClip(true);

    await moveOut(app);

    expectClipIn(app, 'media');
  });

  test('adds "(1)" to a name that the Library uses', async () => {
    const app = await openWithClip(true);
    seedMediaFiles(app.store, app.fileSystem, [{ name: 'Holiday' }]);

    await moveOut(app);

    expect(selectMediaRecordById(app.store.getState(), 'clip').name).toBe(
      'Holiday (1)',
    );
  });

  const FILE_STEPS = [
    ['creating the directory', '.locker', 'createDirectory', /media/],
    ['moving the media', '.locker', 'moveFile', /mp4$/],
    ['moving the thumbnail', 'media', 'moveFile', /jpg$/],
    ['moving the subtitle', 'media', 'moveFile', /srt$/],
  ];

  test.each([
    ...FILE_STEPS,
    ['writing the state', 'media', 'writeFile', /^state/],
  ])(
    'a kill before %s leaves everything in %s',
    async (_step, expectedDirectory, method, pathPattern) => {
      const app = await openWithClip(true);
      app.killAt(method, pathPattern);

      await moveOut(app);

      expectClipIn(await app.restartApp(), expectedDirectory);
    },
  );

  test.each(FILE_STEPS)(
    'an error while %s leaves everything in the Locker',
    async (_step, _directoryAfterKill, method, pathPattern) => {
      const app = await openWithClip(true);
      app.failAt(method, pathPattern);

      await moveOut(app);

      expectClipIn(app, '.locker');
    },
  );
});

describe('moving 120 files of which one fails', () => {
  async function moveFiles() {
    const app = await openLibraryStore();
    const ids = Array.from({ length: 120 }, (_item, index) => `clip${index}`);
    seedMediaFiles(
      app.store,
      app.fileSystem,
      ids.map(id => ({ id })),
    );
    app.failAt('moveFile', /clip7\.mp4/);
    const result = await app.store.dispatch(
      moveMediaFiles({ ids, locked: true }),
    );
    return { ...result, state: app.store.getState() };
  }

  test('reports the failed id', async () => {
    expect((await moveFiles()).failedIds).toEqual(['clip7']);
  });

  test('moves the others', async () => {
    expect(selectLockedMediaRecords((await moveFiles()).state)).toHaveLength(
      119,
    );
  });
});

test('applies simultaneous moves of one file in order', async () => {
  const app = await openWithClip(false);

  await Promise.all(
    [true, false, true, true].map(locked =>
      app.store.dispatch(moveMediaFiles({ ids: IDS, locked })),
    ),
  );

  expectClipIn(app, '.locker');
});
