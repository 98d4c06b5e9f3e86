import { expect, test } from '@playwright/test';

import { downloadVariant, enterAddress } from './support/browser';
import { openPreview, openTab, pressButton } from './support/preview';

const VIDEO_TITLE = /^Sunrise over the high pass/;

async function playSavedVideo(page) {
  await openTab(page, 'Library');
  await page.getByRole('button', { name: VIDEO_TITLE }).last().click();
  const video = page.locator('video');
  const getCurrentTime = () => video.evaluate(element => element.currentTime);
  await expect.poll(getCurrentTime).toBeGreaterThan(0);
  const startTime = await getCurrentTime();
  await expect.poll(getCurrentTime).toBeGreaterThan(startTime);
}

test('a video found in the Browser downloads, plays, and survives a restart', async ({
  page,
}) => {
  await openPreview(page);

  await test.step('a search leads to a page with one candidate', async () => {
    await enterAddress(page, 'mountain sunrise');
    await expect(page.getByLabel('Download, 1 found')).toBeVisible();
  });

  await test.step('a tap on 360p starts a task that completes', async () => {
    await downloadVariant(page, '360p');
    await expect(page.getByText('Download started · 360p')).toBeVisible();
    await pressButton(page, 'View');
    await expect(page.getByLabel('Clear completed')).toBeVisible();
  });

  await test.step('the Library shows its thumbnail and height', async () => {
    await openTab(page, 'Library');
    const card = page.getByRole('button', { name: VIDEO_TITLE }).last();
    await expect(card).toContainText('360p');
    await expect
      .poll(() => card.locator('img').evaluate(image => image.naturalWidth))
      .toBeGreaterThan(0);
  });

  await test.step('the video plays', async () => {
    await playSavedVideo(page);
    await expect(page.locator('video')).toHaveJSProperty('videoHeight', 360);
  });

  await test.step('the video still plays after a restart', async () => {
    await page.reload();
    await playSavedVideo(page);
  });
});
