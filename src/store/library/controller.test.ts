import { openLibraryStore } from '@dev/testing/openLibraryStore';
import { readDemoClip } from '@dev/testing/readDemoClip';
import { seedMediaFiles } from '@dev/testing/seedMediaFiles';

import { SHARE_COPY_LIFETIME_MS } from '@/services/library/shareCopies';

import { lifecycleChanged } from '../device/slice';
import { startLibraryController } from './controller';
import { selectMediaRecordById } from './selectors';
import { shareMediaFile } from './shareMediaFile';

jest.useFakeTimers();

async function openWithRecoveredClip() {
  const { fileSystem, restartApp } = await openLibraryStore();
  fileSystem.createDirectory('media');
  fileSystem.writeFile('media/clip.mp4', readDemoClip('sunrise-360.mp4'));
  return restartApp();
}

test('reads the size and a thumbnail of a recovered file', async () => {
  const app = await openWithRecoveredClip();

  startLibraryController(app.store, app);
  await jest.advanceTimersByTimeAsync(0);

  expect(selectMediaRecordById(app.store.getState(), 'clip')).toMatchObject({
    height: 360,
    thumbnailPath: 'media/clip.jpg',
    isInfoPending: undefined,
  });
});

test('leaves a recovered file for the next launch when it is stopped', async () => {
  const app = await openWithRecoveredClip();

  const stopController = startLibraryController(app.store, app);
  await stopController();

  expect(
    selectMediaRecordById(app.store.getState(), 'clip').isInfoPending,
  ).toBe(true);
});

test('deletes leftover shares and imports at launch, and no download', async () => {
  const app = await openLibraryStore();
  for (const directory of ['temp/share', 'temp/import', 'temp/downloads']) {
    app.fileSystem.createDirectory(directory);
    app.fileSystem.writeFile(`${directory}/file`, 'content');
  }

  startLibraryController(app.store, app);

  expect(app.fileSystem.listFilePaths('temp')).toEqual(['temp/downloads/file']);
});

test.each([
  [SHARE_COPY_LIFETIME_MS, 1],
  [SHARE_COPY_LIFETIME_MS + 1, 0],
])(
  '%i ms after a share, a lifecycle change leaves %i copies',
  async (elapsedMs, expectedCount) => {
    const app = await openLibraryStore({ platform: 'android' });
    startLibraryController(app.store, app);
    seedMediaFiles(app.store, app.fileSystem, [{ id: 'clip' }]);
    await app.store.dispatch(shareMediaFile('clip'));

    jest.setSystemTime(Date.now() + elapsedMs);
    app.store.dispatch(lifecycleChanged('background'));

    expect(app.fileSystem.listFilePaths('temp')).toHaveLength(expectedCount);
  },
);
