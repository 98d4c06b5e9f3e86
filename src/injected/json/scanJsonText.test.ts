import fc from 'fast-check';

import { scanJsonText } from './scanJsonText';

const BASE_URL = 'https://videos.example/';
const JSON_TEXT = '{"title":"It\'s dawn","file":"\\/a.mp4"}';

test.each([
  ['JSON', JSON_TEXT],
  ['JSON behind a guard', `)]}'\n${JSON_TEXT}`],
  ['one JSON value a line', `{"page":1}\n${JSON_TEXT}`],
  [
    'an assignment among other code',
    `if (a) { b(); } window.state = ${JSON_TEXT}; start({});`,
  ],
  [
    'JSON within an object literal',
    `setup({ "onReady": start, "video": ${JSON_TEXT} });`,
  ],
  [
    'an object literal after nested JSON',
    `setup({ size: {"w":1}, title: "It's dawn", file: '/a.mp4' });`,
  ],
  [
    'JSON with an undefined member',
    `state = {"user":undefined,${JSON_TEXT.slice(1)};`,
  ],
  ['a JSON.parse call', `state = JSON.parse(${JSON.stringify(JSON_TEXT)});`],
  ['a JSON string within JSON', JSON.stringify({ props: JSON_TEXT })],
  [
    'an object literal',
    `// don't\nsetup({ onReady() { play(); }, title: 'It\\'s dawn', /* } */ file: '\\x2Fa.mp4' });`,
  ],
])('finds a video and its title in %s', (_, text) => {
  expect(scanJsonText(text, BASE_URL)).toMatchObject([
    { title: "It's dawn", sources: [{ url: `${BASE_URL}a.mp4` }] },
  ]);
});

test('does not report a URL that code only mentions', () => {
  expect(
    scanJsonText(`function load() { fetch('/init.mp4'); }`, BASE_URL),
  ).toEqual([]);
});

test('never throws on malformed source', () => {
  const tokenArbitrary = fc.constantFrom(
    '{',
    '}',
    '[',
    ']',
    ':',
    ',',
    '"',
    "'",
    '`',
    '\\',
    '/*',
    '\n',
    '__proto__',
    '"/a.mp4"',
    '"@type"',
  );
  fc.assert(
    fc.property(fc.array(tokenArbitrary, { size: 'medium' }), tokens => {
      expect(() => scanJsonText(tokens.join(''), BASE_URL)).not.toThrow();
    }),
    { seed: 1, numRuns: 500 },
  );
});
