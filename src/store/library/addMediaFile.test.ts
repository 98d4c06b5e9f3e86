import { openLibraryStore } from '@dev/testing/openLibraryStore';
import { readDemoClip } from '@dev/testing/readDemoClip';
import { seedMediaFiles } from '@dev/testing/seedMediaFiles';

import { addMediaFile } from './addMediaFile';
import { selectMediaRecords, selectSubtitleTracks } from './selectors';

jest.useFakeTimers();

const VIDEO = readDemoClip('sunrise-360.mp4');
const SUBTITLES = [{ path: 'temp/track', label: 'English', format: 'vtt' }];

async function openWithTempFiles(content = VIDEO) {
  const app = await openLibraryStore();
  app.fileSystem.createDirectory('temp');
  app.fileSystem.writeFile('temp/download', content);
  app.fileSystem.writeFile('temp/artwork', 'page artwork');
  app.fileSystem.writeFile('temp/track', 'WEBVTT');
  return app;
}

function addClip({ store }, overrides = {}) {
  return store.dispatch(
    addMediaFile({
      id: 'clip',
      tempPath: 'temp/download',
      extension: 'mp4',
      name: 'Sunrise',
      locked: false,
      ...overrides,
    }),
  );
}

test('records what the container reports, not the fallback', async () => {
  const mediaFile = await addClip(await openWithTempFiles(), {
    fallbackInfo: { height: 720 },
  });

  expect(mediaFile).toMatchObject({
    kind: 'video',
    width: 640,
    height: 360,
    sizeBytes: VIDEO.length,
  });
});

test('records fallbackInfo for an unknown container', async () => {
  const fallbackInfo = { kind: 'video', height: 480, durationMs: 9000 };

  const mediaFile = await addClip(await openWithTempFiles('unknown'), {
    fallbackInfo,
  });

  expect(mediaFile).toMatchObject(fallbackInfo);
});

test('leaves only the media and its thumbnail in the directory', async () => {
  const app = await openWithTempFiles();

  await addClip(app);

  expect(app.fileSystem.listFilePaths('media')).toEqual([
    'media/clip.jpg',
    'media/clip.mp4',
  ]);
});

test('writes nothing to the Library directory for a locked file', async () => {
  const app = await openWithTempFiles();

  await addClip(app, { locked: true, subtitles: SUBTITLES });

  expect(app.fileSystem.listFilePaths('media')).toEqual([]);
});

test.each([
  ['a Library file', false, 'Sunrise (1)'],
  ['a locked file', true, 'Sunrise'],
])(
  'with %s of the same name (locked %s) names it "%s"',
  async (_condition, locked, expectedName) => {
    const app = await openWithTempFiles();
    seedMediaFiles(app.store, app.fileSystem, [{ name: 'Sunrise', locked }]);

    expect((await addClip(app)).name).toBe(expectedName);
  },
);

test('returns the existing record when the id is added twice', async () => {
  const app = await openWithTempFiles();

  expect(await addClip(app)).toBe(await addClip(app));
});

describe('thumbnail', () => {
  async function readThumbnail(app) {
    const { thumbnailPath } = await addClip(app, {
      artworkTempPath: 'temp/artwork',
    });
    return app.fileSystem.readText(thumbnailPath);
  }

  test('is the frame a tenth into a video', async () => {
    expect(await readThumbnail(await openWithTempFiles())).toMatch(
      /^frame at 40\d\d ms/,
    );
  });

  test("is the page's artwork for audio without cover art", async () => {
    const app = await openWithTempFiles('unknown');

    const { thumbnailPath } = await addClip(app, {
      extension: 'mp3',
      artworkTempPath: 'temp/artwork',
    });

    expect(await app.fileSystem.readText(thumbnailPath)).toBe('page artwork');
  });

  test('is the cover art of audio that has one', async () => {
    const app = await openWithTempFiles(readDemoClip('radio.m4a'));

    expect(await readThumbnail(app)).toContain('JFIF');
  });

  test("is the page's artwork when no frame can be decoded", async () => {
    const app = await openWithTempFiles();
    app.frameExtractor.saveFrame = () => Promise.reject(new Error('codec'));

    expect(await readThumbnail(app)).toBe('page artwork');
  });

  test('is absent when there is neither a frame nor artwork', async () => {
    const app = await openWithTempFiles();
    app.frameExtractor.saveFrame = () => Promise.reject(new Error('codec'));

    expect((await addClip(app)).thumbnailPath).toBeUndefined();
  });
});

describe('after a kill', () => {
  async function restartAfterKill(method, pathPattern) {
    const app = await openWithTempFiles();
    app.killAt(method, pathPattern);
    await Promise.allSettled([addClip(app, { subtitles: SUBTITLES })]);
    return app.restartApp();
  }

  test.each([
    ['saving the thumbnail', 'writeFile', /jpg$/],
    ['copying the subtitle', 'copyFile', /track/],
    ['writing the journal', 'writeFile', /clip\.json/],
    ['moving the media', 'moveFile', /download/],
  ])(
    'before %s, only the temporary files exist',
    async (_step, method, pathPattern) => {
      const { fileSystem } = await restartAfterKill(method, pathPattern);

      expect(fileSystem.listFilePaths()).toEqual([
        'temp/artwork',
        'temp/download',
        'temp/track',
      ]);
    },
  );

  test.each([
    ['writing the state', 'writeFile', /^state/],
    ['deleting the journal', 'deletePath', /clip\.json/],
  ])(
    'before %s, the records keep their names',
    async (_step, method, pathPattern) => {
      const state = (
        await restartAfterKill(method, pathPattern)
      ).store.getState();

      expect(selectMediaRecords(state)).toMatchObject([
        { id: 'clip', name: 'Sunrise', height: 360 },
      ]);
      expect(selectSubtitleTracks(state, 'clip')).toMatchObject([
        { label: 'English' },
      ]);
    },
  );

  test('the next launch deletes the journal', async () => {
    const { fileSystem } = await restartAfterKill('writeFile', /^state/);

    expect(fileSystem.getFileSize('media/clip.json')).toBeUndefined();
  });
});
