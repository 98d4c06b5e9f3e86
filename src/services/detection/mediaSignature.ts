export const SIGNATURE_LENGTH = 1024;

const BOX_HEADER_BYTES = 8;
const TS_PACKET_BYTES = 188;
const TS_SYNC_BYTE = 0x47;

/** The boxes that can open a media segment (ISO/IEC 14496-12, 8.16), and never a whole file. */
const SEGMENT_BOX_TYPES = ['styp', 'sidx', 'moof', 'emsg', 'prft'];

const MATROSKA_CLUSTER_ID = '\x1f\x43\xb6\x75';

/** MP4, Matroska, and MP3 with a tag. */
const FILE_SIGNATURE = /^([^]{4}ftyp|\x1aE\xdf\xa3|ID3)/;

function readLatin1(bytes: Uint8Array, offset: number, length: number): string {
  return String.fromCharCode(...bytes.subarray(offset, offset + length));
}

function listBoxTypes(bytes: Uint8Array): string[] {
  const view = new DataView(bytes.buffer, bytes.byteOffset, bytes.length);
  const types: string[] = [];
  let offset = 0;
  while (offset + BOX_HEADER_BYTES <= bytes.length) {
    types.push(readLatin1(bytes, offset + 4, 4));
    offset += Math.max(view.getUint32(offset), BOX_HEADER_BYTES);
  }
  return types;
}

export function decodeSignature(leadingBytes: Uint8Array): string {
  return new TextDecoder().decode(leadingBytes.subarray(0, SIGNATURE_LENGTH));
}

/** True for HTML, XML or JSON, such as an error page sent with a media content type. */
export function isTextDocument(leadingBytes: Uint8Array): boolean {
  return /^\s*[<{]/.test(decodeSignature(leadingBytes));
}

export function hasFileSignature(leadingBytes: Uint8Array): boolean {
  return FILE_SIGNATURE.test(readLatin1(leadingBytes, 0, BOX_HEADER_BYTES));
}

export function hasSegmentSignature(leadingBytes: Uint8Array): boolean {
  return (
    SEGMENT_BOX_TYPES.includes(readLatin1(leadingBytes, 4, 4)) ||
    readLatin1(leadingBytes, 0, 4) === MATROSKA_CLUSTER_ID ||
    (leadingBytes[0] === TS_SYNC_BYTE &&
      leadingBytes[TS_PACKET_BYTES] === TS_SYNC_BYTE)
  );
}

/** True when fileBytes is an MP4 header without samples. */
export function isInitializationSegment(fileBytes: Uint8Array): boolean {
  const types = listBoxTypes(fileBytes);
  return types.includes('moov') && !types.includes('mdat');
}
