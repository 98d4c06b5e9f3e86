import { expect } from '@playwright/test';

import { openTab, pressButton } from './preview';

/** Presses the digits of pin, once the keypad has finished with the previous attempt. */
export async function enterPin(page, pin = '1234') {
  await expect(
    page.getByRole('img', { name: /^0 of \d digits/ }),
  ).toBeVisible();
  for (const digit of pin) {
    await pressButton(page, digit);
  }
}

/** Enters a new PIN and its confirmation. */
export async function enterNewPin(page, pin = '1234') {
  await enterPin(page, pin);
  await pressButton(page, 'Continue');
  await enterPin(page, pin);
  await pressButton(page, 'Continue');
}

/** Completes the PIN Setup that is on screen, without a recovery question. */
export async function completePinSetup(page, pin = '1234') {
  await enterNewPin(page, pin);
  await pressButton(page, 'Skip');
  await pressButton(page, 'Skip anyway');
  await expect(page.getByText('Step 3 of 3')).toBeHidden();
}

/** Sets the first PIN from the Locker tab, which leaves the Locker open. */
export async function setUpPin(page, pin = '1234') {
  await openTab(page, 'Locker');
  await pressButton(page, 'Set up PIN');
  await completePinSetup(page, pin);
}
