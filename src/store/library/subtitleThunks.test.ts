import { openLibraryStore } from '@dev/testing/openLibraryStore';
import { SAMPLE_SRT, seedMediaFiles } from '@dev/testing/seedMediaFiles';

import { MAX_SUBTITLE_BYTES } from '@/services/subtitles/validateSubtitleFile';

import { deleteMediaFiles } from './deleteMediaFiles';
import { moveMediaFiles } from './moveMediaFiles';
import { selectMediaRecordById, selectSubtitleTracks } from './selectors';
import { attachSubtitleFile, removeSubtitleTrack } from './subtitleThunks';

jest.useFakeTimers();

const getTracks = store => selectSubtitleTracks(store.getState(), 'clip');
const getSelectedTrackId = store =>
  selectMediaRecordById(store.getState(), 'clip').selectedSubtitleTrackId;

async function openWithDocument(
  document = { name: 'English.SRT', content: SAMPLE_SRT },
) {
  const app = await openLibraryStore();
  seedMediaFiles(app.store, app.fileSystem, [{ id: 'clip' }]);
  app.documentPicker.nextDocument = document;
  return app;
}

async function openWithTrack() {
  const app = await openWithDocument();
  await app.store.dispatch(attachSubtitleFile('clip'));
  return { ...app, track: getTracks(app.store)[0] };
}

async function attachDuring({ store, systemScreen }, thunk) {
  const closePicker = systemScreen.holdOpen();
  const completion = store.dispatch(attachSubtitleFile('clip'));
  await store.dispatch(thunk);
  closePicker();
  await completion;
}

describe('attachSubtitleFile', () => {
  test('stores a copy of the picked file', async () => {
    const { fileSystem, track } = await openWithTrack();

    expect(await fileSystem.readText(track.path)).toBe(SAMPLE_SRT);
  });

  test('selects the new track', async () => {
    const { store, track } = await openWithTrack();

    expect(getSelectedTrackId(store)).toBe(track.id);
  });

  test('gives two files of the same name different labels', async () => {
    const { store } = await openWithTrack();

    await store.dispatch(attachSubtitleFile('clip'));

    expect(getTracks(store).map(track => track.label)).toEqual([
      'English',
      'English (1)',
    ]);
  });

  test('leaves no partial file on a full disk', async () => {
    const { store, fileSystem } = await openWithDocument();
    fileSystem.setFreeBytes(0);

    await expect(store.dispatch(attachSubtitleFile('clip'))).rejects.toThrow(
      'ENOSPC',
    );

    expect(fileSystem.listNames('media')).toEqual(['clip.mp4', 'clip.jpg']);
  });

  test('resolves to false on Cancel', async () => {
    const { store, documentPicker } = await openWithDocument();
    documentPicker.nextDocument = undefined;

    expect(await store.dispatch(attachSubtitleFile('clip'))).toBe(false);
  });

  test.each([
    ['notes.txt', 'Choose an SRT or VTT subtitle file.', SAMPLE_SRT],
    [
      'large.srt',
      'Subtitle files must be 2 MB or smaller.',
      new Uint8Array(MAX_SUBTITLE_BYTES + 1),
    ],
    ['broken.srt', 'Subtitle file could not be read.', 'no cues'],
  ])('rejects %s with "%s"', async (name, userMessage, content) => {
    const { store } = await openWithDocument({ name, content });

    await expect(
      store.dispatch(attachSubtitleFile('clip')),
    ).rejects.toMatchObject({ userMessage });
  });

  test('stores the track in the Locker when the video is locked behind the picker', async () => {
    const app = await openWithDocument();

    await attachDuring(app, moveMediaFiles({ ids: ['clip'], locked: true }));

    expect(getTracks(app.store)[0].path).toMatch(/^\.locker\//);
  });

  test('stores nothing when the video is deleted behind the picker', async () => {
    const app = await openWithDocument();

    await attachDuring(app, deleteMediaFiles(['clip']));

    expect(app.fileSystem.listFilePaths('media')).toEqual([]);
  });
});

describe('removeSubtitleTrack', () => {
  test('deletes the track and its file', async () => {
    const { store, fileSystem, track } = await openWithTrack();

    await store.dispatch(removeSubtitleTrack(track.id));

    expect(getTracks(store)).toEqual([]);
    expect(fileSystem.getFileSize(track.path)).toBeUndefined();
  });

  test('switches subtitles off when the track was selected', async () => {
    const { store, track } = await openWithTrack();

    await store.dispatch(removeSubtitleTrack(track.id));

    expect(getSelectedTrackId(store)).toBeUndefined();
  });
});
