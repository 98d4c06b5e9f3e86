import type { InputAudioTrack, InputVideoTrack } from 'mediabunny';

import { isTrackEncrypted } from '@/services/media/isTrackEncrypted';

import type { AudioFormat, VideoFormat } from '../packets';
import { UnsupportedStreamError } from '../UnsupportedStreamError';

async function readCodecAndConfig<Format extends AudioFormat | VideoFormat>(
  track: InputAudioTrack | InputVideoTrack,
): Promise<Pick<Format, 'codec' | 'config'>> {
  if (await isTrackEncrypted(track)) {
    throw new UnsupportedStreamError(
      'encrypted',
      `${track.type} track is encrypted`,
    );
  }
  const codec = await track.getCodec();
  const config = await track.getDecoderConfig();
  if (!codec || !config) {
    throw new UnsupportedStreamError(
      'unsupported_codec',
      `unknown ${track.type} codec "${await track.getInternalCodecId()}"`,
    );
  }
  return { codec, config } as Format;
}

export async function readVideoFormat(
  track: InputVideoTrack,
): Promise<VideoFormat> {
  return {
    ...(await readCodecAndConfig<VideoFormat>(track)),
    rotation: await track.getRotation(),
  };
}

export function readAudioFormat(track: InputAudioTrack): Promise<AudioFormat> {
  return readCodecAndConfig<AudioFormat>(track);
}
