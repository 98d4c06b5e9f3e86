import { test } from '@playwright/test';

const ANIMATION_DURATION_MS = 600;

/** Writes screenshots/<project>/<name>.png once animations have ended. */
export async function saveScreenshot(page, name) {
  await page.waitForTimeout(ANIMATION_DURATION_MS);
  await page.screenshot({
    path: `screenshots/${test.info().project.name}/${name}.png`,
  });
}
