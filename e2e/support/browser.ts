import { expect } from '@playwright/test';

import { pressButton } from './preview';

/** Types text into the Browser's address bar and submits it. */
export async function enterAddress(page, text) {
  const addressButton = page.getByRole('button', { name: /^Address: / });
  if (await addressButton.isVisible()) {
    await addressButton.click();
  }
  const input = page.getByPlaceholder('Search or enter address');
  await input.fill(text);
  await input.press('Enter');
}

/** Returns the locator root of the page that the Browser shows. */
export function getWebPage(page) {
  return page.frameLocator('iframe[title="Web page"]');
}

/** Opens the demo site's page for slug, and waits for the badge. */
export async function openVideoPage(page, slug = 'sunrise') {
  await enterAddress(page, `fieldnotes.example/watch/${slug}`);
  await expect(
    getWebPage(page).locator(`meta[content$="/${slug}.jpg"]`),
  ).toBeAttached();
  await expect(page.getByLabel('Download, 1 found')).toBeVisible();
}

/** Opens the Detected Media sheet and presses the variant with label. */
export async function downloadVariant(
  page,
  label = '360p',
  { isPrivate = false } = {},
) {
  await pressButton(page, /^Download, /);
  if (isPrivate) {
    await page.getByRole('switch', { name: 'Save to Locker' }).click();
  }
  await pressButton(page, `Download ${label}`);
}
