import { spawn } from 'node:child_process';

import { PREVIEW_PORT } from './previewPort';
import { startDemoSite } from './site/demoSite';

/** Slow enough for the progress of a demo clip's download to show. */
const DEMO_BYTES_PER_SECOND = 200_000;

async function startPreview(): Promise<void> {
  const demoSite = await startDemoSite({
    port: PREVIEW_PORT + 1,
    bytesPerSecond: DEMO_BYTES_PER_SECOND,
  });
  console.log(
    `Preview:   http://localhost:${PREVIEW_PORT}\nDemo site: ${demoSite.origin}`,
  );

  const expo = spawn(
    process.execPath,
    [
      require.resolve('expo/bin/cli'),
      'start',
      __dirname,
      '--port',
      String(PREVIEW_PORT),
    ],
    {
      stdio: 'inherit',
      env: {
        ...process.env,
        EXPO_OFFLINE: '1',
        EXPO_NO_TELEMETRY: '1',
        EXPO_UNSTABLE_HEADLESS: '1',
      },
    },
  );
  expo.on('exit', exitCode => process.exit(exitCode ?? 0));
  process.on('SIGINT', () => expo.kill('SIGINT'));
  process.on('SIGTERM', () => expo.kill('SIGTERM'));
}

void startPreview();
