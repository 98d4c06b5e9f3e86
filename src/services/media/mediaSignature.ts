import { readAscii } from './binary';

/** The number of leading bytes that identify a format. */
export const SIGNATURE_LENGTH = 1024;

// Each pattern matches bytes that were read as one character each.
const CONTAINER_SIGNATURES: [extension: string, pattern: RegExp][] = [
  // A box size, then a box type. The size's zero byte tells a padding box from English text.
  ['mp4', /^([^]{4}(ftyp|moov|mdat)|\0[^]{3}(free|skip|wide|uuid))/],
  // The ID of the EBML header.
  ['webm', /^\x1a\x45\xdf\xa3/],
  ['ogg', /^OggS/],
  ['flac', /^fLaC/],
  ['wav', /^RIFF[^]{4}WAVE/],
  ['avi', /^RIFF[^]{4}AVI /],
  ['flv', /^FLV\x01/],
  // The sync bytes of three 188-byte packets.
  ['ts', /^\x47[^]{187}\x47[^]{187}\x47/],
  // The ADTS sync word.
  ['aac', /^\xff[\xf0\xf1\xf8\xf9]/],
  // An ID3 tag, or the sync word of an MPEG audio frame after any padding.
  ['mp3', /^(ID3|\0*\xff[\xe2\xe3\xf2-\xf5\xfa-\xfd])/],
];

/** What starts a media segment and never a whole file. */
const FRAGMENT_SIGNATURES: [container: 'mp4' | 'webm', pattern: RegExp][] = [
  // ISO/IEC 14496-12, 8.16.
  ['mp4', /^[^]{4}(styp|sidx|moof|emsg|prft)/],
  // The ID of a Cluster.
  ['webm', /^\x1f\x43\xb6\x75/],
];

function matchSignature<Name>(
  signatures: [Name, RegExp][],
  leadingBytes: Uint8Array,
): Name | undefined {
  const text = readAscii(leadingBytes, 0, SIGNATURE_LENGTH);
  return signatures.find(([, pattern]) => pattern.test(text))?.[0];
}

/** Returns the usual extension of the container that leadingBytes start. */
export function identifyContainer(
  leadingBytes: Uint8Array,
): string | undefined {
  return matchSignature(CONTAINER_SIGNATURES, leadingBytes);
}

/** Returns the container of the headerless media segment that leadingBytes start. */
export function identifyFragment(
  leadingBytes: Uint8Array,
): 'mp4' | 'webm' | undefined {
  return matchSignature(FRAGMENT_SIGNATURES, leadingBytes);
}

export function hasSegmentSignature(leadingBytes: Uint8Array): boolean {
  return (
    identifyFragment(leadingBytes) !== undefined ||
    identifyContainer(leadingBytes) === 'ts'
  );
}

/** Decodes the first SIGNATURE_LENGTH bytes as UTF-8, without a byte order mark. */
export function decodeSignature(leadingBytes: Uint8Array): string {
  return new TextDecoder().decode(leadingBytes.subarray(0, SIGNATURE_LENGTH));
}

/** True for HTML, XML or JSON, such as an error page sent with a media content type. */
export function isTextDocument(leadingBytes: Uint8Array): boolean {
  return /^\s*[<{]/.test(decodeSignature(leadingBytes));
}
