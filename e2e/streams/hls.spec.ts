import { expect } from '@playwright/test';

import { buildTimestampTag } from '@dev/testing/streams/buildTimestampTag';

import { expectCompleteFile } from './support/expectCompleteFile';
import { expectRefusal } from './support/expectRefusal';
import {
  AAC,
  H264,
  H265_CLOSED_GOP,
  HLS,
  HLS_FMP4,
  SHARED_CLOCK,
} from './support/ffmpeg';
import { SEPARATE_AUDIO_MASTER } from './support/playlists';
import { test } from './support/streamSite';

const PACKED = '-vn -f segment -segment_time 2 -segment_list audio.m3u8';
const PACKED_ENCODINGS = {
  aac: `${AAC} ${PACKED} audio%d.aac`,
  mp3: `-c:a libmp3lame ${PACKED} audio%d.mp3`,
};

const FMP4_ENCODINGS = [
  ['H.264 and AAC', `${H264} ${AAC}`],
  ['H.265', `${H265_CLOSED_GOP} -tag:v hvc1 ${AAC}`, { videoCodec: 'hevc' }],
  ['AC-3', `${H264} -c:a ac3`, { audioCodec: 'ac3' }],
  ['E-AC-3', `${H264} -c:a eac3 -ac 6`, { audioCodec: 'eac3' }],
  ['AAC without video', `-vn ${AAC}`, { videoCodec: null }],
  ['byte ranges of one file', `${H264} ${AAC} -hls_flags single_file`],
  [
    'timestamps that start after an hour',
    `${H264} ${AAC} -output_ts_offset 3600`,
  ],
];

for (const [name, options, expected] of FMP4_ENCODINGS) {
  test(`saves fragmented MP4 with ${name}`, async ({ site }) => {
    site.encodeClip(`${options} ${HLS_FMP4} index.m3u8`);

    expectCompleteFile(await site.downloadStream('index.m3u8'), expected);
  });
}

for (const [container, options] of Object.entries({
  'MPEG-TS': HLS,
  'fragmented MP4': HLS_FMP4,
})) {
  test(`adds the separate audio of a master playlist in ${container}`, async ({
    site,
  }) => {
    site.encodeClip(
      `-an ${H264} ${SHARED_CLOCK} ${options} -hls_fmp4_init_filename video.mp4 video.m3u8 ` +
        `-vn ${AAC} ${SHARED_CLOCK} ${options} -hls_fmp4_init_filename audio.mp4 audio.m3u8`,
    );
    site.writeFile('master.m3u8', SEPARATE_AUDIO_MASTER);

    expectCompleteFile(await site.downloadStream('master.m3u8'));
  });
}

for (const [audioCodec, options] of Object.entries(PACKED_ENCODINGS)) {
  test(`saves packed ${audioCodec} as an M4A file`, async ({ site }) => {
    site.encodeClip(options);

    expectCompleteFile(await site.downloadStream('audio.m3u8'), {
      videoCodec: null,
      audioCodec,
    });
  });

  test(`starts packed ${audioCodec} without timestamps together with the video`, async ({
    site,
  }) => {
    site.encodeClip(`-an ${H264} ${HLS} video.m3u8 ${options}`);
    site.writeFile('master.m3u8', SEPARATE_AUDIO_MASTER);

    expectCompleteFile(await site.downloadStream('master.m3u8'), {
      audioCodec,
    });
  });

  test(`fails on a truncated packed ${audioCodec} segment`, async ({
    site,
  }) => {
    site.encodeClip(options);
    site.editBytes(`audio1.${audioCodec}`, bytes => bytes.subarray(0, 2001));

    expectRefusal(await site.downloadStream('audio.m3u8'), 'damaged_segment');
  });
}

test('positions packed audio by its ID3 timestamp', async ({ site }) => {
  const videoStartSeconds = 1.4 + 2 / 30;
  site.encodeClip(
    `-an ${H264} ${HLS} video.m3u8 -ss 0.3 ${PACKED_ENCODINGS.aac}`,
  );
  site.editBytes('audio0.aac', bytes =>
    Buffer.concat([buildTimestampTag(videoStartSeconds + 0.3), bytes]),
  );
  site.writeFile('master.m3u8', SEPARATE_AUDIO_MASTER);

  expectCompleteFile(await site.downloadStream('master.m3u8'));
});

test('saves the highest variant of a master playlist', async ({ site }) => {
  site.encodeClip(
    `${H264} -s 160x90 ${AAC} ${HLS} low.m3u8 ${H264} ${AAC} ${HLS} high.m3u8`,
  );
  site.writeFile(
    'master.m3u8',
    `#EXTM3U
#EXT-X-STREAM-INF:BANDWIDTH=200000,RESOLUTION=160x90
low.m3u8
#EXT-X-STREAM-INF:BANDWIDTH=500000,RESOLUTION=320x180
high.m3u8`,
  );

  const { video } = expectCompleteFile(
    await site.downloadStream('master.m3u8'),
  );

  expect(video.height).toBe(180);
});

const PLAYLIST_EDITS = {
  'a byte order mark and CRLF': text =>
    `\uFEFF${text.replaceAll('\n', '\r\n')}`,
  'query strings': text =>
    text.replaceAll('.ts', '.ts?token=a%2Fb&acl=/*~hmac=1'),
};

for (const [name, editPlaylist] of Object.entries(PLAYLIST_EDITS)) {
  test(`reads a playlist with ${name}`, async ({ site }) => {
    site.encodeClip(`${H264} ${AAC} ${HLS} index.m3u8`);
    site.editText('index.m3u8', editPlaylist);

    expectCompleteFile(await site.downloadStream('index.m3u8'));
  });
}

test('resolves segments against a redirected playlist without an extension', async ({
  site,
}) => {
  site.encodeClip(`${H264} ${AAC} ${HLS} playlist`);

  expectCompleteFile(await site.downloadStream('moved/playlist'));
});

test('saves a WebVTT rendition beside the video', async ({ site }) => {
  const subtitles =
    'WEBVTT\n\n00:00:00.500 --> 00:00:01.500\nFirst\n\n00:00:04.500 --> 00:00:05.500\nSecond\n';
  site.writeFile('source.vtt', subtitles);
  site.encodeClip(
    `-i source.vtt -map 0 -map 1 -map 2 ${H264} -bf 0 ${AAC} -c:s copy -avoid_negative_ts disabled ${HLS} ` +
      '-var_stream_map v:0,a:0,s:0,sgroup:text -master_pl_name master.m3u8 index.m3u8',
  );

  expectCompleteFile(await site.downloadStream('master.m3u8'));
  expect(site.readSavedSubtitles()).toEqual([subtitles]);
});
