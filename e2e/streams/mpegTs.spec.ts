import { expect } from '@playwright/test';

import { expectCompleteFile } from './support/expectCompleteFile';
import { AAC, H264, H265, HLS } from './support/ffmpeg';
import { listSegmentNames } from './support/playlists';
import { test } from './support/streamSite';

const ROLLOVER_SECONDS = 2 ** 33 / 90_000;
const NEAR_ROLLOVER = `-output_ts_offset ${ROLLOVER_SECONDS - 4.5}`;

const ENCODINGS = [
  ['H.264 with B-frames and AAC', `${H264} ${AAC}`],
  [
    'H.264 in open groups of pictures',
    `${H264} -x264-params open-gop=1 ${AAC}`,
  ],
  ['H.264 with several slices a frame', `${H264} -slices 4 ${AAC}`],
  ['interlaced H.264', `${H264} -flags +ildct+ilme ${AAC}`],
  ['H.264 without sound', `${H264} -an`, { audioCodec: null }],
  ['H.265', `${H265} ${AAC}`, { videoCodec: 'hevc' }],
  ['AAC at 44.1 kHz', `${H264} ${AAC} -ar 44100 -ac 2`],
  ['AAC without video', `-vn ${AAC}`, { videoCodec: null }],
  ['MP3', `${H264} -c:a libmp3lame`, { audioCodec: 'mp3' }],
  ['AC-3', `${H264} -c:a ac3 -ac 6`, { audioCodec: 'ac3' }],
  ['E-AC-3', `${H264} -c:a eac3`, { audioCodec: 'eac3' }],
  [
    'AC-3 signalled as in DVB',
    `${H264} -c:a ac3 -hls_segment_options mpegts_flags=system_b`,
    { audioCodec: 'ac3' },
  ],
  ['byte ranges of one file', `${H264} ${AAC} -hls_flags single_file`],
  [
    'H.264 segments that start between key frames',
    `${H264} -g 75 ${AAC} -hls_flags split_by_time`,
  ],
  [
    'H.265 segments that start between key frames',
    `${H265}:keyint=75 ${AAC} -hls_flags split_by_time`,
    { videoCodec: 'hevc' },
  ],
  [
    'H.264 across the 33-bit timestamp rollover',
    `${H264} ${AAC} ${NEAR_ROLLOVER}`,
  ],
  [
    'H.265 across the 33-bit timestamp rollover',
    `${H265} ${AAC} ${NEAR_ROLLOVER}`,
    { videoCodec: 'hevc' },
  ],
];

for (const [name, options, expected] of ENCODINGS) {
  test(`saves MPEG-TS with ${name}`, async ({ site }) => {
    site.encodeClip(`${options} ${HLS} index.m3u8`);

    expectCompleteFile(await site.downloadStream('index.m3u8'), expected);
  });
}

for (const layout of ['5.1', '5.1(side)']) {
  test(`keeps the 6 channels of AAC in layout ${layout}`, async ({ site }) => {
    site.encodeClip(
      `${H264} ${AAC} -af aformat=channel_layouts=${layout} ${HLS} index.m3u8`,
    );

    const { audio } = expectCompleteFile(
      await site.downloadStream('index.m3u8'),
    );

    expect(audio.channels).toBe(6);
  });
}

test('stays in sync for 3 minutes at 29.97 frames per second and 44.1 kHz', async ({
  site,
}) => {
  test.slow();
  const source = {
    durationSeconds: 180,
    size: '64x36',
    frameRate: '30000/1001',
    sampleRate: 44_100,
  };
  site.encodeClip(`${H264} ${AAC} ${HLS} index.m3u8`, source);

  expectCompleteFile(await site.downloadStream('index.m3u8'), {
    durationSeconds: 180,
    frameCount: 5395,
  });
});

test('keeps the pauses of silent video with a variable frame rate', async ({
  site,
}) => {
  const dropFrames =
    "-vf select='between(mod(n,30),0,20)+gt(n,150)' -vsync vfr";
  site.encodeClip(`${H264} -g 42 ${dropFrames} -an ${HLS} index.m3u8`);

  expectCompleteFile(await site.downloadStream('index.m3u8'), {
    audioCodec: null,
    frameCount: 135,
  });
});

for (const [videoCodec, options] of Object.entries({
  h264: H264,
  hevc: H265,
})) {
  test(`joins ${videoCodec} frames that span segments`, async ({ site }) => {
    site.encodeClip(`${options} ${AAC} whole.ts`);
    const { length } = site.readBytes('whole.ts');
    const rangeLength = Math.ceil(length / 188 / 6) * 188;
    const entries = Array.from({ length: 6 }, (_, index) => {
      const offset = index * rangeLength;
      return `#EXTINF:1,\n#EXT-X-BYTERANGE:${Math.min(rangeLength, length - offset)}@${offset}\nwhole.ts`;
    });
    site.writeFile(
      'index.m3u8',
      ['#EXTM3U', ...entries, '#EXT-X-ENDLIST'].join('\n'),
    );

    expectCompleteFile(await site.downloadStream('index.m3u8'), { videoCodec });
  });
}

for (const extension of ['png', 'jpg', 'gif']) {
  test(`skips a ${extension} image in front of each segment`, async ({
    site,
  }) => {
    site.encodeClip(
      `${H264} ${AAC} ${HLS} index.m3u8 -frames:v 1 image.${extension}`,
    );
    const image = site.readBytes(`image.${extension}`);
    for (const name of listSegmentNames(site, 'index.m3u8')) {
      site.editBytes(name, bytes => Buffer.concat([image, bytes]));
    }

    expectCompleteFile(await site.downloadStream('index.m3u8'));
  });
}
