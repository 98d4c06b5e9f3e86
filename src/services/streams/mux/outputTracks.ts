import {
  EncodedAudioPacketSource,
  type EncodedPacket,
  EncodedVideoPacketSource,
  type Output,
} from 'mediabunny';

import { TICKS_PER_SECOND } from '../mpegTs/timestamps';
import type { AudioFormat, Packet, PacketBatch, VideoFormat } from '../packets';
import { AudioAligner } from './AudioAligner';
import { VideoAligner } from './VideoAligner';

/** The muxer holds video in memory until audio of the same time arrives, so longer pauses get silence. */
const MAX_AUDIO_LAG_SECONDS = 60;

export interface OutputTrack {
  /** Returns the packets that batch contributes to this track. */
  selectPackets(batch: PacketBatch): Packet[];
  addPacket(packet: EncodedPacket): Promise<void>;
  closeTrack(): void;
}

export function addVideoTrack(
  output: Output,
  format: VideoFormat,
): OutputTrack {
  const source = new EncodedVideoPacketSource(format.codec);
  const aligner = new VideoAligner();
  const metadata = { decoderConfig: format.config };
  // frameRate sets the timescale. The default one cannot represent 29.97 frames per second.
  output.addVideoTrack(source, {
    rotation: format.rotation,
    frameRate: TICKS_PER_SECOND,
  });
  return {
    selectPackets: ({ video }) => aligner.alignPackets(video),
    addPacket: packet => source.add(packet, metadata),
    closeTrack: () => source.close(),
  };
}

export function addAudioTrack(
  output: Output,
  format: AudioFormat,
): OutputTrack {
  const source = new EncodedAudioPacketSource(format.codec);
  const aligner = new AudioAligner(format);
  const metadata = { decoderConfig: format.config };
  output.addAudioTrack(source);
  return {
    selectPackets: ({ video, audio }) =>
      audio.length > 0
        ? aligner.alignPackets(audio)
        : aligner.fillSilence(video[0].timestamp - MAX_AUDIO_LAG_SECONDS),
    addPacket: packet => source.add(packet, metadata),
    closeTrack: () => source.close(),
  };
}
