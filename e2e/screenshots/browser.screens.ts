import { buildPageMessage } from '@dev/testing/buildPageMessage';
import {
  buildMasterPlaylist,
  buildVariantEntry,
} from '@dev/testing/streams/manifests';
import { expect } from '@playwright/test';

import { buildBookmarkState } from '../support/bookmarks';
import { enterAddress, getWebPage, openVideoPage } from '../support/browser';
import {
  openPreview,
  pressButton,
  setPhoneCondition,
} from '../support/preview';
import { test } from './phoneTest';
import { saveScreenshot } from './saveScreenshot';

const SITE_TITLES = [
  'Field Notes',
  'Open Lectures',
  'Night Radio',
  'Short Films',
];
const UNUSUAL_TITLES = [
  'A very long title that keeps going well past the edge of the screen '
    .repeat(2)
    .slice(0, 120),
  '🎬 Family 👨‍👩‍👧 holiday',
  'شروق الشمس فوق الممر الجبلي',
];
const STREAM_REPORT = {
  origin: 'element',
  title: 'A night under the aurora',
  thumbnailUrl: '/clips/aurora.jpg',
  sources: [{ url: '/clips/aurora/master.m3u8', format: 'hls' }],
};
const LIVE_PLAYLIST =
  '#EXTM3U\n#EXT-X-TARGETDURATION:2\n#EXT-X-MEDIA-SEQUENCE:9\n#EXTINF:2,\n360-0.m2t\n';

/** Posts events as a frame inside the open page would. */
function postPageEvents(page, events) {
  return getWebPage(page)
    .locator('body')
    .evaluate(
      (_body, message) =>
        window.parent.postMessage(
          {
            type: 'message',
            value: message.replaceAll('"/clips/', `"${location.origin}/clips/`),
          },
          '*',
        ),
      buildPageMessage(events, { isTopFrame: false }),
    );
}

async function openPageWithManyVideos(page) {
  const files = ['dunes-720.mp4', 'radio.m4a', 'unreachable.mp4'];
  await page.route('**/unreachable.mp4', route => route.abort());
  await openVideoPage(page);
  await postPageEvents(
    page,
    UNUSUAL_TITLES.map((title, index) => ({
      type: 'media',
      report: {
        origin: 'element',
        title,
        thumbnailUrl: index === 0 ? '/clips/dunes.jpg' : undefined,
        sources: [{ url: `/clips/${files[index]}`, format: 'mp4' }],
      },
    })),
  );
  await pressButton(page, 'Download, 4 found');
}

test('start page', async ({ page }) => {
  await openPreview(page);
  await saveScreenshot(page, 'browser-start-empty');
  await setPhoneCondition(page, 'isOffline', true);
  await saveScreenshot(page, 'browser-start-offline');
  await enterAddress(page, 'fieldnotes.example');
  await saveScreenshot(page, 'browser-offline');
});

test('open page', async ({ page }) => {
  await openPreview(page, { state: buildBookmarkState(SITE_TITLES) });
  await saveScreenshot(page, 'browser-start');
  await pressButton(page, 'Field Notes');
  await expect(page.getByLabel('Download, 1 found')).toBeVisible();
  await postPageEvents(
    page,
    Array(12).fill({ type: 'blocked', host: 'doubleclick.net' }),
  );
  await saveScreenshot(page, 'browser-page');
  await pressButton(page, /^Address: /);
  await saveScreenshot(page, 'browser-address');
  await pressButton(page, 'Cancel');
  await pressButton(page, 'Download, 1 found');
  await saveScreenshot(page, 'browser-sheet');
  await postPageEvents(page, [{ type: 'media', report: STREAM_REPORT }]);
  await expect(page.getByLabel('Download 360p')).toHaveCount(2);
  await saveScreenshot(page, 'browser-sheet-stream');
  await pressButton(page, 'Download 720p');
  await saveScreenshot(page, 'browser-download-started');
  await pressButton(page, 'Page menu');
  await saveScreenshot(page, 'browser-menu');
});

