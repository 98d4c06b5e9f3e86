// The transport packet of ITU-T H.222.0, 2.4.3.2.

export const PACKET_LENGTH = 188;
export const HEADER_LENGTH = 4;
export const SYNC_BYTE = 0x47;
export const ASSOCIATION_TABLE_PID = 0;

/** In byte 1. */
export const UNIT_START_FLAG = 0x40;
/** In byte 3. */
export const SCRAMBLING_MASK = 0xc0;
export const PAYLOAD_FLAG = 0x10;
export const COUNTER_MASK = 0x0f;
const ADAPTATION_FIELD_FLAG = 0x20;
/** In byte 5, the flags of the adaptation field. */
export const DISCONTINUITY_FLAG = 0x80;
export const RANDOM_ACCESS_FLAG = 0x40;

const NULL_PID = 0x1fff;
const STUFFING_BYTE = 0xff;
const CONFIRMING_PACKET_COUNT = 5;

export function readPid(bytes: Uint8Array, offset: number): number {
  return ((bytes[offset + 1] & 0x1f) << 8) | bytes[offset + 2];
}

export function getPayloadOffset(bytes: Uint8Array, offset: number): number {
  const fieldOffset = offset + HEADER_LENGTH;
  return bytes[offset + 3] & ADAPTATION_FIELD_FLAG
    ? Math.min(fieldOffset + 1 + bytes[fieldOffset], offset + PACKET_LENGTH)
    : fieldOffset;
}

/** Returns 0 for a packet without them. */
export function readAdaptationFlags(bytes: Uint8Array, offset: number): number {
  const flagsOffset = offset + HEADER_LENGTH + 1;
  return getPayloadOffset(bytes, offset) > flagsOffset ? bytes[flagsOffset] : 0;
}

/** Returns whether packet contains stuffing, which shows that its payload ends in it. */
export function isPadded(packet: Uint8Array): boolean {
  const payloadOffset = getPayloadOffset(packet, 0);
  const hasStuffedField =
    payloadOffset > HEADER_LENGTH &&
    (readAdaptationFlags(packet, 0) === 0 ||
      packet[payloadOffset - 1] === STUFFING_BYTE);
  return (
    hasStuffedField ||
    readPid(packet, 0) === NULL_PID ||
    packet[PACKET_LENGTH - 1] === STUFFING_BYTE
  );
}

function startsPacketSequence(bytes: Uint8Array, offset: number): boolean {
  let count = 0;
  while (
    count < CONFIRMING_PACKET_COUNT &&
    bytes[offset + count * PACKET_LENGTH] === SYNC_BYTE
  ) {
    count++;
  }
  const reachesEnd = offset + count * PACKET_LENGTH === bytes.length;
  const isShortSegment = reachesEnd && (offset === 0 || count > 2);
  return count === CONFIRMING_PACKET_COUNT || isShortSegment;
}

/** Returns the offset of the first transport packet in bytes, or -1. */
export function findFirstPacket(bytes: Uint8Array): number {
  let offset = bytes.indexOf(SYNC_BYTE);
  while (offset >= 0 && !startsPacketSequence(bytes, offset)) {
    offset = bytes.indexOf(SYNC_BYTE, offset + 1);
  }
  return offset;
}
