import { expect } from '@playwright/test';
import { execFileSync } from 'node:child_process';

import { selectCandidates, selectIsProbing } from '@/store/detection/selectors';
import { loadPage } from '@dev/cli/chromium/detectMedia';
import { openWebView } from '@dev/cli/chromium/openWebView';
import { downloadCandidate } from '@dev/cli/downloadCandidate';

function summarizeCandidate(candidate) {
  return {
    ...candidate,
    urls: candidate.variants.map(({ url }) => url),
    variants: candidate.variants.map(
      ({ format, height, isAudioOnly }) =>
        `${format} ${isAudioOnly ? 'audio' : height}`,
    ),
  };
}

/** Returns a label for each track of the file, such as "video 720" or "audio". */
function listTracks(filePath) {
  const output = execFileSync('ffprobe', [
    '-v',
    'error',
    '-show_streams',
    '-of',
    'json',
    filePath,
  ]);
  return JSON.parse(output).streams.map(({ codec_type: type, height }) =>
    height ? `${type} ${height}` : type,
  );
}

/** Drives the app's store with Chromium as its web view. */
export function createAppDriver({ context, site, runtime, storageDirectory }) {
  const { store } = runtime;
  let page;
  let markerCount = 0;

  /**
   * Messages keep their order, so the arrival of a new player proves that earlier findings arrived.
   * It has no source, and so changes neither the candidates nor their ranking.
   */
  async function waitForMessages() {
    const marker = `marker-${++markerCount}`;
    await page.evaluate(title => (new Audio().title = title), marker);
    await expect
      .poll(() =>
        store.getState().detection.findings.players.map(({ title }) => title),
      )
      .toContain(marker);
  }

  async function openUrl(url) {
    page ??= await openWebView(context, store);
    await loadPage(page, store, url);
  }

  return {
    store,
    openUrl,
    waitForMessages,
    /** Resolves after the page's load event and its optional window.setup promise. */
    async openPage(html, route) {
      site.addPage('/watch', html, route);
      await openUrl(`${site.pageOrigin}/watch`);
      await page.waitForLoadState();
      await page.evaluate(() => window.setup);
      await waitForMessages();
      return page;
    },
    expectCandidates: expected =>
      expect
        .poll(() =>
          selectIsProbing(store.getState())
            ? ['probing']
            : selectCandidates(store.getState()).map(summarizeCandidate),
        )
        .toMatchObject(expected),
    /** Downloads the first candidate's highest variant and returns its tracks. */
    async downloadTracks() {
      const [candidate] = selectCandidates(store.getState());
      const result = await downloadCandidate(
        runtime,
        candidate,
        storageDirectory,
      );
      expect(result).toMatchObject({ state: 'completed' });
      return listTracks(result.filePath);
    },
  };
}
