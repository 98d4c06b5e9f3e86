import { startDemoSite } from '@dev/site/demoSite';
import { spawnDownload } from '@dev/testing/spawnDownload';
import { expect, test } from '@playwright/test';
import fs from 'node:fs';

let site;

test.beforeAll(async () => {
  site = await startDemoSite();
});
test.afterAll(() => site.close());

async function downloadClip() {
  const { outcome } = await spawnDownload(
    `${site.origin}/clips/sunrise-360.mp4`,
    test.info().outputPath('storage'),
  ).exit;
  expect(outcome.state).toBe('completed');
  return outcome.filePath;
}

test('dev:download prints the same file when it runs again', async () => {
  const firstPath = await downloadClip();

  expect(await downloadClip()).toBe(firstPath);
});

test('dev:download downloads again when its file has been deleted', async () => {
  fs.rmSync(await downloadClip());

  expect(fs.existsSync(await downloadClip())).toBe(true);
});
