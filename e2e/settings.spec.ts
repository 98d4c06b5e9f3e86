import { expect, test } from '@playwright/test';

import { buildLibrarySeed } from './support/library';
import { openPreview, openTab } from './support/preview';

test('check 1: on a fresh install each tab is empty, with no bookmarks, files or PIN', async ({
  page,
}) => {
  await openPreview(page);

  for (const [tabName, expectedText] of [
    ['Browser', 'No bookmarks yet'],
    ['Downloads', 'No downloads yet'],
    ['Library', 'No saved media yet — find a video in the Browser.'],
    ['Locker', 'Set up PIN'],
    ['Settings', 'Set PIN'],
  ]) {
    await openTab(page, tabName);
    await expect(page.getByText(expectedText)).toBeVisible();
  }
});

test('a size chosen in the picker resizes the subtitle sample', async ({
  page,
}) => {
  await openPreview(page);
  await openTab(page, 'Settings');

  await page.getByRole('combobox', { name: 'Subtitle size' }).click();
  await page.getByRole('option', { name: '150%' }).click();

  await expect(page.getByText('Subtitle sample')).toHaveCSS(
    'font-size',
    '27px',
  );
});

test('the Library shows the blank banner, labelled "Ad"', async ({ page }) => {
  await openPreview(page, buildLibrarySeed([{}]));

  await openTab(page, 'Library');

  await expect(page.getByRole('link', { name: /^Ad: / })).toHaveText('Ad');
});
