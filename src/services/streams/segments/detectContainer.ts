import { findFirstPacket } from '../mpegTs/transportPacket';
import { findAscii, readAscii, readUint } from './binary';
import { measureId3Tags } from './id3';
import type { Container } from './segmentFile';

const MP4_SIGNATURE_BOXES = ['ftyp', 'styp', 'moof'];
const MP4_LEADING_BOX = /^(ftyp|styp|moof|moov|sidx|emsg|prft|free|skip|uuid)$/;
const EBML_HEADER_ID = 0x1a45dfa3;
const WEBM_CLUSTER_ID = 0x1f43b675;

interface ContainerStart {
  container: Container;
  offset: number;
}

function detectAtStart(head: Uint8Array): ContainerStart | undefined {
  if (MP4_LEADING_BOX.test(readAscii(head, 4, 4))) {
    return { container: 'mp4', offset: 0 };
  }
  if ([EBML_HEADER_ID, WEBM_CLUSTER_ID].includes(readUint(head, 0, 4))) {
    return { container: 'webm', offset: 0 };
  }
  const offset = measureId3Tags(head);
  const hasFrameSync = head[offset] === 0xff && head[offset + 1] >= 0xe0;
  return hasFrameSync ? { container: 'packedAudio', offset } : undefined;
}

function detectAtAnyOffset(head: Uint8Array): ContainerStart | undefined {
  const packetOffset = findFirstPacket(head);
  if (packetOffset >= 0) {
    return { container: 'mpegTs', offset: packetOffset };
  }
  // A box starts with its size, whose first byte is 0 where text would have a character.
  const boxOffset = MP4_SIGNATURE_BOXES.map(
    type => findAscii(head, type) - 4,
  ).find(offset => head[offset] === 0);
  return boxOffset ? { container: 'mp4', offset: boxOffset } : undefined;
}

/** Finds the media in a segment's first bytes, also after the image header that some hosts prepend. */
export function detectContainer(head: Uint8Array): ContainerStart | undefined {
  return detectAtStart(head) ?? detectAtAnyOffset(head);
}

/** Returns whether head is packed AC-3 or E-AC-3, which mediabunny cannot demux. */
export function isPackedAc3(head: Uint8Array): boolean {
  return readUint(head, measureId3Tags(head), 2) === 0x0b77;
}
