import { buildCandidate } from '@dev/testing/buildCandidate';
import { seedMediaFiles } from '@dev/testing/seedMediaFiles';
import { seedPin } from '@dev/testing/seedPin';
import { act, fireEvent, screen } from '@testing-library/react-native';

import { enqueueDownload } from '@/store/downloads/enqueueDownload';
import { endSession, startSession } from '@/store/playback/sessionThunks';

import { enterPin } from './support/locker';
import {
  createTestAdapters,
  openTab,
  pressButton,
  renderApp,
} from './support/renderApp';
import { toggleSetting } from './support/settings';

/** Renders the app with files and a task, because an empty tab has no ad slot. */
async function renderFilledApp(adapters = createTestAdapters()) {
  const { store } = await renderApp(adapters);
  const candidate = buildCandidate();
  await act(async () => {
    seedMediaFiles(store, adapters.fileSystem, [
      { name: 'Sailing' },
      { name: 'Radio', id: 'radio', kind: 'audio' },
      { name: 'Diary', locked: true },
    ]);
    store.dispatch(
      enqueueDownload({
        candidate,
        variant: candidate.variants[0],
        isPrivate: false,
      }),
    );
  });
  return { ...adapters, store };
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
    await openTab('Browser');
    adProvider.setResponseMode(responseMode);
  }

  function expectCollapsedSlot() {
    expect(queryBanner()).toBeNull();
    expect(screen.getByText('Sailing')).toBeOnTheScreen();
  }

  afterEach(() => jest.useRealTimers());

  test.each(['refuse', 'fail'])('when the provider %ss', async responseMode => {
    await prepareSecondVisit(responseMode);

    await openTab('Library');

    expectCollapsedSlot();
  });

  test('after 3 s without an answer', async () => {
    await prepareSecondVisit('hang');
    jest.useFakeTimers();
    await openTab('Library');
    expect(queryBanner()).toBeOnTheScreen();

    await act(() => jest.advanceTimersByTimeAsync(3000));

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
    act(() => networkMonitor.setState({ isOnline: false, isWifi: false }));

    await openTab('Library');

    expect(adProvider.requestedPlacements).toEqual([]);
  });

  test('in the background', async () => {
    const { adProvider, appLifecycle, store } = await renderFilledApp();
    act(() => store.dispatch(startSession('radio')));
    await openTab('Library');
    await act(async () => appLifecycle.setState('background'));

    await act(async () => store.dispatch(endSession()));

    expect(adProvider.requestedPlacements).toEqual([]);
  });
});
