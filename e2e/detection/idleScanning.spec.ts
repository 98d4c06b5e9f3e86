import { expect, test } from './support/fixtures';
import {
  expectReportedPaths,
  listReportedPaths,
  openScriptedPage,
} from './support/scriptedPage';

const PLAYER_MARKUP = '<p><span id="player" data-src="/low.mp4"></span></p>';

/** Runs statement after the mutation records of markup are delivered, and before the page is idle. */
function renderInsertion(markup, statement) {
  return `<script type="module">
    document.body.insertAdjacentHTML('beforeend', ${JSON.stringify(markup).replaceAll('</', '<\\/')});
    await Promise.resolve();
    ${statement};
  </script>`;
}

test("the page's handler receives a reply before the script parses it", async ({
  page,
  site,
}) => {
  site.addJson('/api', { src: '/low.mp4' });
  await openScriptedPage(
    page,
    site,
    `<script>
      calls = [];
      const { parse } = JSON;
      JSON.parse = text => {
        if (text === request.responseText) calls.push('parse');
        return parse(text);
      };
      const request = new XMLHttpRequest();
      request.onload = () => calls.push('load');
      request.open('GET', '/api');
      request.send();
    </script>`,
  );

  await expect
    .poll(() => page.evaluate('window.calls'))
    .toEqual(['load', 'parse']);
});

test('an element is reported after the JSON that precedes it', async ({
  page,
  site,
}) => {
  await openScriptedPage(
    page,
    site,
    renderInsertion(
      '<script type="application/json">{"src":"/high.mp4"}</script>',
      "new Audio('/low.mp4')",
    ),
  );

  await expect
    .poll(async () => [...new Set(await listReportedPaths(page))])
    .toEqual(['/high.mp4', '/low.mp4']);
});

const EARLY_REMOVALS = {
  'the element': 'player.remove()',
  'the attribute': "player.removeAttribute('data-src')",
};

for (const [subject, statement] of Object.entries(EARLY_REMOVALS)) {
  test(`reports an attribute's URL although the page removes ${subject} at once`, async ({
    page,
    site,
  }) => {
    await openScriptedPage(
      page,
      site,
      renderInsertion(PLAYER_MARKUP, statement),
    );

    await expectReportedPaths(page, ['/low.mp4']);
  });
}

const RELATIVE_URL_MARKUP = {
  JSON: '<script type="application/json">{"src":"./low.mp4"}</script>',
  'an attribute': '<p data-src="./low.mp4"></p>',
  'a link': '<a href="./low.mp4"></a>',
};

for (const [subject, markup] of Object.entries(RELATIVE_URL_MARKUP)) {
  test(`a later pushState does not change a relative URL in ${subject}`, async ({
    page,
    site,
  }) => {
    await openScriptedPage(
      page,
      site,
      renderInsertion(markup, "history.pushState(null, '', '/next/post')"),
    );

    await expectReportedPaths(page, ['/low.mp4']);
  });
}

const SCHEDULING_CONDITIONS = {
  'is never idle': `const { port1, port2 } = new MessageChannel();
    port1.onmessage = () => port2.postMessage(0);
    port2.postMessage(0);`,
  'replaces its timers':
    'setTimeout = requestIdleCallback = () => {}; performance = null;',
};

for (const [condition, script] of Object.entries(SCHEDULING_CONDITIONS)) {
  test(`scans a page that ${condition}`, async ({ page, site }) => {
    await openScriptedPage(
      page,
      site,
      `<script>${script}</script>${PLAYER_MARKUP}`,
    );

    await expectReportedPaths(page, ['/low.mp4']);
  });
}
