import { startLockerStore } from '@dev/testing/startLockerStore';

import { lockerClosed, lockerOpened } from './slice';

let store;
let adapters;

async function isProtectedAfter(delayMs) {
  await jest.advanceTimersByTimeAsync(delayMs);
  return adapters.screenProtection.isEnabled;
}

beforeEach(async () => {
  jest.useFakeTimers();
  ({ store, adapters } = await startLockerStore());
  store.dispatch(lockerOpened());
});

afterEach(() => jest.useRealTimers());

test('protects the screen while the Locker is open', async () => {
  expect(await isProtectedAfter(30_000)).toBe(true);
});

test('releases the screen only after the closing transition', async () => {
  store.dispatch(lockerClosed());

  expect(await isProtectedAfter(999)).toBe(true);
  expect(await isProtectedAfter(1)).toBe(false);
});

test('keeps the protection when the Locker reopens before the release', async () => {
  store.dispatch(lockerClosed());
  store.dispatch(lockerOpened());

  expect(await isProtectedAfter(30_000)).toBe(true);
});

test('protects the app switcher until the app is in the foreground again', async () => {
  adapters.appLifecycle.setState('background');
  expect(await isProtectedAfter(600_000)).toBe(true);

  adapters.appLifecycle.setState('active');
  expect(await isProtectedAfter(1000)).toBe(false);
});
