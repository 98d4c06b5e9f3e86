import { startPlaybackStore } from '@dev/testing/startPlaybackStore';

import { selectMediaRecordById } from '../library/selectors';
import { settingsChanged } from '../settings/slice';
import {
  selectCheckpoint,
  selectPlaybackSpeed,
  selectPlaybackStatus,
} from './selectors';
import { endSession, retryPlayback, startSession } from './sessionThunks';
import { repeatModeCycled } from './slice';
import { changeSpeed, seekByOffset, togglePlayback } from './transportThunks';

const START_MS = 60_000;
const DURATION_MS = 600_000;

let store, closeStore, mediaPlayer, appLifecycle, fileSystem;

beforeEach(async () => {
  ({ store, closeStore, mediaPlayer, appLifecycle, fileSystem } =
    await startPlaybackStore([
      { id: 'film', lastPositionMs: START_MS, durationMs: DURATION_MS },
      { id: 'watched', lastPositionMs: 9500, durationMs: 10_000 },
    ]));
  store.dispatch(startSession('film'));
});

afterEach(() => closeStore());

const getFilm = () => selectMediaRecordById(store.getState(), 'film');
const getStatus = () => selectPlaybackStatus(store.getState());

test('a video plays from its saved position', () => {
  expect(mediaPlayer.getState()).toMatchObject({
    isPlaying: true,
    positionMs: START_MS,
  });
});

test('a video that was left in its last second plays from 0', () => {
  store.dispatch(startSession('watched'));

  expect(mediaPlayer.getState().positionMs).toBe(0);
});

describe('the position', () => {
  test.each([
    ['on pause', () => store.dispatch(togglePlayback())],
    ['on a pause from the lock screen', () => mediaPlayer.pausePlayback()],
    ['on exit', () => store.dispatch(endSession())],
    ['when another file starts', () => store.dispatch(startSession('watched'))],
  ])('is saved %s', (_condition, interruptPlayback) => {
    mediaPlayer.advanceTime(2000);

    interruptPlayback();

    expect(getFilm().lastPositionMs).toBe(START_MS + 2000);
  });

  test('is saved on backgrounding while the video plays on', () => {
    store.dispatch(settingsChanged({ backgroundPlay: true }));
    mediaPlayer.advanceTime(2000);

    appLifecycle.setState('background');

    expect(getFilm().lastPositionMs).toBe(START_MS + 2000);
  });

  test('has no checkpoint before 10 s have passed', () => {
    mediaPlayer.advanceTime(9900);

    expect(selectCheckpoint(store.getState())).toBeUndefined();
  });

  test.each([0.5, 1, 2])('has a checkpoint after 10 s at speed %d', speed => {
    store.dispatch(changeSpeed(speed));

    mediaPlayer.advanceTime(10_000);

    expect(selectCheckpoint(store.getState()).positionMs).toBe(
      START_MS + 10_000 * speed,
    );
  });

  test.each([
    [10_000, START_MS + 10_000],
    [-2 * START_MS, 0],
    [DURATION_MS, DURATION_MS],
  ])('after a skip of %i ms is %i ms', (offsetMs, expectedMs) => {
    store.dispatch(seekByOffset(offsetMs));

    expect(mediaPlayer.getState().positionMs).toBe(expectedMs);
  });
});

describe('a finished video', () => {
  test('plays from 0 when it is opened again', () => {
    mediaPlayer.finishSource();
    mediaPlayer.advanceTime(100);
    store.dispatch(endSession());

    store.dispatch(startSession('film'));

    expect(mediaPlayer.getState().positionMs).toBe(0);
  });

  test('replays from 0', () => {
    mediaPlayer.finishSource();

    store.dispatch(togglePlayback());

    expect(mediaPlayer.getState()).toMatchObject({
      isPlaying: true,
      positionMs: 0,
    });
  });

  test('continues from the new position after a skip back', () => {
    mediaPlayer.finishSource();
    store.dispatch(seekByOffset(-10_000));

    store.dispatch(togglePlayback());

    expect(mediaPlayer.getState().positionMs).toBe(DURATION_MS - 10_000);
  });

  test('ignores the repeat mode of audio', () => {
    store.dispatch(repeatModeCycled());

    mediaPlayer.finishSource();

    expect(getStatus()).toBe('ended');
  });
});

test.each([
  [false, 'paused'],
  [true, 'playing'],
])(
  'with backgroundPlay %s, a video in the background is %s',
  (backgroundPlay, expectedStatus) => {
    store.dispatch(settingsChanged({ backgroundPlay }));

    appLifecycle.setState('background');

    expect(getStatus()).toBe(expectedStatus);
  },
);

test('the next video starts at normal speed', () => {
  store.dispatch(changeSpeed(2));

  store.dispatch(startSession('watched'));

  expect(selectPlaybackSpeed(store.getState())).toBe(1);
});

describe('after a player error', () => {
  test('a file that exists is unplayable', () => {
    mediaPlayer.failSource();

    expect(getStatus()).toBe('unplayable');
  });

  test('a file that does not exist is missing', () => {
    fileSystem.deletePath(getFilm().path);

    mediaPlayer.failSource();

    expect(getStatus()).toBe('missing');
  });

  test('a retry plays from the last checkpoint', () => {
    mediaPlayer.advanceTime(10_000);
    mediaPlayer.failSource();

    store.dispatch(retryPlayback());

    expect(mediaPlayer.getState()).toMatchObject({
      isPlaying: true,
      positionMs: START_MS + 10_000,
    });
  });
});
