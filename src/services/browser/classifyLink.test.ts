import { classifyLink } from './classifyLink';

test.each([
  ['https://a.example/', 'web'],
  ['HTTP://a.example/', 'web'],
  ['about:srcdoc', 'inline'],
  ['blob:https://a.example/1', 'inline'],
  ['mailto:name@a.example', 'other_app'],
  ['market://details?id=a', 'other_app'],
  ['file:///data/state.json', 'forbidden'],
  ['content://media/1', 'forbidden'],
  ['JavaScript:void(0)', 'forbidden'],
  ['intent://a#Intent;scheme=file;end', 'forbidden'],
  ['intent://a#Intent;package=b;end', 'forbidden'],
  ['', 'forbidden'],
])('classifies %j as %s', (url, expectedKind) => {
  expect(classifyLink(url).kind).toBe(expectedKind);
});

test('rewrites an intent URL to the scheme that it names', () => {
  expect(classifyLink('intent://v/1?a=b#Intent;scheme=clips;end')).toEqual({
    kind: 'other_app',
    url: 'clips://v/1?a=b',
  });
});
