import { buildDownloadTask } from '@dev/testing/buildDownloadTask';
import { seedPin } from '@dev/testing/seedPin';
import { act, fireEvent, screen } from '@testing-library/react-native';

import { taskAdded } from '@/store/downloads/slice';
import { endSession, startSession } from '@/store/playback/sessionThunks';

import { openTab, pressButton } from '../support/controls';
import {
  advanceTime,
  setLifecycleState,
  setNetworkState,
} from '../support/device';
import { OFFLINE } from '../support/downloads';
import { seedFiles } from '../support/library';
import { enterPin } from '../support/locker';
import { createTestAdapters, renderApp } from '../support/renderApp';
import { toggleSetting } from '../support/settings';

/** Renders the app with files and a task, because an empty tab has no ad slot. */
async function renderFilledApp(adapters = createTestAdapters()) {
  const app = await renderApp(adapters);
  await seedFiles(app, [
    { name: 'Sailing' },
    { name: 'Radio', id: 'radio', kind: 'audio' },
    { name: 'Diary', locked: true },
  ]);
  await act(async () =>
    app.store.dispatch(taskAdded(buildDownloadTask({ state: 'paused' }))),
  );
  return { ...adapters, store: app.store };
}

function queryBanner() {
  return screen.queryByLabelText(/^Ad: /, { includeHiddenElements: true });
}

async function pressBannerWithLink(openLink) {
  const { adProvider } = await renderFilledApp();
  const banner = await adProvider.showBanner('library');
  adProvider.showBanner = async () => ({ ...banner, openLink });
  await openTab('Library');
  await act(async () => fireEvent.press(queryBanner()));
}

describe('a banner', () => {
  test.each([
    ['Library', 'library'],
    ['Downloads', 'downloads'],
  ])('labelled "Ad" is requested once for %s', async (tabName, placement) => {
    const { adProvider } = await renderFilledApp();

    await openTab(tabName);

    expect(queryBanner()).toHaveTextContent('Ad');
    expect(adProvider.requestedPlacements).toEqual([placement]);
  });

  test('also shows with the ad blocker off', async () => {
    await renderFilledApp();
    await toggleSetting('Ad blocker');

    await openTab('Library');

    expect(queryBanner()).toBeOnTheScreen();
  });

  test('opens its link when pressed', async () => {
    const openLink = jest.fn().mockResolvedValue(undefined);

    await pressBannerWithLink(openLink);

    expect(openLink).toHaveBeenCalledTimes(1);
  });

  test('returns when the mini player is closed', async () => {
    const { store } = await renderFilledApp();
    act(() => store.dispatch(startSession('radio')));
    await openTab('Library');

    await pressButton('Close player');

    expect(queryBanner()).toBeOnTheScreen();
  });
});

describe('the slot collapses and the files stay', () => {
  /** Shows a banner in the Library, leaves the tab, and sets the mode of the next response. */
  async function prepareSecondVisit(responseMode) {
    const { adProvider } = await renderFilledApp();
    await openTab('Library');
    expect(queryBanner()).toBeOnTheScreen();
    await openTab('Browser');
    adProvider.setResponseMode(responseMode);
  }

  function expectCollapsedSlot() {
    expect(queryBanner()).toBeNull();
    expect(screen.getByText('Sailing')).toBeOnTheScreen();
  }

  test.each(['refuse', 'fail'])('when the provider %ss', async responseMode => {
    await prepareSecondVisit(responseMode);

    await openTab('Library');

    expectCollapsedSlot();
  });

  test('after 3 s without an answer', async () => {
    await prepareSecondVisit('hang');
    await openTab('Library');
    expect(queryBanner()).toBeOnTheScreen();

    await advanceTime(3000);

    expectCollapsedSlot();
  });

  test('when the image cannot be decoded', async () => {
    await renderFilledApp();
    await openTab('Library');

    fireEvent(screen.getByTestId('ad-image'), 'error', {
      nativeEvent: { error: 'unknown format' },
    });

    expectCollapsedSlot();
  });

  test('when the link cannot be opened', async () => {
    await pressBannerWithLink(() => Promise.reject(new Error('no browser')));

    expectCollapsedSlot();
  });
});

describe('no ad is requested', () => {
  test('in the Browser or Settings', async () => {
    const { adProvider } = await renderFilledApp();

    await openTab('Settings');

    expect(adProvider.requestedPlacements).toEqual([]);
  });

  test('in the Locker', async () => {
    const adapters = createTestAdapters();
    await seedPin(adapters);
    const { adProvider } = await renderFilledApp(adapters);

    await openTab('Locker');
    await enterPin();
    await screen.findByText('Diary');

    expect(adProvider.requestedPlacements).toEqual([]);
  });

  test('while the mini player shows', async () => {
    const { adProvider, store } = await renderFilledApp();
    act(() => store.dispatch(startSession('radio')));

    await openTab('Library');
    await openTab('Downloads');

    expect(adProvider.requestedPlacements).toEqual([]);
  });

  test.each([
    ['Video Player', 'Sailing'],
    ['Audio Player', 'Radio'],
  ])('or kept mounted behind the %s', async (_playerName, fileName) => {
    const { adProvider } = await renderFilledApp();
    await openTab('Library');

    await pressButton(fileName);

    expect(queryBanner()).toBeNull();
    expect(adProvider.requestedPlacements).toEqual(['library']);
  });

  test('offline', async () => {
    const { adProvider, networkMonitor } = await renderFilledApp();
    await setNetworkState({ networkMonitor }, OFFLINE);

    await openTab('Library');

    expect(adProvider.requestedPlacements).toEqual([]);
  });

  test('in the background', async () => {
    const { adProvider, appLifecycle, store } = await renderFilledApp();
    act(() => store.dispatch(startSession('radio')));
    await openTab('Library');
    await setLifecycleState({ appLifecycle }, 'background');

    await act(async () => store.dispatch(endSession()));

    expect(adProvider.requestedPlacements).toEqual([]);
  });
});
