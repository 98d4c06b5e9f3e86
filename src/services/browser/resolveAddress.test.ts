import fc from 'fast-check';

import { resolveAddress } from './resolveAddress';

const SEARCH_PREFIX = 'https://duckduckgo.com/?q=';

test.each([
  ['no scheme', 'example.com', 'https://example.com/'],
  ['a path and query', 'youtu.be/aB?t=1#x', 'https://youtu.be/aB?t=1#x'],
  ['plain http', 'http://example.com/a', 'http://example.com/a'],
  ['surrounding spaces', ' \u00A0example.com\r\n', 'https://example.com/'],
  ['capitals', 'HTTPS://Example.COM/Watch', 'https://example.com/Watch'],
  ['capitals and no scheme', 'WWW.Example.Com', 'https://www.example.com/'],
  ['direction marks', '\u200Eexample.com\u200B', 'https://example.com/'],
  ['an international host', 'Bücher.de', 'https://xn--bcher-kva.de/'],
  ['an international suffix', 'пример.рф', 'https://xn--e1afmkfd.xn--p1ai/'],
  ['a port', 'example.com:8443/a', 'https://example.com:8443/a'],
  ['an IPv4 address', '192.168.1.2:8080/a', 'http://192.168.1.2:8080/a'],
  ['a local server', 'localhost:3000', 'http://localhost:3000/'],
  ['a local suffix', 'media.local', 'http://media.local/'],
  ['an at sign in the path', 'tiktok.com/@a', 'https://tiktok.com/@a'],
  ['a final full stop of its own', 'https://a.com/Inc.', 'https://a.com/Inc.'],
  [
    'a space in a file name',
    'https://a.com/b c.mp4',
    'https://a.com/b%20c.mp4',
  ],
  [
    'a URL in its query',
    'a.com/?to=https://b.com',
    'https://a.com/?to=https://b.com',
  ],
])('opens an address with %s', (_description, text, expectedUrl) => {
  expect(resolveAddress(text, 'duckduckgo')).toBe(expectedUrl);
});

test.each([
  ['Look at this! https://a.com/v?s=1 So good', 'https://a.com/v?s=1'],
  ['https://a.com/v sent from my phone', 'https://a.com/v'],
  ['A title\nhttps://a.com/v', 'https://a.com/v'],
  ['Seen here (https://a.com/v).', 'https://a.com/v'],
  ['Read https://a.com/Up_(film).', 'https://a.com/Up_(film)'],
  ['"https://a.com/v"', 'https://a.com/v'],
  ['看看这个https://a.com/v，很好', 'https://a.com/v'],
  ['看看这个https://a.com/v。很好', 'https://a.com/v'],
  ['https://a.com/v https://b.com/w.mp4', 'https://a.com/v'],
  ['watch youtu.be/abc, please', 'https://youtu.be/abc'],
  ['go to www.a.com now', 'https://www.a.com/'],
])('opens the link in the text %j', (text, expectedUrl) => {
  expect(resolveAddress(text, 'duckduckgo')).toBe(expectedUrl);
});

test.each([
  'cats',
  'cats & dogs #1',
  'node.js',
  '3.14',
  '10:30',
  'AC/DC live',
  'example.com reviews',
  'site:example.com/videos cats',
  'name@example.com',
  'javascript:alert(1)',
  'file:///sdcard/a.mp4',
  '🎬',
])('searches for %j', text => {
  expect(resolveAddress(text, 'duckduckgo')).toBe(
    SEARCH_PREFIX + encodeURIComponent(text),
  );
});

test('searches with the given engine', () => {
  expect(resolveAddress('cats', 'bing')).toBe(
    'https://www.bing.com/search?q=cats',
  );
});

test('drops half of a truncated emoji from a search', () => {
  expect(resolveAddress('cats\uD83C', 'duckduckgo')).toBe(
    `${SEARCH_PREFIX}cats`,
  );
});

test('returns undefined for blank text', () => {
  expect(resolveAddress(' \n', 'duckduckgo')).toBeUndefined();
});

test('resolves any other text to an http(s) URL', () => {
  const fragment = fc.oneof(fc.string({ unit: 'binary' }), fc.webUrl());
  fc.assert(
    fc.property(fc.array(fragment), fragments => {
      expect(resolveAddress(`${fragments.join('')}x`, 'google')).toMatch(
        /^https?:\/\/\S+$/,
      );
    }),
    { seed: 1 },
  );
});
