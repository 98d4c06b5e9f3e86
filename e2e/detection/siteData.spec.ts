import { buildTrackManifest } from './support/buildMedia';
import { expect, test } from './support/fixtures';
import { PLAYER_SCRIPT } from './support/playerScript';

const HD_TRACKS = ['video 720', 'audio'];

test('TikTok: saves an extensionless file with the HttpOnly cookie and Referer, without the watermark', async ({
  app,
  site,
}) => {
  const isAllowed = ({ cookie, referer = '' }) =>
    cookie === 'chain=1' && referer.startsWith(site.pageOrigin);
  site.addRoute('/tos/a/', { file: 'low.mp4', isAllowed });
  site.addRoute('/tos/b/', { file: 'high.mp4', isAllowed });
  site.addRoute('/tos/c/', { file: 'sailing-1080.mp4', isAllowed });
  const getUrl = (name, host = 'v16') =>
    `${site.getOrigin(`${host}.site.test`)}/tos/${name}/?mime_type=video_mp4`;
  const itemStruct = {
    desc: 'Sunrise #hiking',
    music: { title: 'original sound', playUrl: `${site.cdnOrigin}/radio.m4a` },
    video: {
      cover: `${site.cdnOrigin}/obj/cover`,
      playAddr: getUrl('a'),
      downloadAddr: getUrl('c'),
      bitrateInfo: [
        { PlayAddr: { UrlList: [getUrl('b'), getUrl('b', 'v19')] } },
      ],
    },
  };

  await app.openPage(
    `<script id="__UNIVERSAL_DATA_FOR_REHYDRATION__" type="application/json">${JSON.stringify({ scope: { itemInfo: { itemStruct } } })}</script>`,
    { headers: { 'Set-Cookie': 'chain=1; Domain=site.test; HttpOnly' } },
  );

  await app.expectCandidates([
    {
      title: 'Sunrise #hiking',
      thumbnailUrl: `${site.cdnOrigin}/obj/cover`,
      urls: [getUrl('b'), getUrl('a')],
    },
  ]);
  expect(await app.downloadTracks()).toEqual(HD_TRACKS);
});

test('X: saves HLS with its separate audio, and offers no child playlist or segment', async ({
  app,
  site,
}) => {
  const { cdnOrigin } = site;
  const variants = [
    {
      content_type: 'application/x-mpegURL',
      url: `${cdnOrigin}/split/master.m3u8?tag=12`,
    },
    {
      content_type: 'video/mp4',
      bitrate: 632000,
      url: `${cdnOrigin}/low.mp4?tag=12`,
    },
  ];
  const media = [
    { media_url_https: `${cdnOrigin}/sunrise.jpg`, video_info: { variants } },
  ];
  site.addJson('/api', {
    legacy: {
      full_text: 'Made it https://t.test/x1',
      entities: { media },
      extended_entities: { media },
    },
  });

  await app.openPage(`<video id="player"></video>${PLAYER_SCRIPT}<script>setup = (async () => {
    await fetch('/api');
    for (const name of ['master.m3u8?tag=12', 'video.m3u8', 'audio.m3u8', 'audio-init.mp4', 'audio-0.mp4']) {
      await fetch('${cdnOrigin}/split/' + name);
    }
    await appendSegments(player, ['${cdnOrigin}/split/video-init.mp4', '${cdnOrigin}/split/video-0.mp4']);
  })()</script>`);

  await app.expectCandidates([
    {
      title: 'Made it',
      thumbnailUrl: `${cdnOrigin}/sunrise.jpg`,
      variants: ['hls 720', 'mp4 360', 'hls audio'],
    },
  ]);
  expect(await app.downloadTracks()).toEqual(HD_TRACKS);
});

test('Reddit: saves the HTML-escaped manifest, and does not offer the silent fallback', async ({
  app,
  site,
}) => {
  const { cdnOrigin } = site;
  site.addRoute('/DASHPlaylist.mpd', {
    body: buildTrackManifest(cdnOrigin),
    isAllowed: (_, url) => url.search === '?a=1&v=1',
  });
  const video = {
    dash_url: `${cdnOrigin}/DASHPlaylist.mpd?a=1&amp;v=1`,
    hls_url: `${cdnOrigin}/split/master.m3u8?a=1&amp;v=1`,
    fallback_url: `${cdnOrigin}/silent.mp4?source=fallback`,
  };
  site.addJson('/post.json', [
    {
      children: [
        {
          data: {
            title: 'Ice &amp; light',
            secure_media: { reddit_video: video },
          },
        },
      ],
    },
  ]);

  await app.openPage(`<script>fetch('/post.json')</script>`);

  await app.expectCandidates([
    { title: 'Ice & light', variants: ['dash 720', 'hls 720', 'dash audio'] },
  ]);
  expect(await app.downloadTracks()).toEqual(HD_TRACKS);
});

