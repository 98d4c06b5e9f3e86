import { execFileSync } from 'node:child_process';
import path from 'node:path';

export const PROJECT_DIRECTORY = path.resolve(__dirname, '../..');

/** Runs the Expo CLI offline in workingDirectory; throws with its output when it fails. */
export function runExpo(workingDirectory, cliArguments) {
  const { JEST_WORKER_ID, NODE_ENV, ...environment } = process.env;
  execFileSync(
    process.execPath,
    [require.resolve('expo/bin/cli'), ...cliArguments],
    {
      cwd: workingDirectory,
      env: { ...environment, EXPO_OFFLINE: '1', EXPO_NO_TELEMETRY: '1' },
      stdio: 'pipe',
    },
  );
}
