import { test as baseTest } from '@playwright/test';
import dns from 'node:dns';
import fs from 'node:fs';
import os from 'node:os';
import path from 'node:path';

import { startRuntime } from '@/store/startRuntime';
import { createNodeAdapters } from '@dev/adapters/node';
import { createContextCookieStore } from '@dev/cli/chromium/openWebView';

import { createAppDriver } from './createAppDriver';
import { buildMedia } from './buildMedia';
import { startSite } from './startSite';

export { expect } from '@playwright/test';

export const test = baseTest.extend({
  mediaDirectory: [
    async ({ playwright: _ }, provide) => {
      const directory = fs.mkdtempSync(path.join(os.tmpdir(), 'reelkeep-'));
      buildMedia(directory);
      await provide(directory);
      fs.rmSync(directory, { recursive: true });
    },
    { scope: 'worker' },
  ],

  async site({ mediaDirectory }, provide) {
    // Chromium maps every host name to loopback; this does the same for the app's requests.
    const { lookup } = dns;
    dns.lookup = (_, ...options) => lookup('127.0.0.1', ...options);
    const site = await startSite(mediaDirectory);
    await provide(site);
    await site.close();
    dns.lookup = lookup;
  },

  async app({ context, site }, provide, testInfo) {
    const storageDirectory = testInfo.outputPath('storage');
    const runtime = await startRuntime({
      ...createNodeAdapters(storageDirectory),
      cookieStore: createContextCookieStore(context),
    });
    await provide(
      createAppDriver({ context, site, runtime, storageDirectory }),
    );
    await runtime.stopRuntime();
  },
});
