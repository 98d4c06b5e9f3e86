import { createMemoryAdapters } from '@dev/adapters/memory';

import { selectIsStateWriteFailing } from './device/selectors';
import { lifecycleChanged } from './device/slice';
import { selectIsLockerOpen } from './locker/selectors';
import { lockerOpened } from './locker/slice';
import { openStore } from './openStore';
import { settingsChanged } from './settings/slice';

async function readStoredState(adapters) {
  const { store } = await openStore(adapters);
  return store.getState();
}

beforeEach(() => jest.useFakeTimers());
afterEach(() => jest.useRealTimers());

test('restores a flushed change after a restart', async () => {
  const adapters = createMemoryAdapters();
  const { store, context } = await openStore(adapters);

  store.dispatch(settingsChanged({ maxParallel: 5 }));
  await context.flushState();

  expect((await readStoredState(adapters)).settings.maxParallel).toBe(5);
});

test('does not persist that the Locker is open', async () => {
  const adapters = createMemoryAdapters();
  const { store, context } = await openStore(adapters);

  store.dispatch(lockerOpened());
  await context.flushState();

  expect(selectIsLockerOpen(await readStoredState(adapters))).toBe(false);
});

test('writes a change in the background without waiting for a timer', async () => {
  const adapters = createMemoryAdapters();
  const { store } = await openStore(adapters);
  store.dispatch(lifecycleChanged('background'));

  store.dispatch(settingsChanged({ wifiOnly: true }));

  expect((await readStoredState(adapters)).settings.wifiOnly).toBe(true);
});

test('reports a state write that fails on a full disk', async () => {
  const adapters = createMemoryAdapters();
  const { store, context } = await openStore(adapters);
  adapters.fileSystem.setFreeBytes(0);

  await context.flushState();

  expect(selectIsStateWriteFailing(store.getState())).toBe(true);
});

test('retries a failed state write once space is free', async () => {
  const adapters = createMemoryAdapters();
  const { store, context } = await openStore(adapters);
  adapters.fileSystem.setFreeBytes(0);
  store.dispatch(settingsChanged({ maxParallel: 1 }));
  await context.flushState();

  adapters.fileSystem.setFreeBytes(1_000_000);
  await jest.advanceTimersByTimeAsync(5000);

  expect((await readStoredState(adapters)).settings.maxParallel).toBe(1);
});
