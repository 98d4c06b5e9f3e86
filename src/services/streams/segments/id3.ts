import { findAscii, readAscii, readUint } from '../../media/binary';
import { TICKS_PER_SECOND } from '../mpegTs/timestamps';

// The ID3v2 header: "ID3", a 2-byte version, flags, and a size in 4 bytes of 7 bits each.
const HEADER_LENGTH = 10;
const FLAGS_OFFSET = 5;
const SIZE_OFFSET = 6;
const FOOTER_FLAG = 0x10;
const TIMESTAMP_OWNER = 'com.apple.streaming.transportStreamTimestamp\0';

/** Returns the total length of the ID3v2 tags at the start of bytes. */
export function measureId3Tags(bytes: Uint8Array): number {
  let offset = 0;
  while (readAscii(bytes, offset, 3) === 'ID3') {
    const footerLength =
      bytes[offset + FLAGS_OFFSET] & FOOTER_FLAG ? HEADER_LENGTH : 0;
    const contentLength = readUint(bytes, offset + SIZE_OFFSET, 4, 7);
    offset += HEADER_LENGTH + contentLength + footerLength;
  }
  return offset;
}

/** Returns the start in seconds that tags give a packed audio segment (RFC 8216, 3.4). */
export function readId3Timestamp(tags: Uint8Array): number | undefined {
  const ownerOffset = findAscii(tags, TIMESTAMP_OWNER);
  return ownerOffset < 0
    ? undefined
    : readUint(tags, ownerOffset + TIMESTAMP_OWNER.length, 8) /
        TICKS_PER_SECOND;
}
