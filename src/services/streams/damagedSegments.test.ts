import fc from 'fast-check';

import { buildMediaPlaylist } from '@dev/testing/streams/manifests';
import { prepareMerge } from '@dev/testing/streams/mergeFiles';
import { loadDemoStream } from '@dev/testing/streams/remoteStream';

import { mergeStream } from './mergeStream';
import { UnsupportedStreamError } from './UnsupportedStreamError';

const PROPERTY_OPTIONS = { seed: 4, numRuns: 20 };
const HTML = '<html><body>Gateway timeout</body></html>';

const transportFiles = {
  ...loadDemoStream('hls'),
  manifest: buildMediaPlaylist('360-0.m2t', '360-1.m2t', '360-2.m2t'),
};
const fragmentFiles = {
  ...loadDemoStream('dash'),
  manifest: buildMediaPlaylist(
    '#EXT-X-MAP:URI="init-stream1.m4s"',
    'chunk-stream1-00001.m4s',
    'chunk-stream1-00002.m4s',
  ),
};

async function expectDamaged(files) {
  await expect(mergeStream(await prepareMerge(files))).rejects.toMatchObject({
    reason: 'damaged_segment',
  });
}

function assertForAll(arbitrary, checkValue) {
  return fc.assert(fc.asyncProperty(arbitrary, checkValue), PROPERTY_OPTIONS);
}

describe.each([
  ['360-1.m2t', transportFiles],
  ['init-stream1.m4s', fragmentFiles],
  ['chunk-stream1-00002.m4s', fragmentFiles],
])('segment %s', (name, files) => {
  const bytes = files[name];
  const offsets = fc.nat(bytes.length - 1);

  it.each([
    ['absent', undefined],
    ['empty', ''],
    ['an HTML page', HTML],
  ])('fails the merge when it is %s', (_, content) =>
    expectDamaged({ ...files, [name]: content }),
  );

  it('fails the merge wherever it is truncated', () =>
    assertForAll(offsets, length =>
      expectDamaged({ ...files, [name]: bytes.subarray(0, length) }),
    ));

  it('fails the merge when it is random bytes', () =>
    assertForAll(fc.uint8Array({ maxLength: 2000, size: 'max' }), content =>
      expectDamaged({ ...files, [name]: content }),
    ));

  it('gives a file or a named reason, and never a hang, when bytes are overwritten', () =>
    assertForAll(
      fc.array(fc.tuple(fc.oneof(fc.nat(700), offsets), fc.nat(255)), {
        minLength: 1,
      }),
      async edits => {
        const content = Object.assign(bytes.slice(), Object.fromEntries(edits));
        const options = await prepareMerge({ ...files, [name]: content });

        const outcome = await mergeStream(options).catch(error => error);

        expect(
          outcome instanceof UnsupportedStreamError ||
            outcome.extension === 'mp4',
        ).toBe(true);
      },
    ));
});

describe('whole transport packets', () => {
  const bytes = transportFiles['360-1.m2t'];
  const TABLE_PACKET_COUNT = 3;
  const packetOffsets = fc
    .integer({ min: TABLE_PACKET_COUNT, max: bytes.length / 188 - 1 })
    .map(index => index * 188);

  it('fail the merge when they are missing from the end of a segment', () =>
    assertForAll(packetOffsets, offset =>
      expectDamaged({
        ...transportFiles,
        '360-1.m2t': bytes.subarray(0, offset),
      }),
    ));

  it('fail the merge when one is missing anywhere', () =>
    assertForAll(packetOffsets, offset =>
      expectDamaged({
        ...transportFiles,
        '360-1.m2t': Buffer.concat([
          bytes.subarray(0, offset),
          bytes.subarray(offset + 188),
        ]),
      }),
    ));

  it('fail the merge when half of the last segment is missing', () =>
    assertForAll(
      packetOffsets.filter(offset => offset < bytes.length / 2),
      offset =>
        expectDamaged({
          ...transportFiles,
          '360-2.m2t': transportFiles['360-2.m2t'].subarray(0, offset),
        }),
    ));
});

it('fails the merge when the server repeats a segment', () =>
  expectDamaged({
    ...transportFiles,
    '360-2.m2t': transportFiles['360-1.m2t'],
  }));

it('deletes every segment that is not media, and keeps the rest', async () => {
  const options = await prepareMerge({
    ...transportFiles,
    '360-0.m2t': HTML,
    '360-2.m2t': HTML,
  });

  await expect(mergeStream(options)).rejects.toThrow('2 of 3 segments');

  expect(options.fileSystem.listFilePaths()).toEqual(['0-1']);
});
