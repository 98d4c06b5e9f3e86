import {
  buildMasterPlaylist,
  buildMediaPlaylist,
  buildVariantEntry,
} from '@dev/testing/streams/manifests';
import {
  createStreamContext,
  inspectFiles,
  MANIFEST_URL,
  planFiles,
  STREAM_BASE_URL,
} from '@dev/testing/streams/remoteStream';

import { buildStreamPlan } from './buildStreamPlan';

const buildTwoVariants = (lowBandwidth = 500) => ({
  manifest: buildMasterPlaylist(
    buildVariantEntry({ height: 720, uri: 'high.m3u8' }),
    buildVariantEntry({
      height: 360,
      uri: 'low.m3u8',
      bandwidth: lowBandwidth,
    }),
  ),
  'high.m3u8': buildMediaPlaylist('high.ts'),
  'low.m3u8': buildMediaPlaylist('low.ts'),
});

const LOW_SEGMENTS = [{ url: `${STREAM_BASE_URL}low.ts` }];

describe('variant selection', () => {
  async function planVariant(index, laterFiles = buildTwoVariants()) {
    const { variants } = await inspectFiles(buildTwoVariants());
    return buildStreamPlan(variants[index], createStreamContext(laterFiles));
  }

  it('plans the chosen variant', async () => {
    expect((await planVariant(1)).tracks).toMatchObject([
      { role: 'video', segments: LOW_SEGMENTS },
    ]);
  });

  it('takes muxed sound from the smallest variant', async () => {
    expect((await planVariant(2)).tracks).toMatchObject([
      { role: 'audio', segments: LOW_SEGMENTS },
    ]);
  });

  it('finds the variant by height after its bitrate changed', async () => {
    const { tracks } = await planVariant(1, buildTwoVariants(600));

    expect(tracks[0].segments).toMatchObject(LOW_SEGMENTS);
  });

  it('refuses a variant that is no longer listed', async () => {
    const laterFiles = {
      manifest: buildMasterPlaylist(buildVariantEntry({ height: 720 })),
    };

    await expect(planVariant(1, laterFiles)).rejects.toMatchObject({
      reason: 'invalid_manifest',
    });
  });
});

describe('subtitle renditions', () => {
  const files = {
    manifest: buildMasterPlaylist(
      '#EXT-X-MEDIA:TYPE=SUBTITLES,GROUP-ID="text",NAME="Español",URI="text.m3u8"',
      buildVariantEntry({ attributes: 'SUBTITLES="text"' }),
    ),
    'video.m3u8': buildMediaPlaylist('0.ts'),
  };

  it('plans each as a labelled track of optional segments', async () => {
    const { tracks } = await planFiles({
      ...files,
      'text.m3u8': buildMediaPlaylist('0.vtt'),
    });

    expect(tracks[1]).toMatchObject({
      role: 'subtitles',
      label: 'Español',
      segments: [{ isOptional: true }],
    });
  });

  it('leaves out one whose playlist the server refuses', async () => {
    expect((await planFiles(files)).tracks).toHaveLength(1);
  });

  it('rejects when the connection drops, so that a retry still gets them', async () => {
    const { decoderList, fetchText } = createStreamContext(files);
    const context = {
      decoderList,
      fetchText: url =>
        url.endsWith('text.m3u8')
          ? Promise.reject(new Error('reset'))
          : fetchText(url),
    };

    await expect(
      buildStreamPlan({ url: MANIFEST_URL }, context),
    ).rejects.toThrow('reset');
  });
});
