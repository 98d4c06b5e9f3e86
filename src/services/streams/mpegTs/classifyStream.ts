import type { MediaKind } from '@/types/library';

import { readAscii } from '../../media/binary';

/** The demuxer for an elementary stream, or the reason to refuse it. */
export type StreamHandling =
  'fastPath' | 'library' | 'encrypted' | 'unsupported_codec';

interface StreamClass {
  kind: MediaKind;
  handling: StreamHandling;
}

const PRIVATE_DATA_TYPE = 0x06;
const REGISTRATION_DESCRIPTOR = 0x05;
/** AC-3 and E-AC-3 in DVB. */
const AC3_DESCRIPTORS = [0x6a, 0x7a];
const AUDIO_REGISTRATION = /^(Opus|DTS|AC-4|BSSD)/;
const VIDEO_REGISTRATION = /^(AV01|VC-1)/;

const STREAM_TYPES: [MediaKind, StreamHandling, number[]][] = [
  // H.264; AAC in ADTS.
  ['video', 'fastPath', [0x1b]],
  ['audio', 'fastPath', [0x0f]],
  // H.265; MP3, AC-3 and E-AC-3.
  ['video', 'library', [0x24]],
  ['audio', 'library', [0x03, 0x04, 0x81, 0x87]],
  // SAMPLE-AES.
  ['video', 'encrypted', [0xdb]],
  ['audio', 'encrypted', [0xc1, 0xc2, 0xcf]],
  // MPEG-1, MPEG-2, MPEG-4 part 2, H.266 and VC-1; AAC in LATM or raw, PCM, DTS and TrueHD.
  ['video', 'unsupported_codec', [0x01, 0x02, 0x10, 0x33, 0xea]],
  ['audio', 'unsupported_codec', [0x11, 0x1c, 0x80, 0x82, 0x83]],
];

function classifyPrivateData(descriptors: Uint8Array): StreamClass | undefined {
  for (
    let offset = 0;
    offset < descriptors.length;
    offset += 2 + descriptors[offset + 1]
  ) {
    const tag = descriptors[offset];
    const registration =
      tag === REGISTRATION_DESCRIPTOR
        ? readAscii(descriptors, offset + 2, 4)
        : '';
    if (AC3_DESCRIPTORS.includes(tag)) {
      return { kind: 'audio', handling: 'library' };
    }
    if (AUDIO_REGISTRATION.test(registration)) {
      return { kind: 'audio', handling: 'unsupported_codec' };
    }
    if (VIDEO_REGISTRATION.test(registration)) {
      return { kind: 'video', handling: 'unsupported_codec' };
    }
  }
}

/** Classifies a program map entry; undefined for metadata, such as timed ID3 and SCTE-35. */
export function classifyStream(
  streamType: number,
  descriptors: Uint8Array,
): StreamClass | undefined {
  if (streamType === PRIVATE_DATA_TYPE) {
    return classifyPrivateData(descriptors);
  }
  const row = STREAM_TYPES.find(([, , types]) => types.includes(streamType));
  return row && { kind: row[0], handling: row[1] };
}
