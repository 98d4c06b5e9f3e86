import { createRateLimiter } from '@dev/site/writeBody';
import { buildPaddedMp4 } from '@dev/testing/buildPaddedMp4';
import { expect, test } from '@playwright/test';

import { buildDownloadsState, startMediaServer } from '../support/downloads';
import { buildLibrarySeed } from '../support/library';
import {
  openPreview,
  openTab,
  pressButton,
  setPhoneCondition,
} from '../support/preview';
import { saveScreenshot } from './saveScreenshot';

const PAUSED = { bytesReceived: 88e6, bytesTotal: 196e6 };
const EXPIRED = {
  state: 'failed',
  errorCode: 'http_4xx',
  errorReason: 'link_expired',
};

let server;

test.beforeAll(async () => {
  // The path is the size in MB.
  server = await startMediaServer(({ path }) => ({
    body: buildPaddedMp4(Number(path.slice(1)) * 1e6),
    rateLimiter: createRateLimiter(250_000),
  }));
});
test.afterAll(() => server.close());

async function openDownloads(page, tasks, completedFile = { slug: 'sailing' }) {
  const { files, state } = buildLibrarySeed([
    { id: 'saved', ...completedFile },
  ]);
  const downloads = buildDownloadsState([
    ...tasks,
    { id: 'saved', state: 'completed', mediaFileId: 'saved' },
  ]);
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
    { slug: 'sunrise', state: 'queued', sourceUrl: `${server.origin}/32` },
    { slug: 'aurora', state: 'queued', sourceUrl: `${server.origin}/68` },
    { slug: 'forest', ...PAUSED },
    { isPrivate: true, state: 'queued', sourceUrl: `${server.origin}/146` },
    { slug: 'planet', state: 'queued', sourceUrl: `${server.origin}/90` },
  ]);
  await expect(page.getByText(/^\d\d[\d.]* \/ 32 MB/)).toBeVisible();
  await saveScreenshot(page, 'downloads');
  await pressButton(page, 'Cancel A night under the aurora');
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
    { isPrivate: true, ...EXPIRED },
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
    { slug: 'sailing', name: longName },
  );
  await saveScreenshot(page, 'downloads-titles');
});
