import { createMemoryAdapters } from '@dev/adapters/memory';
import { createMemoryBrowserViews } from '@dev/adapters/memory/browserViews';
import { createMemoryPlaybackViews } from '@dev/adapters/memory/playbackViews';
import { cleanup, render, screen } from '@testing-library/react-native';

import { createApp } from '@/index';

let currentApp;

// With fake timers, no result and no timeout of a findBy query depends on the machine's speed.
beforeEach(() => jest.useFakeTimers());
afterEach(closeApp);

async function closeApp() {
  cleanup();
  await currentApp?.getRuntime().then(
    runtime => runtime.stopRuntime(),
    // A runtime that failed to start has nothing to stop.
    () => undefined,
  );
  currentApp = undefined;
}

/** Creates every in-memory adapter, the two native views included. */
export function createTestAdapters(options = undefined) {
  const adapters = createMemoryAdapters(options);
  const { derivePbkdf2Sha256 } = adapters.cryptoProvider;
  // 100,000 iterations take 50 ms for each PIN. The tests of hashSecret cover the real count.
  adapters.cryptoProvider.derivePbkdf2Sha256 = parameters =>
    derivePbkdf2Sha256({ ...parameters, iterationCount: 1 });
  return {
    ...adapters,
    ...createMemoryBrowserViews(),
    ...createMemoryPlaybackViews(),
  };
}

/** Renders the whole app without waiting for its startup. */
export function launchApp(adapters) {
  currentApp = createApp(adapters);
  render(<currentApp.App />);
}

/** Renders the whole app after its startup. Calling it again with the same adapters models a restart. */
export async function renderApp(adapters = createTestAdapters()) {
  await closeApp();
  currentApp = createApp(adapters);
  const { store, startupCompletion } = await currentApp.getRuntime();
  await startupCompletion;
  render(<currentApp.App />);
  await screen.findByLabelText('Settings');
  return { adapters, store };
}
