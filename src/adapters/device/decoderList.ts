import { weakMapMemoize } from '@reduxjs/toolkit';
import { requireNativeModule } from 'expo';

import type { DecoderList, DecoderName } from '@/types/adapters/device';

/** The native side is in modules/decoder-list. */
interface DecoderListModule {
  hasDecoder(mimeType: string, profile: number | null): boolean;
}

/** A profile is a constant of MediaCodecInfo.CodecProfileLevel. */
const ANDROID_FORMATS: Record<
  DecoderName,
  { mimeType: string; profile?: number }
> = {
  avc: { mimeType: 'video/avc' },
  avcHigh10: { mimeType: 'video/avc', profile: 0x10 },
  hevc: { mimeType: 'video/hevc' },
  hevcMain10: { mimeType: 'video/hevc', profile: 0x02 },
  vp8: { mimeType: 'video/x-vnd.on2.vp8' },
  vp9: { mimeType: 'video/x-vnd.on2.vp9' },
  vp9Profile2: { mimeType: 'video/x-vnd.on2.vp9', profile: 0x04 },
  av1: { mimeType: 'video/av01' },
  aac: { mimeType: 'audio/mp4a-latm' },
  mp3: { mimeType: 'audio/mpeg' },
  ac3: { mimeType: 'audio/ac3' },
  eac3: { mimeType: 'audio/eac3' },
  flac: { mimeType: 'audio/flac' },
  opus: { mimeType: 'audio/opus' },
  vorbis: { mimeType: 'audio/vorbis' },
};

/** The first iOS version, of those that run the app, on which every iPhone plays a codec from MP4. */
const MIN_IOS_VERSIONS: Partial<Record<DecoderName, number>> = {
  avc: 16,
  hevc: 16,
  hevcMain10: 16,
  aac: 16,
  mp3: 16,
  ac3: 16,
  eac3: 16,
  flac: 16,
  opus: 17,
};

export function createAndroidDecoderList(): DecoderList {
  const nativeModule = requireNativeModule<DecoderListModule>('DecoderList');
  return {
    hasDecoder: weakMapMemoize((name: DecoderName) => {
      const { mimeType, profile = null } = ANDROID_FORMATS[name];
      return nativeModule.hasDecoder(mimeType, profile);
    }),
  };
}

/** systemVersion has the form "17.4.1". */
export function createIosDecoderList(systemVersion: string): DecoderList {
  const majorVersion = parseInt(systemVersion, 10);
  return {
    hasDecoder: name => majorVersion >= (MIN_IOS_VERSIONS[name] ?? Infinity),
  };
}
