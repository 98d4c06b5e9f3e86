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
const DOLBY = 'avc1.64001f,ec-3';

function inspectVariants(variants, platform) {
  return inspectFiles(
    {
      manifest: buildMasterPlaylist(...variants.map(buildVariantEntry)),
      'video.m3u8': buildMediaPlaylist('0.ts', '1.ts'),
    },
    platform,
  );
}

async function listHeights(variants, platform) {
  const details = await inspectVariants(variants, platform);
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
      const { variants } = await inspectVariants(
        [{ codecs, bandwidth: 900 }, { bandwidth: 500 }],
        'ios',
      );

      expect(variants.map(({ bitrate }) => bitrate)).toEqual([500, undefined]);
    },
  );

  it.each([
    ['android', VP9, [1080, 360]],
    ['ios', VP9, [360]],
    ['android', DOLBY, [360]],
    ['ios', DOLBY, [1080, 360]],
  ])(
    'on %s, with 1080p in %s, offers %j',
    async (platform, codecs, expected) => {
      expect(
        await listHeights(
          [{ height: 1080, codecs }, { height: 360 }],
          platform,
        ),
      ).toEqual(expected);
    },
  );

  it('offers a codec that only some phones play when there is no other', async () => {
    expect(await listHeights([{ codecs: DOLBY }], 'android')).toEqual([360]);
  });

  it('refuses a stream of which no variant plays', async () => {
    await expect(
      inspectVariants([{ codecs: VP9 }], 'ios'),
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
