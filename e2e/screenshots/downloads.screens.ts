import { createRateLimiter } from '@dev/site/writeBody';
import { buildPaddedMp4 } from '@dev/testing/buildPaddedMp4';
import { expect } from '@playwright/test';

import { downloadVariant, openVideoPage } from '../support/browser';
import { buildDownloadsState, startMediaServer } from '../support/downloads';
import { buildLibrarySeed } from '../support/library';
import {
  openPreview,
  openTab,
  pressButton,
  setPhoneCondition,
} from '../support/preview';
import { test } from './phoneTest';
import { saveScreenshot } from './saveScreenshot';

const REMOTE_FILES = [
  { sizeBytes: 24e6, bytesPerSecond: 300_000 },
  { sizeBytes: 38e6, bytesPerSecond: 240_000 },
  { sizeBytes: 46e6, bytesPerSecond: 160_000 },
];
const PRIVATE = { slug: 'radio', isPrivate: true };
const PAUSED = { bytesReceived: 88e6, bytesTotal: 196e6 };
const EXPIRED = {
  state: 'failed',
  errorCode: 'http_4xx',
  errorReason: 'link_expired',
};

let servers;

// Chromium opens six connections to one origin, so each running download needs its own server.
test.beforeAll(async () => {
  servers = await Promise.all(
    REMOTE_FILES.map(({ sizeBytes, bytesPerSecond }) =>
      startMediaServer(() => ({
        body: buildPaddedMp4(sizeBytes),
        rateLimiter: createRateLimiter(bytesPerSecond),
      })),
    ),
  );
});

test.afterAll(() => Promise.all(servers.map(server => server.close())));

async function openDownloads(
  page,
  tasks,
  {
    completedName = 'Sailing home',
    notificationPermission = 'unrequested',
  } = {},
) {
  const { files, state } = buildLibrarySeed([
    { id: 'first', slug: 'sailing', name: completedName, sizeBytes: 318e6 },
    { id: 'second', slug: 'glacier', sizeBytes: 142e6 },
  ]);
  const downloads = {
    ...buildDownloadsState([
      ...tasks,
      { id: 'first', state: 'completed', mediaFileId: 'first' },
      { id: 'second', state: 'completed', mediaFileId: 'second' },
    ]),
    notificationPermission,
  };
  await openPreview(page, { files, state: { ...state, downloads } });
  await openTab(page, 'Downloads');
}

test('empty', async ({ page }) => {
  await openPreview(page);
  await openTab(page, 'Downloads');
  await saveScreenshot(page, 'downloads-empty');
});

test('running, cancelling and offline', async ({ page }) => {
  await openDownloads(page, [
    { slug: 'sunrise', state: 'queued', sourceUrl: servers[0].origin },
    { slug: 'aurora', state: 'queued', sourceUrl: servers[1].origin },
    { ...PRIVATE, state: 'queued', sourceUrl: servers[2].origin },
    { slug: 'forest', ...PAUSED },
    { slug: 'planet', state: 'queued', sourceUrl: servers[0].origin },
  ]);
  await expect(page.getByText(/^\d\d[\d.]* \/ 24 MB/)).toBeVisible();
  await saveScreenshot(page, 'downloads');
  await pressButton(page, 'Cancel Morning in the old forest');
  await saveScreenshot(page, 'downloads-cancel');
  await pressButton(page, 'Keep');
  await setPhoneCondition(page, 'isOffline', true);
  await saveScreenshot(page, 'downloads-offline');
});

test('failed', async ({ page }) => {
  await openDownloads(page, [
    {
      slug: 'glacier',
      state: 'failed',
      errorCode: 'no_space',
      shortfallBytes: 1.2e9,
    },
    { slug: 'dunes', ...EXPIRED },
    { ...PRIVATE, ...EXPIRED },
    { slug: 'planet', state: 'cancelled' },
  ]);
  await saveScreenshot(page, 'downloads-failed');
});

test('long, emoji and right-to-left titles', async ({ page }) => {
  const longName = 'A very long title '.repeat(7).slice(0, 120);
  await openDownloads(
    page,
    [
      {
        fileName: longName,
        bytesReceived: 864e6,
        bytesTotal: 12.4e9,
        isTotalEstimated: true,
      },
      { slug: 'aurora', fileName: '🌅'.repeat(120), bytesReceived: 5e6 },
      {
        slug: 'dunes',
        fileName: 'شروق الشمس فوق الممر الجبلي العالي',
        ...PAUSED,
      },
    ],
    { completedName: longName },
  );
  await saveScreenshot(page, 'downloads-titles');
});

test('waiting for Wi-Fi, with notifications denied', async ({ page }) => {
  await openDownloads(page, [{ slug: 'aurora' }, { slug: 'dunes' }], {
    notificationPermission: 'denied',
  });
  await setPhoneCondition(page, 'isOnMobileData', true);
  await openTab(page, 'Settings');
  await page.getByRole('switch', { name: 'Wi-Fi only' }).click();
  await openTab(page, 'Downloads');
  await pressButton(page, 'Resume all');
  await saveScreenshot(page, 'downloads-wifi');
});

test('merging', async ({ page }) => {
  await openPreview(page);
  // The row keeps its merging state until the thumbnail is written.
  await page.evaluate(() => {
    OffscreenCanvas.prototype.convertToBlob = () => new Promise(() => {});
  });
  await openVideoPage(page, 'aurora');
  await downloadVariant(page);
  await pressButton(page, 'View');
  await page.getByText('Merging').waitFor();
  await saveScreenshot(page, 'downloads-merging');
});
