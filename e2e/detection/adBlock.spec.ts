import { selectBlockedHosts } from '@/store/detection/selectors';
import { settingsChanged } from '@/store/settings/slice';
import { blockAdHosts } from '@dev/cli/chromium/blockAdHosts';

import { expect, test } from './support/fixtures';

const AD_HOST = 'securepubads.g.doubleclick.net';

const listAdRequests = site =>
  site.requests.filter(({ url }) => url.hostname === AD_HOST);

/** Each script requests url and settles through resolve. */
const REQUEST_SCRIPTS = {
  fetch: `fetch(new Request(url)).then(() => resolve({ type: 'load' }), () => resolve({ type: 'error' }))`,
  XHR: `const request = new XMLHttpRequest(); request.onload = request.onerror = resolve; request.open('GET', url); request.send()`,
  'an inserted script': `document.head.append(Object.assign(document.createElement('script'), { src: url, onload: resolve, onerror: resolve }))`,
  'a detached image': `Object.assign(new Image(), { src: url, onload: resolve, onerror: resolve })`,
  'an inserted frame': `const frame = document.createElement('iframe'); frame.onerror = resolve; frame.setAttribute('src', url); document.body.append(frame)`,
};

function renderAdPage(site, requestScript) {
  return `<h1>Article</h1><script>
    const url = '${site.getOrigin(AD_HOST)}/sunrise.jpg';
    setup = new Promise(resolve => { ${requestScript} }).then(event => event.type);
  </script>`;
}

for (const [requester, requestScript] of Object.entries(REQUEST_SCRIPTS)) {
  test(`check 11: the page script blocks ${requester} to an ad host, and the page renders`, async ({
    app,
    site,
  }) => {
    const page = await app.openPage(renderAdPage(site, requestScript));

    expect(await page.evaluate(() => window.setup)).toBe('error');
    expect(listAdRequests(site)).toEqual([]);
    expect(selectBlockedHosts(app.store.getState())).toEqual([AD_HOST]);
    await expect(page.getByRole('heading')).toBeVisible();
  });
}

test("check 11: the web view's filter blocks markup and redirects to an ad host", async ({
  app,
  site,
  browser,
}) => {
  const adOrigin = site.getOrigin(AD_HOST);
  site.addRoute('/pixel', {
    status: 302,
    headers: { Location: `${adOrigin}/pixel.gif` },
  });
  const blockedHosts = new Set();
  const session = await blockAdHosts(browser, host => blockedHosts.add(host));

  const page =
    await app.openPage(`<link rel="stylesheet" href="${adOrigin}/ad.css"><script src="${adOrigin}/ad.js"></script>
    <img src="/pixel"><iframe src="${adOrigin}/ad"></iframe><h1>Article</h1>`);
  await session.detach();

  expect(listAdRequests(site)).toEqual([]);
  expect([...blockedHosts]).toEqual([AD_HOST]);
  await expect(page.getByRole('heading')).toBeVisible();
});

test('lets a request to an ad host pass when the blocker is off', async ({
  app,
  site,
}) => {
  app.store.dispatch(settingsChanged({ adBlock: false }));

  await app.openPage(renderAdPage(site, REQUEST_SCRIPTS.fetch));

  expect(listAdRequests(site)).toHaveLength(1);
});

test("offers the content, and not the ad host's pre-roll in its element, when the blocker is off", async ({
  app,
  site,
}) => {
  app.store.dispatch(settingsChanged({ adBlock: false }));
  const page = await app.openPage(
    `<video id="player" muted autoplay src="${site.getOrigin(AD_HOST)}/high.mp4"></video>`,
  );

  await page.evaluate(`player.src = '/low.mp4'`);

  await app.expectCandidates([{ variants: ['mp4 360'] }]);
});
