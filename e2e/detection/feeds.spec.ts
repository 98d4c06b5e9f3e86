import { MAX_CANDIDATE_COUNT } from '@/services/detection/offerableGroups';

import { test } from './support/fixtures';
import { PLAYER_SCRIPT } from './support/playerScript';

const FEED = [
  { id: 'a1', title: 'Dunes', src: '/dunes-720.mp4' },
  { id: 'b2', title: 'Forest', src: '/forest/manifest.mpd' },
  { id: 'c3', title: 'Glacier', src: '/glacier-720.mp4' },
];

const FEED_PAGE = `<script>window.state = ${JSON.stringify({ feed: FEED })};</script>
  <video id="player" muted loop></video>${PLAYER_SCRIPT}`;

const toCandidates = titles => titles.map(title => ({ title }));

test('lists first the file that a reused element now plays', async ({
  app,
}) => {
  const page = await app.openPage(FEED_PAGE);
  await page.evaluate(`player.src = '/dunes-720.mp4'; player.play()`);

  await page.evaluate(`player.src = '/glacier-720.mp4'; player.play()`);

  await app.expectCandidates(toCandidates(['Glacier', 'Dunes', 'Forest']));
});

test('lists first the stream behind a playing blob: source, not a later prefetch', async ({
  app,
}) => {
  const page = await app.openPage(FEED_PAGE);

  await page.evaluate(
    `appendSegments(player, ['/forest/init-stream1.m4s', '/forest/chunk-stream1-00001.m4s'])`,
  );
  await page.evaluate(`fetch('/dunes-720.mp4').then(() => player.play())`);

  await app.expectCandidates(toCandidates(['Forest', 'Dunes', 'Glacier']));
});

test('lists the playing video first, with its title, from deep in a long feed', async ({
  app,
}) => {
  const items = Array.from({ length: 150 }, (_, id) => ({
    id,
    title: `Clip ${id}`,
    src: `/low.mp4?id=${id}`,
  }));

  await app.openPage(
    `<script type="application/json">${JSON.stringify({ items })}</script><video muted loop autoplay src="/low.mp4?id=120"></video>`,
  );

  await app.expectCandidates(
    toCandidates(
      [items[120], ...items.slice(0, MAX_CANDIDATE_COUNT - 1)].map(
        ({ title }) => title,
      ),
    ),
  );
});

test('keeps the list after pushState, with the item that the URL names first', async ({
  app,
}) => {
  const page = await app.openPage(FEED_PAGE);

  await page.evaluate(() => history.pushState(null, '', '/video/c3'));

  await app.expectCandidates(toCandidates(['Glacier', 'Dunes', 'Forest']));
});

test('names each video after the title that the page had while it played', async ({
  app,
}) => {
  const page = await app.openPage(
    '<title>Dunes</title><meta property="og:title" content="Dunes"><video id="player" muted src="/dunes-720.mp4"></video>',
  );

  await page.evaluate(
    `history.pushState(null, '', '/next'); document.title = 'Glacier'; player.src = '/glacier-720.mp4'; player.play()`,
  );

  await app.expectCandidates(toCandidates(['Glacier', 'Dunes']));
});

test('clears the list when a document of the same origin loads', async ({
  app,
  site,
}) => {
  site.addPage('/about', '<h1>About</h1>');
  await app.openPage(FEED_PAGE);
  await app.expectCandidates(toCandidates(['Dunes', 'Forest', 'Glacier']));

  await app.openUrl(`${site.pageOrigin}/about`);

  await app.expectCandidates([]);
});
