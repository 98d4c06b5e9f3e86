import type { Browser } from '@playwright/test';

import {
  selectBlockedHosts,
  selectCandidates,
} from '@/store/detection/selectors';
import { type Runtime, startRuntime } from '@/store/startRuntime';
import type { MediaCandidate } from '@/types/candidate';

import { createMemoryAdapters } from '../adapters/memory';
import { createNodeAdapters } from '../adapters/node';
import { createNodeHttpClient } from '../adapters/node/httpClient';
import { blockAdHosts } from './chromium/blockAdHosts';
import { detectMedia } from './chromium/detectMedia';
import { launchChromium } from './chromium/launchChromium';
import { createContextCookieStore, openWebView } from './chromium/openWebView';
import { downloadCandidate, type DownloadOutcome } from './downloadCandidate';
import { parseUrlArguments } from './parseUrlArguments';

const USAGE =
  'usage: npm run --silent dev:detect -- <http(s) url> [--output-directory <path>]';
const PHONE_VIEWPORT = { width: 390, height: 844 };

interface DetectionOutcome extends Partial<DownloadOutcome> {
  candidates: MediaCandidate[];
  blockedHosts: string[];
}

async function downloadFirstCandidate(
  runtime: Runtime,
  [candidate]: MediaCandidate[],
  outputDirectory: string,
): Promise<DownloadOutcome> {
  return candidate
    ? downloadCandidate(runtime, candidate, outputDirectory)
    : { state: 'failed', errorCode: 'unsupported', filePath: null };
}

async function inspectPage(
  browser: Browser,
  pageUrl: string,
  outputDirectory?: string,
): Promise<DetectionOutcome> {
  const filteredHosts: string[] = [];
  await blockAdHosts(browser, host => filteredHosts.push(host));
  const context = await browser.newContext({
    viewport: PHONE_VIEWPORT,
    acceptDownloads: false,
  });
  const adapters = outputDirectory
    ? createNodeAdapters(outputDirectory)
    : { ...createMemoryAdapters(), httpClient: createNodeHttpClient() };
  const runtime = await startRuntime({
    ...adapters,
    cookieStore: createContextCookieStore(context),
  });
  const { store } = runtime;

  try {
    const page = await openWebView(context, store);
    await detectMedia(page, store, pageUrl);
    const candidates = selectCandidates(store.getState());
    const blockedHosts = new Set([
      ...filteredHosts,
      ...selectBlockedHosts(store.getState()),
    ]);
    await page.close();
    return {
      candidates,
      blockedHosts: [...blockedHosts].sort(),
      ...(outputDirectory &&
        (await downloadFirstCandidate(runtime, candidates, outputDirectory))),
    };
  } finally {
    await runtime.stopRuntime();
  }
}

async function runDetection(): Promise<DetectionOutcome> {
  const { url, outputDirectory } = parseUrlArguments(USAGE);
  const browser = await launchChromium();
  try {
    return await inspectPage(browser, url.href, outputDirectory);
  } finally {
    await browser.close();
  }
}

runDetection().then(
  outcome => {
    console.log(JSON.stringify(outcome));
    process.exitCode = outcome.state && outcome.state !== 'completed' ? 1 : 0;
  },
  (error: Error) => {
    console.error(error.message);
    console.log(
      JSON.stringify({
        candidates: [],
        blockedHosts: [],
        error: error.message.split('\n')[0],
      }),
    );
    process.exitCode = 1;
  },
);
