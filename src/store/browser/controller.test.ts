import { createMemoryAdapters } from '@dev/adapters/memory';
import { buildCandidate } from '@dev/testing/buildCandidate';
import { buildVariant } from '@dev/testing/buildVariant';
import { buildVideoPageMessages } from '@dev/testing/buildVideoPageMessages';
import { seedMediaFiles } from '@dev/testing/seedMediaFiles';

import { selectBookmarks } from '../bookmarks/selectors';
import { bookmarkAdded } from '../bookmarks/slice';
import { receivePageMessage } from '../detection/thunks';
import { moveMediaFiles } from '../library/moveMediaFiles';
import { settingsChanged } from '../settings/slice';
import { startRuntime } from '../startRuntime';
import { downloadFromPage } from './downloadFromPage';
import {
  selectPageProblem,
  selectPageRequest,
  selectPageUrl,
} from './selectors';
import {
  browserFocusChanged,
  desktopSiteToggled,
  pageClosed,
  pageLoadFailed,
  pageStatusChanged,
} from './slice';
import { clearBrowsingData, openAddress } from './thunks';

const SOURCE_URL = 'https://videos.example/sentinel-page';
const OTHER_URL = 'https://other.example/';
const OFFLINE = { isOnline: false, isWifi: false };
const MOBILE_DATA = { isOnline: true, isWifi: false };

let adapters;
let runtime;
let store;

async function launchRuntime() {
  runtime = await startRuntime(adapters);
  await runtime.startupCompletion;
  store = runtime.store;
}

beforeEach(async () => {
  adapters = createMemoryAdapters();
  await launchRuntime();
  store.dispatch(browserFocusChanged(true));
});

afterEach(() => runtime.stopRuntime());

function visitPage(url) {
  store.dispatch(openAddress(url));
  store.dispatch(pageStatusChanged({ url, loadProgress: 1 }));
}

function getRequest() {
  return selectPageRequest(store.getState());
}

function seedFileFromSource({ locked }) {
  return seedMediaFiles(store, adapters.fileSystem, [
    { locked, sourcePageUrl: SOURCE_URL },
  ])[0];
}

function downloadFromSource({ isPrivate = false, sizeBytes = 1000 } = {}) {
  const candidate = buildCandidate({ pageUrl: SOURCE_URL });
  const variant = buildVariant({ sizeBytes });
  return store.dispatch(downloadFromPage({ candidate, variant, isPrivate }));
}

describe('the source of a locked file', () => {
  beforeEach(() => {
    seedFileFromSource({ locked: true });
    visitPage(`${SOURCE_URL}#comments`);
  });

  test('stays open while the Browser is in view', () => {
    expect(getRequest()).toBeDefined();
  });

  test('closes when the Browser loses focus', () => {
    store.dispatch(browserFocusChanged(false));
    expect(getRequest()).toBeUndefined();
  });

  test('closes when the app enters the background', () => {
    adapters.appLifecycle.setState('background');
    expect(getRequest()).toBeUndefined();
  });

  test('stays open while a system prompt makes the app inactive', () => {
    adapters.appLifecycle.setState('inactive');
    expect(getRequest()).toBeDefined();
  });

  test('closes a later page that has it in its back list', () => {
    visitPage(OTHER_URL);
    store.dispatch(browserFocusChanged(false));
    expect(getRequest()).toBeUndefined();
  });

  test('leaves no URL or title in the Browser or its candidates', () => {
    buildVideoPageMessages({
      pageUrl: SOURCE_URL,
      title: 'sentinel title',
      sourceUrls: [`${SOURCE_URL}.mp4`],
    }).forEach(message =>
      store.dispatch(receivePageMessage(message, SOURCE_URL)),
    );

    store.dispatch(browserFocusChanged(false));

    const { browser, detection } = store.getState();
    expect(JSON.stringify([browser, detection])).not.toContain('sentinel');
  });
});

describe('a page that is out of view', () => {
  test('closes when the source of a locked file failed to load in it', () => {
    seedFileFromSource({ locked: true });
    store.dispatch(openAddress(SOURCE_URL));
    store.dispatch(pageLoadFailed(SOURCE_URL));
    store.dispatch(browserFocusChanged(false));
    expect(getRequest()).toBeUndefined();
  });

  test('stays open when it is the source of a public download', () => {
    visitPage(SOURCE_URL);
    downloadFromSource();
    store.dispatch(browserFocusChanged(false));
    expect(getRequest()).toBeDefined();
  });

  test('stays open when a locked file came from another page', () => {
    seedFileFromSource({ locked: true });
    visitPage(OTHER_URL);
    store.dispatch(browserFocusChanged(false));
    expect(getRequest()).toBeDefined();
  });

  test('closes after a private download, whatever URL the page reported', () => {
    visitPage(OTHER_URL);
    downloadFromSource({ isPrivate: true });
    store.dispatch(browserFocusChanged(false));
    expect(getRequest()).toBeUndefined();
  });

  test('closes when its file moves into the Locker', async () => {
    const { id } = seedFileFromSource({ locked: false });
    visitPage(SOURCE_URL);
    store.dispatch(browserFocusChanged(false));
    await store.dispatch(moveMediaFiles({ ids: [id], locked: true }));
    expect(getRequest()).toBeUndefined();
  });
});

