import { seedMediaFiles, seedSubtitleTrack } from '@dev/testing/seedMediaFiles';
import { act, screen, waitFor } from '@testing-library/react-native';

import { selectBookmarks } from '@/store/bookmarks/selectors';
import { bookmarkAdded } from '@/store/bookmarks/slice';
import { selectCandidates } from '@/store/detection/selectors';
import { selectAllTasks } from '@/store/downloads/selectors';
import { selectLibraryFiles } from '@/store/library/selectors';

import {
  enterAddress,
  openVideoPage,
  VIDEO_PAGE_URL,
} from '../support/browser';
import { openTab, pressButton } from '../support/controls';
import { setLifecycleState, setNetworkState } from '../support/device';
import { enqueueVideo, ON_MOBILE_DATA } from '../support/downloads';
import { renderApp } from '../support/renderApp';
import { selectSettingOption, toggleSetting } from '../support/settings';

/** Enqueues taskCount downloads whose transfers stop halfway. */
async function enqueueHeldDownloads(app, taskCount) {
  app.adapters.remoteFiles.holdTransfers();
  for (let index = 0; index < taskCount; index++) {
    await act(async () => enqueueVideo(app, { title: `Video ${index}` }));
  }
}

function waitForTaskStates(store, expectedStates) {
  return waitFor(() =>
    expect(selectAllTasks(store.getState()).map(task => task.state)).toEqual(
      expectedStates,
    ),
  );
}

describe('Max parallel downloads', () => {
  test('starts a queued task when raised', async () => {
    const app = await renderApp();
    await enqueueHeldDownloads(app, 4);
    await waitForTaskStates(app.store, [
      'running',
      'running',
      'running',
      'queued',
    ]);

    await selectSettingOption('Max parallel downloads', '4');

    await waitForTaskStates(app.store, Array(4).fill('running'));
  });

  test('requeues the newest tasks when lowered', async () => {
    const app = await renderApp();
    await enqueueHeldDownloads(app, 3);
    await waitForTaskStates(app.store, Array(3).fill('running'));

    await selectSettingOption('Max parallel downloads', '1');

    await waitForTaskStates(app.store, ['running', 'queued', 'queued']);
  });

  test('resumes a requeued task from its received bytes', async () => {
    const app = await renderApp();
    const { remoteFiles } = app.adapters;
    await enqueueHeldDownloads(app, 2);
    await selectSettingOption('Max parallel downloads', '1');
    await waitForTaskStates(app.store, ['running', 'queued']);

    await act(async () => remoteFiles.releaseTransfers());
    await waitForTaskStates(app.store, ['completed', 'completed']);

    const { sourceUrl, bytesTotal } = selectAllTasks(app.store.getState())[1];
    expect(remoteFiles.requests).toContainEqual({
      url: sourceUrl,
      headers: expect.objectContaining({
        Range: `bytes=${Math.floor(bytesTotal / 2)}-`,
      }),
    });
  });
});

test('Wi-Fi only makes a download on mobile data wait', async () => {
  const app = await renderApp();
  await setNetworkState(app.adapters, ON_MOBILE_DATA);
  await enqueueHeldDownloads(app, 1);
  await waitForTaskStates(app.store, ['running']);

  await toggleSetting('Wi-Fi only');

  await openTab('Downloads');
  await waitForTaskStates(app.store, ['queued']);
  expect(screen.getAllByText(/Waiting for Wi-Fi/)[0]).toBeOnTheScreen();
});

test.each([
  ['Highest', '720p'],
  ['Lowest', '360p'],
])(
  'Default quality %s downloads %s with one tap',
  async (quality, variantLabel) => {
    const { adapters, store } = await renderApp();
    await openVideoPage(adapters);
    await selectSettingOption('Default quality', quality);

    await openTab('Browser');
    await pressButton('Download, 1 found');

    await waitForTaskStates(store, ['completed']);
    expect(selectAllTasks(store.getState())).toMatchObject([{ variantLabel }]);
  },
);

