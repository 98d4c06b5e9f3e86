import { selectEmptyReason } from '@/store/detection/selectors';

import { expect, test } from './support/fixtures';
import { PLAYER_SCRIPT } from './support/playerScript';

test('saves an extensionless text/plain manifest that feeds a blob: source', async ({
  app,
  site,
}) => {
  site.addRoute('/forest/play', {
    file: 'forest/manifest.mpd',
    contentType: 'text/plain',
  });

  await app.openPage(`<video id="player" poster="/forest.jpg"></video>${PLAYER_SCRIPT}<script>
    setup = fetch('/forest/play').then(() => appendSegments(player, ['/forest/init-stream1.m4s', '/forest/chunk-stream1-00001.m4s']));
  </script>`);

  await app.expectCandidates([
    {
      thumbnailUrl: `${site.pageOrigin}/forest.jpg`,
      variants: ['dash 720', 'dash 360', 'dash audio'],
    },
  ]);
  expect(await app.downloadTracks()).toEqual(['video 720', 'audio']);
});

for (const responseType of ['text', 'arraybuffer', 'blob', 'document']) {
  test(`detects a manifest that XHR receives as ${responseType}`, async ({
    app,
    site,
  }) => {
    site.addRoute('/forest/play', {
      file: 'forest/manifest.mpd',
      contentType: 'text/xml',
    });

    await app.openPage(`<script>
      const request = Object.assign(new XMLHttpRequest(), { responseType: '${responseType}' });
      request.open('GET', '/forest/play');
      request.send();
    </script>`);

    await app.expectCandidates([{ durationMs: 16_000 }]);
  });
}

test('saves a manifest from a POST reply without requesting it again', async ({
  app,
  site,
}) => {
  site.addRoute('/aurora/session', {
    file: 'aurora/master.m3u8',
    isAllowed: headers => 'origin' in headers,
  });

  await app.openPage(
    `<script>fetch('/aurora/session', { method: 'POST' })</script>`,
  );

  await app.expectCandidates([{ durationMs: 16_000 }]);
  expect(await app.downloadTracks()).toEqual(['video 720', 'audio']);
});

test('offers a text/plain manifest that is opened directly', async ({
  app,
  site,
}) => {
  site.addRoute('/aurora/play', {
    file: 'aurora/master.m3u8',
    contentType: 'text/plain',
  });

  await app.openUrl(`${site.cdnOrigin}/aurora/play`);

  await app.expectCandidates([
    { variants: ['hls 720', 'hls 360', 'hls audio'] },
  ]);
});

test('offers no segment of a stream whose manifest is unknown', async ({
  app,
}) => {
  await app.openPage(`<script>
    setup = Promise.all(['/aurora/360-0.m2t', '/forest/init-stream0.m4s', '/split/video-init.mp4', '/split/video-0.mp4'].map(url => fetch(url).then(response => response.blob())));
  </script>`);

  await app.expectCandidates([]);
});

test('offers neither of two sliced tracks whose manifest is unknown', async ({
  app,
}) => {
  await app.openPage(`<script>
    setup = Promise.all(['video', 'audio'].map(name => fetch('/' + name + '-track.mp4?bytestart=0&byteend=999').then(response => response.blob())));
  </script>`);

  await app.expectCandidates([]);
});

test('reports an encrypted file as protected', async ({ app }) => {
  await app.openPage('<video preload="none" src="/encrypted.mp4"></video>');

  await app.expectCandidates([]);
  expect(selectEmptyReason(app.store.getState())).toBe('protected');
});

test('reports an element with media keys as protected', async ({
  app,
  site,
  context,
}) => {
  site.addPage('/drm', '<video id="player" src="/low.mp4"></video>');
  // Encrypted Media Extensions need a secure context.
  await app.openUrl(`${site.getOrigin('localhost')}/drm`);
  await app.expectCandidates([{ variants: ['mp4 360'] }]);

  await context.pages()[0].evaluate(async () => {
    const access = await navigator.requestMediaKeySystemAccess(
      'org.w3.clearkey',
      [
        {
          videoCapabilities: [
            { contentType: 'video/mp4; codecs="avc1.64001f"' },
          ],
        },
      ],
    );
    await window.player.setMediaKeys(await access.createMediaKeys());
  });

  await app.expectCandidates([]);
  expect(selectEmptyReason(app.store.getState())).toBe('protected');
});
