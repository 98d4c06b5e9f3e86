import { buildTrackManifest } from './support/buildMedia';
import { expect, test } from './support/fixtures';
import { PLAYER_SCRIPT } from './support/playerScript';

const renderDataScript = data =>
  `<script type="application/json" data-sjs>${JSON.stringify({ require: [['Cache', 'next', [], [{ __bbox: { result: { data } } }]]] })}</script>`;

test('Instagram: saves the embedded manifest, and offers none of its slices', async ({
  app,
  site,
}) => {
  const { cdnOrigin } = site;
  const post = {
    code: 'Cx1',
    user: { name: 'Mira', profile_pic_url: `${cdnOrigin}/radio.jpg` },
    caption: { text: 'First light\non the pass' },
    image_versions2: { candidates: [{ url: `${cdnOrigin}/sunrise.jpg` }] },
    video_versions: [101, 102].map(type => ({
      type,
      width: 640,
      height: 360,
      url: `${cdnOrigin}/low.mp4?oh=a%2Fb&oe=2`,
    })),
    video_dash_manifest: buildTrackManifest(cdnOrigin),
  };

  await app.openPage(`${renderDataScript({ items: [post] })}<video id="player"></video>${PLAYER_SCRIPT}
    <script>setup = Promise.all([
      appendSegments(player, ['${cdnOrigin}/video-track.mp4?oh=1&oe=2&bytestart=0&byteend=999', '${cdnOrigin}/video-track.mp4?oh=1&oe=2&bytestart=1000&byteend=49999']),
      fetch('${cdnOrigin}/audio-track.mp4?oh=1&oe=2&bytestart=0&byteend=999'),
    ])</script>`);

  await app.expectCandidates([
    {
      title: 'First light on the pass',
      thumbnailUrl: `${cdnOrigin}/sunrise.jpg`,
      variants: ['dash 720', 'mp4 360', 'dash audio'],
    },
  ]);
  expect(await app.downloadTracks()).toEqual(['video 720', 'audio']);
});

test('offers an embedded manifest of 1.5 MB', async ({ app, site }) => {
  const manifest = buildTrackManifest(site.cdnOrigin).replace(
    '</MPD>',
    `${' '.repeat(1_500_000)}</MPD>`,
  );

  await app.openPage(renderDataScript({ manifest_xml: manifest }));

  await app.expectCandidates([{ variants: ['dash 720', 'dash audio'] }]);
});

test('Instagram: offers each video of a carousel in a GraphQL reply', async ({
  app,
  site,
}) => {
  const slides = ['dunes', 'glacier'].map(name => ({
    image_versions2: { candidates: [{ url: `/${name}.jpg` }] },
    video_versions: [{ height: 720, url: `${site.cdnOrigin}/${name}-720.mp4` }],
  }));
  site.addJson('/graphql', {
    data: {
      items: [{ caption: { text: 'Two walks' }, carousel_media: slides }],
    },
  });

  await app.openPage(`<script>fetch('/graphql', { method: 'POST' })</script>`);

  await app.expectCandidates([
    { title: 'Two walks', thumbnailUrl: `${site.pageOrigin}/dunes.jpg` },
    { title: 'Two walks', thumbnailUrl: `${site.pageOrigin}/glacier.jpg` },
  ]);
  expect(await app.downloadTracks()).toEqual(['video 720', 'audio']);
});

test('Facebook: saves a percent-encoded manifest from a guarded multi-line reply', async ({
  app,
  site,
}) => {
  const { cdnOrigin } = site;
  const media = {
    playable_url: `${cdnOrigin}/low.mp4?oh=1`,
    browser_native_hd_url: null,
    preferred_thumbnail: { image: { uri: `${cdnOrigin}/sunrise.jpg` } },
    delivery: {
      progressive_urls: [{ progressive_url: `${cdnOrigin}/low.mp4?oh=2` }],
      dash_manifests: [
        {
          manifest_xml: encodeURIComponent(
            buildTrackManifest(cdnOrigin),
          ).replaceAll('%20', '+'),
        },
      ],
    },
  };
  const story = { message: { text: 'Our trip' }, attachments: [{ media }] };
  site.addRoute('/api', {
    contentType: 'text/html',
    body: `for (;;);{"label":"head"}\n${JSON.stringify({ data: { story } })}`,
  });

  await app.openPage(`<script>
    const request = new XMLHttpRequest();
    request.open('POST', '/api');
    request.send();
  </script>`);

  await app.expectCandidates([
    {
      title: 'Our trip',
      thumbnailUrl: `${cdnOrigin}/sunrise.jpg`,
      variants: ['dash 720', 'mp4 360', 'dash audio'],
    },
  ]);
  expect(await app.downloadTracks()).toEqual(['video 720', 'audio']);
});
