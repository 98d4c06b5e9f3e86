import { buildMediaFile } from '@dev/testing/buildMediaFile';

import { lockerOpened } from '../locker/slice';
import { rootReducer } from '../rootReducer';
import {
  selectContinueWatchingFiles,
  selectLibraryFiles,
  selectLockerFiles,
  selectVisibleMediaFileById,
} from './selectors';
import { mediaFilesAdded, playbackPositionSaved } from './slice';

const FILES = [{ id: 'open' }, { id: 'secret', locked: true }];

const getIds = mediaFiles => mediaFiles.map(file => file.id);

function buildState(overrides, ...actions) {
  const entries = overrides.map(fields => ({
    mediaFile: buildMediaFile(fields),
    subtitleTracks: [],
  }));
  return [mediaFilesAdded(entries), ...actions].reduce(rootReducer, undefined);
}

test('the Library omits a locked file even while the Locker is open', () => {
  expect(getIds(selectLibraryFiles(buildState(FILES, lockerOpened())))).toEqual(
    ['open'],
  );
});

test('the open Locker lists only locked files', () => {
  expect(getIds(selectLockerFiles(buildState(FILES, lockerOpened())))).toEqual([
    'secret',
  ]);
});

test('the closed Locker lists nothing', () => {
  expect(selectLockerFiles(buildState(FILES))).toEqual([]);
});

test('a locked file is not found by id while the Locker is closed', () => {
  expect(
    selectVisibleMediaFileById(buildState(FILES), 'secret'),
  ).toBeUndefined();
});

describe('Continue watching', () => {
  test('starts with the most recently played video', () => {
    const state = buildState(
      [
        {
          id: 'earlier',
          lastPositionMs: 1,
          lastPlayedAt: '2020-01-01T00:00:00.000Z',
        },
        { id: 'latest' },
      ],
      playbackPositionSaved({ mediaFileId: 'latest', positionMs: 5000 }),
    );

    expect(getIds(selectContinueWatchingFiles(state))).toEqual([
      'latest',
      'earlier',
    ]);
  });

  test.each([
    ['a video at position 0', { lastPositionMs: 0 }],
    ['a video left in its last second', { durationMs: 5500 }],
    ['audio', { kind: 'audio' }],
    ['a locked video', { locked: true }],
    ['a missing video', { isMissing: true }],
  ])('omits %s', (_condition, overrides) => {
    const state = buildState(
      [{ lastPositionMs: 5000, ...overrides }],
      lockerOpened(),
    );

    expect(selectContinueWatchingFiles(state)).toEqual([]);
  });
});
