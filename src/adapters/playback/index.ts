import { isPictureInPictureSupported } from 'expo-video';
import { AccessibilityInfo } from 'react-native';

import type { DeviceAdapters } from '@/types/adapters/device';
import type {
  PlaybackAdapters,
  PlaybackViews,
} from '@/types/adapters/playback';

import { createNativeBrightnessControl } from './brightnessControl';
import { createNativeMediaPlayer } from './mediaPlayer';
import { createNativeScreenOrientation } from './screenOrientation';
import { createNativeVideoSurface } from './videoSurface';
import { createNativeVolumeControl } from './volumeControl';

export function createNativePlaybackAdapters({
  platform,
  appLifecycle,
}: DeviceAdapters): PlaybackAdapters & PlaybackViews {
  const mediaPlayer = createNativeMediaPlayer(platform);
  return {
    mediaPlayer,
    VideoSurface: createNativeVideoSurface(mediaPlayer, appLifecycle),
    isPictureInPictureSupported,
    brightnessControl: createNativeBrightnessControl(platform, appLifecycle),
    volumeControl: createNativeVolumeControl(),
    screenOrientation: createNativeScreenOrientation(),
    screenReader: {
      isEnabled: () => AccessibilityInfo.isScreenReaderEnabled(),
    },
  };
}
