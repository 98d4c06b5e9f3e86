import { startPlaybackStore } from '@dev/testing/startPlaybackStore';

import { deleteMediaFiles } from '../library/deleteMediaFiles';
import { moveMediaFiles } from '../library/moveMediaFiles';
import {
  selectIsMiniPlayerVisible,
  selectPlaybackStatus,
  selectQueueIds,
} from './selectors';
import {
  playNextItem,
  playPreviousItem,
  playQueueItem,
  startSession,
} from './sessionThunks';
import { repeatModeCycled } from './slice';

const LISTED_IDS = ['first', 'film', 'second', 'lost', 'third'];

let store, closeStore, mediaPlayer, appLifecycle;

beforeEach(async () => {
  ({ store, closeStore, mediaPlayer, appLifecycle } = await startPlaybackStore([
    { id: 'first', name: 'First', kind: 'audio' },
    { id: 'second', name: 'Second', kind: 'audio' },
    { id: 'third', name: 'Third', kind: 'audio' },
    { id: 'lost', kind: 'audio', isMissing: true },
    { id: 'film', name: 'Film' },
  ]));
  store.dispatch(startSession('first', LISTED_IDS));
});

afterEach(() => closeStore());

function getAudibleTitle() {
  const { isPlaying, source } = mediaPlayer.getState();
  return isPlaying ? source.metadata.title : undefined;
}

function setRepeatMode(repeatMode) {
  while (store.getState().playback.repeatMode !== repeatMode) {
    store.dispatch(repeatModeCycled());
  }
}

test('the queue holds the listed audio files that are not missing', () => {
  expect(selectQueueIds(store.getState())).toEqual([
    'first',
    'second',
    'third',
  ]);
});

test('the queue advances in the background', () => {
  appLifecycle.setState('background');

  mediaPlayer.finishSource();

  expect(getAudibleTitle()).toBe('Second');
});

test('audio has lock-screen controls although the backgroundPlay setting is off', () => {
  expect(mediaPlayer.getState().isBackgroundPlayEnabled).toBe(true);
});

test('a second audio session also has lock-screen controls', () => {
  store.dispatch(startSession('third'));

  expect(mediaPlayer.getState().isBackgroundPlayEnabled).toBe(true);
});

test.each([
  ['off', undefined],
  ['all', 'First'],
  ['one', 'Third'],
])(
  'with repeat %s, the last file is followed by %s',
  (repeatMode, expectedTitle) => {
    setRepeatMode(repeatMode);
    store.dispatch(playQueueItem('third'));

    mediaPlayer.finishSource();

    expect(getAudibleTitle()).toBe(expectedTitle);
  },
);

test('Next leaves a file that is on repeat', () => {
  setRepeatMode('one');

  store.dispatch(playNextItem());

  expect(getAudibleTitle()).toBe('Second');
});

test.each([
  [3000, 'First'],
  [3001, 'Second'],
])('Previous at %i ms of the second file starts %s', (elapsedMs, title) => {
  store.dispatch(playNextItem());
  mediaPlayer.advanceTime(elapsedMs);

  store.dispatch(playPreviousItem());

  expect(mediaPlayer.getState()).toMatchObject({
    positionMs: 0,
    source: { metadata: { title } },
  });
});

test('Previous on the first file plays the last one with repeat all', () => {
  setRepeatMode('all');

  store.dispatch(playPreviousItem());

  expect(getAudibleTitle()).toBe('Third');
});

test('opening the current file again keeps its position', () => {
  mediaPlayer.advanceTime(4000);

  store.dispatch(startSession('first', LISTED_IDS));

  expect(mediaPlayer.getState().positionMs).toBe(4000);
});

test('starting a video ends the audio session', () => {
  store.dispatch(startSession('film', LISTED_IDS));

  expect(getAudibleTitle()).toBe('Film');
  expect(selectIsMiniPlayerVisible(store.getState())).toBe(false);
});

describe.each([
  ['deleting', id => deleteMediaFiles([id])],
  ['locking', id => moveMediaFiles({ ids: [id], locked: true })],
])('%s', (_operation, buildThunk) => {
  test('a queued file removes it from the queue', async () => {
    await store.dispatch(buildThunk('second'));

    expect(selectQueueIds(store.getState())).toEqual(['first', 'third']);
  });

  test('the current file ends the session', async () => {
    await store.dispatch(buildThunk('first'));

    expect(mediaPlayer.getState().source).toBeUndefined();
    expect(selectIsMiniPlayerVisible(store.getState())).toBe(false);
  });
});

describe('an unplayable file', () => {
  test('stops the queue in the foreground', () => {
    mediaPlayer.failSource();

    expect(selectPlaybackStatus(store.getState())).toBe('unplayable');
  });

  test('is skipped in the background', () => {
    appLifecycle.setState('background');

    mediaPlayer.failSource();

    expect(getAudibleTitle()).toBe('Second');
  });

  test('at the end of a repeating queue does not restart it', () => {
    setRepeatMode('all');
    store.dispatch(playQueueItem('third'));
    appLifecycle.setState('background');

    mediaPlayer.failSource();

    expect(getAudibleTitle()).toBeUndefined();
  });
});
