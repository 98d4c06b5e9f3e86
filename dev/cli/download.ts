import path from 'node:path';
import { parseArgs } from 'node:util';

import { startRuntime } from '@/store/startRuntime';
import type { MediaCandidate } from '@/types/candidate';
import { parseHttpUrl } from '@/utils/url';

import { createNodeAdapters } from '../adapters/node';
import { downloadCandidate, type DownloadOutcome } from './downloadCandidate';

const USAGE =
  'usage: npm run --silent dev:download -- <http(s) url> --output-directory <path>';

function parseArguments(): { url: URL; outputDirectory: string } {
  const { positionals, values } = parseArgs({
    allowPositionals: true,
    options: { 'output-directory': { type: 'string' } },
  });
  const url = parseHttpUrl(positionals[0] ?? '');
  if (!url || positionals.length > 1 || !values['output-directory']) {
    throw new Error(USAGE);
  }
  // npm runs scripts in the package root; INIT_CWD is the caller's directory.
  const outputDirectory = path.resolve(
    process.env.INIT_CWD ?? '',
    values['output-directory'],
  );
  return { url, outputDirectory };
}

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
  const { url, outputDirectory } = parseArguments();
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
