import fc from 'fast-check';

import { parseEmbeddedJson } from './parseEmbeddedJson';

const PREFIX = 'state = ';

test('returns any JSON object and the index after it', () => {
  fc.assert(
    fc.property(fc.jsonValue(), fc.nat(2), (member, indentWidth) => {
      const json = JSON.stringify({ member }, undefined, indentWidth);

      expect(
        parseEmbeddedJson(`${PREFIX}${json}; start({});`, PREFIX.length),
      ).toEqual({
        value: JSON.parse(json),
        endIndex: PREFIX.length + json.length,
      });
    }),
    { seed: 1, numRuns: 500 },
  );
});

test('ignores brackets and escaped quotes within a string', () => {
  const value = { text: '"}]\\' };

  expect(parseEmbeddedJson(JSON.stringify(value), 0).value).toEqual(value);
});

test.each([
  ['an unquoted key', '{a: 1}'],
  ['a call', '{"a": start()}'],
  ['a variable', '{"a": user}'],
  ['a trailing comma', '{"a": 1,}'],
  ['an unterminated string', '{"a": "b}'],
  ['no closing bracket', '{"a": {"b": 1}'],
])('returns undefined for an object with %s', (_, source) => {
  expect(parseEmbeddedJson(source, 0)).toBeUndefined();
});
