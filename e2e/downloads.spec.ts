import { buildPaddedMp4 } from '@dev/testing/buildPaddedMp4';
import { expect, test } from '@playwright/test';

import { settingsChanged, settingsReducer } from '@/store/settings/slice';

import { downloadVariant, openVideoPage } from './support/browser';
import { buildDownloadsState, startMediaServer } from './support/downloads';
import {
  openPreview,
  openTab,
  pressButton,
  setPhoneCondition,
} from './support/preview';

const BODY = buildPaddedMp4(1_000_000);

let server;

// A transfer from offset 0 stalls at 600 kB, so a file completes only by resuming.
test.beforeEach(async () => {
  server = await startMediaServer(() => ({
    body: BODY,
    interruption: { kind: 'stall', afterBytes: 600_000 },
  }));
});
test.afterEach(() => server.close());

async function openWithDownloads(page, fileNames) {
  const downloads = buildDownloadsState(
    fileNames.map(fileName => ({
      fileName,
      state: 'queued',
      sourceUrl: `${server.origin}/${fileName}`,
    })),
  );
  const settings = settingsReducer(
    undefined,
    settingsChanged({ maxParallel: 2 }),
  );
  await openPreview(page, { state: { downloads, settings } });
  await openTab(page, 'Downloads');
  await expect(page.getByText('600 kB / 1 MB').first()).toBeVisible();
}

test('check 4: with maxParallel 2, queued downloads start as running ones finish', async ({
  page,
}) => {
  await page.clock.install();
  await openWithDownloads(page, ['A', 'B', 'C', 'D']);
  await expect(page.getByText(/^2 running/)).toBeVisible();
  await expect(page.getByText(/^Queued/)).toHaveCount(2);

  await page.clock.runFor(22_000);

  await expect(page.getByRole('button', { name: /^Open [AB]$/ })).toHaveCount(
    2,
  );
  await expect(page.getByText(/^Queued/)).toHaveCount(0);
});

test('check 5: a download pauses offline and resumes from its received bytes', async ({
  page,
}) => {
  await openWithDownloads(page, ['A']);
  await setPhoneCondition(page, 'isOffline', true);
  await expect(page.getByText('Paused', { exact: true })).toBeVisible();

  await pressButton(page, 'Resume A');
  await setPhoneCondition(page, 'isOffline', false);

  await expect(page.getByText('480p · 1 MB · Today')).toBeVisible();
  expect(server.requests.map(({ headers }) => headers.range)).toContain(
    'bytes=600000-',
  );
});

test('check 12: a download that does not fit fails with a message', async ({
  page,
}) => {
  await openPreview(page);
  await setPhoneCondition(page, 'isStorageLow', true);
  await openVideoPage(page);

  await downloadVariant(page);
  await openTab(page, 'Downloads');

  await expect(
    page.getByText(/^Not enough space\. Free [\d.]+ MB/),
  ).toBeVisible();
});

test('only the visible rows of 500 tasks are mounted', async ({ page }) => {
  const downloads = buildDownloadsState(
    Array.from({ length: 500 }, () => ({})),
  );
  await openPreview(page, { state: { downloads } });

  await openTab(page, 'Downloads');

  const rows = page.getByTestId('download-row');
  await expect(rows.nth(5)).toBeVisible();
  expect(await rows.count()).toBeLessThan(50);
});
