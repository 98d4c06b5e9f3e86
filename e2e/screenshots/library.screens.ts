import { getDemoClipPath } from '@dev/testing/readDemoClip';

import { buildLibrarySeed, pickFiles, runFileAction } from '../support/library';
import { setUpPin } from '../support/locker';
import {
  openPreview,
  openTab,
  pressButton,
  setPhoneCondition,
} from '../support/preview';
import { test } from './phoneTest';
import { saveScreenshot } from './saveScreenshot';

const MINUTE_MS = 60_000;
const LONG_NAME =
  'The complete and unabridged story of four days on foot across the high pass, filmed at first light with a borrowed lens.';

const SAMPLE_FILES = [
  { slug: 'sailing', sizeBytes: 318e6, durationMs: 572_000 },
  { slug: 'aurora', sizeBytes: 146e6, durationMs: 185_000 },
  {
    slug: 'dunes',
    sizeBytes: 702e6,
    durationMs: 1_300_000,
    width: 1920,
    height: 1080,
    sourcePageUrl: 'https://fieldnotes.example/watch/dunes',
  },
  { slug: 'planet', sizeBytes: 254e6, durationMs: 852_000 },
  { slug: 'radio', sizeBytes: 52e6, durationMs: 3_250_000 },
  {
    slug: 'sunrise',
    sizeBytes: 412e6,
    durationMs: 13 * MINUTE_MS,
    lastPositionMs: 8 * MINUTE_MS,
  },
  {
    slug: 'forest',
    sizeBytes: 530e6,
    durationMs: 24 * MINUTE_MS,
    lastPositionMs: 6 * MINUTE_MS,
  },
  { slug: 'glacier', sizeBytes: 1.2e9, durationMs: 4_380_000 },
];

const EDGE_CASE_FILES = [
  { name: LONG_NAME },
  { name: '🎉'.repeat(120) },
  { name: 'رحلة إلى الغابة القديمة في الصباح الباكر مع العائلة' },
  {
    name: 'No artwork',
    thumbnailPath: undefined,
    createdAt: '2024-12-28T12:00:00.000Z',
  },
  { name: 'Voice note', kind: 'audio', thumbnailPath: undefined },
  { name: 'Lost clip', id: 'lost' },
];

const LOCKED_FILES = [
  {
    slug: 'forest',
    name: 'Cabin weekend',
    sizeBytes: 96e6,
    durationMs: 134_000,
  },
  {
    slug: 'aurora',
    name: 'Surprise party plan',
    sizeBytes: 88e6,
    durationMs: 291_000,
  },
  {
    slug: 'glacier',
    name: 'First ski lesson',
    sizeBytes: 54e6,
    durationMs: 67_000,
  },
].map(file => ({ ...file, locked: true }));

async function openLibrary(page, seed = undefined) {
  await openPreview(page, seed);
  await openTab(page, 'Library');
}

test('empty Library and import', async ({ page }) => {
  await openLibrary(page);
  await saveScreenshot(page, 'library-empty');
  const chooserPromise = page.waitForEvent('filechooser');
  await pressButton(page, 'Import from this phone');
  await saveScreenshot(page, 'library-importing');
  await (await chooserPromise).setFiles(getDemoClipPath('dunes-720.mp4'));
  await page.getByText('Delete the original?').waitFor();
  await saveScreenshot(page, 'library-delete-original');
  await pressButton(page, 'Keep');
  await saveScreenshot(page, 'library-original-kept');

  await page.goto('/?scanDelayMs=60000');
  await openTab(page, 'Library');
  await saveScreenshot(page, 'library-loading');
});

test('filled Library', async ({ page }) => {
  await openLibrary(page, buildLibrarySeed(SAMPLE_FILES));
  await saveScreenshot(page, 'library');
  await pressButton(page, 'Sort by date');
  await saveScreenshot(page, 'library-sort');
  await pressButton(page, 'Close');
  await setPhoneCondition(page, 'isOffline', true);
  await saveScreenshot(page, 'library-offline');
  await pressButton(page, 'Show as list');
  await saveScreenshot(page, 'library-list');
  await page.getByLabel('Search your Library').fill('the');
  await saveScreenshot(page, 'library-search');
  await page.getByLabel('Search your Library').fill('volcano');
  await saveScreenshot(page, 'library-no-matches');
});

test('actions', async ({ page }) => {
  await openLibrary(page, buildLibrarySeed(SAMPLE_FILES.slice(0, 5)));
  await pressButton(page, 'Actions for Walking the dunes');
  await saveScreenshot(page, 'library-actions');
  await pressButton(page, 'Rename');
  await page.getByLabel('Name', { exact: true }).fill('Sailing home');
  await pressButton(page, 'Save');
  await saveScreenshot(page, 'library-rename-error');
  await pressButton(page, 'Cancel');
  await pressButton(page, 'Select');
  await page.getByRole('checkbox', { name: 'Sailing home' }).click();
  await page.getByRole('checkbox', { name: 'How planets get rings' }).click();
  await saveScreenshot(page, 'library-selection');
  await pressButton(page, 'Delete');
  await saveScreenshot(page, 'library-delete-several');
  await pressButton(page, 'Delete');
  await pickFiles(
    page,
    () => runFileAction(page, 'Walking the dunes', 'Attach subtitle'),
    getDemoClipPath('dunes.jpg'),
  );
  await saveScreenshot(page, 'library-subtitle-error');
});

test('unusual names and a missing file', async ({ page }) => {
  const seed = buildLibrarySeed(EDGE_CASE_FILES);
  delete seed.files['media/lost.mp4'];
  await openLibrary(page, seed);
  await saveScreenshot(page, 'library-names-grid');
  await pressButton(page, 'Show as list');
  await pressButton(page, 'Select');
  await page.getByRole('checkbox', { name: LONG_NAME }).click();
  await saveScreenshot(page, 'library-names-list');
  await pressButton(page, 'Cancel selection');
  await pressButton(page, `Actions for ${LONG_NAME}`);
  await saveScreenshot(page, 'library-names-actions');
  await pressButton(page, 'Delete');
  await saveScreenshot(page, 'library-delete');
  await pressButton(page, 'Cancel');
  await pressButton(page, 'Lost clip');
  await saveScreenshot(page, 'library-missing');
});

test('open Locker', async ({ page }) => {
  await openPreview(page, buildLibrarySeed(LOCKED_FILES));
  await setUpPin(page);
  await saveScreenshot(page, 'locker-files');
  await pressButton(page, 'Search');
  await saveScreenshot(page, 'locker-files-search');
  await pressButton(page, 'Actions for Cabin weekend');
  await saveScreenshot(page, 'locker-files-actions');
  await pressButton(page, 'Move out');
  await pressButton(page, 'Select');
  await pressButton(page, 'Select all');
  await pressButton(page, 'Move out');
  await saveScreenshot(page, 'locker-files-empty');
});

test('the failure page', async ({ page }) => {
  await openPreview(page, buildLibrarySeed([{}]));
  await page.evaluate(() => {
    URL.createObjectURL = () => {
      throw new Error('injected failure in createObjectURL');
    };
  });
  await openTab(page, 'Library');
  await saveScreenshot(page, 'failure-page');
});
