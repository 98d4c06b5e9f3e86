import { AudioAligner } from './AudioAligner';
import { VideoAligner } from './VideoAligner';

describe('AudioAligner', () => {
  const FRAME_SECONDS = 1024 / 48_000;
  const STEREO_AAC = {
    codec: 'aac',
    config: { description: Uint8Array.of(0x11, 0x90) },
  };

  /** Takes and returns times in frames; a silent frame is marked with "s". */
  function alignFrames(frameTimes, format = STEREO_AAC) {
    const packets = frameTimes.map(time => ({
      timestamp: time * FRAME_SECONDS,
      duration: FRAME_SECONDS,
    }));
    return new AudioAligner(format)
      .alignPackets(packets)
      .map(
        ({ data, timestamp }) =>
          `${Number((timestamp / FRAME_SECONDS).toFixed(2))}${data ? 's' : ''}`,
      )
      .join(' ');
  }

  it.each([
    ['removes jitter', [0, 1.4, 1.8, 3], '0 1 2 3'],
    ['fills a gap with silence', [0, 3], '0 1s 2s 3'],
    ['fills small gaps once they add up', [0, 1.7, 3.4], '0 1 2s 3'],
    ['drops repeated frames', [0, 1, 2, 0, 1, 2, 3], '0 1 2 3'],
  ])('%s', (_, frameTimes, expected) => {
    expect(alignFrames(frameTimes)).toBe(expected);
  });

  it('keeps the timestamps around a gap in a codec without a silent frame', () => {
    expect(alignFrames([0, 3], { codec: 'ac3', config: {} })).toBe('0 3');
  });

  it('drops a frame that arrives after silence took its time', () => {
    const aligner = new AudioAligner(STEREO_AAC);
    aligner.fillSilence(10);

    expect(aligner.alignPackets([{ timestamp: 2 }])).toEqual([]);
  });

  it('throws instead of dropping over a second of sound', () => {
    expect(() => alignFrames([100, 0])).toThrow('run back');
  });
});

describe('VideoAligner', () => {
  const alignGroups = (...groups) =>
    new VideoAligner()
      .alignPackets(
        groups.flatMap(group =>
          group.map((timestamp, index) => ({ timestamp, isKey: index === 0 })),
        ),
      )
      .map(({ timestamp }) => timestamp);

  it('leaves the leading frames of an open group unchanged', () => {
    expect(alignGroups([0, 0.1], [0.4, 0.2, 0.3])).toEqual([
      0, 0.1, 0.4, 0.2, 0.3,
    ]);
  });

  it('moves overlapping frames after the previous group, in order', () => {
    expect(alignGroups([0, 0.2], [0.1, 0.2, 0.3])).toEqual(
      [0, 0.2, 0.203, 0.205, 0.3].map(time => expect.closeTo(time, 5)),
    );
  });

  it('throws on an overlap that it cannot hide', () => {
    expect(() => alignGroups([0, 5], [1])).toThrow('run back');
  });
});
