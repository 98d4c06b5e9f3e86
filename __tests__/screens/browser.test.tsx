import { act, fireEvent, screen } from '@testing-library/react-native';
import { BackHandler, Platform } from 'react-native';

import { PAUSE_MEDIA_SCRIPT } from '@/services/detection/buildPageScript';

import { emitWebViewEvent, enterAddress, followLink } from '../support/browser';
import { openTab, pressButton, toggleSwitch } from '../support/controls';
import { seedFiles } from '../support/library';
import { createTestAdapters, renderApp } from '../support/renderApp';

const FIRST_URL = 'https://first.example/';
const SECOND_URL = 'https://second.example/';
const AD_URL = 'https://ad.doubleclick.net/tag';

/** Renders the app on FIRST_URL. secondPage defines what SECOND_URL serves. */
async function renderFirstPage(secondPage = {}) {
  const app = await renderApp();
  app.adapters.webView.pagesByUrl
    .set(FIRST_URL, { title: 'First', resourceUrls: [AD_URL] })
    .set(SECOND_URL, { title: 'Second', ...secondPage });
  await enterAddress(FIRST_URL);
  return app;
}

function expectText(text) {
  expect(screen.getByText(text)).toBeOnTheScreen();
}

afterEach(() => jest.restoreAllMocks());

describe('opening a page', () => {
  test('Paste opens the link in the clipboard', async () => {
    const { adapters } = await renderApp();
    await adapters.clipboard.writeText(`Watch this: ${FIRST_URL}`);
    await pressButton('Paste');
    expect(adapters.webView.requestedUrls).toEqual([FIRST_URL]);
  });

  test('a shared link that launched the app opens', async () => {
    const adapters = createTestAdapters();
    adapters.appLinks.receiveSharedText(FIRST_URL);
    await renderApp(adapters);
    expect(adapters.webView.requestedUrls).toEqual([FIRST_URL]);
  });

  test('a shared link brings the Browser to the front', async () => {
    const { adapters } = await renderFirstPage();
    await pressButton('Bookmarks');
    await act(async () => adapters.appLinks.receiveSharedText(SECOND_URL));
    expectText('Page: Second');
  });
});

describe('navigation', () => {
  test("Android's back button returns to the previous page", async () => {
    jest.replaceProperty(Platform, 'OS', 'android');
    const addListener = jest.spyOn(BackHandler, 'addEventListener');
    const { adapters } = await renderFirstPage();
    await followLink(adapters, SECOND_URL);
    const [, handleBackPress] = addListener.mock.lastCall;
    await act(async () => handleBackPress());
    expectText('Page: First');
  });

  test('Back from the first page shows the start page', async () => {
    await renderFirstPage();
    await pressButton('Previous page');
    expectText('Open a page with a video');
  });

  test('Stop restores the address of the page that still shows', async () => {
    await renderFirstPage({ outcome: 'pending' });
    await enterAddress(SECOND_URL);
    await pressButton('Stop loading');
    expectText('first.example');
  });
});

describe('load failures', () => {
  test('Try again loads a page that failed', async () => {
    const { adapters } = await renderFirstPage({ outcome: 'failed' });
    await followLink(adapters, SECOND_URL);
    adapters.webView.pagesByUrl.set(SECOND_URL, { title: 'Second' });
    await pressButton('Try again');
    expectText('Page: Second');
  });

  test('Back leaves a page that failed', async () => {
    const { adapters } = await renderFirstPage({ outcome: 'failed' });
    await followLink(adapters, SECOND_URL);
    await pressButton('Previous page');
    expectText('Page: First');
  });

  test('Reload page restores the last URL after a crash', async () => {
    const { adapters } = await renderFirstPage();
    await followLink(adapters, SECOND_URL);
    await emitWebViewEvent(adapters, 'onCrash');
    await pressButton('Reload page');
    expectText('Page: Second');
  });
});

