import fs from 'node:fs';
import path from 'node:path';

const CHROMIUM_NAMES = ['chromium', 'chromium-browser', 'google-chrome'];

/** Returns the absolute path of an executable on PATH, or undefined. */
export function findExecutable(name: string): string | undefined {
  const directories = (process.env.PATH ?? '').split(path.delimiter);
  return directories
    .map(directory => path.join(directory, name))
    .find(fs.existsSync);
}

/** Returns CHROMIUM_PATH, or the first Chromium on PATH. Throws when there is none. */
export function findChromium(): string {
  const executablePath =
    process.env.CHROMIUM_PATH ??
    CHROMIUM_NAMES.map(findExecutable).find(Boolean);
  if (!executablePath) {
    throw new Error('Chromium not found: add it to PATH or set CHROMIUM_PATH');
  }
  return executablePath;
}
