import { seedPin, TEST_PIN } from '@dev/testing/seedPin';
import { act, fireEvent, screen } from '@testing-library/react-native';

import { openTab, pressButton } from './controls';
import { createTestAdapters, renderApp } from './renderApp';

/** Presses the digits of pin on the topmost keypad. */
export async function enterPin(pin = TEST_PIN) {
  for (const digit of pin) {
    const keys = await screen.findAllByLabelText(digit);
    await act(async () => fireEvent.press(keys.at(-1)));
  }
}

/** Enters a new PIN and its confirmation. */
export async function enterNewPin(pin = TEST_PIN) {
  await enterPin(pin);
  await pressButton('Continue');
  await enterPin(pin);
  await pressButton('Continue');
}

/** Completes the PIN Setup that is on screen, without a recovery question. */
export async function completePinSetup(pin = TEST_PIN) {
  await enterNewPin(pin);
  await pressButton('Skip');
  await pressButton('Skip anyway');
}

/** Sets the first PIN from the Locker tab, which leaves the Locker open. */
export async function setUpPin(pin = TEST_PIN) {
  await openTab('Locker');
  await pressButton('Set up PIN');
  await completePinSetup(pin);
}

/** Renders the app with TEST_PIN already set; seed is passed to seedPin. */
export async function renderAppWithPin(seed = undefined) {
  const adapters = createTestAdapters();
  await seedPin(adapters, seed);
  return renderApp(adapters);
}

/** Opens the Locker tab and enters pin. */
export async function openLocker(pin = TEST_PIN) {
  await openTab('Locker');
  await enterPin(pin);
}
