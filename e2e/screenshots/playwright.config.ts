import { defineConfig } from '@playwright/test';

import baseConfig from '../../playwright.config';

export default defineConfig({
  ...baseConfig,
  testDir: '.',
  testMatch: '*.screens.ts',
  projects: [
    {
      name: 'regular',
      use: { viewport: { width: 390, height: 844 }, deviceScaleFactor: 2 },
    },
    { name: 'small', use: { viewport: { width: 320, height: 568 } } },
  ],
});
