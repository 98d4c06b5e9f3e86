import type { DeviceAdapters } from '@/types/adapters/device';
import type {
  LevelControl,
  OrientationMode,
  PlaybackAdapters,
} from '@/types/adapters/playback';

import {
  createObservableState,
  type ObservableState,
} from '../observableState';
import { createMemoryMediaPlayer, type MemoryMediaPlayer } from './mediaPlayer';

export const SYSTEM_BRIGHTNESS = 0.6;
const INITIAL_VOLUME = 0.5;

type MemoryLevelControl = LevelControl & ObservableState<number>;

type MemoryPlaybackAdapters = PlaybackAdapters & {
  mediaPlayer: MemoryMediaPlayer;
  brightnessControl: MemoryLevelControl;
  volumeControl: MemoryLevelControl;
  screenOrientation: ObservableState<OrientationMode>;
  screenReader: ObservableState<boolean>;
};

function createMemoryLevelControl(
  initialLevel: number,
  releasedLevel?: number,
): MemoryLevelControl {
  const level = createObservableState(initialLevel);
  return {
    ...level,
    getLevel: async () => level.getState(),
    setLevel: level.setState,
    releaseControl: () => level.setState(releasedLevel ?? level.getState()),
  };
}

export function createMemoryPlaybackAdapters(
  device: DeviceAdapters,
): MemoryPlaybackAdapters {
  const orientationMode = createObservableState<OrientationMode>('portrait');
  const isScreenReaderEnabled = createObservableState(false);
  return {
    mediaPlayer: createMemoryMediaPlayer(device),
    brightnessControl: createMemoryLevelControl(
      SYSTEM_BRIGHTNESS,
      SYSTEM_BRIGHTNESS,
    ),
    volumeControl: createMemoryLevelControl(INITIAL_VOLUME),
    screenOrientation: {
      ...orientationMode,
      setMode: orientationMode.setState,
    },
    screenReader: {
      ...isScreenReaderEnabled,
      isEnabled: async () => isScreenReaderEnabled.getState(),
    },
  };
}
