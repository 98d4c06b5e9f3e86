import { startPlaybackStore } from '@dev/testing/startPlaybackStore';

import { moveMediaFiles } from '../library/moveMediaFiles';
import { selectMediaRecordById } from '../library/selectors';
import { lockerClosed, lockerOpened } from '../locker/slice';
import { observeStore } from '../observeStore';
import { settingsChanged } from '../settings/slice';
import {
  selectIsPlayerOpen,
  selectIsPlaying,
  selectQueueIds,
} from './selectors';
import { startSession } from './sessionThunks';

let store, closeStore, mediaPlayer;

beforeEach(async () => {
  ({ store, closeStore, mediaPlayer } = await startPlaybackStore([
    { id: 'video', locked: true },
    { id: 'audio', kind: 'audio', locked: true },
    { id: 'song', kind: 'audio' },
  ]));
  store.dispatch(settingsChanged({ backgroundPlay: true }));
  store.dispatch(lockerOpened());
});

afterEach(() => {
  jest.restoreAllMocks();
  return closeStore();
});

describe.each(['video', 'audio'])('a locked %s file', id => {
  test('gets no background play, also after a file that had it', () => {
    store.dispatch(startSession('song'));

    store.dispatch(startSession(id));

    expect(mediaPlayer.getState()).toMatchObject({
      isPlaying: true,
      isBackgroundPlayEnabled: false,
    });
  });

  test('gives the player no lock-screen metadata', () => {
    store.dispatch(startSession(id));

    expect(mediaPlayer.getState().source.metadata).toBeUndefined();
  });

  test('is unloaded as soon as the Locker closes', () => {
    store.dispatch(startSession(id));

    store.dispatch(lockerClosed());

    expect(mediaPlayer.getState().source).toBeUndefined();
    expect(selectIsPlayerOpen(store.getState())).toBe(false);
  });

  test('keeps its position when the Locker closes', () => {
    store.dispatch(startSession(id));
    mediaPlayer.advanceTime(4000);

    store.dispatch(lockerClosed());

    expect(selectMediaRecordById(store.getState(), id).lastPositionMs).toBe(
      4000,
    );
  });

  test('does not start while the Locker is closed', () => {
    store.dispatch(lockerClosed());

    store.dispatch(startSession(id));

    expect(mediaPlayer.getState().source).toBeUndefined();
  });
});

test('a Library queue excludes locked files while the Locker is open', () => {
  store.dispatch(startSession('song', ['song', 'audio']));

  expect(selectQueueIds(store.getState())).toEqual(['song']);
});

test('locking the current file stops it while the Locker is open', async () => {
  store.dispatch(startSession('song'));

  await store.dispatch(moveMediaFiles({ ids: ['song'], locked: true }));

  expect(mediaPlayer.getState().source).toBeUndefined();
});

test('a Library file keeps playing when the Locker closes', () => {
  store.dispatch(startSession('song'));

  store.dispatch(lockerClosed());

  expect(selectIsPlaying(store.getState())).toBe(true);
});

test('relocking saves the position once when each action has a new timestamp', () => {
  store.dispatch(startSession('video'));
  const handleLibraryChange = jest.fn();
  observeStore(store, state => state.library, handleLibraryChange);
  let timeMs = 0;
  jest
    .spyOn(Date.prototype, 'toISOString')
    .mockImplementation(() => String(timeMs++));

  store.dispatch(lockerClosed());

  expect(handleLibraryChange).toHaveBeenCalledTimes(1);
});
