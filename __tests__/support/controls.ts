import { act, fireEvent, screen } from '@testing-library/react-native';

export async function openTab(name) {
  const tab = screen.getAllByLabelText(new RegExp(`^${name}(, |$)`)).at(-1);
  await act(async () => fireEvent.press(tab));
}

/** Waits for a button named name, and presses the topmost one. */
export async function pressButton(name) {
  const buttons = await screen.findAllByRole('button', { name });
  await act(async () => fireEvent.press(buttons.at(-1)));
}

export function queryButton(name) {
  return screen.queryByRole('button', { name });
}

export async function toggleSwitch(name) {
  const control = await screen.findByRole('switch', { name });
  await act(async () => fireEvent.press(control));
}

export function selectOption(name) {
  return act(async () => fireEvent.press(screen.getByRole('radio', { name })));
}
