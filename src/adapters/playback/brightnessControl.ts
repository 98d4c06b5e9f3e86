import * as Brightness from 'expo-brightness';

import type { AppLifecycle, PhonePlatform } from '@/types/adapters/device';
import type { LevelControl } from '@/types/adapters/playback';
import { ignoreRejection } from '@/utils/ignoreRejection';

/** Some Android phones switch the backlight off at 0. */
const MIN_BRIGHTNESS = 0.01;

/**
 * Sets the window's brightness on Android, and the system's on iOS, which has no restore call.
 * The level applies only while the app is active, so that other apps keep theirs.
 * Android rejects once the activity is destroyed, which also resets the window's brightness.
 */
export function createNativeBrightnessControl(
  platform: PhonePlatform,
  appLifecycle: AppLifecycle,
): LevelControl {
  let requestedLevel: number | undefined;
  let originalLevel: Promise<number> | undefined;

  async function applyLevel(level: number): Promise<void> {
    if (platform === 'ios') {
      originalLevel ??= Brightness.getBrightnessAsync();
      await originalLevel;
    }
    await Brightness.setBrightnessAsync(level);
  }

  async function restoreLevel(): Promise<void> {
    const pendingLevel = originalLevel;
    originalLevel = undefined;
    if (platform === 'android') {
      await Brightness.restoreSystemBrightnessAsync();
    } else if (pendingLevel) {
      await Brightness.setBrightnessAsync(await pendingLevel);
    }
  }

  appLifecycle.subscribe(state => {
    if (requestedLevel === undefined) {
      return;
    }
    if (state === 'active') {
      ignoreRejection(applyLevel(requestedLevel));
    } else {
      ignoreRejection(restoreLevel());
    }
  });

  return {
    getLevel: () => Brightness.getBrightnessAsync(),
    setLevel(level) {
      requestedLevel = Math.max(level, MIN_BRIGHTNESS);
      ignoreRejection(applyLevel(requestedLevel));
    },
    releaseControl() {
      requestedLevel = undefined;
      ignoreRejection(restoreLevel());
    },
  };
}
