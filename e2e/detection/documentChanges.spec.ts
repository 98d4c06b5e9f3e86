import fc from 'fast-check';

import { expect, test } from './support/fixtures';
import { expectReportedPaths, openScriptedPage } from './support/scriptedPage';

/** The parser delivers mutation records before it runs a script. */
const CHECKPOINT = '<script>;</script>';
const VIDEO = '<video preload="none" src="/low.mp4"></video>';

const LOADING_PAGES = {
  'in an element that was open at a delivery': `<main><div>${CHECKPOINT}</div><p>${VIDEO}</p></main>`,
  'that a script inserts into a parsed element': `<div><p id="slot"></p></div><script>slot.innerHTML = \`${VIDEO}\`</script>`,
  'that a script sets as an attribute of a parsed element': `<div><p id="slot"></p></div><script>slot.dataset.src = '/low.mp4'</script>`,
  'that the parser moves out of a table': `<table><div>${CHECKPOINT}<p>${VIDEO}</p></div></table>`,
  'after 200 deliveries': `${CHECKPOINT.repeat(200)}<p>${VIDEO}</p>`,
  'in a script that removes itself': `<p><script>state = { src: '/low.mp4' }; document.currentScript.remove()</script></p>`,
  'in a form with a control named parentNode': `<form id="slot"><input name="parentNode"></form>
    <script>document.body.append(new Image()); slot.insertAdjacentHTML('beforeend', \`${VIDEO}\`)</script>`,
};

for (const [condition, html] of Object.entries(LOADING_PAGES)) {
  test(`a document that never finishes reports a video ${condition}`, async ({
    page,
    site,
  }) => {
    await page.route('**/stalled.js', () => {});

    await openScriptedPage(
      page,
      site,
      `${html}<script src="/stalled.js"></script>`,
    );

    await expectReportedPaths(page, ['/low.mp4']);
    expect(await page.evaluate('document.readyState')).toBe('loading');
  });
}

test("an ad script in markup does not run, without the web view's filter", async ({
  page,
  site,
}) => {
  site.addRoute('/ad.js', {
    body: 'hasAdRun = true',
    contentType: 'text/javascript',
  });

  await openScriptedPage(
    page,
    site,
    `<main><script>hasAdRun = false</script><div><script src="${site.getOrigin('doubleclick.net')}/ad.js"></script></div></main>`,
  );
  await page.waitForLoadState();

  expect(await page.evaluate('hasAdRun')).toBe(false);
});

test('reports an extensionless URL whose content type is in another attribute', async ({
  page,
  site,
}) => {
  await openScriptedPage(
    page,
    site,
    '<div data-url="/s/1" data-type="video/mp4">',
  );

  await expectReportedPaths(page, ['/s/1']);
});

const TREE_SCRIPT = `<script>
  function getContainer(index) {
    const containers = document.querySelectorAll('body, div');
    return containers[index % containers.length];
  }
  function addLink(parent, href) {
    parent.append(Object.assign(document.createElement('a'), { href }));
  }
</script>`;

/** Each returns markup for a unique media path and the index of a container. */
const STEP_RENDERERS = [
  () => '<div>',
  () => '</div>',
  () => CHECKPOINT,
  path => `<a href="${path}"></a>`,
  (path, index) =>
    `<script>addLink(getContainer(${index}), '${path}')</script>`,
  (path, index) =>
    `<script>addLink(getContainer(${index}).appendChild(document.createElement('div')), '${path}')</script>`,
  (_, index) =>
    `<script>document.body.append(getContainer(${index}).querySelector('div') ?? '')</script>`,
];

test('reports every link of a tree that the parser and scripts build together', async ({
  context,
  site,
}) => {
  const stepsArbitrary = fc.array(
    fc.tuple(fc.constantFrom(...STEP_RENDERERS), fc.nat(100)),
    { minLength: 40, maxLength: 80 },
  );
  for (const steps of fc.sample(stepsArbitrary, { seed: 1, numRuns: 15 })) {
    const page = await context.newPage();
    const html = steps
      .map(([renderStep, containerIndex], stepIndex) =>
        renderStep(`/${stepIndex}.mp4`, containerIndex),
      )
      .join('');

    await openScriptedPage(page, site, TREE_SCRIPT + html);
    await page.waitForLoadState();

    await expectReportedPaths(
      page,
      await page.evaluate(() => [...document.links].map(link => link.pathname)),
    );
    await page.close();
  }
});
