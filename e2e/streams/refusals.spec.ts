import { expect } from '@playwright/test';

import {
  isPadded,
  PACKET_LENGTH,
  UNIT_START_FLAG,
} from '@/services/streams/mpegTs/transportPacket';

import { expectCompleteFile } from './support/expectCompleteFile';
import { expectRefusal } from './support/expectRefusal';
import { AAC, H264, H265, HLS, HLS_FMP4 } from './support/ffmpeg';
import { listSegmentNames } from './support/playlists';
import { test } from './support/streamSite';

const KEY = '0123456789abcdef0123456789abcdef';

const COMMON_ENCRYPTION = `encryption_scheme=cenc-aes-ctr:encryption_key=${KEY}:encryption_kid=${KEY}`;

const REFUSED_ENCODINGS = [
  [
    'AES-128',
    'encrypted',
    `${H264} ${AAC} ${HLS} -hls_enc 1 -hls_enc_key ${KEY}`,
  ],
  [
    'encryption that the playlist does not declare',
    'encrypted',
    `${H264} ${AAC} ${HLS_FMP4} -hls_segment_options ${COMMON_ENCRYPTION}`,
  ],
  [
    'a playlist without an end',
    'live',
    `${H264} ${AAC} -f hls -hls_flags omit_endlist`,
  ],
  ['MPEG-2 video', 'unsupported_codec', `-c:v mpeg2video ${AAC} ${HLS}`],
  ['DTS sound', 'unsupported_codec', `${H264} -c:a dca -strict -2 ${HLS}`],
  ['Opus in MPEG-TS', 'unsupported_codec', `${H264} -c:a libopus ${HLS}`],
];

for (const [name, reason, options] of REFUSED_ENCODINGS) {
  test(`refuses ${name} as ${reason}`, async ({ site }) => {
    site.encodeClip(`${options} index.m3u8`);

    expectRefusal(await site.downloadStream('index.m3u8'), reason);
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
        bytes =>
          bytes.subarray(
            0,
            Math.floor(bytes.length / 2 / PACKET_LENGTH) * PACKET_LENGTH,
          ),
      );

      expectRefusal(await site.downloadStream('index.m3u8'), 'damaged_segment');
    });
  }
}

/** Returns the offset of the second-to-last frame that spans several transport packets. */
function findLateFrameOffset(bytes) {
  const frameOffsets = [];
  for (let offset = 0; offset < bytes.length; offset += PACKET_LENGTH) {
    const packet = bytes.subarray(offset, offset + PACKET_LENGTH);
    if (packet[1] & UNIT_START_FLAG && !isPadded(packet)) {
      frameOffsets.push(offset);
    }
  }
  return frameOffsets.at(-2);
}

test('fails when the last MPEG-TS segment lacks only its last frames', async ({
  site,
}) => {
  site.encodeClip(`${H264} -an ${HLS} index.m3u8`);
  site.editBytes('index2.ts', bytes =>
    bytes.subarray(0, findLateFrameOffset(bytes) + PACKET_LENGTH),
  );

  expectRefusal(await site.downloadStream('index.m3u8'), 'damaged_segment');
});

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