describe('links that a page opens', () => {
  test('a pop-up opens only from its toast', async () => {
    const { adapters } = await renderFirstPage();
    await emitWebViewEvent(adapters, 'onPopUpRequest', SECOND_URL);
    expectText('Page: First');
    await pressButton('Open');
    expectText('Page: Second');
  });

  test('a pop-up from an ad host is not offered', async () => {
    const { adapters } = await renderFirstPage();
    await emitWebViewEvent(adapters, 'onPopUpRequest', AD_URL);
    expect(screen.queryByText(/Pop-up blocked/)).toBeNull();
  });

  test('another app opens only from its toast', async () => {
    const { adapters } = await renderFirstPage();
    await followLink(adapters, 'tel:123');
    expect(adapters.appLinks.openedUrls).toEqual([]);
    await pressButton('Open');
    expect(adapters.appLinks.openedUrls).toEqual(['tel:123']);
  });

  test('a link that no app handles shows an error', async () => {
    const { adapters } = await renderFirstPage();
    await followLink(adapters, 'clips://video/1');
    await pressButton('Open');
    expectText('No app on this phone can open that link.');
  });

  test('a page shows no toast over another screen', async () => {
    const { adapters } = await renderFirstPage();
    await pressButton('Bookmarks');
    await followLink(adapters, 'tel:123');
    expect(screen.queryByText(/another app/)).toBeNull();
  });
});

test('the ad blocker refuses a navigation to an ad host', async () => {
  const { adapters } = await renderFirstPage();
  await followLink(adapters, AD_URL);
  expectText('Page: First');
});

describe('the menu', () => {
  let adapters;

  beforeEach(async () => {
    ({ adapters } = await renderFirstPage());
    await pressButton('Page menu');
  });

  test('Home unmounts the web view', async () => {
    await pressButton('Home');
    expect(adapters.webView.viewRef.current).toBeNull();
  });

  test('Copy link writes the URL to the clipboard', async () => {
    await pressButton('Copy link');
    expect(await adapters.clipboard.readText()).toBe(FIRST_URL);
  });

  test('Share page shares the URL', async () => {
    await pressButton('Share page');
    expect(adapters.appLinks.sharedUrls).toEqual([FIRST_URL]);
  });

  test('Desktop site reaches the web view', async () => {
    await toggleSwitch('Desktop site');
    expect(adapters.webView.viewRef.current.props.isDesktopSite).toBe(true);
  });
});

test("opening a player pauses the page's media", async () => {
  const { adapters, store } = await renderFirstPage();
  await seedFiles({ adapters, store }, [{ name: 'Dunes' }]);
  await openTab('Library');
  await pressButton(/^Dunes/);
  expect(adapters.webView.executedScripts).toContain(PAUSE_MEDIA_SCRIPT);
});

describe('bookmarks', () => {
  beforeEach(async () => {
    await renderFirstPage();
    await pressButton('Bookmark this page');
    await pressButton('Save');
  });

  test('the filled star deletes the bookmark', async () => {
    await pressButton('Remove bookmark');
    await pressButton('Bookmarks');
    expectText('No bookmarks yet');
  });

  test('Undo restores a deleted bookmark', async () => {
    await pressButton('Bookmarks');
    await pressButton('Options for First');
    await pressButton('Delete');
    await pressButton('Undo');
    expect(screen.getByLabelText('Options for First')).toBeOnTheScreen();
  });

  test('Edit changes the title', async () => {
    await pressButton('Bookmarks');
    await pressButton('Options for First');
    await pressButton('Edit');
    fireEvent.changeText(screen.getByLabelText('Title'), 'Renamed');
    await pressButton('Save');
    expectText('Renamed');
  });

  test('an invalid address shows its error and keeps the typed title', async () => {
    await pressButton('Bookmarks');
    await pressButton('Add bookmark');
    fireEvent.changeText(screen.getByLabelText('Title'), 'Cats');
    fireEvent.changeText(screen.getByLabelText('Address'), 'cats');
    await pressButton('Save');
    expectText('Enter a web address, like example.com.');
    expect(screen.getByDisplayValue('Cats')).toBeOnTheScreen();
  });
});
