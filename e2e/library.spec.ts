import { buildMediaFile } from '@dev/testing/buildMediaFile';
import { getDemoClipPath } from '@dev/testing/readDemoClip';
import { expect, test } from '@playwright/test';

import {
  buildLibrarySeed,
  buildLibraryState,
  pickFiles,
  runFileAction,
} from './support/library';
import { completePinSetup, enterPin } from './support/locker';
import { openPreview, openTab, pressButton } from './support/preview';

const FILES = [
  { slug: 'sailing' },
  { slug: 'dunes', name: 'Désert à l’aube' },
  { slug: 'radio' },
];

const getCard = (page, name) => page.getByRole('button', { name, exact: true });
const getMenuButtons = page =>
  page.getByRole('button', { name: /^Actions for/ });

async function openLibrary(page, seed = buildLibrarySeed(FILES)) {
  await openPreview(page, seed);
  await openTab(page, 'Library');
}

/** Returns the names in reading order; recycled cells are in no particular DOM order. */
function getListedNames(page) {
  return getMenuButtons(page).evaluateAll(buttons =>
    buttons
      .map(button => ({
        label: button.ariaLabel,
        box: button.getBoundingClientRect(),
      }))
      .sort(
        (first, second) =>
          first.box.y - second.box.y || first.box.x - second.box.x,
      )
      .map(({ label }) => label.replace('Actions for ', '')),
  );
}

const expectListedNames = (page, names) =>
  expect.poll(() => getListedNames(page)).toEqual(names);

test('search ignores case and accents', async ({ page }) => {
  await openLibrary(page);

  await page.getByLabel('Search your Library').fill("DESERT a l'aube");

  await expectListedNames(page, ['Désert à l’aube']);
});

test('sorting by name reorders the list', async ({ page }) => {
  await openLibrary(page);
  await pressButton(page, 'Show as list');

  await pressButton(page, 'Sort by date');
  await page.getByRole('radio', { name: 'Name, A to Z' }).click();

  await expectListedNames(page, [
    'Désert à l’aube',
    'Late night radio',
    'Sailing home',
  ]);
});

test('a renamed file is shared under its new name', async ({ page }) => {
  await openLibrary(page);
  await runFileAction(page, 'Sailing home', 'Rename');
  await page.getByLabel('Name', { exact: true }).fill('Last evening');
  await page.keyboard.press('Enter');

  const downloadPromise = page.waitForEvent('download');
  await runFileAction(page, 'Last evening', 'Share');

  expect((await downloadPromise).suggestedFilename()).toBe('Last evening.mp4');
});

test('a long-press leads to Delete, which removes the card', async ({
  page,
}) => {
  await openLibrary(page);

  await getCard(page, 'Sailing home').hover();
  await page.mouse.down();
  await page.getByRole('dialog').waitFor();
  await page.mouse.up();
  await pressButton(page, 'Delete');
  await page.getByText('Delete this video?').waitFor();
  await pressButton(page, 'Delete');

  await expectListedNames(page, ['Désert à l’aube', 'Late night radio']);
});

test('Attach subtitle accepts a VTT file', async ({ page }) => {
  await openLibrary(page);

  await pickFiles(
    page,
    () => runFileAction(page, 'Sailing home', 'Attach subtitle'),
    getDemoClipPath('sunrise.vtt'),
  );

  await expect(page.getByText('Subtitle attached')).toBeVisible();
});

test('Move to Locker without a PIN ends with the file in the Locker', async ({
  page,
}) => {
  await openLibrary(page);

  await runFileAction(page, 'Sailing home', 'Move to Locker');
  await completePinSetup(page);
  await openTab(page, 'Locker');
  await enterPin(page);

  await expectListedNames(page, ['Sailing home']);
});

test('an imported video gets a thumbnail from one of its frames', async ({
  page,
}) => {
  await openLibrary(page, {});

  await pickFiles(
    page,
    () => pressButton(page, 'Import from this phone'),
    getDemoClipPath('glacier-720.mp4'),
  );
  await pressButton(page, 'Keep');

  await expect(getCard(page, 'glacier-720').locator('img')).toHaveJSProperty(
    'naturalWidth',
    720,
  );
});

test('scrolling to the last of 5,000 files keeps few cards mounted', async ({
  page,
}) => {
  const mediaFiles = Array.from({ length: 5000 }, (_item, index) =>
    buildMediaFile({ name: `Video ${index + 1}`, thumbnailPath: undefined }),
  );
  await openLibrary(page, {
    files: Object.fromEntries(mediaFiles.map(({ path }) => [path, 'media'])),
    state: buildLibraryState(mediaFiles),
  });

  await getCard(page, 'Video 1').hover();
  await expect(async () => {
    await page.mouse.wheel(0, 1_000_000);
    await expect(getCard(page, 'Video 5000')).toBeInViewport({ timeout: 1000 });
  }).toPass();

  expect(await getMenuButtons(page).count()).toBeLessThan(60);
});
