import { act, fireEvent, screen } from '@testing-library/react-native';

import { openTab, pressButton } from './renderApp';

/** Presses the digits of pin on the topmost keypad. */
export async function enterPin(pin = '1234') {
  for (const digit of pin) {
    const keys = await screen.findAllByLabelText(digit);
    await act(async () => fireEvent.press(keys.at(-1)));
  }
}

/** Enters a new PIN and its confirmation. */
export async function enterNewPin(pin = '1234') {
  await enterPin(pin);
  await pressButton('Continue');
  await enterPin(pin);
  await pressButton('Continue');
}

/** Completes the PIN Setup that is on screen, without a recovery question. */
export async function completePinSetup(pin = '1234') {
  await enterNewPin(pin);
  await pressButton('Skip');
  await pressButton('Skip anyway');
}

/** Sets the first PIN from the Locker tab, which leaves the Locker open. */
export async function setUpPin(pin = '1234') {
  await openTab('Locker');
  await pressButton('Set up PIN');
  await completePinSetup(pin);
}
