import {
  buildPageScript,
  PAUSE_MEDIA_SCRIPT,
} from '@/services/detection/buildPageScript';

import { expect, test } from './support/fixtures';

const PAGE_SCRIPT = buildPageScript({ isAdBlockEnabled: true });

/** Each function runs in a page and returns what that page's own code can see. */
const OBSERVATIONS = {
  globals: () => Reflect.ownKeys(window).map(String).sort(),
  'native functions': () =>
    [
      window,
      URL,
      ...[
        Function,
        XMLHttpRequest,
        Response,
        History,
        Navigator,
        Element,
        HTMLMediaElement,
        HTMLScriptElement,
        MediaSource,
        SourceBuffer,
      ].map(({ prototype }) => prototype),
    ].flatMap(owner =>
      Object.entries(Object.getOwnPropertyDescriptors(owner))
        .map(([key, { value, set, ...flags }]) => [key, set ?? value, flags])
        .filter(([, member]) => typeof member === 'function')
        .map(
          ([key, member, flags]) =>
            `${key} ${member.name} ${member.length} ${member} ${JSON.stringify(flags)}`,
        )
        .sort(),
    ),
  'a fetch response': async () => {
    const response = await fetch('/api');
    const { url, type, bodyUsed, body } = response;
    return [url, type, bodyUsed, body.locked, await response.text()];
  },
  'a media body': async () =>
    (await (await fetch('/high.mp4')).arrayBuffer()).byteLength,
  'an aborted fetch': async () => {
    const controller = new AbortController();
    const pendingResponse = fetch('/high.mp4', { signal: controller.signal });
    controller.abort();
    return pendingResponse.catch(error => error.name);
  },
  'an unhandled rejection': () =>
    new Promise(resolve => {
      window.onunhandledrejection = event => resolve(event.reason.message);
      document.head.append(
        Object.assign(document.createElement('script'), {
          text: "fetch('about:invalid')",
        }),
      );
    }),
  'XHR events': () =>
    new Promise(resolve => {
      const states = [];
      const request = new XMLHttpRequest();
      request.onreadystatechange = () => states.push(request.readyState);
      request.onload = () =>
        resolve([states, request.responseText, Object.keys(request)]);
      request.open('GET', '/api');
      request.send();
    }),
  'an invalid call': () =>
    Promise.resolve()
      .then(() => document.body.setAttribute('src'))
      .catch(String),
  'a closed shadow root': () => {
    document.body.attachShadow({ mode: 'closed' });
    return document.body.shadowRoot;
  },
  markup: () => [
    document.documentElement.outerHTML,
    Reflect.ownKeys(document.querySelector('video')),
  ],
};

async function openPage(context, site, initScript) {
  site.addJson('/api', { title: 'Clip', url: '/low.mp4' });
  site.addPage(
    '/watch',
    '<title>Clip</title><video muted loop src="/low.mp4"></video>',
  );
  const page = await context.newPage();
  await page.addInitScript(initScript);
  await page.goto(`${site.pageOrigin}/watch`);
  return page;
}

for (const [subject, observePage] of Object.entries(OBSERVATIONS)) {
  test(`the page sees no change in ${subject}`, async ({ context, site }) => {
    const plainPage = await openPage(context, site, ';');
    const scriptedPage = await openPage(context, site, PAGE_SCRIPT);

    expect(await scriptedPage.evaluate(observePage)).toEqual(
      await plainPage.evaluate(observePage),
    );
  });
}

test('the page does not receive the pause message', async ({
  context,
  site,
}) => {
  const page = await openPage(context, site, PAGE_SCRIPT);

  const firstMessage = await page.evaluate(`new Promise(resolve => {
    addEventListener('message', event => resolve(event.data), true);
    ${PAUSE_MEDIA_SCRIPT}
    postMessage('own', '*');
  })`);

  expect(firstMessage).toBe('own');
});

test('a second run in a frame wraps nothing again', async ({
  context,
  site,
}) => {
  const page = await openPage(context, site, PAGE_SCRIPT);

  expect(
    await page.evaluate(
      `const firstFetch = fetch; ${PAGE_SCRIPT} fetch === firstFetch`,
    ),
  ).toBe(true);
});

test('a run after the load reports the elements and manifests that came before it', async ({
  context,
  site,
}) => {
  const page = await openPage(
    context,
    site,
    'messages = []; ReactNativeWebView = { postMessage: data => messages.push(data) }',
  );
  await page.evaluate(
    `fetch('/aurora/master.m3u8').then(response => response.text())`,
  );

  await page.evaluate(PAGE_SCRIPT);

  await expect
    .poll(() => page.evaluate('messages.join()'))
    .toMatch(/low\.mp4.*master\.m3u8/);
});

test('pauses attached, detached and cross-origin media', async ({
  app,
  site,
}) => {
  const markup = `<video muted loop src="/low.mp4"></video>
    <script>videos = [document.querySelector('video'), Object.assign(document.createElement('video'), { src: '/low.mp4', muted: true, loop: true })]</script>`;
  site.addPage('/embed', markup);
  const page = await app.openPage(
    `<iframe src="${site.getOrigin('player.other.test')}/embed"></iframe>${markup}`,
  );
  const evaluateInFrames = script =>
    Promise.all(page.frames().map(frame => frame.evaluate(script)));
  await evaluateInFrames('Promise.all(videos.map(video => video.play()))');

  await page.evaluate(PAUSE_MEDIA_SCRIPT);

  await expect
    .poll(() => evaluateInFrames('videos.every(video => video.paused)'))
    .toEqual([true, true]);
});