test('blocked pop-up', async ({ page }) => {
  await openPreview(page);
  await openVideoPage(page, 'radio');
  await getWebPage(page)
    .locator('body')
    .evaluate(() => window.open('/watch/dunes'));
  await saveScreenshot(page, 'browser-pop-up');
});

test('loading and failing pages', async ({ page }) => {
  await openPreview(page);
  await page.route('**/watch/dunes', () => {});
  await enterAddress(page, 'fieldnotes.example/watch/dunes');
  await saveScreenshot(page, 'browser-loading');
  await enterAddress(page, 'http://unreachable.invalid');
  await saveScreenshot(page, 'browser-load-failed');
  await enterAddress(page, 'crash.invalid');
  await saveScreenshot(page, 'browser-crashed');
  await enterAddress(page, 'doubleclick.net/watch/dunes');
  await saveScreenshot(page, 'browser-blocked');
});

test('sheet with several candidates', async ({ page }) => {
  await openPreview(page);
  await openPageWithManyVideos(page);
  await saveScreenshot(page, 'browser-sheet-many');
});

test('sheet with a default quality', async ({ page }) => {
  const settings = { defaultQuality: 'highest', searchEngine: 'duckduckgo' };
  await openPreview(page, { state: { settings } });
  await openPageWithManyVideos(page);
  await saveScreenshot(page, 'browser-sheet-compact');
});

test('sheet without candidates', async ({ page }) => {
  await openPreview(page);
  await page.route('**/dashPlayer.js', route => route.abort());
  await enterAddress(page, 'fieldnotes.example/watch/forest');
  await pressButton(page, 'Download, nothing found');
  await saveScreenshot(page, 'browser-sheet-none');

  const manifestText = buildMasterPlaylist(
    buildVariantEntry({ codecs: 'dvh1.05.06' }),
  );
  await postPageEvents(page, [
    {
      type: 'media',
      report: {
        origin: 'json',
        sources: [{ url: '/clips/dolby.m3u8', format: 'hls', manifestText }],
      },
    },
  ]);
  await saveScreenshot(page, 'browser-sheet-unplayable');

  let playlistRoute;
  await page.route('**/live.m3u8', route => {
    playlistRoute = route;
  });
  const sources = [{ url: '/clips/live.m3u8', format: 'hls' }];
  await postPageEvents(page, [
    { type: 'media', report: { origin: 'network', sources } },
  ]);
  await saveScreenshot(page, 'browser-sheet-checking');
  await playlistRoute.fulfill({
    body: LIVE_PLAYLIST,
    headers: { 'Access-Control-Allow-Origin': '*' },
  });
  await saveScreenshot(page, 'browser-sheet-live');

  const player = {
    id: 'player',
    isPlaying: true,
    hasPlayed: true,
    isAudible: true,
    isProtected: true,
    isLive: false,
    visibleArea: 1,
  };
  await postPageEvents(page, [{ type: 'player', player }]);
  await saveScreenshot(page, 'browser-sheet-protected');
});

test('no bookmarks', async ({ page }) => {
  await openPreview(page);
  await pressButton(page, 'Bookmarks');
  await saveScreenshot(page, 'bookmarks-empty');
  await pressButton(page, 'Add bookmark');
  await pressButton(page, 'Save');
  await saveScreenshot(page, 'bookmarks-add-errors');
});

test('bookmarks', async ({ page }) => {
  await openPreview(page, {
    state: buildBookmarkState([...SITE_TITLES, ...UNUSUAL_TITLES]),
  });
  await saveScreenshot(page, 'browser-start-many');
  await pressButton(page, 'See all');
  await saveScreenshot(page, 'bookmarks');
  await pressButton(page, 'Options for Night Radio');
  await saveScreenshot(page, 'bookmarks-options');
  await pressButton(page, 'Edit');
  await saveScreenshot(page, 'bookmarks-edit');
  await pressButton(page, 'Cancel');
  await pressButton(page, 'Options for Night Radio');
  await pressButton(page, 'Delete');
  await saveScreenshot(page, 'bookmarks-deleted');
});
