import * as ScreenCapture from 'expo-screen-capture';

import type { PhonePlatform } from '@/types/adapters/device';
import type { ScreenProtection } from '@/types/adapters/locker';

const MAX_BLUR_INTENSITY = 1;

function setCaptureBlocked(isBlocked: boolean): Promise<void> {
  return isBlocked
    ? ScreenCapture.preventScreenCaptureAsync()
    : ScreenCapture.allowScreenCaptureAsync();
}

function setAppSwitcherBlurred(isBlurred: boolean): Promise<void> {
  return isBlurred
    ? ScreenCapture.enableAppSwitcherProtectionAsync(MAX_BLUR_INTENSITY)
    : ScreenCapture.disableAppSwitcherProtectionAsync();
}

export function createNativeScreenProtection(
  platform: PhonePlatform,
): ScreenProtection {
  return {
    async setEnabled(isEnabled) {
      // On Android, FLAG_SECURE also blanks the app switcher, and the blur functions reject.
      await Promise.all([
        setCaptureBlocked(isEnabled),
        platform === 'ios' && setAppSwitcherBlurred(isEnabled),
      ]);
    },
  };
}
