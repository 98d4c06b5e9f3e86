import type { Page } from '@playwright/test';
import { setTimeout } from 'node:timers/promises';

import { FLUSH_INTERVAL_MS, IDLE_TIMEOUT_MS } from '@/constants/pageScript';
import { selectIsProbing } from '@/store/detection/selectors';
import { reportMediaLink } from '@/store/detection/thunks';
import type { RootStore } from '@/store/types';

const OBSERVATION_MS = 3000;
/** Ends the wait on a page whose parser or script never yields. */
const RENDERER_TIMEOUT_MS = 15_000;
const POLL_INTERVAL_MS = 50;
/** Ends the wait on a page that never stops announcing media. */
const PROBE_TIMEOUT_MS = 60_000;

/** Opens url. As in the Browser, an address that is a file and not a page is reported as a link. */
export async function loadPage(
  page: Page,
  store: RootStore,
  url: string,
): Promise<void> {
  try {
    const response = await page.goto(url, { waitUntil: 'commit' });
    // A page whose parser stalls is observed as it is.
    await page
      .waitForLoadState('domcontentloaded', { timeout: RENDERER_TIMEOUT_MS })
      .catch(() => {});
    if (!response?.headers()['content-type']?.includes('html')) {
      await store.dispatch(reportMediaLink({ url: page.url() }));
    }
  } catch (error) {
    // Chromium aborts a navigation whose response it would save.
    if (!(await store.dispatch(reportMediaLink({ url })))) {
      throw error;
    }
  }
}

/** A busy renderer can be behind this process. Its callbacks run in order, so these follow the page script's. */
async function waitForPendingMessages(page: Page): Promise<void> {
  const pageTimer = page.evaluate(
    `new Promise(resolve => requestIdleCallback(
      () => setTimeout(resolve, ${FLUSH_INTERVAL_MS}),
      { timeout: ${IDLE_TIMEOUT_MS} },
    ))`,
  );
  await Promise.race([
    // A navigation rejects the evaluation.
    pageTimer.catch(() => {}),
    setTimeout(RENDERER_TIMEOUT_MS, undefined, { ref: false }),
  ]);
}

/** Resolves once the page at url has run for OBSERVATION_MS and its sources are probed. */
export async function detectMedia(
  page: Page,
  store: RootStore,
  url: string,
): Promise<void> {
  await loadPage(page, store, url);
  await setTimeout(OBSERVATION_MS);
  await waitForPendingMessages(page);
  const deadlineMs = Date.now() + PROBE_TIMEOUT_MS;
  while (selectIsProbing(store.getState()) && Date.now() < deadlineMs) {
    await setTimeout(POLL_INTERVAL_MS);
  }
}
