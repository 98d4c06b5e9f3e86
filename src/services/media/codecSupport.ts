import type {
  DecoderList,
  DecoderName,
  DeviceAdapters,
  PhonePlatform,
} from '@/types/adapters/device';

export type PlayerCapabilities = Pick<
  DeviceAdapters,
  'platform' | 'decoderList'
>;

const AUDIO_CODEC = /^(mp4a|aac|mp3|ac-[34]|ec-3|opus|vorbis|flac|alac|dts)/;
const SUBTITLE_CODEC = /^(wvtt|stpp)/;

/** The 4:2:2 and 4:4:4 profiles of H.264 and H.265, which phones do not decode. */
const PROFESSIONAL_PROFILE = /^(avc[13]\.(7a|f4)|(hvc|hev)1\.4\.)/;

/** Each pattern matches RFC 6381 codec strings and mediabunny's codec names. The first match applies. */
const DECODER_PATTERNS: [DecoderName, RegExp][] = [
  ['avcHigh10', /^avc[13]\.6e/],
  ['avc', /^(avc|h264)/],
  ['hevcMain10', /^(hvc|hev)1\.2\./],
  ['hevc', /^(hevc|hvc1|hev1)/],
  ['vp8', /^vp0?8/],
  ['vp9Profile2', /^vp0?9\.0?2/],
  ['vp9', /^vp0?9/],
  ['av1', /^av0?1/],
  ['mp3', /^(mp3|mp4a\.(40\.34|69|6b))/],
  ['ac3', /^(ac-?3|mp4a\.a5)/],
  ['eac3', /^(eac3|ec-3|mp4a\.a6)/],
  ['aac', /^(aac|mp4a)/],
  ['flac', /^flac/],
  ['opus', /^opus/],
  ['vorbis', /^vorbis/],
];

const UNPLAYABLE_EXTENSIONS: Record<PhonePlatform, string[]> = {
  android: [],
  ios: ['webm', 'mkv', 'ogg'],
};

/** Splits a CODECS or codecs attribute into its video and audio codecs. */
export function parseCodecList(attribute = ''): string[] {
  return attribute
    .split(',')
    .map(codec => codec.trim().toLowerCase())
    .filter(codec => codec !== '' && !SUBTITLE_CODEC.test(codec));
}

export function isAudioCodec(codec: string): boolean {
  return AUDIO_CODEC.test(codec);
}

/** codec is in lower case. Returns undefined for a codec that no phone is assumed to play. */
export function getRequiredDecoder(codec: string): DecoderName | undefined {
  return PROFESSIONAL_PROFILE.test(codec)
    ? undefined
    : DECODER_PATTERNS.find(([, pattern]) => pattern.test(codec))?.[0];
}

export function areCodecsPlayable(
  codecs: string[],
  decoderList: DecoderList,
): boolean {
  return codecs
    .map(getRequiredDecoder)
    .every(name => name && decoderList.hasDecoder(name));
}

/** Scores how widely a shared file plays: H.264 counts 2 and AAC counts 1. */
export function getCompatibilityScore(codecs: string[]): number {
  const decoders = codecs.map(getRequiredDecoder);
  return (
    (decoders.includes('avc') ? 2 : 0) + (decoders.includes('aac') ? 1 : 0)
  );
}

export function isFilePlayable(
  { extension, videoCodec }: { extension: string; videoCodec?: string },
  { platform, decoderList }: PlayerCapabilities,
): boolean {
  return (
    !UNPLAYABLE_EXTENSIONS[platform].includes(extension) &&
    (!videoCodec || areCodecsPlayable([videoCodec], decoderList))
  );
}
