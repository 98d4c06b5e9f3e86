import * as ScreenCapture from 'expo-screen-capture';

import type { PhonePlatform } from '@/types/adapters/device';
import type { ScreenProtection } from '@/types/adapters/locker';

const MAX_BLUR_INTENSITY = 1;

function setAppSwitcherBlurred(isBlurred: boolean): Promise<void> {
  return isBlurred
    ? ScreenCapture.enableAppSwitcherProtectionAsync(MAX_BLUR_INTENSITY)
    : ScreenCapture.disableAppSwitcherProtectionAsync();
}

export function createNativeScreenProtection(
  platform: PhonePlatform,
): ScreenProtection {
  const activeKeys: string[] = [];

  /** The library ignores a key that is active, but a recreated Android activity needs FLAG_SECURE again. */
  function preventCapture(): Promise<void> {
    const key = `protection-${activeKeys.length}`;
    activeKeys.push(key);
    return ScreenCapture.preventScreenCaptureAsync(key);
  }

  async function allowCapture(): Promise<void> {
    const keys = activeKeys.splice(0);
    await Promise.all(
      keys.map(key => ScreenCapture.allowScreenCaptureAsync(key)),
    );
  }

  return {
    async setEnabled(isEnabled) {
      // On Android, FLAG_SECURE also blanks the app switcher, and the blur functions reject.
      await Promise.all([
        isEnabled ? preventCapture() : allowCapture(),
        platform === 'ios' && setAppSwitcherBlurred(isEnabled),
      ]);
    },
  };
}
