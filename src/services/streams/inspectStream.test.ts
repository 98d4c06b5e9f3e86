import { createMemoryDecoderList } from '@dev/adapters/memory/decoderList';
import {
  buildMasterPlaylist,
  buildMediaPlaylist,
  buildVariantEntry,
} from '@dev/testing/streams/manifests';
import {
  inspectFiles,
  loadDemoStream,
  STREAM_BASE_URL,
} from '@dev/testing/streams/remoteStream';

const HEVC = 'hvc1.1.6.L93.B0,mp4a.40.2';
const VP9 = 'vp09.00.40.08,opus';
const AV1 = 'av01.0.08M.08,mp4a.40.2';
const DOLBY = 'avc1.64001f,ec-3';

function inspectVariants(variants, missingDecoders) {
  return inspectFiles(
    {
      manifest: buildMasterPlaylist(...variants.map(buildVariantEntry)),
      'video.m3u8': buildMediaPlaylist('0.ts', '1.ts'),
    },
    createMemoryDecoderList(missingDecoders),
  );
}

async function listHeights(variants, missingDecoders) {
  const details = await inspectVariants(variants, missingDecoders);
  return details.variants.flatMap(({ height }) => height ?? []);
}

describe('variants', () => {
  it('lists the highest first', async () => {
    expect(
      await listHeights([{ height: 360 }, { height: 1080 }, { height: 720 }]),
    ).toEqual([1080, 720, 360]);
  });

  it('estimates the size from the average bitrate and marks it so', async () => {
    const { variants } = await inspectVariants([
      { attributes: 'AVERAGE-BANDWIDTH=400000' },
    ]);

    expect(variants[0]).toMatchObject({
      sizeBytes: 200_000,
      isSizeEstimated: true,
    });
  });

  it('counts separate DASH audio in the bitrate', async () => {
    const { variants } = await inspectFiles(loadDemoStream('dash'));

    expect(variants[0].bitrate).toBe(197_554 + 32_000);
  });

  it.each([HEVC, DOLBY])(
    'prefers H.264 with AAC to %s at equal height',
    async codecs => {
      const { variants } = await inspectVariants([
        { codecs, bandwidth: 900 },
        { bandwidth: 500 },
      ]);

      expect(variants.map(({ bitrate }) => bitrate)).toEqual([500, undefined]);
    },
  );

  it.each([
    [VP9, [], [1080, 360]],
    [VP9, ['vp9'], [360]],
    [DOLBY, [], [1080, 360]],
    [DOLBY, ['eac3'], [360]],
    [AV1, [], [360]],
  ])(
    'with 1080p in %s and the decoders %j missing, offers %j',
    async (codecs, missingDecoders, expected) => {
      expect(
        await listHeights(
          [{ height: 1080, codecs }, { height: 360 }],
          missingDecoders,
        ),
      ).toEqual(expected);
    },
  );

  it('offers AV1 when there is no other codec', async () => {
    expect(await listHeights([{ codecs: AV1 }])).toEqual([360]);
  });

  it('refuses a stream of which no variant plays', async () => {
    await expect(
      inspectVariants([{ codecs: DOLBY }], ['eac3']),
    ).rejects.toMatchObject({ reason: 'unsupported_codec' });
  });
});

describe('audio', () => {
  it('offers muxed sound last, with an unknown size', async () => {
    const { variants } = await inspectVariants([{}]);

    expect(variants.at(-1)).toMatchObject({
      isAudioOnly: true,
      sizeBytes: undefined,
    });
  });

  it('offers no audio variant when the codecs name no sound', async () => {
    expect(await inspectVariants([{ codecs: 'avc1.64001f' }])).toMatchObject({
      hasAudio: false,
      variants: [{ isAudioOnly: false }],
    });
  });

  it('reports a playlist of packed audio as audio', async () => {
    const { kind } = await inspectFiles({
      manifest: buildMediaPlaylist('0.aac?token=1'),
    });

    expect(kind).toBe('audio');
  });
});

describe('details', () => {
  it('sums the durations of the segments', async () => {
    expect((await inspectVariants([{}])).durationMs).toBe(4000);
  });

  it('lists the child playlists as members', async () => {
    expect((await inspectVariants([{}])).memberUrls).toEqual([
      `${STREAM_BASE_URL}video.m3u8`,
    ]);
  });

  it('lists the members of a refused stream in its error', async () => {
    const files = {
      manifest: buildMasterPlaylist(buildVariantEntry()),
      'video.m3u8': buildMediaPlaylist(
        '#EXT-X-KEY:METHOD=AES-128,URI="key"',
        '0.ts',
      ),
    };

    await expect(inspectFiles(files)).rejects.toMatchObject({
      memberUrls: [`${STREAM_BASE_URL}video.m3u8`],
    });
  });
});
