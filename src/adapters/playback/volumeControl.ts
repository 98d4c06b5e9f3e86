// Loading this module resets the iOS audio session, so it must not be loaded lazily during playback.
import { VolumeManager } from 'react-native-volume-manager';

import type { LevelControl } from '@/types/adapters/playback';

/** Sets the media volume without the system's indicator. */
export function createNativeVolumeControl(): LevelControl {
  return {
    getLevel: async () => (await VolumeManager.getVolume()).volume,
    setLevel: level => void VolumeManager.setVolume(level, { showUI: false }),
    // On iOS, setVolume also hides the indicator of the hardware buttons until this call.
    releaseControl: () =>
      void VolumeManager.showNativeVolumeUI({ enabled: true }),
  };
}
