import { createMemoryAdapters } from '@dev/adapters/memory';
import fs from 'node:fs';
import path from 'node:path';

import { selectBookmarks } from './bookmarks/selectors';
import { selectAllTasks } from './downloads/selectors';
import { reconcileLibrary } from './library/reconcileLibrary';
import {
  selectAllSubtitleTracks,
  selectMediaRecords,
  selectViewOptions,
} from './library/selectors';
import { openStore } from './openStore';
import { selectCheckpoint } from './playback/selectors';
import { selectSettings } from './settings/selectors';

/** What version 1 wrote on users' phones. Never edit it: a later version adds its own directory. */
const FIXTURE_DIRECTORY = path.join(__dirname, '__fixtures__/stateVersion1');

const readFixture = fileName =>
  fs.readFileSync(path.join(FIXTURE_DIRECTORY, fileName), 'utf8');
const readSlice = name => JSON.parse(readFixture(`${name}-1.json`)).content;

const library = readSlice('library');
const mediaFiles = Object.values(library.filesById);
const subtitleTracks = Object.values(library.subtitleTracksByFileId).flat();

jest.useFakeTimers();

let adapters, fileSystem;

function writeSlice(name, content, version = 1) {
  fileSystem.writeFile(
    `state/${name}-1.json`,
    JSON.stringify({ version, sequenceNumber: 1, content }),
  );
}

async function loadState() {
  const { store, closeStore } = await openStore(adapters);
  await store.dispatch(reconcileLibrary());
  await closeStore();
  return store.getState();
}

beforeEach(() => {
  adapters = createMemoryAdapters();
  ({ fileSystem } = adapters);
  ['state', 'media', '.locker'].forEach(fileSystem.createDirectory);
  for (const fileName of fs.readdirSync(FIXTURE_DIRECTORY)) {
    fileSystem.writeFile(`state/${fileName}`, readFixture(fileName));
  }
  for (const record of [...mediaFiles, ...subtitleTracks]) {
    fileSystem.writeFile(record.path, 'content');
  }
});

describe('state of version 1', () => {
  test.each([
    ['bookmarks', selectBookmarks, readSlice('bookmarks').items],
    ['settings', selectSettings, readSlice('settings')],
    ['media records', selectMediaRecords, mediaFiles],
    ['subtitle tracks', selectAllSubtitleTracks, subtitleTracks],
    ['view options', selectViewOptions, library.viewOptions],
    ['tasks', selectAllTasks, Object.values(readSlice('downloads').entities)],
    ['checkpoint', selectCheckpoint, readSlice('playbackCheckpoint').position],
  ])('opens with its %s', async (_name, selectValue, expectedValue) => {
    expect(selectValue(await loadState())).toMatchObject(expectedValue);
  });

  test('opens without a write', async () => {
    const writeFile = jest.spyOn(fileSystem, 'writeFile');

    await loadState();

    expect(writeFile).not.toHaveBeenCalled();
  });
});

test('a setting that the stored state lacks gets its default', async () => {
  writeSlice('settings', { wifiOnly: true });

  expect(selectSettings(await loadState())).toMatchObject({
    wifiOnly: true,
    maxParallel: 3,
  });
});

describe.each([
  ['is not an object', 'text'],
  ['has a field of another type', { filesById: null }],
])('when the library slice %s', (_condition, content) => {
  beforeEach(() => writeSlice('library', content));

  test('the other slices open', async () => {
    expect(selectBookmarks(await loadState())).toHaveLength(2);
  });

  test('the media records are recovered from the disk', async () => {
    expect(selectMediaRecords(await loadState())).toHaveLength(3);
  });
});

test('state of a newer version is refused', async () => {
  writeSlice('library', { records: [] }, 1000);

  await expect(loadState()).rejects.toThrow('found 1000');
});
