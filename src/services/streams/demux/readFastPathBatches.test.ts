import fc from 'fast-check';
import { createHash } from 'node:crypto';

import {
  buildTransportStream,
  STREAM_TYPE,
} from '@dev/testing/streams/buildTransportStream';
import { buildMediaPlaylist } from '@dev/testing/streams/manifests';
import { mergeFiles, readPackets } from '@dev/testing/streams/mergeFiles';
import { loadDemoStream } from '@dev/testing/streams/remoteStream';

import { splitNalUnits } from '../codecs/nalUnits';
import { MAX_BATCH_BYTES } from '../packets';

const START_CODE = /\0{2,3}\x01/;
const ADTS_HEADER_LENGTH = 7;
const ROLLOVER_SECONDS = 2 ** 33 / 90_000;
const PROPERTY_OPTIONS = { seed: 4, numRuns: 12 };

/** The packets of a demo segment as mediabunny's MPEG-TS demuxer reads them. */
let oracle;

beforeAll(async () => {
  oracle = await readPackets(loadDemoStream('hls')['360-0.m2t']);
});

const toText = bytes => Buffer.from(bytes).toString('latin1');
const hashText = text => createHash('md5').update(text).digest('hex');

function describePackets({ video, audio }, getVideoContent, getAudioContent) {
  const describePacket = ({ type, timestamp }, content) =>
    [
      type,
      Math.round((timestamp - audio[0].timestamp) * 200),
      hashText(content),
    ].join();
  return [
    ...video.map(packet =>
      describePacket(packet, getVideoContent(packet.data)),
    ),
    ...audio.map(packet =>
      describePacket(packet, getAudioContent(packet.data)),
    ),
  ];
}

function expectOraclePackets(packets) {
  const actual = describePackets(
    packets,
    data => splitNalUnits(data).map(toText).join(),
    toText,
  );
  const expected = describePackets(
    oracle,
    data => toText(data).split(START_CODE).slice(1).join(),
    data => toText(data.subarray(ADTS_HEADER_LENGTH)),
  );
  expect(actual).toEqual(expected);
}

/** Returns one PES packet for each frame, in decode order. */
function listPesPackets(offsetSeconds = 0) {
  const toPes = (streamType, { data, timestamp }, dts = timestamp) => ({
    streamType,
    data,
    pts: timestamp + offsetSeconds,
    dts: dts + offsetSeconds,
  });
  return [
    ...oracle.video.map((packet, index) =>
      toPes(STREAM_TYPE.h264, packet, 1.4 + index / 24),
    ),
    ...oracle.audio.map(packet => toPes(STREAM_TYPE.aac, packet)),
  ].sort((first, second) => first.dts - second.dts);
}

function mergeSegments(segments) {
  const entries = segments.map(
    (_, index) => `#EXTINF:${2 / segments.length},\n${index}`,
  );
  return mergeFiles({ ...segments, manifest: buildMediaPlaylist(...entries) });
}

const mergePesPackets = (...parameters) =>
  mergeSegments([buildTransportStream(...parameters)]);

it('reads the same packets as mediabunny from a segment that ffmpeg wrote', async () => {
  expectOraclePackets(
    await mergeSegments([loadDemoStream('hls')['360-0.m2t']]),
  );
});

it('reads the same packets wherever the segments are cut', async () => {
  const stream = buildTransportStream(listPesPackets());
  const packetIndexes = fc.uniqueArray(
    fc.integer({ min: 3, max: stream.length / 188 - 1 }),
  );

  await fc.assert(
    fc.asyncProperty(packetIndexes, async indexes => {
      const offsets = [
        0,
        ...indexes.sort((first, second) => first - second),
      ].map(index => index * 188);
      expectOraclePackets(
        await mergeSegments(
          offsets.map((offset, index) =>
            stream.subarray(offset, offsets[index + 1]),
          ),
        ),
      );
    }),
    PROPERTY_OPTIONS,
  );
});

it('reads the same packets when each frame ends in the next PES packet', async () => {
  await fc.assert(
    fc.asyncProperty(fc.integer({ min: 2, max: 300 }), async headLength => {
      const tails = new Map();
      const pesPackets = listPesPackets().map(pes => {
        const previousTail = tails.get(pes.streamType) ?? new Uint8Array();
        tails.set(pes.streamType, pes.data.subarray(headLength));
        return {
          ...pes,
          data: Buffer.concat([previousTail, pes.data.subarray(0, headLength)]),
        };
      });
      const lastPackets = [...tails].map(([streamType, data]) => ({
        streamType,
        data,
      }));

      expectOraclePackets(
        await mergePesPackets([...pesPackets, ...lastPackets]),
      );
    }),
    PROPERTY_OPTIONS,
  );
});

it('reads the same packets wherever the timestamps roll over', async () => {
  await fc.assert(
    fc.asyncProperty(fc.integer({ min: 1300, max: 3500 }), async rolloverMs => {
      expectOraclePackets(
        await mergePesPackets(
          listPesPackets(ROLLOVER_SECONDS - rolloverMs / 1000),
        ),
      );
    }),
    PROPERTY_OPTIONS,
  );
});

it('spaces video frames that share a PES packet evenly', async () => {
  const pesPackets = [0, 1].map(second => ({
    streamType: STREAM_TYPE.h264,
    pts: second,
    data: Buffer.concat(
      oracle.video.slice(24 * second, 24 * second + 24).map(({ data }) => data),
    ),
  }));

  const { video } = await mergePesPackets(pesPackets);

  expect(video.map(({ timestamp }) => Math.round(timestamp * 24))).toEqual([
    ...Array(48).keys(),
  ]);
});

it('reads a segment that is larger than a batch', async () => {
  const fillerUnit = Buffer.concat([
    Buffer.of(0, 0, 1, 12),
    Buffer.alloc(MAX_BATCH_BYTES / 20, 0xff),
  ]);
  const pesPackets = listPesPackets().map(pes =>
    pes.streamType === STREAM_TYPE.h264
      ? { ...pes, data: Buffer.concat([pes.data, fillerUnit]) }
      : pes,
  );

  const { video, audio } = await mergePesPackets(pesPackets);

  expect([video.length, audio.length]).toEqual([
    oracle.video.length,
    oracle.audio.length,
  ]);
});

it('ignores a timed ID3 stream', async () => {
  const metadata = {
    streamType: STREAM_TYPE.timedId3,
    pts: 0,
    data: Buffer.from('ID3'),
  };

  expectOraclePackets(await mergePesPackets([metadata, ...listPesPackets()]));
});

it('saves the video when the declared audio stream has no packets', async () => {
  const videoPackets = listPesPackets().filter(
    pes => pes.streamType === STREAM_TYPE.h264,
  );

  const { video } = await mergePesPackets(videoPackets, [
    STREAM_TYPE.h264,
    STREAM_TYPE.aac,
  ]);

  expect(video).toHaveLength(48);
});

it('fails instead of saving silence when the audio stops being ADTS', async () => {
  const pesPackets = listPesPackets().map(pes =>
    pes.streamType === STREAM_TYPE.aac && pes.pts > 2
      ? { ...pes, data: new Uint8Array(100) }
      : pes,
  );

  await expect(mergePesPackets(pesPackets)).rejects.toMatchObject({
    reason: 'damaged_segment',
  });
});

it('refuses SAMPLE-AES that the playlist does not declare', async () => {
  const pes = {
    streamType: STREAM_TYPE.encryptedH264,
    pts: 0,
    data: new Uint8Array(1000),
  };

  await expect(mergePesPackets([pes])).rejects.toMatchObject({
    reason: 'encrypted',
  });
});
