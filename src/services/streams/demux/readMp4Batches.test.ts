import { concatBytes } from '@/utils/concatBytes';
import { buildMediaPlaylist } from '@dev/testing/streams/manifests';
import {
  mergeFiles,
  prepareMerge,
  readPackets,
} from '@dev/testing/streams/mergeFiles';
import { loadDemoStream } from '@dev/testing/streams/remoteStream';

import { findAscii } from '../../media/binary';
import { mergeStream } from '../mergeStream';

const INITIALIZATION_PATH = '0-0';
const BOX_SIZE_LENGTH = 4;

const dashFiles = loadDemoStream('dash');
const initialization = dashFiles['init-stream1.m4s'];
const segments = [1, 2, 3, 4].map(
  number => dashFiles[`chunk-stream1-0000${number}.m4s`],
);

const buildFiles = mediaSegments => ({
  ...mediaSegments,
  initialization,
  manifest: buildMediaPlaylist(
    '#EXT-X-MAP:URI="initialization"',
    ...Object.keys(mediaSegments),
  ),
});

const startAtBox = (segment, type) =>
  segment.subarray(findAscii(segment, type) - BOX_SIZE_LENGTH);

function buildBox(type) {
  const box = Buffer.alloc(32);
  box.writeUInt32BE(box.length);
  box.write(type, BOX_SIZE_LENGTH);
  return box;
}

const describeVideo = ({ video }) =>
  video.map(({ type, timestamp, data }) => [
    type,
    (timestamp - video[0].timestamp).toFixed(3),
    Buffer.from(data).toString('base64'),
  ]);

it.each([
  ['styp', segment => startAtBox(segment, 'styp')],
  ['sidx', segment => startAtBox(segment, 'sidx')],
  ['moof', segment => startAtBox(segment, 'moof')],
  [
    'emsg and uuid',
    segment => concatBytes([buildBox('emsg'), buildBox('uuid'), segment]),
  ],
])(
  'reads the packets of the joined file from segments that start with %s',
  async (_, editSegment) => {
    const expected = await readPackets(
      concatBytes([initialization, ...segments]),
    );

    const actual = await mergeFiles(buildFiles(segments.map(editSegment)));

    expect(describeVideo(actual)).toEqual(describeVideo(expected));
  },
);

it('opens the initialization segment no more often for 4 segments than for 2', async () => {
  async function countOpenCalls(segmentCount) {
    const options = await prepareMerge(
      buildFiles(segments.slice(0, segmentCount)),
    );
    const openFile = jest.spyOn(options.fileSystem, 'openFile');
    await mergeStream(options);
    return openFile.mock.calls.filter(([path]) => path === INITIALIZATION_PATH)
      .length;
  }

  expect(await countOpenCalls(4)).toBe(await countOpenCalls(2));
});
