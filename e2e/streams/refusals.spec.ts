import { expect } from '@playwright/test';

import { expectCompleteFile } from './support/expectCompleteFile';
import { AAC, H264, H265, HLS, HLS_FMP4 } from './support/ffmpeg';
import { listSegmentNames } from './support/playlists';
import { test } from './support/streamSite';

const UNSUPPORTED = { state: 'failed', errorCode: 'unsupported' };
const KEY = '0123456789abcdef0123456789abcdef';

const REFUSED_ENCODINGS = {
  'AES-128 encryption': `${H264} ${AAC} ${HLS} -hls_enc 1`,
  'encrypted samples that the playlist does not declare': `${H264} ${AAC} ${HLS_FMP4} -hls_segment_options encryption_scheme=cenc-aes-ctr:encryption_key=${KEY}:encryption_kid=${KEY}`,
  'a live playlist': `${H264} ${AAC} -f hls -hls_flags omit_endlist`,
  'MPEG-2 video, instead of saving only the sound': `-c:v mpeg2video ${AAC} ${HLS}`,
  'AAC in LATM, instead of saving a silent file': `${H264} ${AAC} ${HLS} -hls_segment_options mpegts_flags=latm`,
  'Opus in MPEG-TS, instead of saving a silent file': `${H264} -c:a libopus ${HLS}`,
};

for (const [name, options] of Object.entries(REFUSED_ENCODINGS)) {
  test(`refuses ${name}`, async ({ site }) => {
    site.encodeClip(`${options} index.m3u8`);

    expect(await site.downloadStream('index.m3u8')).toMatchObject(UNSUPPORTED);
  });
}

const ENCODINGS = {
  'H.264 MPEG-TS': `${H264} ${AAC} ${HLS}`,
  'H.265 MPEG-TS': `${H265} ${AAC} ${HLS}`,
  'fragmented MP4': `${H264} ${AAC} ${HLS_FMP4}`,
};

for (const [name, options] of Object.entries(ENCODINGS)) {
  for (const segmentIndex of [1, 2]) {
    test(`fails when ${name} segment ${segmentIndex + 1} of 3 is cut in half`, async ({
      site,
    }) => {
      site.encodeClip(`${options} index.m3u8`);
      site.editBytes(
        listSegmentNames(site, 'index.m3u8')[segmentIndex],
        bytes => bytes.subarray(0, Math.floor(bytes.length / 2 / 188) * 188),
      );

      expect(await site.downloadStream('index.m3u8')).toMatchObject({
        state: 'failed',
      });
    });
  }
}

const SEGMENT_FAULTS = {
  missing: site => site.deleteFile('index1.ts'),
  'an HTML page': site =>
    site.writeFile('index1.ts', '<html>Too many requests</html>'),
};

for (const [name, applyFault] of Object.entries(SEGMENT_FAULTS)) {
  test(`fails while a segment is ${name}, and completes once it is restored`, async ({
    site,
  }) => {
    site.encodeClip(`${H264} ${AAC} ${HLS} index.m3u8`);
    const segment = site.readBytes('index1.ts');
    applyFault(site);
    expect(await site.downloadStream('index.m3u8')).toMatchObject({
      state: 'failed',
    });

    site.writeFile('index1.ts', segment);

    expectCompleteFile(await site.downloadStream('index.m3u8'));
  });
}
