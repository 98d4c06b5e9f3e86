import {
  selectLibraryFiles,
  selectSubtitleTracks,
} from '@/store/library/selectors';

import { expect, test } from './support/fixtures';

test('offers two source elements as one video with two probed variants', async ({
  app,
  site,
}) => {
  await app.openPage(`<title>Sunrise – Field Notes</title><h1>Sunrise</h1>
    <video preload="none" poster="/sunrise.jpg"><source src="/low.mp4"><source src="/high.mp4"></video>`);

  await app.expectCandidates([
    {
      title: 'Sunrise',
      thumbnailUrl: `${site.pageOrigin}/sunrise.jpg`,
      variants: ['mp4 720', 'mp4 360'],
    },
  ]);
  expect(await app.downloadTracks()).toEqual(['video 720', 'audio']);
});

test('saves the subtitles of a track element, and not its chapters', async ({
  app,
}) => {
  await app.openPage(
    `<video src="/low.mp4"><track src="/sunrise.vtt" label="English"><track kind="chapters" src="/sunrise.vtt?c"></video>`,
  );
  await app.expectCandidates([{ subtitles: [{ label: 'English' }] }]);

  await app.downloadTracks();

  const state = app.store.getState();
  expect(
    selectSubtitleTracks(state, selectLibraryFiles(state)[0].id),
  ).toMatchObject([{ label: 'English' }]);
});

test('saves the source of an audio element', async ({ app }) => {
  await app.openPage('<audio src="/audio-track.mp4"></audio>');

  await app.expectCandidates([{ kind: 'audio', variants: ['m4a audio'] }]);
  expect(await app.downloadTracks()).toEqual(['audio']);
});

test('saves the contentUrl of a JSON-LD VideoObject', async ({ app, site }) => {
  site.addRoute('/content/7', { file: 'low.mp4' });
  const video = {
    '@type': 'VideoObject',
    name: 'Sunrise',
    description: 'Four days',
    thumbnailUrl: ['/sunrise.jpg'],
    embedUrl: '/watch',
    contentUrl: '/content/7',
  };

  await app.openPage(
    `<script type="application/ld+json">${JSON.stringify({ '@graph': [video] })}</script>`,
  );

  await app.expectCandidates([
    { title: 'Sunrise', thumbnailUrl: `${site.pageOrigin}/sunrise.jpg` },
  ]);
  expect(await app.downloadTracks()).toEqual(['video 360', 'audio']);
});

test('saves the Open Graph file, and does not offer the HTML player beside it', async ({
  app,
  site,
}) => {
  await app.openPage(`<meta property="og:title" content="Sunrise"><meta property="og:image" content="/sunrise.jpg">
    <meta property="og:video" content="/watch"><meta property="og:video:url" content="/low.mp4">`);

  await app.expectCandidates([
    {
      title: 'Sunrise',
      thumbnailUrl: `${site.pageOrigin}/sunrise.jpg`,
      variants: ['mp4 360'],
    },
  ]);
  expect(await app.downloadTracks()).toEqual(['video 360', 'audio']);
});

test('offers links to two qualities of a file as one video', async ({
  app,
}) => {
  await app.openPage(
    '<a href="/sunrise-360.mp4">Download 360p</a><a href="/sunrise-720.mp4">Sunrise in HD</a><a href="/about">About</a>',
  );

  await app.expectCandidates([
    { title: 'Sunrise in HD', variants: ['mp4 720', 'mp4 360'] },
  ]);
});

for (const contentType of ['video/mp4', 'application/octet-stream']) {
  test(`saves a file opened directly as ${contentType}`, async ({
    app,
    site,
  }) => {
    site.addRoute('/My%20trip.mp4', { file: 'low.mp4', contentType });

    await app.openUrl(`${site.cdnOrigin}/My%20trip.mp4`);

    await app.expectCandidates([{ title: 'My trip' }]);
    expect(await app.downloadTracks()).toEqual(['video 360', 'audio']);
  });
}

const ELEMENT_PAGES = {
  'that the Audio constructor creates': `<script>new Audio('/low.mp4')</script>`,
  'on a page that redefines URL and Map': `<script>var URL = '/api'; function Map() {}</script><video src="/low.mp4"></video>`,
  'that is added late': `<body><script>setTimeout(() => (document.body.innerHTML = '<p><video src="/low.mp4"></video>'), 300)</script>`,
  'that gets its source late': `<video id="player"></video><script>setTimeout(() => player.setAttribute('src', '/low.mp4'), 300)</script>`,
  'that is never attached': `<script>document.createElement('video').src = '/low.mp4'</script>`,
  'in a closed shadow root': `<p id="host"></p><script>host.attachShadow({ mode: 'closed' }).innerHTML = '<video src="/low.mp4"></video>'</script>`,
  'in a declarative shadow root': `<p><template shadowrootmode="open"><video src="/low.mp4"></video></template></p>`,
  'in a srcdoc frame': `<iframe srcdoc="<video src='/low.mp4'></video>"></iframe>`,
  'whose blob: source was fetched': `<video id="player"></video><script>fetch('/low.mp4').then(response => response.blob()).then(blob => (player.src = URL.createObjectURL(blob)))</script>`,
};

for (const [condition, html] of Object.entries(ELEMENT_PAGES)) {
  test(`offers the file of a video ${condition}`, async ({ app, site }) => {
    await app.openPage(html);

    await app.expectCandidates([{ urls: [`${site.pageOrigin}/low.mp4`] }]);
  });
}

test('detects a video under a policy that allows no script', async ({
  app,
}) => {
  await app.openPage('<video src="/low.mp4"></video>', {
    headers: {
      'Content-Security-Policy':
        "default-src 'none'; require-trusted-types-for 'script'",
    },
  });

  await app.expectCandidates([{ variants: ['mp4 360'] }]);
});

test('names each of several videos after its own heading or caption', async ({
  app,
}) => {
  await app.openPage(`<title>Feed</title>
    <div><h2>Dunes</h2><div><video width="90" height="50" src="/dunes-720.mp4"></video></div></div>
    <figure><video width="90" height="50" src="/glacier-720.mp4"></video><figcaption>Glacier</figcaption></figure>`);

  await app.expectCandidates([{ title: 'Dunes' }, { title: 'Glacier' }]);
});
