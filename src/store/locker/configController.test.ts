import { createMemoryAdapters } from '@dev/adapters/memory';
import {
  seedPin,
  TEST_PIN,
  TEST_RECOVERY,
  WRONG_PIN,
} from '@dev/testing/seedPin';
import {
  startLockerStore,
  startStoreWithPin,
} from '@dev/testing/startLockerStore';

import { prepareMediaDirectory } from '@/services/library/prepareMediaDirectory';

import { unlockLocker } from './accessThunks';
import {
  selectIsLockerOpen,
  selectLockerStatus,
  selectLockerSummary,
} from './selectors';

const DAY_MS = 86_400_000;

const getStatus = ({ store }) => selectLockerStatus(store.getState());

function getRemainingLockoutMs({ store }) {
  const { lockoutUntil } = selectLockerSummary(store.getState());
  return lockoutUntil && Date.parse(lockoutUntil) - Date.now();
}

beforeEach(() => jest.useFakeTimers());
afterEach(() => jest.useRealTimers());

test('the state holds no hash or salt', async () => {
  const { store } = await startStoreWithPin({ recovery: TEST_RECOVERY });

  expect(JSON.stringify(store.getState())).not.toMatch(/[0-9a-f]{32}/);
});

describe('10 s into a 30 s lockout', () => {
  let app;

  beforeEach(async () => {
    app = await startStoreWithPin({ failedAttempts: 4 });
    await app.store.dispatch(unlockLocker(WRONG_PIN));
    await jest.advanceTimersByTimeAsync(10_000);
  });

  test('the lockout ends after 20 s more', async () => {
    await jest.advanceTimersByTimeAsync(20_000);

    expect(getRemainingLockoutMs(app)).toBeUndefined();
  });

  test('the next wrong attempt doubles the duration', async () => {
    await jest.advanceTimersByTimeAsync(20_000);

    await app.store.dispatch(unlockLocker(WRONG_PIN));

    expect(getRemainingLockoutMs(app)).toBe(60_000);
  });

  test('the lockout ends after 20 s with the screen off and timers stopped', async () => {
    const { appLifecycle, uptimeClock } = app.adapters;
    appLifecycle.setState('background');
    uptimeClock.setUptimeMs((await uptimeClock.getUptimeMs()) + 20_000);

    appLifecycle.setState('active');
    await jest.advanceTimersByTimeAsync(0);

    expect(getRemainingLockoutMs(app)).toBeUndefined();
  });

  test('a restart leaves 20 s', async () => {
    expect(getRemainingLockoutMs(await startLockerStore(app.adapters))).toBe(
      20_000,
    );
  });

  test.each([
    ['forward', DAY_MS],
    ['back', -DAY_MS],
  ])('setting the clock %s leaves 20 s', async (_direction, offsetMs) => {
    jest.setSystemTime(Date.now() + offsetMs);

    await app.store.dispatch(unlockLocker(TEST_PIN));

    expect(getRemainingLockoutMs(app)).toBe(20_000);
  });

  test('after a reboot with the clock set forward, only the new uptime counts', async () => {
    jest.setSystemTime(Date.now() + DAY_MS);
    app.adapters.uptimeClock.setUptimeMs(2000);

    expect(getRemainingLockoutMs(await startLockerStore(app.adapters))).toBe(
      28_000,
    );
  });

  test('a reboot does not bring the lockout back once it has ended', async () => {
    await jest.advanceTimersByTimeAsync(20_000);
    app.adapters.uptimeClock.setUptimeMs(2000);

    expect(
      getRemainingLockoutMs(await startLockerStore(app.adapters)),
    ).toBeUndefined();
  });
});

describe('with an unreadable secure store', () => {
  let app;

  beforeEach(async () => {
    const adapters = createMemoryAdapters();
    await seedPin(adapters);
    adapters.secureStore.isReadable = false;
    app = await startLockerStore(adapters);
  });

  test('the status is "unreadable", not "no_pin"', () => {
    expect(getStatus(app)).toBe('unreadable');
  });

  test('the correct PIN does not open the Locker', async () => {
    await expect(app.store.dispatch(unlockLocker(TEST_PIN))).rejects.toThrow(
      'cannot read',
    );
    expect(selectIsLockerOpen(app.store.getState())).toBe(false);
  });

  test('a return to the foreground reads it again', async () => {
    app.adapters.appLifecycle.setState('background');
    app.adapters.secureStore.isReadable = true;

    app.adapters.appLifecycle.setState('active');
    await jest.advanceTimersByTimeAsync(0);

    expect(getStatus(app)).toBe('has_pin');
  });
});

test.each([
  ['truncated', text => text.slice(0, 40)],
  ['of an unknown version', text => text.replace('"version":1', '"version":2')],
  ['missing its hash', text => text.replace('pinHash', 'unknownField')],
])('a record that is %s counts as unreadable', async (_name, corruptRecord) => {
  const adapters = createMemoryAdapters();
  await seedPin(adapters);
  const { values } = adapters.secureStore;
  values.set('lockerConfig', corruptRecord(values.get('lockerConfig')));

  expect(getStatus(await startLockerStore(adapters))).toBe('unreadable');
});

describe('when the keychain holds a PIN and the install marker is absent', () => {
  let adapters;

  beforeEach(async () => {
    const previousInstall = createMemoryAdapters();
    await seedPin(previousInstall);
    adapters = {
      ...createMemoryAdapters(),
      secureStore: previousInstall.secureStore,
    };
    prepareMediaDirectory(adapters.fileSystem, true);
  });

  test('the PIN is cleared if no file is locked', async () => {
    expect(getStatus(await startLockerStore(adapters))).toBe('no_pin');
  });

  test('the PIN is kept if a file is locked', async () => {
    adapters.fileSystem.writeFile('.locker/video.mp4', 'media');

    expect(getStatus(await startLockerStore(adapters))).toBe('has_pin');
  });
});
