import { test } from '@playwright/test';

import { openPreview, openTab, pressButton } from '../support/preview';
import { saveScreenshot } from './saveScreenshot';

function scrollToCenter(locator) {
  return locator.evaluate(element =>
    element.scrollIntoView({ block: 'center' }),
  );
}

test.beforeEach(async ({ page }) => {
  await openPreview(page);
  await openTab(page, 'Settings');
});

test('settings', async ({ page }) => {
  await saveScreenshot(page, 'settings');
  await scrollToCenter(page.getByRole('button', { name: 'About' }));
  await saveScreenshot(page, 'settings-end');
});

test('settings picker', async ({ page }) => {
  await page.getByRole('combobox', { name: 'Search engine' }).click();
  await saveScreenshot(page, 'settings-picker');
});

test('settings with the largest subtitles', async ({ page }) => {
  const picker = page.getByRole('combobox', { name: 'Subtitle size' });
  await picker.selectOption({ label: '200%' });
  await scrollToCenter(picker);
  await saveScreenshot(page, 'settings-subtitles');
});

test('settings clear browsing data', async ({ page }) => {
  await pressButton(page, 'Clear browsing data');
  await saveScreenshot(page, 'settings-clear-dialog');
  await pressButton(page, 'Clear');
  await saveScreenshot(page, 'settings-cleared');
});

test('settings about', async ({ page }) => {
  await pressButton(page, 'About');
  await saveScreenshot(page, 'about');
  await scrollToCenter(page.getByText('Open-source libraries'));
  await saveScreenshot(page, 'about-credits');
});
