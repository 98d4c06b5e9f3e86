import { createMemoryAdapters } from '@dev/adapters/memory';
import { createMemoryBrowserViews } from '@dev/adapters/memory/browserViews';
import { createMemoryPlaybackViews } from '@dev/adapters/memory/playbackViews';
import {
  act,
  cleanup,
  fireEvent,
  render,
  screen,
} from '@testing-library/react-native';

import { createApp } from '@/index';

let currentRuntime;

/** Creates every in-memory adapter, the two native views included. */
export function createTestAdapters(options = undefined) {
  return {
    ...createMemoryAdapters(options),
    ...createMemoryBrowserViews(),
    ...createMemoryPlaybackViews(),
  };
}

/** Renders the whole app. Calling it again with the same adapters models a restart. */
export async function renderApp(adapters = createTestAdapters()) {
  await closeApp();
  const { App, getRuntime } = createApp(adapters);
  currentRuntime = await getRuntime();
  await currentRuntime.startupCompletion;
  render(<App />);
  await screen.findByLabelText('Settings');
  return { adapters, store: currentRuntime.store };
}

export async function openTab(name) {
  const tab = screen.getAllByLabelText(new RegExp(`^${name}(, |$)`)).at(-1);
  await act(async () => fireEvent.press(tab));
}

/** Waits for a button named name, and presses the topmost one. */
export async function pressButton(name) {
  const buttons = await screen.findAllByRole('button', { name });
  await act(async () => fireEvent.press(buttons.at(-1)));
}

export async function setLifecycleState({ appLifecycle }, state) {
  await act(async () => appLifecycle.setState(state));
}

async function closeApp() {
  cleanup();
  await currentRuntime?.stopRuntime();
  currentRuntime = undefined;
}

afterEach(closeApp);
