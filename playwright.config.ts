import { defineConfig } from '@playwright/test';

import { findChromium } from './dev/executables';
import { PREVIEW_PORT } from './dev/previewPort';

const baseURL = `http://localhost:${PREVIEW_PORT}`;

export default defineConfig({
  testDir: 'e2e',
  testMatch: '*.spec.ts',
  timeout: 120_000,
  expect: { timeout: 20_000 },
  forbidOnly: true,
  workers: 2,
  reporter: 'list',
  use: {
    baseURL,
    viewport: { width: 390, height: 844 },
    actionTimeout: 20_000,
    screenshot: 'only-on-failure',
    launchOptions: {
      executablePath: findChromium(),
      args: [
        '--host-resolver-rules=MAP * 127.0.0.1',
        '--no-proxy-server',
        '--disable-quic',
      ],
    },
  },
  webServer: {
    command: 'npm run dev',
    cwd: __dirname,
    url: baseURL,
    reuseExistingServer: true,
    timeout: 180_000,
  },
});
