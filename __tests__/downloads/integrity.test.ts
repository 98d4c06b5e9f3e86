import { buildPaddedMp4 } from '@dev/testing/buildPaddedMp4';

import {
  downloadFrom,
  FILES,
  hashBody,
  LARGE_FILE,
  LOGIN_PAGE,
  SMALL_FILE,
  sumSentBytes,
} from '../support/downloadHarness';

const CLOSE_EARLY = { kind: 'close', afterBytes: 600_000 };

describe.each(FILES)('a %s file is saved byte for byte', (_size, body) => {
  test.each([
    ['honours Range', {}],
    ['ignores Range', { ignoresRange: true }],
    ['gives no length', { ignoresRange: true, framing: 'chunked' }],
    ['ends the body by closing', { ignoresRange: true, framing: 'close' }],
    ['sends ranges without Content-Length', { framing: 'chunked' }],
    ['shortens ranges', { maxRangeBytes: 300_000 }],
    ['calls it text/html', { headers: { 'content-type': 'text/html' } }],
    ['closes every connection early', { interruption: CLOSE_EARLY }],
  ])('when the server %s', async (_fault, reply) => {
    const { hash } = await downloadFrom(() => ({ body, ...reply }));

    expect(hash).toBe(hashBody(body));
  });

  test('when the server refuses Range with 416', async () => {
    const { hash } = await downloadFrom(({ headers }) =>
      headers.range ? { status: 416 } : { body },
    );

    expect(hash).toBe(hashBody(body));
  });

  test('when the server redirects', async () => {
    const { hash } = await downloadFrom(({ path }) =>
      path === '/final'
        ? { body }
        : { status: 302, headers: { location: 'final' } },
    );

    expect(hash).toBe(hashBody(body));
  });

  test('when each redirect target is valid for one request', async () => {
    const usedPaths = new Set();

    const { hash } = await downloadFrom(({ index, path }) => {
      if (path === '/video') {
        return { status: 302, headers: { location: `/token-${index}` } };
      }
      const isUsed = usedPaths.has(path);
      usedPaths.add(path);
      return isUsed ? { status: 403 } : { body };
    });

    expect(hash).toBe(hashBody(body));
  });

  test.each([undefined, 'chunked'])(
    'when the server stops honouring Range midway (framing %s)',
    async framing => {
      const { hash } = await downloadFrom(({ index }) =>
        index < 2
          ? { body, interruption: CLOSE_EARLY }
          : { body, ignoresRange: true, framing },
      );

      expect(hash).toBe(hashBody(body));
    },
  );

  test('when the server answers each range from offset 0', async () => {
    const { hash } = await downloadFrom(({ headers }) => {
      headers.range &&= headers.range.replace(
        /(\d+)-(\d+)/,
        (_, first, last) => `0-${last - first}`,
      );
      return { body, headers: { etag: '"1"' } };
    });

    expect(hash).toBe(hashBody(body));
  });

  test('when every response has a new ETag', async () => {
    const { hash } = await downloadFrom(({ index }) => ({
      body,
      headers: { etag: `"${index}"` },
    }));

    expect(hash).toBe(hashBody(body));
  });
});

describe.each(FILES)(
  'a %s file that is replaced midway restarts',
  (_size, body) => {
    const replacement = buildPaddedMp4(body.length, 1);

    test.each([
      ['a new ETag', { etag: '"1"' }, { etag: '"2"' }, false],
      [
        'a new ETag and If-Range ignored',
        { etag: '"1"' },
        { etag: '"2"' },
        true,
      ],
      ['a new weak ETag', { etag: 'W/"1"' }, { etag: 'W/"2"' }, false],
      [
        'a new date',
        { 'last-modified': new Date(0).toUTCString() },
        { 'last-modified': new Date(1000).toUTCString() },
        false,
      ],
      ['no validator', {}, {}, false],
    ])(
      'with the same size and %s',
      async (_change, oldHeaders, headers, ignoresIfRange) => {
        const { hash } = await downloadFrom(({ index }) =>
          index < 2
            ? { body, headers: oldHeaders, interruption: CLOSE_EARLY }
            : { body: replacement, headers, ignoresIfRange },
        );

        expect(hash).toBe(hashBody(replacement));
      },
    );

    test('with another size', async () => {
      const longerBody = buildPaddedMp4(body.length + 1000, 1);

      const { hash } = await downloadFrom(({ index }) =>
        index < 2 ? { body, interruption: CLOSE_EARLY } : { body: longerBody },
      );

      expect(hash).toBe(hashBody(longerBody));
    });
  },
);

test('follows a Location header that holds unescaped UTF-8', async () => {
  const { requests } = await downloadFrom(({ index }) =>
    index === 0
      ? { status: 302, headers: { location: '/ü' } }
      : { body: SMALL_FILE },
  );

  expect(requests[1].path).toBe('/%C3%BC');
});

test.each([
  ['a login page', LOGIN_PAGE],
  ['JSON', '{"error":"forbidden"}'],
  ['an archive', 'PK\x03\x04'.padEnd(100_000, '\0')],
  ['text with a box type at offset 4', 'The free quota is used up'],
  ['nothing', ''],
])(
  'fails as unsupported when a video/mp4 reply holds %s',
  async (_content, body) => {
    const task = await downloadFrom(() => ({
      body,
      headers: { 'content-type': 'video/mp4' },
    }));

    expect(task).toMatchObject({
      errorCode: 'unsupported',
      errorReason: 'not_media',
    });
  },
);

test.each(FILES)(
  'fails as unsupported when a login page replaces a %s file',
  async (_size, body) => {
    const { errorCode } = await downloadFrom(({ index }) =>
      index === 0 ? { body } : { body: LOGIN_PAGE, ignoresRange: true },
    );

    expect(errorCode).toBe('unsupported');
  },
);

test('completes when the link expires after the last byte', async () => {
  const requests = [];

  const { state } = await downloadFrom(request => {
    requests.push(request);
    return sumSentBytes(requests) > LARGE_FILE.length
      ? { status: 403 }
      : { body: LARGE_FILE };
  });

  expect(state).toBe('completed');
});
