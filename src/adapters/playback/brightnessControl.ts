import * as Brightness from 'expo-brightness';

import type { AppLifecycle, PhonePlatform } from '@/types/adapters/device';
import type { LevelControl } from '@/types/adapters/playback';

/** Some Android phones switch the backlight off at 0. */
const MIN_BRIGHTNESS = 0.01;

/** Android rejects once the activity is gone, and the window's brightness with it. */
function ignoreRejection(): void {}

/**
 * Sets the window's brightness on Android, and the system's on iOS, which has no restore call.
 * The level applies only while the app is active, so that other apps keep theirs.
 */
export function createNativeBrightnessControl(
  platform: PhonePlatform,
  appLifecycle: AppLifecycle,
): LevelControl {
  let requestedLevel: number | undefined;
  let originalLevel: Promise<number> | undefined;

  function applyLevel(level: number): void {
    if (platform === 'ios') {
      originalLevel ??= Brightness.getBrightnessAsync();
    }
    Promise.resolve(originalLevel)
      .then(() => Brightness.setBrightnessAsync(level))
      .catch(ignoreRejection);
  }

  function restoreLevel(): void {
    const restoration =
      platform === 'ios'
        ? originalLevel?.then(Brightness.setBrightnessAsync)
        : Brightness.restoreSystemBrightnessAsync();
    restoration?.catch(ignoreRejection);
    originalLevel = undefined;
  }

  appLifecycle.subscribe(state => {
    if (requestedLevel === undefined) {
      return;
    }
    if (state === 'active') {
      applyLevel(requestedLevel);
    } else {
      restoreLevel();
    }
  });

  return {
    getLevel: () => Brightness.getBrightnessAsync(),
    setLevel(level) {
      requestedLevel = Math.max(level, MIN_BRIGHTNESS);
      applyLevel(requestedLevel);
    },
    releaseControl() {
      requestedLevel = undefined;
      restoreLevel();
    },
  };
}
