// AAC's Audio Data Transport Stream (ISO/IEC 14496-3, 1.A.2).

import type { AudioFormat, PacketBatch } from '../packets';
import { UnsupportedStreamError } from '../UnsupportedStreamError';
import { SAMPLE_RATES, SAMPLES_PER_FRAME } from './aac';
import type { FrameScanner, ScannedFrame, ScanResult } from './frameScanner';

const HEADER_LENGTH = 7;
const CRC_LENGTH = 2;
const MAX_FRAME_LENGTH = 0x1fff;

/** By channel configuration. With 0 the layout is in the first frame, and 2 is MP4's default. */
const CHANNEL_COUNTS = [2, 1, 2, 3, 4, 5, 6, 8];

function hasSyncWord(bytes: Uint8Array, offset: number): boolean {
  return bytes[offset] === 0xff && (bytes[offset + 1] & 0xf6) === 0xf0;
}

function readFrameLength(bytes: Uint8Array, offset: number): number {
  return (
    ((bytes[offset + 3] & 0x03) << 11) |
    (bytes[offset + 4] << 3) |
    (bytes[offset + 5] >> 5)
  );
}

function readSampleRate(bytes: Uint8Array, offset: number): number {
  return SAMPLE_RATES[(bytes[offset + 2] >> 2) & 0x0f];
}

/** Returns the 16-bit AudioSpecificConfig that frame's header is equivalent to. */
function readConfigBits(frame: Uint8Array): number {
  const objectType = (frame[2] >> 6) + 1;
  const frequencyIndex = (frame[2] >> 2) & 0x0f;
  const channelConfiguration = ((frame[2] & 0x01) << 2) | (frame[3] >> 6);
  return (
    (objectType << 11) | (frequencyIndex << 7) | (channelConfiguration << 3)
  );
}

function readChannelConfiguration(frame: Uint8Array): number {
  return (readConfigBits(frame) >> 3) & 0x07;
}

/** Skips the end of a frame that started before the stream did. */
function findFirstFrame(bytes: Uint8Array): number {
  let offset = 0;
  for (; offset + HEADER_LENGTH <= bytes.length; offset++) {
    const end = offset + readFrameLength(bytes, offset);
    const isConfirmed = end + 1 >= bytes.length || hasSyncWord(bytes, end);
    if (hasSyncWord(bytes, offset) && isConfirmed) {
      break;
    }
  }
  return offset;
}

function scanFrames(bytes: Uint8Array, startOffset: number): ScanResult {
  const frames: ScannedFrame[] = [];
  let offset = startOffset;
  while (offset + HEADER_LENGTH <= bytes.length) {
    const length = readFrameLength(bytes, offset);
    const sampleRate = readSampleRate(bytes, offset);
    if (!hasSyncWord(bytes, offset) || length <= HEADER_LENGTH || !sampleRate) {
      throw new Error('invalid ADTS frame header');
    }
    if (offset + length > bytes.length) {
      break;
    }
    const data = bytes.subarray(offset, offset + length);
    const duration = SAMPLES_PER_FRAME / sampleRate;
    frames.push({ offset, data, isKey: true, duration });
    offset += length;
  }
  return { frames, consumedLength: offset };
}

/** Returns a scanner for one stream's ADTS frames, headers included. It throws on anything between them. */
export function createAdtsScanner(): FrameScanner {
  let hasFrames = false;
  let skippedLength = 0;
  return bytes => {
    const startOffset = hasFrames ? 0 : findFirstFrame(bytes);
    skippedLength += startOffset;
    if (skippedLength > MAX_FRAME_LENGTH) {
      throw new Error(`no ADTS frame in the first ${skippedLength} bytes`);
    }
    const result = scanFrames(bytes, startOffset);
    hasFrames ||= result.frames.length > 0;
    return result;
  };
}

export function readAdtsFormat(frame: Uint8Array): AudioFormat {
  return {
    codec: 'aac',
    config: {
      codec: 'mp4a.40.2',
      sampleRate: readSampleRate(frame, 0),
      numberOfChannels: CHANNEL_COUNTS[readChannelConfiguration(frame)],
    },
  };
}

/** Converts a batch of ADTS frames to raw AAC with a description, as MP4 stores it. */
export function stripAdtsHeaders(batch: PacketBatch): PacketBatch {
  const { audio, formats } = batch;
  const isAdts =
    formats.audio?.codec === 'aac' && !formats.audio.config.description;
  if (!isAdts || audio.length === 0) {
    return batch;
  }
  const firstFrame = audio[0].data;
  const configBits = readConfigBits(firstFrame);
  if (audio.some(({ data }) => readConfigBits(data) !== configBits)) {
    throw new UnsupportedStreamError(
      'codec_change',
      'the ADTS configuration changes within a segment',
    );
  }
  // The muxer converts these frames itself, moving their channel layout into the description.
  if (readChannelConfiguration(firstFrame) === 0) {
    return batch;
  }

  const format = readAdtsFormat(firstFrame);
  format.config.description = Uint8Array.of(configBits >> 8, configBits);
  for (const packet of audio) {
    const hasCrc = !(packet.data[1] & 0x01);
    packet.data = packet.data.subarray(
      HEADER_LENGTH + (hasCrc ? CRC_LENGTH : 0),
    );
  }
  return { ...batch, formats: { ...formats, audio: format } };
}
