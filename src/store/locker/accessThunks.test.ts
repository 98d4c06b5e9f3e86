import { TEST_PIN, TEST_RECOVERY, WRONG_PIN } from '@dev/testing/seedPin';
import {
  startLockerStore,
  startStoreWithPin,
} from '@dev/testing/startLockerStore';

import {
  authorizePinReset,
  authorizeWithPin,
  unlockLocker,
} from './accessThunks';
import {
  selectHasAccess,
  selectIsLockerOpen,
  selectLockerSummary,
} from './selectors';
import { authorizationRevoked } from './slice';

const getFailedAttempts = store =>
  selectLockerSummary(store.getState()).failedAttempts;

beforeEach(() => jest.useFakeTimers());
afterEach(() => jest.useRealTimers());

test.each([
  [TEST_PIN, true],
  [WRONG_PIN, false],
])('after the PIN %s, isOpen is %s', async (pin, expectedIsOpen) => {
  const { store } = await startStoreWithPin();

  await store.dispatch(unlockLocker(pin));

  expect(selectIsLockerOpen(store.getState())).toBe(expectedIsOpen);
});

test('a correct fifth attempt clears the counter and starts no lockout', async () => {
  const { store } = await startStoreWithPin({ failedAttempts: 4 });

  await store.dispatch(unlockLocker(TEST_PIN));

  expect(selectLockerSummary(store.getState())).toEqual({
    pinLength: 4,
    failedAttempts: 0,
  });
});

test('every PIN prompt and the recovery answer share one counter', async () => {
  const { store } = await startStoreWithPin({ recovery: TEST_RECOVERY });

  await store.dispatch(unlockLocker(WRONG_PIN));
  await store.dispatch(authorizeWithPin('removePin', WRONG_PIN));
  await store.dispatch(authorizePinReset('wrong answer'));

  expect(getFailedAttempts(store)).toBe(3);
});

test.each([
  ['the PIN at Unlock', unlockLocker(TEST_PIN)],
  ['the PIN in Settings', authorizeWithPin('changePin', TEST_PIN)],
  ['the recovery answer', authorizePinReset(TEST_RECOVERY.answer)],
])('%s grants nothing during a lockout', async (_name, attempt) => {
  const { store } = await startStoreWithPin({
    recovery: TEST_RECOVERY,
    failedAttempts: 4,
  });
  await store.dispatch(unlockLocker(WRONG_PIN));

  expect(await store.dispatch(attempt)).toBe('locked_out');
  expect(selectHasAccess(store.getState())).toBe(false);
});

test('concurrent attempts stop at the lockout', async () => {
  const { store } = await startStoreWithPin({ failedAttempts: 3 });

  const results = await Promise.all(
    ['1111', '2222', TEST_PIN].map(pin => store.dispatch(unlockLocker(pin))),
  );

  expect(results).toEqual(['wrong', 'wrong', 'locked_out']);
});

test('an attempt still counts when the app is killed during its verification', async () => {
  const { store, adapters } = await startStoreWithPin();
  adapters.cryptoProvider.derivePbkdf2Sha256 = () => new Promise(() => {});
  void store.dispatch(unlockLocker(WRONG_PIN));
  await jest.advanceTimersByTimeAsync(0);

  const restarted = await startLockerStore(adapters);

  expect(getFailedAttempts(restarted.store)).toBe(1);
});

test('a PIN is not verified when its attempt cannot be stored', async () => {
  const { store, adapters } = await startStoreWithPin();
  const deriveKey = jest.spyOn(adapters.cryptoProvider, 'derivePbkdf2Sha256');
  adapters.secureStore.isWritable = false;

  await expect(store.dispatch(unlockLocker(TEST_PIN))).rejects.toThrow(
    'cannot write',
  );
  expect(deriveKey).not.toHaveBeenCalled();
});

test('the Locker stays closed when the app enters the background during verification', async () => {
  const { store, adapters } = await startStoreWithPin();

  const attempt = store.dispatch(unlockLocker(TEST_PIN));
  adapters.appLifecycle.setState('background');
  adapters.appLifecycle.setState('active');
  await attempt;

  expect(selectIsLockerOpen(store.getState())).toBe(false);
});

test('nothing is authorized when the screen closes during verification', async () => {
  const { store } = await startStoreWithPin();

  const attempt = store.dispatch(authorizeWithPin('removePin', TEST_PIN));
  store.dispatch(authorizationRevoked());
  await attempt;

  expect(selectHasAccess(store.getState())).toBe(false);
});
