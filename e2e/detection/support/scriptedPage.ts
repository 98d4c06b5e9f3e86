import { expect } from '@playwright/test';

import { buildPageScript } from '@/services/detection/buildPageScript';

const INIT_SCRIPT = `messages = [];
  ReactNativeWebView = { postMessage: data => messages.push(JSON.parse(data)) };
  ${buildPageScript({ isAdBlockEnabled: true })}`;

/** Starts to load html with the page script, whose messages are collected in window.messages. */
export async function openScriptedPage(page, site, html) {
  site.addPage('/watch', `<body>${html}`);
  await page.addInitScript(INIT_SCRIPT);
  await page.goto(`${site.pageOrigin}/watch`, { waitUntil: 'commit' });
}

/** Returns the path of each reported source, in the order of the reports. */
export function listReportedPaths(page) {
  return page.evaluate(() =>
    window.messages
      .flatMap(({ events }) => events)
      .flatMap(({ report }) => report?.sources ?? [])
      .map(({ url }) => new URL(url).pathname),
  );
}

export async function expectReportedPaths(page, expectedPaths) {
  await expect
    .poll(() => listReportedPaths(page))
    .toEqual(expect.arrayContaining(expectedPaths));
}
