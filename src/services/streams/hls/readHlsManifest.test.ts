import {
  buildMasterPlaylist,
  buildMediaPlaylist,
  buildVariantEntry,
} from '@dev/testing/streams/manifests';
import { planFiles, STREAM_BASE_URL } from '@dev/testing/streams/remoteStream';

import {
  MAX_MANIFEST_BYTES,
  MAX_RENDITION_COUNT,
  MAX_SEGMENT_COUNT,
} from '../limits';

async function listSegments(...lines) {
  const { tracks } = await planFiles({
    manifest: buildMediaPlaylist(...lines),
  });
  return tracks[0].segments;
}

describe('media playlist', () => {
  it.each([
    ['a.ts?token=a%2Fb', `${STREAM_BASE_URL}a.ts?token=a%2Fb`],
    ["it's here.ts", `${STREAM_BASE_URL}it's%20here.ts`],
    ['../a.ts', 'https://cdn.test/a.ts'],
    ['//other.test/a.ts', 'https://other.test/a.ts'],
  ])('resolves %s', async (uri, url) => {
    expect(await listSegments(uri)).toMatchObject([{ url }]);
  });

  it('substitutes variables in a URI', async () => {
    const [{ url }] = await listSegments(
      '#EXT-X-DEFINE:NAME="key",VALUE="42"',
      'a.ts?k={$key}',
    );

    expect(url).toBe(`${STREAM_BASE_URL}a.ts?k=42`);
  });

  it('starts a byte range without an offset after the previous one', async () => {
    const segments = await listSegments(
      '#EXT-X-BYTERANGE:100',
      'a.ts',
      '#EXT-X-BYTERANGE:50',
      'a.ts',
    );

    expect(segments.map(({ byteRange }) => byteRange)).toEqual([
      { offset: 0, length: 100 },
      { offset: 100, length: 50 },
    ]);
  });

  it('lists each EXT-X-MAP once, before its segments', async () => {
    const segments = await listSegments(
      '#EXT-X-MAP:URI="a"',
      '0',
      '1',
      '#EXT-X-MAP:URI="b"',
      '2',
    );

    expect(segments.map(({ url }) => url.at(-1)).join('')).toBe('a01b2');
  });

  it.each([
    ['a title that is not ASCII', ['#EXTINF:2,Café 東京\n0.ts']],
    ['METHOD=NONE', ['#EXT-X-KEY:METHOD=NONE', '0.ts']],
    ['a malformed ad marker', ['#EXT-X-DATERANGE:X-AD', '0.ts']],
    ['a tag after the last segment', ['0.ts', '#EXT-X-DISCONTINUITY']],
  ])('accepts %s', async (_, lines) => {
    expect(await listSegments(...lines)).toHaveLength(1);
  });
});

describe('audio renditions', () => {
  async function listTrackNames(...renditions) {
    const { tracks } = await planFiles({
      manifest: buildMasterPlaylist(
        ...renditions.map(
          attributes => `#EXT-X-MEDIA:TYPE=AUDIO,GROUP-ID="a",${attributes}`,
        ),
        buildVariantEntry({ attributes: 'AUDIO="a"' }),
      ),
      'video.m3u8': buildMediaPlaylist('video'),
      de: buildMediaPlaylist('german'),
      en: buildMediaPlaylist('english'),
    });
    return tracks.map(({ segments }) =>
      segments[0].url.replace(STREAM_BASE_URL, ''),
    );
  }

  it('takes the default language', async () => {
    expect(
      await listTrackNames(
        'NAME="de",URI="de"',
        'NAME="en",DEFAULT=YES,URI="en"',
      ),
    ).toEqual(['video', 'english']);
  });

  it('takes the first language when none is the default', async () => {
    expect(
      await listTrackNames('NAME="de",URI="de"', 'NAME="en",URI="en"'),
    ).toEqual(['video', 'german']);
  });

  it('takes muxed sound when the default has no URI', async () => {
    expect(
      await listTrackNames('NAME="de",URI="de"', 'NAME="en",DEFAULT=YES'),
    ).toEqual(['video']);
  });

  it('reads a rendition whose name has an apostrophe', async () => {
    expect(await listTrackNames(`NAME="Director's cut",URI="en"`)).toEqual([
      'video',
      'english',
    ]);
  });
});

it.each([
  [
    'AES-128',
    'encrypted',
    buildMediaPlaylist('#EXT-X-KEY:METHOD=AES-128,URI="k"', '0.ts'),
  ],
  [
    'a key after clear segments',
    'encrypted',
    buildMediaPlaylist(
      '0.ts',
      '#EXT-X-KEY:METHOD=SAMPLE-AES,URI="skd://k"',
      '1.ts',
    ),
  ],
  [
    'a session key',
    'encrypted',
    buildMasterPlaylist(
      '#EXT-X-SESSION-KEY:METHOD=SAMPLE-AES-CTR,URI="k"',
      buildVariantEntry(),
    ),
  ],
  ['no end tag', 'live', '#EXTM3U\n#EXTINF:2,\n0.ts'],
  ['EXT-X-GAP', 'gap', buildMediaPlaylist('0.ts', '#EXT-X-GAP', '1.ts')],
  ['no segments', 'invalid_manifest', buildMediaPlaylist()],
  [
    'a file URL',
    'invalid_manifest',
    buildMediaPlaylist('file:///state/slot-1.json'),
  ],
  [
    'an empty byte range',
    'invalid_manifest',
    buildMediaPlaylist('#EXT-X-BYTERANGE:0@5', '0.ts'),
  ],
  [
    'itself as a variant',
    'invalid_manifest',
    buildMasterPlaylist(buildVariantEntry({ uri: 'manifest' })),
  ],
  [
    'gigabytes of variables',
    'manifest_too_large',
    buildMediaPlaylist(
      `#EXT-X-DEFINE:NAME="a",VALUE="${'a'.repeat(100_000)}"`,
      '{$a}'.repeat(100_000),
    ),
  ],
  ['HTML content', 'invalid_manifest', '<html>Sign in</html>'],
  [
    'too many bytes',
    'manifest_too_large',
    buildMediaPlaylist('#'.repeat(MAX_MANIFEST_BYTES), '0.ts'),
  ],
  [
    'too many segments',
    'manifest_too_large',
    buildMediaPlaylist('#EXTINF:2,\n0.ts\n'.repeat(MAX_SEGMENT_COUNT + 1)),
  ],
  [
    'too many variants',
    'manifest_too_large',
    buildMasterPlaylist(
      `${buildVariantEntry()}\n`.repeat(MAX_RENDITION_COUNT + 1),
    ),
  ],
])('refuses a playlist with %s as %s', async (_, reason, manifest) => {
  await expect(planFiles({ manifest })).rejects.toMatchObject({ reason });
});
