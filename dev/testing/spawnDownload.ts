import { type ChildProcess, spawn } from 'node:child_process';
import { once } from 'node:events';
import path from 'node:path';
import { text } from 'node:stream/consumers';

import type { DownloadOutcome } from '../cli/downloadCandidate';

const LAUNCHER_PATH = path.join(__dirname, '../cli/run.js');

interface DownloadExit {
  exitCode: number | null;
  /** Absent when the process was killed before it printed one. */
  outcome?: DownloadOutcome;
  stderr: string;
}

/** Starts the process behind "npm run dev:download". */
export function spawnDownload(
  url: string,
  outputDirectory: string,
  nodeOptions: string[] = [],
): { child: ChildProcess; exit: Promise<DownloadExit> } {
  const child = spawn(process.execPath, [
    ...nodeOptions,
    LAUNCHER_PATH,
    'download',
    url,
    '--output-directory',
    outputDirectory,
  ]);
  const exit = Promise.all([
    text(child.stdout),
    text(child.stderr),
    once(child, 'close'),
  ]).then(([stdout, stderr, [exitCode]]) => ({
    exitCode,
    outcome: stdout ? JSON.parse(stdout) : undefined,
    stderr,
  }));
  return { child, exit };
}
