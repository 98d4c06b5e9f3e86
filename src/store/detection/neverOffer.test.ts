import {
  buildMediaEvent,
  buildPlayerEvent,
} from '@dev/testing/buildPageEvents';
import {
  CDN,
  concatenateClips,
  startDetection,
} from '@dev/testing/startDetection';

import { selectCandidates, selectEmptyReason } from './selectors';

const FILE_URL = `${CDN}/sunrise-360.mp4`;
const MASTER_URL = `${CDN}/aurora/master.m3u8`;
const AD_URL = 'https://s0.2mdn.net/ad.mp4';

const listUrls = candidates => [
  ...new Set(
    candidates.flatMap(({ variants }) => variants.map(({ url }) => url)),
  ),
];

async function listEverShownUrls(events) {
  const { postEvents, store } = startDetection();
  const shownCandidates = [];
  store.subscribe(() =>
    shownCandidates.push(...selectCandidates(store.getState())),
  );
  await postEvents(events);
  return listUrls(shownCandidates);
}

const buildMpd = (
  protection = '',
) => `<MPD type="static" mediaPresentationDuration="PT2S"><Period><AdaptationSet mimeType="video/mp4">${protection}
  <Representation id="v" codecs="avc1.64001f" width="1280" height="720" bandwidth="1000"><BaseURL>${CDN}/video-track.mp4?oh=1</BaseURL><SegmentBase indexRange="0-1"/></Representation>
</AdaptationSet></Period></MPD>`;

test.each([
  'blob:https://videos.example/1',
  'file:///media/a.mp4',
  'data:video/mp4;base64,AAAA',
])('never offers %s', async url => {
  const { postEvents } = startDetection();

  expect(
    await postEvents([buildMediaEvent('element', [{ url, format: 'mp4' }])]),
  ).toEqual([]);
});

test.each([
  'aurora/360-0.m2t',
  'forest/init-stream0.m4s',
  'forest/chunk-stream0-00001.m4s',
])(
  'never offers the segment %s, although it is served as an MP4 file',
  async clipPath => {
    const { postEvents, remoteFiles } = startDetection();
    remoteFiles.serveFile(FILE_URL, {
      body: concatenateClips(clipPath),
      contentType: 'video/mp4',
    });

    expect(await postEvents([buildMediaEvent('network', [FILE_URL])])).toEqual(
      [],
    );
  },
);

test('never offers a child playlist, not even while its master is probed', async () => {
  const shownUrls = await listEverShownUrls(
    [MASTER_URL, `${CDN}/aurora/360.m3u8`].map(url =>
      buildMediaEvent('network', [url]),
    ),
  );

  expect(shownUrls).toEqual([MASTER_URL]);
});

test('offers the whole file, with its signature, in place of a byte-range slice', async () => {
  const { postEvents, remoteFiles } = startDetection();
  const signedUrl = `${FILE_URL}?sig=a%2Fb+c~&oe=1`;
  remoteFiles.serveFile(signedUrl, {
    body: concatenateClips('sunrise-360.mp4'),
  });

  const candidates = await postEvents([
    buildMediaEvent('network', [`${signedUrl}&bytestart=0&byteend=99`]),
  ]);

  expect(listUrls(candidates)).toEqual([signedUrl]);
});

test('never offers a single track of a known manifest', async () => {
  const { postEvents } = startDetection();

  const candidates = await postEvents([
    buildMediaEvent('json', [`${CDN}/video-track.mp4`]),
    buildMediaEvent('json', [
      { url: `${CDN}/`, manifestText: buildMpd(), format: 'dash' },
    ]),
  ]);

  expect(candidates).toMatchObject([{ variants: [{ format: 'dash' }] }]);
});

test('never offers a silent copy when one with sound exists, not even while that is probed', async () => {
  const shownUrls = await listEverShownUrls([
    buildMediaEvent('json', [`${CDN}/video-track.mp4`, FILE_URL]),
  ]);

  expect(shownUrls).toEqual([FILE_URL]);
});

test('offers a silent video that has no other copy', async () => {
  const { postEvents } = startDetection();

  expect(
    await postEvents([buildMediaEvent('element', [`${CDN}/video-track.mp4`])]),
  ).toHaveLength(1);
});

test.each([
  [FILE_URL, 'text/html'],
  [FILE_URL, 'video/mp4'],
  [MASTER_URL, 'text/html'],
])('never offers an HTML page at %s sent as %s', async (url, contentType) => {
  const { postEvents, remoteFiles } = startDetection();
  remoteFiles.serveFile(url, {
    body: '\n<!doctype html><p>Sign in',
    contentType,
  });

  expect(await postEvents([buildMediaEvent('open_graph', [url])])).toEqual([]);
});

test("never requests an ad host's video", async () => {
  const { postEvents, remoteFiles } = startDetection();

  expect(await postEvents([buildMediaEvent('element', [AD_URL])])).toEqual([]);
  expect(remoteFiles.requests).toEqual([]);
});

test("never offers a video from an ad host's frame", async () => {
  const { postEvents } = startDetection();

  expect(
    await postEvents([buildMediaEvent('element', [FILE_URL])], {
      isTopFrame: false,
      frameUrl: AD_URL,
    }),
  ).toEqual([]);
});

test('never offers a URL that redirects to an ad host', async () => {
  const sendRequest = jest.fn(async () => ({
    status: 302,
    getHeader: () => AD_URL,
  }));
  const { postEvents } = startDetection({ httpClient: { sendRequest } });

  expect(await postEvents([buildMediaEvent('element', [FILE_URL])])).toEqual(
    [],
  );
  expect(sendRequest).toHaveBeenCalledTimes(1);
});

test.each([
  [
    'a Widevine MPD',
    'protected',
    buildMpd(
      '<ContentProtection schemeIdUri="urn:uuid:edef8ba9-79d6-4ace-a3c8-27dcd51d21ed"/>',
    ),
  ],
  [
    'a FairPlay playlist',
    'protected',
    '#EXTM3U\n#EXT-X-TARGETDURATION:2\n#EXT-X-KEY:METHOD=SAMPLE-AES,URI="skd://key"\n#EXTINF:2,\n0.ts\n#EXT-X-ENDLIST',
  ],
  [
    'a playlist without an end',
    'live',
    '#EXTM3U\n#EXT-X-TARGETDURATION:2\n#EXTINF:2,\n0.ts',
  ],
])('never offers %s, and reports it as %s', async (_, expectedReason, body) => {
  const { postEvents, remoteFiles, store } = startDetection();
  remoteFiles.serveFile(`${CDN}/manifest`, { body });

  expect(
    await postEvents([buildMediaEvent('json', [`${CDN}/manifest`])]),
  ).toEqual([]);
  expect(selectEmptyReason(store.getState())).toBe(expectedReason);
});

test('never offers the source of a protected element, and keeps the clear video beside it', async () => {
  const { postEvents } = startDetection();

  const candidates = await postEvents([
    buildMediaEvent('network', [MASTER_URL]),
    buildMediaEvent('element', [FILE_URL]),
    buildPlayerEvent({
      requestUrl: `${CDN}/aurora/720-0.m2t`,
      isProtected: true,
    }),
  ]);

  expect(listUrls(candidates)).toEqual([FILE_URL]);
});
