import { buildLibrarySeed } from '../support/library';
import { completePinSetup } from '../support/locker';
import {
  openPreview,
  openTab,
  pressButton,
  setPhoneCondition,
} from '../support/preview';
import { test } from './phoneTest';
import { saveScreenshot } from './saveScreenshot';

function scrollToCenter(locator) {
  return locator.evaluate(element =>
    element.scrollIntoView({ block: 'center' }),
  );
}

async function openSettings(page) {
  await openPreview(page, buildLibrarySeed([{}, {}, {}, {}]));
  await openTab(page, 'Settings');
}

test('Settings and its pickers', async ({ page }) => {
  await openSettings(page);
  await saveScreenshot(page, 'settings');
  await page.getByRole('combobox', { name: 'Search engine' }).click();
  await saveScreenshot(page, 'settings-picker');
  await page.getByRole('option', { name: 'Brave' }).click();

  const sizePicker = page.getByRole('combobox', { name: 'Subtitle size' });
  await sizePicker.selectOption({ label: '200%' });
  await scrollToCenter(sizePicker);
  await saveScreenshot(page, 'settings-subtitles');
});

test('Settings with a PIN', async ({ page }) => {
  await openSettings(page);
  await pressButton(page, 'Set PIN');
  await completePinSetup(page);
  await scrollToCenter(page.getByText('Remove PIN'));
  await saveScreenshot(page, 'settings-pin');
});

test('Settings on a fresh install with low storage', async ({ page }) => {
  await openPreview(page);
  await setPhoneCondition(page, 'isStorageLow', true);
  await openTab(page, 'Settings');
  await saveScreenshot(page, 'settings-low-storage');
});

test('Clear browsing data', async ({ page }) => {
  await openSettings(page);
  await pressButton(page, 'Clear browsing data');
  await saveScreenshot(page, 'settings-clear-dialog');
  await pressButton(page, 'Clear');
  await saveScreenshot(page, 'settings-cleared');
});

test('About', async ({ page }) => {
  await openSettings(page);
  await pressButton(page, 'About');
  await saveScreenshot(page, 'about');
  await scrollToCenter(page.getByText('Open-source libraries'));
  await saveScreenshot(page, 'about-credits');
});
