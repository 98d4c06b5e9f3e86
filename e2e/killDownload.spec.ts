import { CLIPS_DIRECTORY } from '@dev/site/demoSite';
import { startFaultServer } from '@dev/site/faultServer';
import { createRateLimiter } from '@dev/site/writeBody';
import { buildPaddedMp4 } from '@dev/testing/buildPaddedMp4';
import { spawnDownload } from '@dev/testing/spawnDownload';
import { expect, test } from '@playwright/test';
import fc from 'fast-check';
import { execFileSync } from 'node:child_process';
import { createHash } from 'node:crypto';
import fs from 'node:fs';
import path from 'node:path';

const KILL_COUNT = 50;
const FILES = {
  '/large.mp4': buildPaddedMp4(24_000_000),
  '/small.mp4': buildPaddedMp4(2_000_000),
};
const SOURCE_PATHS = [
  ...Object.keys(FILES),
  '/aurora/master.m3u8',
  '/forest/manifest.mpd',
];
const KILL_PERCENTAGES = fc.sample(
  fc.noBias(fc.integer({ min: 0, max: 100 })),
  { seed: 9, numRuns: KILL_COUNT },
);

test.slow();

let server;
let handleRequest = () => {};

test.beforeAll(async () => {
  server = await startFaultServer(request => {
    handleRequest();
    const file = FILES[request.path];
    return {
      body: file ?? fs.readFileSync(path.join(CLIPS_DIRECTORY, request.path)),
      rateLimiter: createRateLimiter(file ? 20_000_000 : 600_000),
    };
  });
});
test.afterAll(() => server.close());

/** Runs dev:download. With killAfterMs, sends SIGKILL that long after its first request. */
async function runDownload(sourcePath, directory, killAfterMs = undefined) {
  const { child, exit } = spawnDownload(server.origin + sourcePath, directory);
  let firstRequestMs;
  handleRequest = () => {
    handleRequest = () => {};
    firstRequestMs = performance.now();
    if (killAfterMs !== undefined) {
      setTimeout(() => child.kill('SIGKILL'), killAfterMs);
    }
  };
  const { outcome } = await exit;
  return { ...outcome, durationMs: performance.now() - firstRequestMs };
}

function hashBytes(bytes) {
  return createHash('sha1').update(bytes).digest('hex');
}

/** A merged file holds its creation time, so only its packets and their timestamps are compared. */
function hashOutput(sourcePath, filePath) {
  return hashBytes(
    FILES[sourcePath]
      ? fs.readFileSync(filePath)
      : execFileSync('ffmpeg', [
          '-v',
          'error',
          '-i',
          filePath,
          '-c',
          'copy',
          '-f',
          'framecrc',
          '-',
        ]),
  );
}

function listTempFiles(directory) {
  return fs
    .readdirSync(path.join(directory, 'temp'), {
      recursive: true,
      withFileTypes: true,
    })
    .filter(entry => entry.isFile());
}

for (const [sourceIndex, sourcePath] of SOURCE_PATHS.entries()) {
  test(`a rerun after SIGKILL completes ${sourcePath} and leaves no temporary file`, async () => {
    const directory = test.info().outputPath('storage');
    const reference = await runDownload(sourcePath, directory);
    const file = FILES[sourcePath];
    const expectedHash = file
      ? hashBytes(file.subarray(0, file.length))
      : hashOutput(sourcePath, reference.filePath);
    const percentages = KILL_PERCENTAGES.filter(
      (_, index) => index % SOURCE_PATHS.length === sourceIndex,
    );

    for (const percentage of percentages) {
      await test.step(`killed at ${percentage}%`, async () => {
        fs.rmSync(directory, { recursive: true });
        await runDownload(
          sourcePath,
          directory,
          (reference.durationMs * percentage) / 100,
        );

        const { state, filePath } = await runDownload(sourcePath, directory);

        expect(state).toBe('completed');
        expect(hashOutput(sourcePath, filePath)).toBe(expectedHash);
        expect(listTempFiles(directory)).toEqual([]);
      });
    }
  });
}
