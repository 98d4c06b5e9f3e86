import type { AudioFormat } from '../packets';

export const SAMPLES_PER_FRAME = 1024;

/** By sampling frequency index (ISO/IEC 14496-3, table 1.18). */
export const SAMPLE_RATES = [
  96000, 88200, 64000, 48000, 44100, 32000, 24000, 22050, 16000, 12000, 11025,
  8000, 7350,
];

const LOW_COMPLEXITY_OBJECT_TYPE = 2;

/** AAC-LC frames without spectral data, by channel configuration: mono, stereo and 5.1. */
const SILENT_FRAMES: Record<number, number[] | undefined> = {
  1: [0x01, 0x18, 0x20, 0x07],
  2: [0x21, 0x10, 0x04, 0x60, 0x8c, 0x1c],
  6: [
    0x01, 0x18, 0x20, 0x01, 0x08, 0x80, 0x23, 0x04, 0x60, 0x23, 0x10, 0x04,
    0x60, 0x8c, 0x0c, 0x23, 0x00, 0x00, 0xe0,
  ],
};

export interface SilentFrame {
  data: Uint8Array;
  /** In seconds; that of every frame of the format. */
  duration: number;
}

/** Returns a frame of silence in format, when that is AAC-LC with a common channel layout. */
export function getSilentFrame({
  codec,
  config,
}: AudioFormat): SilentFrame | undefined {
  if (codec !== 'aac' || !config.description) {
    return undefined;
  }
  // AudioSpecificConfig: object type (5 bits), frequency index (4), channels (4), frame length flag.
  const bits = (config.description[0] << 8) | config.description[1];
  const sampleRate = SAMPLE_RATES[(bits >> 7) & 0x0f];
  const bytes = SILENT_FRAMES[(bits >> 3) & 0x0f];
  const isStandard =
    bits >> 11 === LOW_COMPLEXITY_OBJECT_TYPE && !(bits & 0x04);
  return isStandard && sampleRate && bytes
    ? { data: Uint8Array.from(bytes), duration: SAMPLES_PER_FRAME / sampleRate }
    : undefined;
}
