import * as Brightness from 'expo-brightness';

import type { PhonePlatform } from '@/types/adapters/device';
import type { LevelControl } from '@/types/adapters/playback';

/** Some Android phones switch the backlight off at 0. */
const MIN_BRIGHTNESS = 0.01;

/** Android rejects once the activity is gone, and the window's brightness with it. */
function ignoreRejection(): void {}

/** Sets the window's brightness on Android, and the system's on iOS, which has no restore call. */
export function createNativeBrightnessControl(
  platform: PhonePlatform,
): LevelControl {
  let originalLevel: Promise<number> | undefined;

  return {
    getLevel: () => Brightness.getBrightnessAsync(),
    setLevel(level) {
      if (platform === 'ios') {
        originalLevel ??= Brightness.getBrightnessAsync();
      }
      Promise.resolve(originalLevel)
        .then(() =>
          Brightness.setBrightnessAsync(Math.max(level, MIN_BRIGHTNESS)),
        )
        .catch(ignoreRejection);
    },
    releaseControl() {
      const restoration =
        platform === 'ios'
          ? originalLevel?.then(Brightness.setBrightnessAsync)
          : Brightness.restoreSystemBrightnessAsync();
      restoration?.catch(ignoreRejection);
      originalLevel = undefined;
    },
  };
}
