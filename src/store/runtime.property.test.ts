import { createMemoryAdapters } from '@dev/adapters/memory';
import { createMemoryFileSystem } from '@dev/adapters/memory/fileSystem';
import { seedMediaFiles, seedSubtitleTrack } from '@dev/testing/seedMediaFiles';
import fc from 'fast-check';

import { getMediaDirectory } from '@/services/library/mediaPaths';

import { deleteMediaFiles } from './library/deleteMediaFiles';
import { moveMediaFiles } from './library/moveMediaFiles';
import {
  selectMediaRecordById,
  selectSubtitleTracks,
} from './library/selectors';
import { lockerClosed, lockerOpened } from './locker/slice';
import { endSession, startSession } from './playback/sessionThunks';
import { startRuntime } from './startRuntime';

const KEPT_FILES = [
  { id: 'film', name: 'Film' },
  { id: 'song', name: 'Song', kind: 'audio' },
  { id: 'secret', name: 'Secret', locked: true },
];
const ALL_FILES = [...KEPT_FILES, { id: 'deletable', kind: 'audio' }];
const IDS = ALL_FILES.map(file => file.id);

const actionArbitrary = fc.oneof(
  fc
    .record({ ids: fc.subarray(IDS), locked: fc.boolean() })
    .map(moveMediaFiles),
  fc.constantFrom(...IDS).map(id => startSession(id, IDS)),
  fc.constantFrom(
    deleteMediaFiles(['deletable']),
    endSession(),
    lockerOpened(),
    lockerClosed(),
  ),
);

jest.useFakeTimers();

/** Returns a view of disk in which every write after the first writeCount throws, as after a kill. */
function limitWrites(disk, writeCount) {
  const fileSystem = { ...disk };
  let remainingCount = writeCount;
  for (const method of ['writeFile', 'moveFile', 'deletePath']) {
    fileSystem[method] = (...parameters) => {
      if (remainingCount-- <= 0) {
        throw new Error(`${method} after the kill`);
      }
      disk[method](...parameters);
    };
  }
  return fileSystem;
}

async function runApp(fileSystem, operation) {
  const runtime = await startRuntime(createMemoryAdapters({ fileSystem }));
  await runtime.startupCompletion;
  await operation?.(runtime.store);
  await runtime.stopRuntime();
  return runtime.store.getState();
}

async function createSeededDisk() {
  const disk = createMemoryFileSystem();
  await runApp(disk, store =>
    seedMediaFiles(store, disk, ALL_FILES).forEach(file =>
      seedSubtitleTrack(store, disk, file),
    ),
  );
  return disk;
}

function expectFileIntact(state, disk, { id, name }) {
  const record = selectMediaRecordById(state, id);
  const [track] = selectSubtitleTracks(state, id);
  expect(record.name).toBe(name);
  expect(disk.listFilePaths(getMediaDirectory(record.locked))).toEqual(
    expect.arrayContaining([record.path, record.thumbnailPath, track.path]),
  );
}

test('a kill at any write during concurrent actions leaves every kept file intact', async () => {
  await fc.assert(
    fc.asyncProperty(
      fc.array(actionArbitrary),
      fc.nat(30),
      async (actions, writeCount) => {
        const disk = await createSeededDisk();

        await runApp(limitWrites(disk, writeCount), store =>
          Promise.all(actions.map(store.dispatch)),
        );

        const state = await runApp(disk);
        KEPT_FILES.forEach(file => expectFileIntact(state, disk, file));
      },
    ),
    { seed: 1 },
  );
});
