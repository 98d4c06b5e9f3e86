import { getNalPrefixLength } from '../codecs/parameterSets';
import type { AudioFormat, TrackFormats, VideoFormat } from '../packets';
import { UnsupportedStreamError } from '../UnsupportedStreamError';

/** Omits the resolution and profile, which key frames restate. */
function describeVideo(format: VideoFormat): string {
  return `${format.codec} (NAL length ${getNalPrefixLength(format)})`;
}

function describeAudio({ codec, config }: AudioFormat): string {
  // The first 2 bytes hold AAC's object type, sample rate and channel layout.
  const variant = codec === 'aac' ? config.description?.subarray(0, 2) : '';
  return `${codec} (${config.sampleRate} Hz, ${config.numberOfChannels} channels, config ${variant})`;
}

function assertUnchanged(expected?: string, actual?: string): void {
  if (expected && actual && expected !== actual) {
    throw new UnsupportedStreamError(
      'codec_change',
      `format changes from ${expected} to ${actual}`,
    );
  }
}

/** Refuses packets of actual formats that tracks of expected formats cannot hold. */
export function assertSameFormats(
  expected: TrackFormats,
  actual: TrackFormats,
): void {
  assertUnchanged(
    expected.video && describeVideo(expected.video),
    actual.video && describeVideo(actual.video),
  );
  assertUnchanged(
    expected.audio && describeAudio(expected.audio),
    actual.audio && describeAudio(actual.audio),
  );
}
