import { expect } from '@playwright/test';

import { analyzeMedia } from './support/analyzeMedia';
import { expectCompleteFile, expectInSync } from './support/expectCompleteFile';
import { expectRefusal } from './support/expectRefusal';
import { AAC, H264, H265, HLS, HLS_FMP4, SHARED_CLOCK } from './support/ffmpeg';
import { joinPlaylists, SEPARATE_AUDIO_MASTER } from './support/playlists';
import { test } from './support/streamSite';

const PART = { durationSeconds: 2 };

function encodePart(site, name, options, source = {}) {
  site.encodeClip(
    `${options} -hls_fmp4_init_filename ${name}.mp4 ${name}.m3u8`,
    {
      ...PART,
      ...source,
    },
  );
}

/** Writes index.m3u8: the main part, an ad, and the main part again. */
function encodeAdBreak(site, mainOptions, adOptions, adSource) {
  encodePart(site, 'main', mainOptions);
  encodePart(site, 'ad', adOptions, adSource);
  joinPlaylists(site, 'index.m3u8', ['main.m3u8', 'ad.m3u8', 'main.m3u8']);
}

const RESOLUTION_CHANGES = [
  ['H.264 in MPEG-TS', 'h264', `${H264} ${AAC} ${HLS}`],
  ['H.264 in fragmented MP4', 'h264', `${H264} ${AAC} ${HLS_FMP4}`],
  ['H.265 in MPEG-TS', 'hevc', `${H265} ${AAC} ${HLS}`],
  ['H.265 in fragmented MP4', 'hevc', `${H265} ${AAC} ${HLS_FMP4}`],
];

for (const [name, videoCodec, options] of RESOLUTION_CHANGES) {
  test(`joins an ad of another resolution for ${name}`, async ({ site }) => {
    encodeAdBreak(site, options, options, { size: '480x270' });

    const { video } = expectCompleteFile(
      await site.downloadStream('index.m3u8'),
      { videoCodec },
    );

    expect([0, 60, 120].map(index => video.frames[index].height)).toEqual([
      180, 270, 180,
    ]);
  });
}

test('joins an ad whose streams have other PIDs', async ({ site }) => {
  const options = `${H264} ${AAC} ${HLS}`;
  encodeAdBreak(site, options, `-map 1 -map 0 ${options}`);

  expectCompleteFile(await site.downloadStream('index.m3u8'));
});

test('joins an MPEG-TS ad to fragmented MP4', async ({ site }) => {
  encodeAdBreak(
    site,
    `${H264} ${AAC} ${HLS_FMP4}`,
    `${H264} -profile:v baseline ${AAC} ${HLS}`,
  );

  expectCompleteFile(await site.downloadStream('index.m3u8'));
});

test('joins timestamps that jump without a discontinuity tag', async ({
  site,
}) => {
  const options = `${H264} ${AAC} ${HLS}`;
  encodeAdBreak(site, options, `${options} -output_ts_offset 500`);
  site.editText('index.m3u8', text =>
    text.replaceAll('#EXT-X-DISCONTINUITY', ''),
  );

  expectCompleteFile(await site.downloadStream('index.m3u8'));
});

for (const [audioCodec, encoder] of Object.entries({
  aac: 'aac',
  mp3: 'libmp3lame',
  ac3: 'ac3',
})) {
  test(`keeps muxed ${audioCodec} in sync across 20 discontinuities`, async ({
    site,
  }) => {
    encodePart(site, 'main', `${H264} -c:a ${encoder} ${HLS}`, {
      sampleRate: 44_100,
    });
    joinPlaylists(site, 'index.m3u8', Array(21).fill('main.m3u8'));

    expectCompleteFile(await site.downloadStream('index.m3u8'), {
      audioCodec,
      durationSeconds: 42,
    });
  });
}

test('keeps separate audio that is shorter than each part in sync', async ({
  site,
}) => {
  encodePart(site, 'picture', `-an ${H264} ${SHARED_CLOCK} ${HLS}`);
  encodePart(site, 'sound', `-vn -t 1.8 ${AAC} ${SHARED_CLOCK} ${HLS}`);
  joinPlaylists(site, 'video.m3u8', Array(10).fill('picture.m3u8'));
  joinPlaylists(site, 'audio.m3u8', Array(10).fill('sound.m3u8'));
  site.writeFile('master.m3u8', SEPARATE_AUDIO_MASTER);

  expectCompleteFile(await site.downloadStream('master.m3u8'), {
    durationSeconds: 20,
  });
});

for (const channelCount of [1, 2, 6]) {
  test(`keeps ${channelCount}-channel sound in sync after ads without sound`, async ({
    site,
  }) => {
    encodePart(site, 'ad', `${H264} -an ${HLS}`);
    encodePart(site, 'main', `${H264} ${AAC} -ac ${channelCount} ${HLS}`);
    joinPlaylists(site, 'index.m3u8', [
      'ad.m3u8',
      'main.m3u8',
      'ad.m3u8',
      'main.m3u8',
    ]);

    const { video, audio } = analyzeMedia(
      (await site.downloadStream('index.m3u8')).filePath,
    );

    expect(audio.decodeErrors).toBe('');
    expectInSync(
      [2, 3, 6, 7].map(index => video.markerTimes[index]),
      audio.markerTimes,
    );
  });
}

const FORMAT_CHANGES = {
  'video codec': `${H265} ${AAC}`,
  'audio codec': `${H264} -c:a ac3`,
  'sample rate': `${H264} ${AAC} -ar 44100`,
  'channel count': `${H264} ${AAC} -ac 2`,
};

for (const [name, adOptions] of Object.entries(FORMAT_CHANGES)) {
  test(`refuses an ad with another ${name}`, async ({ site }) => {
    encodeAdBreak(site, `${H264} ${AAC} ${HLS}`, `${adOptions} ${HLS}`);

    expectRefusal(await site.downloadStream('index.m3u8'), 'codec_change');
  });
}
