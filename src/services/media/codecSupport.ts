import type { PhonePlatform } from '@/types/adapters/device';

/** Which phones of a platform decode a codec from an MP4 file. */
export type CodecSupport = 'all' | 'some' | 'none';

const AUDIO_CODEC = /^(mp4a|aac|mp3|ac-[34]|ec-3|opus|vorbis|flac|alac|dts)/;
const SUBTITLE_CODEC = /^(wvtt|stpp)/;
const H264_CODEC = /^(avc|h264)/;
/** mp4a.40.34 is MP3. */
const AAC_CODEC = /^mp4a\.40\.(?!34)/;

/** High 10, High 4:2:2 and High 4:4:4, which few hardware decoders implement. */
const H264_PROFESSIONAL_PROFILE = /^avc[13]\.(6e|7a|f4)/;

/** Each pattern matches RFC 6381 codec strings, and mediabunny's names of video codecs. */
const DECODERS: Record<PhonePlatform, { all: RegExp; some: RegExp }> = {
  android: {
    all: /^(avc|h264|hevc|hvc1|hev1|vp0?9|mp4a|aac|mp3|opus|flac)/,
    some: /^(av0?1|vp0?8|ac-3|ec-3|vorbis)/,
  },
  ios: {
    all: /^(avc|h264|hevc|hvc1|hev1|mp4a|aac|mp3|ac-3|ec-3|flac)/,
    some: /^opus/,
  },
};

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

/** Returns the support for the least supported of codecs. */
export function getCodecSupport(
  codecs: string[],
  platform: PhonePlatform,
): CodecSupport {
  const { all, some } = DECODERS[platform];
  if (!codecs.every(codec => all.test(codec) || some.test(codec))) {
    return 'none';
  }
  const dependsOnPhone = codecs.some(
    codec => some.test(codec) || H264_PROFESSIONAL_PROFILE.test(codec),
  );
  return dependsOnPhone ? 'some' : 'all';
}

/** Scores how widely a shared file plays: H.264 counts 2 and AAC counts 1. */
export function getCompatibilityScore(codecs: string[]): number {
  const hasH264 = codecs.some(codec => H264_CODEC.test(codec));
  const hasAac = codecs.some(codec => AAC_CODEC.test(codec));
  return (hasH264 ? 2 : 0) + (hasAac ? 1 : 0);
}

export function isFilePlayable(
  { extension, videoCodec }: { extension: string; videoCodec?: string },
  platform: PhonePlatform,
): boolean {
  return (
    !UNPLAYABLE_EXTENSIONS[platform].includes(extension) &&
    (!videoCodec || getCodecSupport([videoCodec], platform) !== 'none')
  );
}
