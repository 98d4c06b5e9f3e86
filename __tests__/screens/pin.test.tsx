import { TEST_RECOVERY } from '@dev/testing/seedPin';
import { fireEvent, screen } from '@testing-library/react-native';

import { downloadVariant, openVideoPage } from '../support/browser';
import { openTab, pressButton } from '../support/controls';
import { setLifecycleState } from '../support/device';
import { getListedNames, seedFiles } from '../support/library';
import {
  enterNewPin,
  enterPin,
  openLocker,
  renderAppWithPin,
} from '../support/locker';
import { renderApp } from '../support/renderApp';

const NEW_PIN = '098765';
const OPEN_LOCKER_TEXT = 'Your Locker is empty';

async function saveRecovery({ question, answer }) {
  fireEvent.changeText(screen.getByLabelText('Question'), question);
  fireEvent.changeText(screen.getByLabelText('Answer'), answer);
  await pressButton('Save');
}

async function openRecovery() {
  await openTab('Locker');
  await pressButton('Forgot PIN?');
}

async function submitAnswer(answer) {
  fireEvent.changeText(screen.getByLabelText('Answer'), answer);
  await pressButton('Continue');
}

async function authorizeInSettings(rowName) {
  await openTab('Settings');
  await pressButton(rowName);
  await enterPin();
}

describe('PIN Setup', () => {
  let adapters;

  beforeEach(async () => {
    ({ adapters } = await renderApp());
    await openTab('Locker');
    await pressButton('Set up PIN');
  });

  test('does not continue with 3 digits', async () => {
    await enterPin('123');

    expect(screen.getByLabelText('Continue')).toBeDisabled();
  });

  test('starts again when the confirmation differs', async () => {
    await enterPin('1234');
    await pressButton('Continue');
    await enterPin('1235');
    await pressButton('Continue');

    expect(
      screen.getByText('The PINs did not match. Start again.'),
    ).toBeOnTheScreen();
  });

  test('warns before skipping the recovery question', async () => {
    await enterNewPin();

    await pressButton('Skip');

    expect(
      screen.getByText(/a forgotten PIN cannot be reset/),
    ).toBeOnTheScreen();
  });

  test('opens the Locker after the last step', async () => {
    await enterNewPin(NEW_PIN);

    await saveRecovery(TEST_RECOVERY);

    expect(screen.getByText(OPEN_LOCKER_TEXT)).toBeOnTheScreen();
  });

  test('reports a failed save and keeps the form', async () => {
    await enterNewPin();
    adapters.secureStore.isWritable = false;

    await saveRecovery(TEST_RECOVERY);

    expect(screen.getByText(/could not be saved/)).toBeOnTheScreen();
    expect(screen.getByLabelText('Answer')).toHaveDisplayValue(
      TEST_RECOVERY.answer,
    );
  });

  test('starts again after the app was in the background', async () => {
    await enterNewPin();

    await setLifecycleState(adapters, 'background');
    await setLifecycleState(adapters, 'active');

    expect(screen.getByText('Step 1 of 3')).toBeOnTheScreen();
  });
});

describe('Settings', () => {
  test('Change PIN sets the PIN that opens the Locker', async () => {
    await renderAppWithPin();
    await authorizeInSettings('Change PIN');

    await enterNewPin(NEW_PIN);
    await openLocker(NEW_PIN);

    expect(screen.getByText(OPEN_LOCKER_TEXT)).toBeOnTheScreen();
  });

  test('Change PIN asks again after the app was in the background', async () => {
    const { adapters } = await renderAppWithPin();
    await authorizeInSettings('Change PIN');

    await setLifecycleState(adapters, 'background');
    await setLifecycleState(adapters, 'active');

    expect(screen.getByText('Enter your current PIN')).toBeOnTheScreen();
  });

  test('Change PIN asks again when it is reopened', async () => {
    await renderAppWithPin();
    await authorizeInSettings('Change PIN');

    await pressButton('Back');
    await pressButton('Change PIN');

    expect(screen.getByText('Enter your current PIN')).toBeOnTheScreen();
  });

  test('Recovery question sets the question that Forgot PIN asks', async () => {
    await renderAppWithPin();
    await authorizeInSettings(/^Recovery question/);

    await saveRecovery(TEST_RECOVERY);
    await openRecovery();

    expect(screen.getByText(TEST_RECOVERY.question)).toBeOnTheScreen();
  });

  test('Remove PIN returns the locked files to the Library after a warning', async () => {
    const app = await renderAppWithPin();
    await seedFiles(app, [{ name: 'Cabin', locked: true }]);
    await authorizeInSettings('Remove PIN');
    expect(screen.getByText(/^1 file will move/)).toBeOnTheScreen();

    await pressButton('Remove PIN');
    await screen.findByText('PIN removed');
    await openTab('Library');

    expect(getListedNames()).toEqual(['Cabin']);
  });

  test('Remove PIN is refused during a private download', async () => {
    const { adapters } = await renderAppWithPin();
    await openVideoPage(adapters);
    adapters.remoteFiles.holdTransfers();
    await downloadVariant('360p', { isPrivate: true });

    await authorizeInSettings('Remove PIN');

    expect(
      screen.getByText(/^A private download is unfinished/),
    ).toBeOnTheScreen();
  });
});

describe('Forgot PIN', () => {
  test('the answer in any case and spacing allows a new PIN', async () => {
    await renderAppWithPin({ recovery: TEST_RECOVERY });
    await openRecovery();

    await submitAnswer(' blue   HERON ');
    await enterNewPin(NEW_PIN);

    expect(screen.getByText(OPEN_LOCKER_TEXT)).toBeOnTheScreen();
  });

  test('a wrong answer shows the remaining attempts', async () => {
    await renderAppWithPin({ recovery: TEST_RECOVERY, failedAttempts: 3 });
    await openRecovery();

    await submitAnswer('Robin');

    expect(screen.getByText('Wrong answer. 1 attempt left.')).toBeOnTheScreen();
  });

  test('without a question, it says that the PIN cannot be reset', async () => {
    await renderAppWithPin();

    await openRecovery();

    expect(screen.getByText('This PIN cannot be reset')).toBeOnTheScreen();
  });
});
