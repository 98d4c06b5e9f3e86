import { expect } from '@playwright/test';

import { expectCompleteFile } from './support/expectCompleteFile';
import { AAC, DASH, H264, H265_CLOSED_GOP } from './support/ffmpeg';
import { test } from './support/streamSite';

const VP9 =
  '-c:v libvpx-vp9 -deadline realtime -cpu-used 8 -pix_fmt yuv420p -g 60';
const OPUS = '-c:a libopus';
const WEBM_CODECS = { videoCodec: 'vp9', audioCodec: 'opus' };
const INDEXED_MP4 =
  '-movflags dash+global_sidx+delay_moov -frag_duration 2000000 -f mp4';

const ENCODINGS = [
  ['a SegmentTimeline by number', `${H264} ${AAC}`],
  [
    'a SegmentTimeline by time',
    `${H264} ${AAC} -output_ts_offset 0.1 -media_seg_name $RepresentationID$-$Time$.m4s`,
  ],
  ['a SegmentTemplate with a duration', `${H264} ${AAC} -use_timeline 0`],
  ['a SegmentList', `${H264} ${AAC} -use_template 0`],
  ['a SegmentList of byte ranges', `${H264} ${AAC} -single_file 1`],
  ['a fragment for each frame', `${H264} ${AAC} -frag_type every_frame`],
  ['H.265', `${H265_CLOSED_GOP} ${AAC}`, { videoCodec: 'hevc' }],
  ['5.1 sound at 44.1 kHz', `${H264} ${AAC} -ac 6 -ar 44100`],
  ['sound only', `-vn ${AAC}`, { videoCodec: null }],
  ['video only', `${H264} -an`, { audioCodec: null }],
  [
    'VP9 and Opus in WebM',
    `${VP9} ${OPUS} -dash_segment_type webm`,
    WEBM_CODECS,
  ],
  [
    'byte ranges of WebM',
    `${VP9} ${OPUS} -dash_segment_type webm -single_file 1`,
    WEBM_CODECS,
  ],
  ['VP9 in WebM and AAC in MP4', `${VP9} ${AAC}`, { videoCodec: 'vp9' }],
];

for (const [name, options, expected] of ENCODINGS) {
  test(`saves DASH with ${name}`, async ({ site }) => {
    site.encodeClip(`${options} ${DASH} manifest.mpd`);

    expectCompleteFile(await site.downloadStream('manifest.mpd'), expected);
  });
}

const SEGMENT_BASE_ENCODINGS = [
  ['mp4', `-an ${H264} ${INDEXED_MP4} video -vn ${AAC} ${INDEXED_MP4} audio`],
  [
    'webm',
    `-an ${VP9} -dash 1 -f webm video -vn ${OPUS} -dash 1 -f webm audio`,
    WEBM_CODECS,
  ],
];

for (const [container, options, expected] of SEGMENT_BASE_ENCODINGS) {
  test(`saves DASH with a SegmentBase in ${container}`, async ({ site }) => {
    site.encodeClip(options);
    const adaptationSets = ['video', 'audio'].map(
      kind => `<AdaptationSet mimeType="${kind}/${container}">
        <Representation id="${kind}" bandwidth="100000">
          <BaseURL>${kind}</BaseURL><SegmentBase indexRange="800-900"/>
        </Representation>
      </AdaptationSet>`,
    );
    site.writeFile(
      'manifest.mpd',
      `<MPD mediaPresentationDuration="PT6S"><Period>${adaptationSets.join('')}</Period></MPD>`,
    );

    expectCompleteFile(await site.downloadStream('manifest.mpd'), expected);
  });
}

test('completes without a last segment that only a rounded duration implies', async ({
  site,
}) => {
  site.encodeClip(`${H264} ${AAC} -use_timeline 0 ${DASH} manifest.mpd`);
  site.editText('manifest.mpd', text => text.replace('"PT6.0S"', '"PT6.1S"'));

  expectCompleteFile(await site.downloadStream('manifest.mpd'));
});

test('fails without a last segment of full length', async ({ site }) => {
  site.encodeClip(`${H264} ${AAC} -use_timeline 0 ${DASH} manifest.mpd`);
  site.deleteFile('chunk-stream0-00003.m4s');

  expect(await site.downloadStream('manifest.mpd')).toMatchObject({
    state: 'failed',
    errorCode: 'http_4xx',
  });
});

test('joins periods that have the same representations', async ({ site }) => {
  site.encodeClip(`${H264} ${AAC} ${DASH} manifest.mpd`);
  site.editText('manifest.mpd', text =>
    text.replace(
      /<Period.*<\/Period>/s,
      period => period + period.replace('PT0.0S', 'PT6.0S'),
    ),
  );

  expectCompleteFile(await site.downloadStream('manifest.mpd'), {
    durationSeconds: 12,
  });
});

test('saves a manifest that a page embeds as text', async ({ site }) => {
  site.encodeClip(`${H264} ${AAC} ${DASH} manifest.mpd`);
  const manifest = site
    .readText('manifest.mpd')
    .replace('<Period', `<BaseURL>${site.origin}/</BaseURL><Period`);
  site.deleteFile('manifest.mpd');
  site.writeFile(
    'page.html',
    `<script type="application/json">${JSON.stringify({ video_dash_manifest: manifest })}</script>`,
  );

  expectCompleteFile(await site.downloadFromPage('page.html'));
});
