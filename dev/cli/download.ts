import path from 'node:path';

import { startRuntime } from '@/store/startRuntime';
import type { MediaCandidate } from '@/types/candidate';

import { createNodeAdapters } from '../adapters/node';
import { downloadCandidate, type DownloadOutcome } from './downloadCandidate';
import { parseUrlArguments } from './parseUrlArguments';

const USAGE =
  'usage: npm run --silent dev:download -- <http(s) url> --output-directory <path>';

function buildUrlCandidate(url: URL): MediaCandidate {
  return {
    id: url.href,
    pageUrl: url.href,
    title: path.posix.parse(url.pathname).name,
    kind: 'video',
    // The engine identifies the real format by the response body.
    variants: [{ url: url.href, format: 'mp4' }],
    subtitles: [],
    requestContext: {},
  };
}

async function downloadUrl(): Promise<DownloadOutcome> {
  const { url, outputDirectory } = parseUrlArguments(USAGE);
  if (!outputDirectory) {
    throw new Error(USAGE);
  }
  const runtime = await startRuntime(createNodeAdapters(outputDirectory));
  try {
    return await downloadCandidate(
      runtime,
      buildUrlCandidate(url),
      outputDirectory,
    );
  } finally {
    await runtime.stopRuntime();
  }
}

function printOutcome(outcome: DownloadOutcome): void {
  console.log(JSON.stringify(outcome));
  process.exitCode = outcome.state === 'completed' ? 0 : 1;
}

downloadUrl().then(printOutcome, (error: Error) => {
  console.error(error.message);
  printOutcome({ state: 'failed', errorCode: 'unsupported', filePath: null });
});
