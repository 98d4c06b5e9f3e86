import { buildMediaEvent } from '@dev/testing/buildPageEvents';
import {
  CDN,
  concatenateClips,
  startDetection,
} from '@dev/testing/startDetection';

const HIGH_URL = `${CDN}/sunrise-720.mp4`;
const LOW_URL = `${CDN}/sunrise-360.mp4`;
const OTHER_URL = `${CDN}/dunes-720.mp4`;

const listUrls = candidates =>
  candidates.map(({ variants }) => variants.map(({ url }) => url));

test.each([
  [
    'the sources of one element',
    [buildMediaEvent('element', [LOW_URL, HIGH_URL])],
  ],
  [
    'reports that share a URL',
    [
      buildMediaEvent('element', [LOW_URL]),
      buildMediaEvent('json', [LOW_URL, HIGH_URL]),
    ],
  ],
  [
    'links that differ only in quality',
    [buildMediaEvent('link', [LOW_URL]), buildMediaEvent('link', [HIGH_URL])],
  ],
  [
    'og:video and an element of equal duration',
    [
      buildMediaEvent('open_graph', [LOW_URL]),
      buildMediaEvent('element', [HIGH_URL]),
    ],
  ],
])('offers %s as one video, highest first', async (_, events) => {
  expect(listUrls(await startDetection().postEvents(events))).toEqual([
    [HIGH_URL, LOW_URL],
  ]);
});

test.each([
  [
    'two elements of equal duration',
    [
      buildMediaEvent('element', [HIGH_URL], { playerId: 'a' }),
      buildMediaEvent('element', [LOW_URL], { playerId: 'b' }),
    ],
  ],
  [
    'sources of one report whose durations differ',
    [buildMediaEvent('json', [LOW_URL, OTHER_URL])],
  ],
  [
    'og:video and an element of another duration',
    [
      buildMediaEvent('open_graph', [OTHER_URL]),
      buildMediaEvent('element', [HIGH_URL]),
    ],
  ],
])('offers %s as two videos', async (_, events) => {
  expect(await startDetection().postEvents(events)).toHaveLength(2);
});

test('uses the newer of two signatures of one file', async () => {
  const { postEvents, remoteFiles } = startDetection();
  const urls = [`${LOW_URL}?token=old`, `${LOW_URL}?token=new`];
  urls.forEach(url =>
    remoteFiles.serveFile(url, { body: concatenateClips('sunrise-360.mp4') }),
  );

  const candidates = await postEvents(
    urls.map(url => buildMediaEvent('json', [url])),
  );

  expect(listUrls(candidates)).toEqual([[urls[1]]]);
});

test('offers the mirror that answers', async () => {
  const candidates = await startDetection().postEvents([
    buildMediaEvent('json', ['https://gone.example/sunrise-360.mp4', LOW_URL]),
  ]);

  expect(listUrls(candidates)).toEqual([[LOW_URL]]);
});

test('drops a watermarked copy when another exists', async () => {
  const candidates = await startDetection().postEvents([
    buildMediaEvent('json', [{ url: HIGH_URL, isFallback: true }, LOW_URL]),
  ]);

  expect(listUrls(candidates)).toEqual([[LOW_URL]]);
});

describe('page details', () => {
  const details = { title: 'Field Notes', thumbnailUrl: `${CDN}/sunrise.jpg` };
  const pageEvent = { type: 'page', details };

  test('describe a sole video that has none of its own', async () => {
    const candidates = await startDetection().postEvents([
      pageEvent,
      buildMediaEvent('element', [LOW_URL]),
    ]);

    expect(candidates).toMatchObject([details]);
  });

  test('give no thumbnail to one of several videos', async () => {
    const candidates = await startDetection().postEvents([
      pageEvent,
      buildMediaEvent('json', [LOW_URL]),
      buildMediaEvent('json', [OTHER_URL]),
    ]);

    expect(candidates.map(({ thumbnailUrl }) => thumbnailUrl)).toEqual([
      undefined,
      undefined,
    ]);
  });

  test('do not replace the name of a linked file', async () => {
    const candidates = await startDetection().postEvents([
      pageEvent,
      buildMediaEvent('link', [OTHER_URL]),
    ]);

    expect(candidates).toMatchObject([{ title: 'dunes-720' }]);
  });
});
