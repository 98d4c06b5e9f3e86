import { openLibraryStore } from '@dev/testing/openLibraryStore';
import { readDemoClip } from '@dev/testing/readDemoClip';

import { deleteMediaFiles } from './deleteMediaFiles';
import { importStarted } from './importSlice';
import { importVideos } from './importVideos';
import { selectImportState, selectMediaRecords } from './selectors';

jest.useFakeTimers();

const MARGIN_BYTES = 100_000_000;
const content = readDemoClip('sunrise-360.mp4');
const VIDEO = { assetId: '1', fileName: 'Beach.day.MOV', content };
const TRUNCATED_VIDEO = {
  assetId: '2',
  content,
  sizeBytes: content.length + 1,
};

async function importFromGallery(
  videos,
  { destination = 'library', freeBytes = 10 * MARGIN_BYTES } = {},
) {
  const { store, gallery, fileSystem } = await openLibraryStore();
  gallery.videos = videos;
  fileSystem.setFreeBytes(freeBytes);
  const result = await store.dispatch(importVideos(destination));
  return { result, fileSystem, store, state: store.getState() };
}

test.each([
  ['library', false],
  ['locker', true],
])(
  'adds a video to the %s under its file name',
  async (destination, locked) => {
    const { state } = await importFromGallery([VIDEO], { destination });

    expect(selectMediaRecords(state)).toMatchObject([
      { name: 'Beach.day', height: 360, locked },
    ]);
  },
);

test('reports neither a video nor a failure on Cancel', async () => {
  expect((await importFromGallery([])).result).toEqual({ importedCount: 0 });
});

test.each([
  ['is shorter than the original', TRUNCATED_VIDEO],
  ['is no media', { content: new Uint8Array(100) }],
  ['is empty', { content: new Uint8Array() }],
])('refuses a copy that %s', async (_condition, video) => {
  expect((await importFromGallery([video])).result).toEqual({
    importedCount: 0,
    failure: 'unreadable',
  });
});

test('offers to delete only the originals of verified copies', async () => {
  const { state } = await importFromGallery([TRUNCATED_VIDEO, VIDEO]);

  expect(selectImportState(state, 'library').offeredOriginals).toMatchObject([
    { assetId: '1' },
  ]);
});

test.each([
  ['the copy does not fit', 1000],
  ['the copy breaks the 100 MB margin', MARGIN_BYTES + 1000],
])('reports no_space when %s', async (_condition, freeBytes) => {
  const { result } = await importFromGallery([VIDEO], { freeBytes });

  expect(result).toEqual({ importedCount: 0, failure: 'no_space' });
});

test('imports one of two videos when there is space for one', async () => {
  const freeBytes = MARGIN_BYTES + 1.5 * content.length;

  const { result } = await importFromGallery([VIDEO, VIDEO], { freeBytes });

  expect(result).toEqual({ importedCount: 1, failure: 'no_space' });
});

test('leaves no temporary file', async () => {
  const { fileSystem } = await importFromGallery([VIDEO, TRUNCATED_VIDEO]);

  expect(fileSystem.listFilePaths('temp')).toEqual([]);
});

test('stops offering an original once its copy is deleted', async () => {
  const { store, state } = await importFromGallery([VIDEO]);

  await store.dispatch(deleteMediaFiles([selectMediaRecords(state)[0].id]));

  expect(
    selectImportState(store.getState(), 'library').offeredOriginals,
  ).toEqual([]);
});

test("keeps the picker's cache while another import runs", async () => {
  const { store, gallery } = await openLibraryStore();
  const clearPickerCache = jest.spyOn(gallery, 'clearPickerCache');
  store.dispatch(importStarted('locker'));

  await store.dispatch(importVideos('library'));

  expect(clearPickerCache).not.toHaveBeenCalled();
});
