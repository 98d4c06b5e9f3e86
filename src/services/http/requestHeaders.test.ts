import { buildContextHeaders } from './requestHeaders';

const buildHeaders = (requestContext, cookieHeader = undefined) =>
  buildContextHeaders(
    { getCookieHeader: async () => cookieHeader },
    'https://cdn.example/',
    requestContext,
  );

test('sends a Referer without credentials or fragment, percent-encoded', async () => {
  const headers = await buildHeaders({
    referer: 'https://me:secret@site.example/é?v=1#t',
  });

  expect(headers).toEqual({ Referer: 'https://site.example/%C3%A9?v=1' });
});

test('omits a User-Agent that holds a line break', async () => {
  expect(await buildHeaders({ userAgent: 'a\r\nX-Injected: 1' })).toEqual({});
});

test('omits only the cookies that OkHttp would reject', async () => {
  expect(await buildHeaders({}, 'city=Köln; session=1')).toEqual({
    Cookie: 'session=1',
  });
});
