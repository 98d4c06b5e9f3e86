import { createMemoryAdapters } from '@dev/adapters/memory';

import { selectTaskById } from '@/store/downloads/selectors';
import { settingsChanged } from '@/store/settings/slice';
import { startRuntime } from '@/store/startRuntime';

const stopFunctions = [];

beforeEach(() => jest.useFakeTimers());
afterEach(async () => {
  await Promise.all(stopFunctions.splice(0).map(stopRuntime => stopRuntime()));
  jest.useRealTimers();
});

/** Lets everything happen that is due within durationMs. */
export function advanceTime(durationMs = 10) {
  return jest.advanceTimersByTimeAsync(durationMs);
}

/** Starts the store and its controllers on in-memory adapters. Each transfer stops halfway until released. */
export async function startQueue({
  platform = 'android',
  adapters = createMemoryAdapters({ platform }),
  ...settings
} = {}) {
  adapters.remoteFiles.holdTransfers();
  const { store, startupCompletion, stopRuntime } =
    await startRuntime(adapters);
  stopFunctions.push(stopRuntime);
  await startupCompletion;
  store.dispatch(settingsChanged(settings));
  await advanceTime();

  return {
    adapters,
    store,
    stopRuntime,
    getTask: id => selectTaskById(store.getState(), id),
    /** Lets earlier work settle, dispatches action and lets its effects settle. */
    async dispatchAction(action) {
      await advanceTime();
      store.dispatch(action);
      await advanceTime();
    },
    async setNetwork(networkState) {
      await advanceTime();
      adapters.networkMonitor.setState(networkState);
      await advanceTime();
    },
    async releaseTransfers(url = undefined) {
      adapters.remoteFiles.releaseTransfers(url);
      await advanceTime();
    },
  };
}
