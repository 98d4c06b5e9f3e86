import { readDemoClip } from '@dev/testing/readDemoClip';
import { seedPin } from '@dev/testing/seedPin';
import { act, fireEvent, screen } from '@testing-library/react-native';

import { openTab, pressButton, selectOption } from '../support/controls';
import { setLifecycleState } from '../support/device';
import {
  getListedNames,
  renderLibrary,
  runFileAction,
  selectFiles,
} from '../support/library';
import { completePinSetup, enterPin, openLocker } from '../support/locker';
import { createTestAdapters, launchApp } from '../support/renderApp';

const SECRET_NAME = 'Surprise party plan';
const FILES = [
  { id: 'sailing', name: 'Sailing home' },
  { name: 'Crème brûlée' },
  { name: 'Late night radio', kind: 'audio' },
];
const GALLERY_VIDEO = {
  assetId: '1',
  fileName: `${SECRET_NAME}.mp4`,
  content: readDemoClip('sailing-480.mp4'),
};

async function renderLibraryWithPin(files) {
  const adapters = createTestAdapters();
  await seedPin(adapters);
  return renderLibrary(files, adapters);
}

describe('Library', () => {
  test('shows skeleton cards until the records are reconciled', async () => {
    const adapters = createTestAdapters();
    let finishListing;
    const listing = new Promise(resolve => (finishListing = resolve));
    adapters.fileSystem.listNamesAsync = () => listing;
    launchApp(adapters);
    await screen.findByLabelText('Settings');
    await openTab('Library');
    const skeleton = screen.getByLabelText('Loading files');

    await act(async () => finishListing([]));

    expect(skeleton).not.toBeOnTheScreen();
  });

  test('the Audio chip lists only audio', async () => {
    await renderLibrary(FILES);

    await selectOption('Audio');

    expect(getListedNames()).toEqual(['Late night radio']);
  });

  test('a search without matches offers to show all files', async () => {
    await renderLibrary(FILES);
    fireEvent.changeText(
      screen.getByLabelText('Search your Library'),
      'volcano',
    );

    await pressButton('Show all files');

    expect(getListedNames()).toHaveLength(3);
  });

  test('Continue watching shows the time left', async () => {
    await renderLibrary([{ durationMs: 600_000, lastPositionMs: 300_000 }]);

    expect(screen.getByText('5 min left')).toBeOnTheScreen();
  });

  test('a long-press offers the five actions', async () => {
    await renderLibrary(FILES);

    await act(async () =>
      fireEvent(screen.getByLabelText('Sailing home'), 'longPress'),
    );

    for (const label of [
      'Rename',
      'Share',
      'Move to Locker',
      'Attach subtitle',
      'Delete',
    ]) {
      expect(screen.getByLabelText(label)).toBeOnTheScreen();
    }
  });

  test('a refused name keeps the dialog open with its message', async () => {
    await renderLibrary(FILES);
    await runFileAction('Sailing home', 'Rename');

    fireEvent.changeText(screen.getByLabelText('Name'), 'a/b');
    await pressButton('Save');

    expect(
      screen.getByText('A name cannot contain / or \\.'),
    ).toBeOnTheScreen();
  });

  test('cancelling the confirmation deletes nothing', async () => {
    await renderLibrary(FILES);
    await runFileAction('Sailing home', 'Delete');

    await pressButton('Cancel');

    expect(getListedNames()).toContain('Sailing home');
  });

  test('opening a missing file shows an error', async () => {
    const { adapters } = await renderLibrary(FILES);
    adapters.fileSystem.deletePath('media/sailing.mp4');

    await pressButton('Sailing home');

    expect(screen.getByText('This file is missing')).toBeOnTheScreen();
  });

  test('multi-select does not delete a checked file that the filter hides', async () => {
    const { adapters } = await renderLibrary(FILES);
    await selectFiles(['Sailing home', 'Late night radio']);
    await selectOption('Audio');

    await pressButton('Delete');
    await pressButton('Delete');

    await screen.findByText('1 file deleted');
    expect(adapters.fileSystem.listFilePaths()).toContain('media/sailing.mp4');
  });

  test('locking a file clears the search text that found it', async () => {
    await renderLibraryWithPin(FILES);
    const searchInput = screen.getByLabelText('Search your Library');
    fireEvent.changeText(searchInput, 'sailing');

    await runFileAction('Sailing home', 'Move to Locker');

    expect(searchInput).toHaveDisplayValue('');
  });

  test('locking several files without a PIN completes after PIN Setup', async () => {
    await renderLibrary(FILES);
    await selectFiles(['Sailing home', 'Crème brûlée']);

    await pressButton('Move to Locker');
    await completePinSetup();

    await screen.findByText('1 file');
    expect(getListedNames()).toEqual(['Late night radio']);
  });
});

describe('import', () => {
  async function importVideo(galleryOverrides = {}) {
    const { adapters } = await renderLibrary([]);
    Object.assign(adapters.gallery, {
      videos: [GALLERY_VIDEO],
      ...galleryOverrides,
    });
    await pressButton('Import from this phone');
    return adapters.gallery;
  }

  test('accepting the offer deletes the original', async () => {
    const gallery = await importVideo();

    await pressButton('Delete original');

    expect(gallery.videos).toEqual([]);
  });

  test('declining the offer keeps the original', async () => {
    const gallery = await importVideo();

    await pressButton('Keep');

    expect(gallery.videos).toHaveLength(1);
  });

  test("declining the system's prompt says that the original stays", async () => {
    await importVideo({ isDeletionAllowed: false });

    await pressButton('Delete original');

    expect(
      await screen.findByText('1 original is still in your gallery.'),
    ).toBeOnTheScreen();
  });
});

describe('open Locker', () => {
  /** Android reports "background" while its picker is open, which closes the Locker. */
  async function importAcrossRelock() {
    const { adapters } = await renderLibraryWithPin([]);
    adapters.gallery.videos = [GALLERY_VIDEO];
    await openLocker();
    await pressButton('Import from this phone');
    await screen.findByText(/^1 video imported/);
  }

  test('an import that finishes after a relock shows no name', async () => {
    await importAcrossRelock();

    expect(
      screen.queryByText(SECRET_NAME, {
        exact: false,
        includeHiddenElements: true,
      }),
    ).toBeNull();
  });

  test('the offer to delete the original waits for the next unlock', async () => {
    await importAcrossRelock();

    await enterPin();

    expect(await screen.findByText('Delete the original?')).toBeOnTheScreen();
  });

  test('a relock closes the Rename dialog', async () => {
    const { adapters } = await renderLibraryWithPin([
      { name: SECRET_NAME, locked: true },
    ]);
    await openLocker();
    await runFileAction(SECRET_NAME, 'Rename');
    const nameInput = screen.getByDisplayValue(SECRET_NAME);

    await setLifecycleState(adapters, 'background');

    expect(nameInput).not.toBeOnTheScreen();
  });

  test('Move out returns a file to the Library', async () => {
    await renderLibraryWithPin([{ name: SECRET_NAME, locked: true }]);
    await openLocker();

    await runFileAction(SECRET_NAME, 'Move out');
    await openTab('Library');

    expect(getListedNames()).toEqual([SECRET_NAME]);
  });
});
