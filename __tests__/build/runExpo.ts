import { execFileSync } from 'node:child_process';
import path from 'node:path';

export const PROJECT_DIRECTORY = path.resolve(__dirname, '../..');

/** Runs the Expo CLI offline in workingDirectory; throws with its output when it fails. */
export function runExpo(workingDirectory, cliArguments) {
  execFileSync(
    process.execPath,
    [require.resolve('expo/bin/cli'), ...cliArguments],
    {
      cwd: workingDirectory,
      env: {
        ...process.env,
        // Jest's own values would switch Babel and Metro to test mode.
        JEST_WORKER_ID: undefined,
        NODE_ENV: undefined,
        EXPO_OFFLINE: '1',
        EXPO_NO_TELEMETRY: '1',
      },
      stdio: 'pipe',
    },
  );
}
