import { type Browser, chromium } from '@playwright/test';
import fs from 'node:fs';
import os from 'node:os';
import path from 'node:path';

import { findChromium } from '../../executables';

/** Chromium refuses port 0 without opening a socket. */
const UNREACHABLE_ORIGIN = 'http://127.0.0.1:0';

const CHROMIUM_ARGUMENTS = [
  // Nobody taps Play here, so pages may start their own media.
  '--autoplay-policy=no-user-gesture-required',
  // These services ignore Playwright's --disable-background-networking.
  `--autofill-server-url=${UNREACHABLE_ORIGIN}`,
  `--component-updater=url-source=${UNREACHABLE_ORIGIN}`,
  `--gaia-url=${UNREACHABLE_ORIGIN}`,
  `--gcm-checkin-url=${UNREACHABLE_ORIGIN}`,
  `--google-base-url=${UNREACHABLE_ORIGIN}`,
];

/** Turns off preconnects, which reach a host before its request can be blocked. */
const PREFERENCES = { net: { network_prediction_options: 2 } };

function createUserDataDirectory(): string {
  const directory = fs.mkdtempSync(path.join(os.tmpdir(), 'reelkeep-'));
  fs.mkdirSync(path.join(directory, 'Default'));
  fs.writeFileSync(
    path.join(directory, 'Default', 'Preferences'),
    JSON.stringify(PREFERENCES),
  );
  process.once('exit', () =>
    fs.rmSync(directory, { recursive: true, maxRetries: 3 }),
  );
  return directory;
}

/** Starts a headless Chromium that connects only for the requests of its pages. */
export async function launchChromium(): Promise<Browser> {
  const context = await chromium.launchPersistentContext(
    createUserDataDirectory(),
    {
      executablePath: findChromium(),
      args: CHROMIUM_ARGUMENTS,
    },
  );
  return context.browser()!;
}