describe('reloading', () => {
  test.each([
    ['the ad blocker', settingsChanged({ adBlock: false })],
    ['Desktop site', desktopSiteToggled()],
  ])('a change of %s requests the current URL again', (_name, action) => {
    visitPage(SOURCE_URL);
    store.dispatch(pageStatusChanged({ url: OTHER_URL }));
    store.dispatch(action);
    expect(getRequest()).toEqual({ id: 2, url: OTHER_URL });
  });

  test('a change of the ad blocker opens no page from the start page', () => {
    store.dispatch(settingsChanged({ adBlock: false }));
    expect(getRequest()).toBeUndefined();
  });

  test('a failed URL is requested again when the connection returns', () => {
    visitPage(SOURCE_URL);
    adapters.networkMonitor.setState(OFFLINE);
    store.dispatch(pageLoadFailed(OTHER_URL));
    adapters.networkMonitor.setState(MOBILE_DATA);
    expect(getRequest()).toEqual({ id: 2, url: OTHER_URL });
  });

  test('a loaded page is not requested again when the connection returns', () => {
    visitPage(SOURCE_URL);
    adapters.networkMonitor.setState(OFFLINE);
    adapters.networkMonitor.setState(MOBILE_DATA);
    expect(getRequest().id).toBe(1);
  });
});

describe('the address bar', () => {
  test('keeps a failed URL when the web view reports the previous page', () => {
    visitPage(SOURCE_URL);
    store.dispatch(pageLoadFailed(OTHER_URL));
    store.dispatch(pageStatusChanged({ url: SOURCE_URL }));
    expect(selectPageUrl(store.getState())).toBe(OTHER_URL);
  });

  test.each([
    ['status', pageStatusChanged({ url: 'about:blank' })],
    ['failure', pageLoadFailed('clips://video/1')],
  ])('ignores the URL of a %s that is not http(s)', (_name, action) => {
    visitPage(SOURCE_URL);
    store.dispatch(action);
    expect(selectPageUrl(store.getState())).toBe(SOURCE_URL);
  });

  test.each([
    ['status', pageStatusChanged({ url: SOURCE_URL })],
    ['failure', pageLoadFailed(SOURCE_URL)],
  ])('ignores a %s that arrives after the page closed', (_name, action) => {
    visitPage(SOURCE_URL);
    store.dispatch(pageClosed());
    store.dispatch(action);
    expect(selectPageUrl(store.getState())).toBe('');
  });

  test('reports a typed ad host as blocked', () => {
    store.dispatch(openAddress('ad.doubleclick.net'));
    expect(selectPageProblem(store.getState())).toBe('blocked');
  });
});

describe('downloadFromPage', () => {
  test('returns "no_space" for a variant that does not fit', () => {
    adapters.fileSystem.setFreeBytes(150_000_000);
    expect(downloadFromSource({ sizeBytes: 60_000_000 })).toBe('no_space');
  });

  test('returns "wifi" on mobile data with wifiOnly', () => {
    store.dispatch(settingsChanged({ wifiOnly: true }));
    adapters.networkMonitor.setState(MOBILE_DATA);
    expect(downloadFromSource()).toBe('wifi');
  });
});

describe('clearBrowsingData', () => {
  test('deletes cookies and site data while no page is open', async () => {
    adapters.cookieStore.setCookieHeader(SOURCE_URL, 'session=1');
    await store.dispatch(clearBrowsingData());
    expect(
      await adapters.cookieStore.getCookieHeader(SOURCE_URL),
    ).toBeUndefined();
    expect(adapters.siteData.clearCount).toBe(1);
  });

  test('closes the open page', async () => {
    visitPage(SOURCE_URL);
    await store.dispatch(clearBrowsingData());
    expect(getRequest()).toBeUndefined();
  });
});

describe('after a restart', () => {
  async function restartRuntime() {
    await runtime.stopRuntime();
    await launchRuntime();
  }

  test('no visited URL remains', async () => {
    visitPage(SOURCE_URL);
    await restartRuntime();
    expect(JSON.stringify(store.getState())).not.toContain(SOURCE_URL);
  });

  test('bookmarks remain', async () => {
    const fields = { title: 'Other', url: OTHER_URL };
    store.dispatch(bookmarkAdded(fields));
    await restartRuntime();
    expect(selectBookmarks(store.getState())).toMatchObject([fields]);
  });
});
