import { createMemoryDeviceAdapters } from '@dev/adapters/memory/device';
import { act, render, screen } from '@testing-library/react-native';
import * as Brightness from 'expo-brightness';
import { lockAsync } from 'expo-screen-orientation';
import { createVideoPlayer } from 'expo-video';
import { EventEmitter } from 'node:events';
import { VolumeManager } from 'react-native-volume-manager';

import { createNativePlaybackAdapters } from '.';

jest.mock('expo-video', () => ({
  createVideoPlayer: jest.fn(),
  VideoView: 'VideoView',
}));
jest.mock('expo-brightness', () => ({
  getBrightnessAsync: jest.fn(async () => 0.3),
  setBrightnessAsync: jest.fn(async () => {}),
  restoreSystemBrightnessAsync: jest.fn(async () => {}),
}));
jest.mock('expo-screen-orientation', () => ({
  lockAsync: jest.fn(async () => {}),
  OrientationLock: { DEFAULT: 0, PORTRAIT_UP: 3, LANDSCAPE: 5 },
}));
jest.mock('react-native-volume-manager', () => ({
  VolumeManager: { setVolume: jest.fn(), showNativeVolumeUI: jest.fn() },
}));

const SOURCE = { uri: 'file:///a.mp4', kind: 'video', startPositionMs: 61_500 };
const NEXT_SOURCE = { ...SOURCE, uri: 'file:///b.mp4', startPositionMs: 0 };

const flushPromises = () => act(async () => {});

/** Models VideoPlayer, whose playbackRate setter also starts playback on iOS. */
function createMockPlayer(platform) {
  const emitter = new EventEmitter();
  const player = {
    playing: false,
    play: () => (player.playing = true),
    pause: () => (player.playing = false),
    release: jest.fn(),
    replaceAsync: jest.fn(async () => {}),
    set playbackRate(_rate) {
      player.playing ||= platform === 'ios';
    },
    emit: emitter.emit.bind(emitter),
    addListener(name, listener) {
      emitter.on(name, listener);
      return { remove: () => emitter.off(name, listener) };
    },
  };
  return player;
}

function startPlayback(platform, source = SOURCE) {
  jest.clearAllMocks();
  createVideoPlayer.mockImplementation(() => createMockPlayer(platform));
  const device = createMemoryDeviceAdapters({ platform });
  const adapters = createNativePlaybackAdapters(device);
  const events = [];
  adapters.mediaPlayer.subscribe(event => events.push(event));
  adapters.mediaPlayer.playSource(source);
  const player = createVideoPlayer.mock.results[0].value;
  return { ...device, ...adapters, player, events };
}