test('Ad blocker off lets a page reach a blocklisted host', async () => {
  const adUrl = 'https://securepubads.g.doubleclick.net/tag.js';
  const { webView } = (await renderApp()).adapters;
  webView.pagesByUrl.set(VIDEO_PAGE_URL, { resourceUrls: [adUrl] });
  await enterAddress(VIDEO_PAGE_URL);
  expect(webView.requestedUrls).not.toContain(adUrl);

  await toggleSetting('Ad blocker');

  await waitFor(() => expect(webView.requestedUrls).toContain(adUrl));
});

test('Search engine receives the next search', async () => {
  const { webView } = (await renderApp()).adapters;
  await selectSettingOption('Search engine', 'Brave');

  await openTab('Browser');
  await enterAddress('aurora');

  expect(webView.requestedUrls).toEqual([
    'https://search.brave.com/search?q=aurora',
  ]);
});

describe('in the Video Player', () => {
  async function playSubtitledVideo({ adapters: { fileSystem }, store }) {
    act(() => {
      const [mediaFile] = seedMediaFiles(store, fileSystem, [
        { name: 'Sailing' },
      ]);
      seedSubtitleTrack(store, fileSystem, mediaFile);
    });
    await openTab('Library');
    await pressButton('Sailing');
  }

  test('Subtitle size scales the cues', async () => {
    const app = await renderApp();
    await selectSettingOption('Subtitle size', '200%');

    await playSubtitledVideo(app);
    act(() => app.adapters.mediaPlayer.advanceTime(2000));

    expect(await screen.findByText('Hello')).toHaveStyle({ fontSize: 36 });
  });

  test('Background play keeps the video playing when the app is left', async () => {
    const app = await renderApp();
    await toggleSetting('Background play');

    await playSubtitledVideo(app);
    await setLifecycleState(app.adapters, 'background');

    expect(app.adapters.mediaPlayer.getState().isPlaying).toBe(true);
  });
});

describe('Clear browsing data', () => {
  async function openConfirmation() {
    const app = await renderApp();
    app.adapters.cookieStore.setCookieHeader(VIDEO_PAGE_URL, 'session=1');
    await openVideoPage(app.adapters);
    await openTab('Settings');
    await pressButton('Clear browsing data');
    return app;
  }

  test('deletes cookies, the cache and site storage', async () => {
    const { cookieStore, siteData } = (await openConfirmation()).adapters;

    await pressButton('Clear');

    expect(await screen.findByText('Browsing data cleared')).toBeOnTheScreen();
    expect(await cookieStore.getCookieHeader(VIDEO_PAGE_URL)).toBeUndefined();
    expect(siteData.clearCount).toBe(1);
  });

  test('discards the web view, with its back list and candidates', async () => {
    const { adapters, store } = await openConfirmation();

    await pressButton('Clear');

    expect(adapters.webView.viewRef.current).toBeNull();
    expect(selectCandidates(store.getState())).toEqual([]);
  });

  test('keeps bookmarks and media', async () => {
    const { adapters, store } = await openConfirmation();
    act(() => {
      store.dispatch(bookmarkAdded({ title: 'Sunrise', url: VIDEO_PAGE_URL }));
      seedMediaFiles(store, adapters.fileSystem, [{}]);
    });

    await pressButton('Clear');

    expect(selectBookmarks(store.getState())).toHaveLength(1);
    expect(selectLibraryFiles(store.getState())).toHaveLength(1);
  });

  test('deletes nothing when cancelled', async () => {
    const { cookieStore, webView } = (await openConfirmation()).adapters;

    await pressButton('Cancel');

    expect(await cookieStore.getCookieHeader(VIDEO_PAGE_URL)).toBe('session=1');
    expect(webView.viewRef.current).not.toBeNull();
  });

  test('reports a failure', async () => {
    const { cookieStore } = (await openConfirmation()).adapters;
    jest.spyOn(cookieStore, 'clearCookies').mockRejectedValue(new Error('EIO'));

    await pressButton('Clear');

    expect(await screen.findByText(/could not be cleared/)).toBeOnTheScreen();
  });
});
