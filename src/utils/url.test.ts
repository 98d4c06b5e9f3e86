import { getDisplayHost, parseHttpUrl } from './url';

test.each([
  'javascript:alert(1)',
  'file:///etc/hosts',
  'blob:https://a.example/1',
  'two words',
])('rejects %s as an http URL', text => {
  expect(parseHttpUrl(text)).toBeUndefined();
});

test('resolves a relative URL against the base URL', () => {
  expect(parseHttpUrl('../b.mp4', 'https://a.example/x/y/')?.href).toBe(
    'https://a.example/x/b.mp4',
  );
});

test('omits www and the port from the display host', () => {
  expect(getDisplayHost('https://www.a.example:8443/watch')).toBe('a.example');
});
