import { seedMediaFiles } from '@dev/testing/seedMediaFiles';
import { TEST_PIN, TEST_RECOVERY } from '@dev/testing/seedPin';
import {
  startLockerStore,
  startStoreWithPin,
} from '@dev/testing/startLockerStore';

import { selectVisibleMediaFiles } from '../library/selectors';
import {
  authorizePinReset,
  authorizeWithPin,
  unlockLocker,
} from './accessThunks';
import { changePin, changeRecovery, createPin } from './pinThunks';
import { removePin } from './removePin';
import { selectIsLockerOpen } from './selectors';
import { operationAuthorized } from './slice';

const NEW_PIN = '987654';
const NEW_RECOVERY = { question: 'Which bird?', answer: 'Wren' };

function completeSetup(store, options) {
  store.dispatch(operationAuthorized('createPin'));
  return store.dispatch(createPin({ pin: NEW_PIN, ...options }));
}

beforeEach(() => jest.useFakeTimers());
afterEach(() => jest.useRealTimers());

describe('createPin', () => {
  test('stores a PIN that is correct after a restart', async () => {
    const { store, adapters } = await startLockerStore();
    await completeSetup(store);

    const restarted = await startLockerStore(adapters);

    expect(await restarted.store.dispatch(unlockLocker(NEW_PIN))).toBe(
      'correct',
    );
  });

  test('stores neither the PIN nor the answer as text', async () => {
    const { store, adapters } = await startLockerStore();

    await completeSetup(store, { recovery: NEW_RECOVERY });

    expect(adapters.secureStore.values.get('lockerConfig')).not.toMatch(
      /\b987654\b|wren/i,
    );
  });

  test('never overwrites an existing PIN', async () => {
    const { store } = await startStoreWithPin();

    await expect(completeSetup(store, { opensLocker: true })).rejects.toThrow(
      'already holds a PIN',
    );
    expect(selectIsLockerOpen(store.getState())).toBe(false);
  });

  test('rejects while the secure store is unreadable', async () => {
    const { store, adapters } = await startStoreWithPin();
    adapters.secureStore.isReadable = false;

    await expect(completeSetup(store)).rejects.toThrow('cannot read');
  });

  test('keeps files that were locked while the secure store was empty', async () => {
    const { store, adapters } = await startLockerStore();
    const lockedFiles = seedMediaFiles(store, adapters.fileSystem, [
      { locked: true },
    ]);

    await completeSetup(store, { opensLocker: true });

    expect(selectVisibleMediaFiles(store.getState())).toEqual(lockedFiles);
  });

  test('leaves the Locker closed when the app enters the background during the write', async () => {
    const { store, adapters } = await startLockerStore();
    adapters.secureStore.writeValue = async () =>
      adapters.appLifecycle.setState('background');

    await completeSetup(store, { opensLocker: true });

    expect(selectIsLockerOpen(store.getState())).toBe(false);
  });
});

test.each([
  ['changePin', changePin({ pin: NEW_PIN })],
  ['changeRecovery', changeRecovery(NEW_RECOVERY)],
  ['removePin', removePin()],
])(
  '%s needs its own authorization, even while the Locker is open',
  async (_name, operation) => {
    const { store } = await startStoreWithPin();
    await store.dispatch(unlockLocker(TEST_PIN));

    await expect(store.dispatch(operation)).rejects.toThrow('not authorized');
  },
);

test.each([
  ['the new PIN', 'correct', unlockLocker(NEW_PIN)],
  ['the old PIN', 'wrong', unlockLocker(TEST_PIN)],
  ['the recovery answer', 'correct', authorizePinReset(TEST_RECOVERY.answer)],
])('after changePin, %s is %s', async (_name, expectedResult, attempt) => {
  const { store } = await startStoreWithPin({ recovery: TEST_RECOVERY });
  await store.dispatch(authorizeWithPin('changePin', TEST_PIN));

  await store.dispatch(changePin({ pin: NEW_PIN }));

  expect(await store.dispatch(attempt)).toBe(expectedResult);
});

test.each([
  ['the new answer', 'correct', NEW_RECOVERY],
  ['the old answer', 'wrong', TEST_RECOVERY],
])(
  'after changeRecovery, %s is %s',
  async (_name, expectedResult, { answer }) => {
    const { store } = await startStoreWithPin({ recovery: TEST_RECOVERY });
    await store.dispatch(authorizeWithPin('changeRecovery', TEST_PIN));

    await store.dispatch(changeRecovery(NEW_RECOVERY));

    expect(await store.dispatch(authorizePinReset(answer))).toBe(
      expectedResult,
    );
  },
);

test('the recovery answer does not authorize removing the PIN', async () => {
  const { store } = await startStoreWithPin({ recovery: TEST_RECOVERY });
  await store.dispatch(authorizePinReset(TEST_RECOVERY.answer));

  await expect(store.dispatch(removePin())).rejects.toThrow('not authorized');
});
