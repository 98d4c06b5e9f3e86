import { seedPin, WRONG_PIN } from '@dev/testing/seedPin';
import { fireEvent, screen } from '@testing-library/react-native';

import { openTab, pressButton } from '../support/controls';
import { advanceTime, setLifecycleState } from '../support/device';
import { seedFiles } from '../support/library';
import { enterPin, openLocker, renderAppWithPin } from '../support/locker';
import { createTestAdapters, renderApp } from '../support/renderApp';

async function playLockedVideo() {
  const app = await renderAppWithPin();
  await seedFiles(app, [{ name: 'Cabin', locked: true }]);
  await openLocker();
  await pressButton('Cabin');
  await screen.findByTestId('video-surface');
  return app.adapters;
}

describe('Locker Unlock', () => {
  async function startLockout() {
    await renderAppWithPin({ failedAttempts: 4 });
    await openLocker(WRONG_PIN);
  }

  test('shows the remaining attempts after a wrong PIN', async () => {
    await renderAppWithPin({ failedAttempts: 1 });

    await openLocker(WRONG_PIN);

    expect(screen.getByText('Wrong PIN. 3 attempts left.')).toBeOnTheScreen();
  });

  test('ignores a deleted digit', async () => {
    await renderAppWithPin();
    await openLocker('129');

    await pressButton('Delete digit');
    await enterPin('34');

    expect(screen.getByText('Your Locker is empty')).toBeOnTheScreen();
  });

  test('counts a lockout down', async () => {
    await startLockout();

    await advanceTime(3000);

    expect(screen.getByText('Try again in 0:27')).toBeOnTheScreen();
  });

  test('accepts the PIN once the lockout has ended', async () => {
    await startLockout();

    await advanceTime(30_001);
    await enterPin();

    expect(screen.getByText('Your Locker is empty')).toBeOnTheScreen();
  });

  test('appears after Try again once the secure store is readable', async () => {
    const adapters = createTestAdapters();
    await seedPin(adapters);
    adapters.secureStore.isReadable = false;
    await renderApp(adapters);
    await openTab('Locker');
    adapters.secureStore.isReadable = true;

    await pressButton('Try again');

    expect(screen.getByText('Enter your PIN')).toBeOnTheScreen();
  });
});

describe('relocking', () => {
  test('the Lock button closes the Locker', async () => {
    await renderAppWithPin();
    await openLocker();

    await pressButton('Lock');

    expect(screen.getByText('Enter your PIN')).toBeOnTheScreen();
  });

  test.each([
    ['closes the Locker', '1234'],
    ['discards a partly typed PIN', '123'],
  ])('a change of tab %s', async (_outcome, digits) => {
    await renderAppWithPin();
    await openLocker(digits);

    await openTab('Browser');
    await openTab('Locker');

    expect(screen.getByLabelText('0 of 4 digits entered')).toBeOnTheScreen();
  });

  test('60 s without a touch close the Locker', async () => {
    await renderAppWithPin();
    await openLocker();
    await screen.findByText('Your Locker is empty');

    await advanceTime(60_000);

    expect(screen.getByText('Enter your PIN')).toBeOnTheScreen();
  });

  test('a touch restarts the idle timeout', async () => {
    await renderAppWithPin();
    await openLocker();
    await advanceTime(50_000);

    fireEvent(
      screen.getByTestId('locker-guard'),
      'startShouldSetResponderCapture',
    );
    await advanceTime(50_000);

    expect(screen.getByText('Your Locker is empty')).toBeOnTheScreen();
  });

  test('entering the background closes the player of a locked video', async () => {
    const adapters = await playLockedVideo();

    await setLifecycleState(adapters, 'background');
    await setLifecycleState(adapters, 'active');

    expect(screen.queryByTestId('video-surface')).toBeNull();
    expect(screen.getByText('Enter your PIN')).toBeOnTheScreen();
  });
});

describe('the player of a locked video', () => {
  test('blocks screenshots', async () => {
    const adapters = await playLockedVideo();

    expect(adapters.screenProtection.isEnabled).toBe(true);
  });

  test('is covered in the app switcher', async () => {
    const adapters = await playLockedVideo();

    await setLifecycleState(adapters, 'inactive');

    expect(screen.getByTestId('privacy-cover')).toBeOnTheScreen();
  });
});
