import {
  suggestBookmarkFields,
  validateBookmarkFields,
} from './bookmarkFields';

const url = 'https://example.com/';

test('normalises a typed title and address', () => {
  const input = { title: ' Field \n Notes ', url: ' Example.com ' };
  expect(validateBookmarkFields(input, []).fields).toEqual({
    title: 'Field Notes',
    url,
  });
});

test.each([
  ['1 character', 'a'],
  ['100 characters', 'a'.repeat(100)],
  ['100 emoji', '🎬'.repeat(100)],
])('accepts a title of %s', (_description, title) => {
  expect(validateBookmarkFields({ title, url }, []).fields.title).toBe(title);
});

test.each([
  ['a blank title', { title: ' ' }, { title: 'Enter a title.' }],
  [
    'a title of 101 characters',
    { title: 'a'.repeat(101) },
    { title: 'Use 100 characters or fewer.' },
  ],
  [
    'a URL that is not http(s)',
    { url: 'javascript:alert(1)' },
    { url: 'Enter a web address, like example.com.' },
  ],
  [
    'the URL of another bookmark',
    { url: 'used.example' },
    { url: 'This address is already bookmarked.' },
  ],
])('rejects %s', (_description, overrides, errors) => {
  const input = { title: 'Notes', url, ...overrides };
  expect(validateBookmarkFields(input, ['https://used.example/'])).toEqual({
    errors,
  });
});

test('suggests the first 100 characters of a long page title', () => {
  const { title } = suggestBookmarkFields({ title: '🎬'.repeat(120), url });
  expect(title).toBe('🎬'.repeat(100));
});

test('suggests the host for a page without a title', () => {
  expect(suggestBookmarkFields({ title: '', url }).title).toBe('example.com');
});
