import { openLibraryStore } from '@dev/testing/openLibraryStore';
import { seedMediaFiles } from '@dev/testing/seedMediaFiles';

import { renameMediaFile } from './renameMediaFile';
import { selectMediaRecordById } from './selectors';

jest.useFakeTimers();

async function renameClip(text) {
  const { store, fileSystem } = await openLibraryStore();
  const [mediaFile] = seedMediaFiles(store, fileSystem, [
    { name: 'Clip' },
    { name: 'Café' },
    { name: 'Secret', locked: true },
  ]);
  const errorMessage = store.dispatch(renameMediaFile(mediaFile, text));
  return {
    errorMessage,
    name: selectMediaRecordById(store.getState(), mediaFile.id).name,
  };
}

test('stores the name without surrounding whitespace', async () => {
  expect(await renameClip('  Holiday ')).toEqual({ name: 'Holiday' });
});

test("accepts a change of the file's own case", async () => {
  expect(await renameClip('CLIP')).toEqual({ name: 'CLIP' });
});

test("accepts a locked file's name, so that no message reveals it", async () => {
  expect(await renameClip('Secret')).toEqual({ name: 'Secret' });
});

test('refuses a name of the same directory however its accents are encoded', async () => {
  expect(await renameClip('cafe\u0301')).toEqual({
    name: 'Clip',
    errorMessage: 'Another file already has this name.',
  });
});
