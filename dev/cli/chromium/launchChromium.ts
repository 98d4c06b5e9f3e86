import { type Browser, chromium } from '@playwright/test';

import { findChromium } from '../../executables';

/** Nobody taps Play here, so pages may start their own media. */
const AUTOPLAY_ARGUMENT = '--autoplay-policy=no-user-gesture-required';

/** Playwright's default arguments turn off background networking and component updates. */
export function launchChromium(): Promise<Browser> {
  return chromium.launch({
    executablePath: findChromium(),
    args: [AUTOPLAY_ARGUMENT],
  });
}
