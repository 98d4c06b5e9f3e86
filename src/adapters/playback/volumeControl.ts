// Loading this module resets the iOS audio session, so it must not be loaded lazily during playback.
import { VolumeManager } from 'react-native-volume-manager';

import type { LevelControl } from '@/types/adapters/playback';

const INDICATOR_RESTORE_DELAY_MS = 1000;

/** Sets the media volume without the system's indicator. */
export function createNativeVolumeControl(): LevelControl {
  let restoreTimer: ReturnType<typeof setTimeout> | undefined;

  // On iOS, setVolume also hides the indicator of the hardware buttons until this call.
  function restoreIndicator(): void {
    void VolumeManager.showNativeVolumeUI({ enabled: true });
  }

  return {
    getLevel: async () => (await VolumeManager.getVolume()).volume,
    setLevel(level) {
      void VolumeManager.setVolume(level, { showUI: false });
      clearTimeout(restoreTimer);
      restoreTimer = setTimeout(restoreIndicator, INDICATOR_RESTORE_DELAY_MS);
    },
    releaseControl: restoreIndicator,
  };
}
