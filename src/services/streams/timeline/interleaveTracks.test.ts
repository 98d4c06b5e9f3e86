import { interleaveTracks } from './interleaveTracks';

const FRAME_SECONDS = 0.1;
const ROLLOVER_SECONDS = 2 ** 33 / 90_000;

/** Yields one batch for each of segments: a start time, or {start, length, ...fields of its file}. */
async function* createTrack(kind, segments) {
  for (const segment of segments) {
    const { start = segment, length = 2, ...file } = segment;
    const packets = Array.from(
      { length: Math.round(length / FRAME_SECONDS) },
      (_, index) => ({
        isKey: true,
        timestamp: start + index * FRAME_SECONDS,
        duration: FRAME_SECONDS,
      }),
    );
    yield {
      files: [{ container: 'mpegTs', durationSeconds: length, ...file }],
      followsIntactSegment: file.followsIntactSegment,
      video: [],
      audio: [],
      [kind]: packets,
    };
  }
}

/** Returns the output time at which each segment starts. */
async function listStartTimes(segmentsByKind) {
  const tracks = Object.entries(segmentsByKind).map(entry =>
    createTrack(...entry),
  );
  const startTimes = {};
  for await (const batch of interleaveTracks(tracks, () => undefined)) {
    const kind = batch.video.length > 0 ? 'video' : 'audio';
    (startTimes[kind] ??= []).push(
      Number(batch[kind][0].timestamp.toFixed(3)) + 0,
    );
  }
  return startTimes;
}

it.each([
  [
    'keeps the offset between tracks on one clock',
    { video: [10], audio: [10.5] },
    { video: [0], audio: [0.5] },
  ],
  [
    'starts tracks on unrelated clocks together',
    { video: [900], audio: [10] },
    { video: [0], audio: [0] },
  ],
  [
    'keeps the offset across a rollover between tracks',
    { video: [ROLLOVER_SECONDS - 0.25], audio: [0.25] },
    { video: [0], audio: [0.5] },
  ],
  [
    'leaves encoder delay before zero',
    { video: [0], audio: [-0.02] },
    { video: [0], audio: [-0.02] },
  ],
  [
    'closes a forward jump that no stated duration includes',
    { video: [0, 500] },
    { video: [0, 2] },
  ],
  [
    'shifts both tracks equally at a reset',
    { video: [10, 0], audio: [{ start: 10, length: 1.5 }, 0] },
    { video: [0, 2], audio: [0, 2] },
  ],
  [
    'continues a track that alone resets',
    { video: [0, 0], audio: [0, 2] },
    { video: [0, 2], audio: [0, 2] },
  ],
  [
    'keeps a pause in one track, which stays in sync',
    { video: [0, 2, 4], audio: [0, 3] },
    { video: [0, 2, 4], audio: [0, 3] },
  ],
  [
    'keeps a pause after a segment that is proven intact',
    {
      video: [
        { start: 0, length: 1, durationSeconds: 2 },
        { start: 2, followsIntactSegment: true },
      ],
    },
    { video: [0, 2] },
  ],
  [
    'accepts a last duration that was rounded up',
    { video: [0, { start: 2, length: 1.5, durationSeconds: 2 }] },
    { video: [0, 2] },
  ],
  [
    'accepts durations that are all overstated',
    { video: [0, 2].map(start => ({ start, durationSeconds: 10 })) },
    { video: [0, 2] },
  ],
])('%s', async (_, segmentsByKind, expected) => {
  expect(await listStartTimes(segmentsByKind)).toEqual(expected);
});

const SHORT_SEGMENT = { start: 0, length: 1, durationSeconds: 2 };

it.each([
  ['before the next segment', [SHORT_SEGMENT, 2]],
  [
    'before a discontinuity',
    [SHORT_SEGMENT, { start: 0, isDiscontinuity: true }],
  ],
  ['at the end', [SHORT_SEGMENT]],
])('rejects when media is missing %s', async (_, video) => {
  await expect(listStartTimes({ video })).rejects.toMatchObject({
    reason: 'damaged_segment',
  });
});
