import { defineConfig } from '@playwright/test';

import baseConfig from '../../playwright.config';

const { launchOptions } = baseConfig.use;

export default defineConfig({
  ...baseConfig,
  testDir: '.',
  testMatch: '*.screens.ts',
  use: {
    ...baseConfig.use,
    launchOptions: {
      ...launchOptions,
      // Hinting makes text wider than on a phone.
      args: [...launchOptions.args, '--font-render-hinting=none'],
    },
  },
  projects: [
    {
      name: 'regular',
      use: { viewport: { width: 390, height: 844 }, deviceScaleFactor: 2 },
    },
    { name: 'small', use: { viewport: { width: 320, height: 568 } } },
  ],
});
