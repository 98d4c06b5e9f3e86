import { FlashList } from '@shopify/flash-list';
import { act, fireEvent, screen } from '@testing-library/react-native';
import * as SplashScreen from 'expo-splash-screen';
import {
  AccessibilityInfo,
  BackHandler,
  Dimensions,
  Keyboard,
  Platform,
  StyleSheet,
} from 'react-native';
import { Snackbar } from 'react-native-paper';

import { pressButton, queryButton } from '../support/controls';
import { enqueueVideo, OFFLINE } from '../support/downloads';
import { renderLibrary, runFileAction } from '../support/library';
import { renderPlayer } from '../support/players';
import { renderApp } from '../support/renderApp';

jest.mock('expo-splash-screen', () => ({
  preventAutoHideAsync: jest.fn(),
  hide: jest.fn(),
}));

beforeEach(() => jest.clearAllMocks());
afterEach(() => jest.restoreAllMocks());

test('hides the splash screen once the first screen has rendered', async () => {
  await renderApp();

  expect(SplashScreen.hide).toHaveBeenCalledTimes(1);
});

test("limits the width of a dialog's background on iOS", async () => {
  await renderLibrary([{ name: 'Dunes' }]);

  await runFileAction('Dunes', 'Delete');

  expect(screen.getByTestId('modal-surface-outer-layer')).toHaveStyle({
    width: 400,
  });
});

test("a rotation keeps the Library's column count", async () => {
  await renderLibrary([{ name: 'Dunes' }]);
  const { numColumns } = screen.UNSAFE_getByType(FlashList).props;
  const portrait = Dimensions.get('window');
  const landscape = {
    ...portrait,
    width: portrait.height,
    height: portrait.width,
  };

  await act(async () => Dimensions.set({ window: landscape }));

  expect(screen.UNSAFE_getByType(FlashList).props.numColumns).toBe(numColumns);
  await act(async () => Dimensions.set({ window: portrait }));
});

describe('the keyboard', () => {
  test('closes when a confirmation opens', async () => {
    await renderLibrary([{ name: 'Dunes' }]);
    await pressButton('Actions for Dunes');
    const dismissSpy = jest.spyOn(Keyboard, 'dismiss');

    await pressButton('Delete');

    expect(dismissSpy).toHaveBeenCalled();
  });

  test('does not cover a toast', async () => {
    jest.spyOn(Keyboard, 'isVisible').mockReturnValue(true);
    jest.spyOn(Keyboard, 'metrics').mockReturnValue({ height: 300 });
    await renderLibrary([{ name: 'Dunes' }]);

    await runFileAction('Dunes', 'Delete');
    await pressButton('Delete');

    const { wrapperStyle } = screen.UNSAFE_getByType(Snackbar).props;
    expect(StyleSheet.flatten(wrapperStyle).bottom).toBe(300);
  });
});

describe('a screen reader', () => {
  test('announces the error of a text field', async () => {
    await renderLibrary([{ name: 'Dunes' }, { name: 'Forest' }]);
    await runFileAction('Dunes', 'Rename');

    fireEvent.changeText(screen.getByLabelText('Name'), 'Forest');
    await pressButton('Save');

    expect(AccessibilityInfo.announceForAccessibility).toHaveBeenCalledWith(
      'Another file already has this name.',
    );
  });

  test('reads the count of the Downloads badge', async () => {
    const app = await renderApp();

    await act(async () => {
      app.adapters.networkMonitor.setState(OFFLINE);
      enqueueVideo(app);
    });

    expect(screen.getByLabelText('Downloads, 1 active')).toBeOnTheScreen();
  });
});

describe('on Android', () => {
  beforeEach(() => {
    jest.replaceProperty(Platform, 'OS', 'android');
  });

  test('an open sheet hides the screen behind it from TalkBack', async () => {
    await renderLibrary([{ name: 'Dunes' }]);

    await pressButton('Actions for Dunes');

    expect(queryButton('Select')).toBeNull();
  });

  test('closing a sheet shows the screen to TalkBack again', async () => {
    await renderLibrary([{ name: 'Dunes' }]);
    await pressButton('Sort by date');

    await pressButton('Close');

    expect(await screen.findByLabelText('Select')).toBeOnTheScreen();
  });

  test('the back button closes the audio queue before the player', async () => {
    const addListener = jest.spyOn(BackHandler, 'addEventListener');
    await renderPlayer([{ kind: 'audio' }]);
    await pressButton('Show queue');

    const [, handleBackPress] = addListener.mock.lastCall;
    await act(async () => handleBackPress());

    expect(queryButton('Show queue')).toBeOnTheScreen();
  });
});
