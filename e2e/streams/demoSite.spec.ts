import { expect, test } from '@playwright/test';

import { downloadVariant, openVideoPage } from '../support/browser';
import { openPreview, openTab } from '../support/preview';

const DEMO_PAGES = [
  ['HLS', 'aurora', /^A night under the aurora/],
  ['DASH', 'forest', /^Morning in the old forest/],
];

for (const [format, slug, title] of DEMO_PAGES) {
  test(`the demo's ${format} page downloads and plays with sound`, async ({
    page,
  }) => {
    await openPreview(page);
    await openVideoPage(page, slug);

    await downloadVariant(page, '360p');
    await openTab(page, 'Library');
    await page.getByRole('button', { name: title }).last().click();

    const video = page.locator('video');
    const pollProperty = name =>
      expect.poll(() => video.evaluate((element, key) => element[key], name));
    await pollProperty('currentTime').toBeGreaterThan(0.5);
    await pollProperty('videoHeight').toBe(360);
    await pollProperty('duration').toBeCloseTo(16, 0);
    await pollProperty('webkitAudioDecodedByteCount').toBeGreaterThan(0);
  });
}