test('Reddit: saves a file from the JSON attribute of a player in shadow DOM', async ({
  app,
  site,
}) => {
  const permutations = ['low', 'high'].map(name => ({
    source: { url: `${site.cdnOrigin}/${name}.mp4?m=1&amp;s=2` },
  }));

  await app.openPage(`<title>The pass</title>
    <post-player id="player" src="${site.cdnOrigin}/split/master.m3u8" packaged-media-json='${JSON.stringify({ playbackMp4s: { permutations } })}'></post-player>
    <script>player.attachShadow({ mode: 'open' }).innerHTML = '<video src="${permutations[0].source.url}"></video>'</script>`);

  await app.expectCandidates([
    {
      title: 'The pass',
      variants: ['mp4 720', 'hls 720', 'mp4 360', 'hls audio'],
    },
  ]);
  expect(await app.downloadTracks()).toEqual(HD_TRACKS);
});

test("Vimeo: saves a file from a cross-origin frame with that frame's Referer", async ({
  app,
  site,
}) => {
  const playerOrigin = site.getOrigin('player.other.test');
  const isAllowed = ({ referer = '' }) => referer.startsWith(playerOrigin);
  const progressive = ['low', 'high'].map(name => {
    site.addRoute(`/files/${name}`, { file: `${name}.mp4`, isAllowed });
    return {
      id: name,
      mime: 'video/mp4',
      url: `${site.cdnOrigin}/files/${name}`,
    };
  });
  const config = {
    request: {
      files: { progressive },
      text_tracks: [{ lang: 'en', label: 'English', url: '/sunrise.vtt' }],
    },
    video: {
      title: 'High pass',
      owner: { name: 'Mira' },
      thumbs: { 640: `${site.cdnOrigin}/sunrise.jpg` },
    },
  };
  site.addPage(
    '/embed',
    `<title>Player</title><script>window.playerConfig = ${JSON.stringify(config)}; if (window.start) { start(); }</script>`,
  );

  await app.openPage(
    `<title>Blog</title><iframe src="${playerOrigin}/embed"></iframe>`,
  );

  await app.expectCandidates([
    {
      title: 'High pass',
      // The frame's message can follow the URL fragment that openPage adds.
      pageUrl: expect.stringContaining(`${site.pageOrigin}/watch`),
      thumbnailUrl: `${site.cdnOrigin}/sunrise.jpg`,
      subtitles: [{ label: 'English', url: `${playerOrigin}/sunrise.vtt` }],
      variants: ['mp4 720', 'mp4 360'],
    },
  ]);
  expect(await app.downloadTracks()).toEqual(HD_TRACKS);
});

test('Dailymotion: saves the HLS URL of a configuration that a cross-origin frame requests', async ({
  app,
  site,
}) => {
  site.addJson('/metadata', {
    title: 'Aurora',
    qualities: {
      auto: [
        {
          type: 'application/x-mpegURL',
          url: `${site.cdnOrigin}/aurora/master.m3u8?sec=1`,
        },
      ],
    },
    advertising: { ad_url: `${site.cdnOrigin}/low.mp4` },
  });
  site.addPage('/embed', `<script>fetch('/metadata')</script>`);

  await app.openPage(
    `<iframe src="${site.getOrigin('player.other.test')}/embed"></iframe>`,
  );

  await app.expectCandidates([
    { title: 'Aurora', variants: ['hls 720', 'hls 360', 'hls audio'] },
  ]);
  expect(await app.downloadTracks()).toEqual(HD_TRACKS);
});

test('Pinterest: offers the MP4 and HLS entries as variants of one video', async ({
  app,
  site,
}) => {
  const videoList = {
    V_HLSV4: { url: `${site.cdnOrigin}/split/master.m3u8`, duration: 8000 },
    V_720P: { url: `${site.cdnOrigin}/high.mp4`, duration: 8000 },
  };
  site.addJson('/resource', {
    data: { grid_title: 'Trail ideas', videos: { video_list: videoList } },
  });

  await app.openPage(`<script>fetch('/resource')</script>`);

  await app.expectCandidates([
    {
      title: 'Trail ideas',
      durationMs: expect.closeTo(8000, -3),
      variants: ['mp4 720', 'hls 720', 'hls audio'],
    },
  ]);
  expect(await app.downloadTracks()).toEqual(HD_TRACKS);
});

test('Bluesky: offers the playlist of each post under its text', async ({
  app,
  site,
}) => {
  const feed = ['aurora', 'split'].map(name => ({
    post: {
      record: { text: `Post ${name}` },
      embed: { playlist: `${site.cdnOrigin}/${name}/master.m3u8` },
    },
  }));
  site.addJson('/xrpc', { feed });

  await app.openPage(`<script>fetch('/xrpc')</script>`);

  await app.expectCandidates([
    { title: 'Post aurora' },
    { title: 'Post split' },
  ]);
  expect(await app.downloadTracks()).toEqual(HD_TRACKS);
});
