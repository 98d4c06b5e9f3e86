import { findAscii, readAscii, readUint } from '../../media/binary';
import {
  identifyContainer,
  identifyFragment,
} from '../../media/mediaSignature';
import { findFirstPacket } from '../mpegTs/transportPacket';
import { measureId3Tags } from './id3';
import type { SegmentFile } from './segmentFile';

const MP4_SIGNATURE_BOXES = ['ftyp', 'styp', 'moof'];
const FRAGMENT_START_BOXES = ['styp', 'sidx', 'moof'];
/** The size field that precedes a box type. */
const BOX_SIZE_LENGTH = 4;
/** Covers an MP4 box's size and type, and a WebM element's ID. */
const FIRST_HEADER_LENGTH = 8;
/** ADTS and MP3 frames both start with these 11 bits. */
const AUDIO_SYNC_WORD = 0xffe0;
const AC3_SYNC_WORD = 0x0b77;

type ContainerStart = Pick<SegmentFile, 'container' | 'offset' | 'isFragment'>;

function detectAtStart(leadingBytes: Uint8Array): ContainerStart | undefined {
  const header = leadingBytes.subarray(0, FIRST_HEADER_LENGTH);
  const container = identifyFragment(header) ?? identifyContainer(header);
  if (container === 'mp4' || container === 'webm') {
    const boxType = readAscii(header, BOX_SIZE_LENGTH, 4);
    return {
      container,
      offset: 0,
      isFragment: FRAGMENT_START_BOXES.includes(boxType),
    };
  }
  const offset = measureId3Tags(leadingBytes);
  const hasFrameSync =
    (readUint(leadingBytes, offset, 2) & AUDIO_SYNC_WORD) === AUDIO_SYNC_WORD;
  return hasFrameSync ? { container: 'packedAudio', offset } : undefined;
}

function detectAtAnyOffset(
  leadingBytes: Uint8Array,
): ContainerStart | undefined {
  const packetOffset = findFirstPacket(leadingBytes);
  if (packetOffset >= 0) {
    return { container: 'mpegTs', offset: packetOffset };
  }
  // A box starts with its size, whose first byte is 0 where text would have a character.
  const boxOffset = MP4_SIGNATURE_BOXES.map(
    type => findAscii(leadingBytes, type) - BOX_SIZE_LENGTH,
  ).find(offset => leadingBytes[offset] === 0);
  return boxOffset ? { container: 'mp4', offset: boxOffset } : undefined;
}

/** Finds the media in a segment's first bytes, also after the image header that some hosts prepend. */
export function detectContainer(
  leadingBytes: Uint8Array,
): ContainerStart | undefined {
  return detectAtStart(leadingBytes) ?? detectAtAnyOffset(leadingBytes);
}

/** Returns whether leadingBytes is packed AC-3 or E-AC-3, which mediabunny cannot demux. */
export function isPackedAc3(leadingBytes: Uint8Array): boolean {
  return (
    readUint(leadingBytes, measureId3Tags(leadingBytes), 2) === AC3_SYNC_WORD
  );
}
