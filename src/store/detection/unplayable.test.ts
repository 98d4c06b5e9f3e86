import { createMemoryDecoderList } from '@dev/adapters/memory/decoderList';
import { buildMediaEvent } from '@dev/testing/buildPageEvents';
import { CDN, startDetection } from '@dev/testing/startDetection';

import { selectEmptyReason } from './selectors';

test.each([
  ['android', 1],
  ['ios', 0],
])(
  'on %s, a WebM file gives %i candidates',
  async (platform, expectedCount) => {
    const { postEvents, remoteFiles } = startDetection({ platform });
    remoteFiles.serveFile(`${CDN}/a.webm`, {
      body: Uint8Array.of(0x1a, 0x45, 0xdf, 0xa3),
      contentType: 'video/webm',
    });

    expect(
      await postEvents([buildMediaEvent('element', [`${CDN}/a.webm`])]),
    ).toHaveLength(expectedCount);
  },
);

describe.each([
  ['an MP4 file', 'avc', 'sunrise-360.mp4'],
  ['a master playlist', 'avc', 'aurora/master.m3u8'],
  ['a media playlist', 'avc', 'aurora/360.m3u8'],
  ['a media playlist', 'aac', 'aurora/360.m3u8'],
  ['an MPD', 'aac', 'forest/manifest.mpd'],
])('%s that needs the missing decoder %s', (_source, decoderName, path) => {
  async function detectSource() {
    const { postEvents, store } = startDetection({
      decoderList: createMemoryDecoderList([decoderName]),
    });
    const candidates = await postEvents([
      buildMediaEvent('element', [`${CDN}/${path}`]),
    ]);
    return { candidates, emptyReason: selectEmptyReason(store.getState()) };
  }

  test('is not offered', async () => {
    expect((await detectSource()).candidates).toEqual([]);
  });

  test('is reported as unplayable', async () => {
    expect((await detectSource()).emptyReason).toBe('unplayable');
  });
});
