import fc from 'fast-check';

import { scanJsonValue } from './scanJsonValue';

const BASE_URL = 'https://videos.example/';

const scanValue = value => scanJsonValue(value, BASE_URL);
const listPaths = value =>
  scanValue(value).map(({ sources }) =>
    sources.map(({ url }) => url.replace(BASE_URL, '/')),
  );

test.each([
  ['sibling keys', { small: '/a.mp4', big: '/b.mp4' }],
  [
    'a list with distinct heights',
    {
      outputs: [
        { h: 360, at: '/a.mp4' },
        { h: 720, at: '/b.mp4' },
      ],
    },
  ],
  [
    'a list with distinct labels',
    {
      files: [
        { name: '360p', at: '/a.mp4' },
        { name: '720p', at: '/b.mp4' },
      ],
    },
  ],
  [
    'a list with ids and quality labels',
    {
      assets: [
        { id: 1, quality: 'sd', at: '/a.mp4' },
        { id: 2, quality: 'hd', at: '/b.mp4' },
      ],
    },
  ],
  [
    'a list with ids and distinct heights',
    {
      assets: [
        { id: 1, height: 360, at: '/a.mp4' },
        { id: 2, height: 720, at: '/b.mp4' },
      ],
    },
  ],
  [
    'quality keys with their own thumbnails',
    {
      360: { url: '/a.mp4', thumb: '/a.jpg' },
      720: { url: '/b.mp4', thumb: '/b.jpg' },
    },
  ],
  [
    'a list of URLs beside a height',
    { height: 720, hosts: ['/a.mp4', '/b.mp4'] },
  ],
  [
    'encodings that each have a list of URLs',
    {
      ladder: [
        { bitrate: 1, at: { hosts: ['/a.mp4'] } },
        { bitrate: 2, at: { hosts: ['/b.mp4'] } },
      ],
    },
  ],
  ['a list of mirrors', { UrlList: ['/a.mp4', '/b.mp4'] }],
])('reads %s as one video', (_, value) => {
  expect(listPaths(value)).toEqual([['/a.mp4', '/b.mp4']]);
});

test.each([
  [
    'items that each have a list of encodings',
    {
      slides: [
        { files: [{ h: 360, at: '/a.mp4' }] },
        { files: [{ h: 720, at: '/b.mp4' }] },
      ],
    },
  ],
  ['a list of URLs', ['/a.mp4', '/b.mp4']],
  [
    'items with their own titles',
    {
      sources: [
        { title: 'A', src: '/a.mp4' },
        { title: 'B', src: '/b.mp4' },
      ],
    },
  ],
  [
    'items with their own ids',
    [
      { id: 1, clip: { height: 360, src: '/a.mp4' } },
      { id: 2, clip: { height: 720, src: '/b.mp4' } },
    ],
  ],
  [
    'items with their own posters',
    [
      { height: 360, poster: '/a.jpg', src: '/a.mp4' },
      { height: 720, poster: '/b.jpg', src: '/b.mp4' },
    ],
  ],
  [
    'an object keyed by id',
    { 'Video:1': { src: '/a.mp4' }, 'Video:2': { src: '/b.mp4' } },
  ],
  ['a video and the next one', { src: '/a.mp4', upNext: { src: '/b.mp4' } }],
  [
    'a post that embeds another',
    { text: 'A', src: '/a.mp4', inner: { text: 'B', src: '/b.mp4' } },
  ],
])('reads %s as two videos', (_, value) => {
  expect(listPaths(value)).toEqual([['/a.mp4'], ['/b.mp4']]);
});

test.each([
  ['a bitrate beside it', { link: '/s/1', bitrate: 800 }],
  ['its key', { streamUrl: '/s/1' }],
  ['the key of its object', { video_versions: [{ url: '/s/1' }] }],
  ['a content type beside it', { at: '/s/1', mimeType: 'video/mp4' }],
])('reports an extensionless URL because of %s', (_, value) => {
  expect(listPaths(value)).toEqual([['/s/1']]);
});

test.each([
  ['a page URL', { url: '/watch/1', video_page_url: '/watch/1' }],
  ['an image', { video_cover: '/c/1', video: { url: '/a.jpg' } }],
  ['a file name', { original_filename: 'holiday.mp4' }],
  ['an ad', { ads: [{ src: '/a.mp4' }] }],
  ['a blob: URL', { src: 'blob:https://videos.example/a.mp4' }],
])('does not report %s', (_, value) => {
  expect(listPaths(value)).toEqual([]);
});

test('unescapes &amp; in a URL and leaves its other bytes', () => {
  expect(listPaths({ src: '/a.mp4?s=a%2Fb+c&amp;copy=1' })).toEqual([
    ['/a.mp4?s=a%2Fb+c&copy=1'],
  ]);
});

test.each([
  ['plain', '<MPD type="static"/>'],
  ['percent-encoded', '%3CMPD%20type%3D%22static%22%2F%3E'],
  ['form-encoded', '%3CMPD+type%3D%22static%22%2F%3E'],
  ['HTML-escaped', '&lt;MPD type=&quot;static&quot;/&gt;'],
])('reports %s manifest text', (_, text) => {
  expect(scanValue({ anyKey: text })).toMatchObject([
    { sources: [{ format: 'dash', manifestText: '<MPD type="static"/>' }] },
  ]);
});

test("takes neither title nor thumbnail from the item's author", () => {
  const [report] = scanValue({
    author: { title: 'Mira', image: '/mira.jpg' },
    src: '/a.mp4',
  });

  expect(report).toMatchObject({ title: undefined, thumbnailUrl: undefined });
});

test.each([
  [{ duration: 12.5 }, 12_500],
  [{ duration_millis: 900 }, 900],
  [{ duration: 'PT1H2M3S' }, 3_723_000],
])('reads %j as %i ms', (fields, expectedMs) => {
  expect(scanValue({ ...fields, src: '/a.mp4' })[0].durationMs).toBe(
    expectedMs,
  );
});

test('stops at a depth that would overflow the stack', () => {
  expect(
    scanValue(JSON.parse(`${'['.repeat(20_000)}"/a.mp4"${']'.repeat(20_000)}`)),
  ).toEqual([]);
});

test('finds a media URL beside any JSON value', () => {
  fc.assert(
    fc.property(fc.jsonValue(), value => {
      expect(
        listPaths({
          title: value,
          thumbnail: value,
          duration: value,
          src: '/a.mp4',
        }).flat(),
      ).toContain('/a.mp4');
    }),
    { seed: 1 },
  );
});