describe.each(['android', 'ios'])('on %s, the player', platform => {
  let mediaPlayer, player, events;

  beforeEach(() => {
    ({ mediaPlayer, player, events } = startPlayback(platform));
  });

  test('plays a video from its start position with the screen kept on', () => {
    expect(player).toMatchObject({
      playing: true,
      currentTime: 61.5,
      keepScreenOnWhilePlaying: true,
    });
  });

  test('lets the screen turn off during audio', () => {
    ({ player } = startPlayback(platform, { ...SOURCE, kind: 'audio' }));

    expect(player.keepScreenOnWhilePlaying).toBe(false);
  });

  test('overrides the tags of a source without metadata', () => {
    expect(createVideoPlayer).toHaveBeenCalledWith({
      uri: SOURCE.uri,
      metadata: { title: '', artist: '' },
    });
  });

  test('shows lock-screen controls with background play', () => {
    mediaPlayer.setBackgroundPlay(true);

    expect(player).toMatchObject({
      staysActiveInBackground: true,
      showNowPlayingNotification: true,
    });
  });

  test('stays paused when the speed changes', () => {
    mediaPlayer.pausePlayback();

    mediaPlayer.setSpeed(2);

    expect(player.playing).toBe(false);
  });

  test('reports the duration and the position in ms', () => {
    player.emit('sourceLoad', { duration: 90.25 });
    player.emit('timeUpdate', { currentTime: 62 });

    expect(events).toEqual([
      { type: 'durationLoaded', durationMs: 90_250 },
      { type: 'positionChanged', positionMs: 62_000 },
    ]);
  });

  test('does not report buffering as a pause', () => {
    player.emit('sourceLoad', { duration: NaN });

    player.emit('statusChange', { status: 'loading' });
    player.emit('playingChange', { isPlaying: false });

    expect(events).toEqual([]);
  });

  test('reports an error status as a failure', () => {
    player.emit('statusChange', { status: 'error' });

    expect(events).toEqual([{ type: 'failed' }]);
  });

  test('drops late events of a replaced source', () => {
    player.emit('sourceLoad', { duration: NaN });
    mediaPlayer.playSource(NEXT_SOURCE);

    player.emit('timeUpdate', { currentTime: 90 });
    player.emit('playToEnd');

    expect(events).toEqual([]);
  });

  test('reports a rejected replace as a failure', async () => {
    player.replaceAsync.mockRejectedValue(new Error('load failed'));

    mediaPlayer.playSource(NEXT_SOURCE);
    await flushPromises();

    expect(events).toEqual([{ type: 'failed' }]);
  });

  test('stays silent when it is released during a replace', async () => {
    mediaPlayer.playSource(NEXT_SOURCE);

    mediaPlayer.releasePlayer();
    await flushPromises();

    expect(player.playing).toBe(false);
  });

  test('is not reused after its release', () => {
    mediaPlayer.releasePlayer();

    mediaPlayer.playSource(NEXT_SOURCE);

    expect(player.release).toHaveBeenCalled();
    expect(createVideoPlayer).toHaveBeenCalledTimes(2);
  });
});

describe('when picture-in-picture ends on Android', () => {
  function exitPictureInPicture({ backgroundPlay = false } = {}) {
    const playback = startPlayback('android');
    playback.mediaPlayer.setBackgroundPlay(backgroundPlay);
    render(<playback.VideoSurface contentFit="contain" />);
    playback.appLifecycle.setState('background');
    screen.root.props.onPictureInPictureStop();
    return playback;
  }

  test.each([false, true])(
    'with background play %s, playing has the same value',
    backgroundPlay => {
      const { player } = exitPictureInPicture({ backgroundPlay });

      expect(player.playing).toBe(backgroundPlay);
    },
  );

  test('the video continues if the window expands into the app', () => {
    const { player, appLifecycle } = exitPictureInPicture();

    appLifecycle.setState('active');

    expect(player.playing).toBe(true);
  });
});

test('iOS restores the brightness from before the first change', async () => {
  const { brightnessControl } = startPlayback('ios');
  brightnessControl.setLevel(0.9);

  brightnessControl.releaseControl();
  await flushPromises();

  expect(Brightness.setBrightnessAsync.mock.calls).toEqual([[0.9], [0.3]]);
});

test('iOS restores the brightness while the app is inactive', async () => {
  const { brightnessControl, appLifecycle } = startPlayback('ios');
  brightnessControl.setLevel(0.9);

  appLifecycle.setState('inactive');
  appLifecycle.setState('active');
  await flushPromises();

  expect(Brightness.setBrightnessAsync.mock.calls.flat()).toEqual([
    0.9, 0.3, 0.9,
  ]);
});

test("Android restores the system's brightness", () => {
  startPlayback('android').brightnessControl.releaseControl();

  expect(Brightness.restoreSystemBrightnessAsync).toHaveBeenCalled();
});

test("iOS shows the system's volume indicator again after a change", () => {
  jest.useFakeTimers();
  startPlayback('ios').volumeControl.setLevel(0.4);

  jest.runOnlyPendingTimers();

  expect(VolumeManager.showNativeVolumeUI).toHaveBeenCalledWith({
    enabled: true,
  });
});

test.each([
  ['automatic', 0],
  ['portrait', 3],
  ['landscape', 5],
])('orientation mode %s sets lock %i', (mode, expectedLock) => {
  startPlayback('android').screenOrientation.setMode(mode);

  expect(lockAsync).toHaveBeenCalledWith(expectedLock);
});
