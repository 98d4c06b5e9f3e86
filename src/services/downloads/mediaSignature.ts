import type { FileSystem } from '@/types/adapters/fileSystem';

import { readFileRange } from '../streams/segments/segmentFile';
import { DownloadError } from './errors';

const SIGNATURE_BYTE_COUNT = 512;

/** Each pattern matches leading bytes that were read as one character per byte. */
const MEDIA_SIGNATURES: [extension: string, pattern: RegExp][] = [
  ['mp4', /^[^]{4}(ftyp|moov|mdat|free|skip|wide)/],
  ['webm', /^\x1a\x45\xdf\xa3/],
  ['ogg', /^OggS/],
  ['flac', /^fLaC/],
  ['wav', /^RIFF[^]{4}WAVE/],
  ['avi', /^RIFF[^]{4}AVI /],
  ['flv', /^FLV\x01/],
  ['ts', /^\x47[^]{187}\x47[^]{187}\x47/],
  ['aac', /^\xff[\xf0\xf1\xf8\xf9]/],
  ['mp3', /^(ID3|\0*\xff[\xe2\xe3\xf2-\xf5\xfa-\xfd])/],
];

const HTML_PATTERN = /^(\xef\xbb\xbf)?\s*<(!doctype html|html|head|body)/i;

function toSignature(leadingBytes: Uint8Array): string {
  return String.fromCharCode(...leadingBytes.subarray(0, SIGNATURE_BYTE_COUNT));
}

function buildNotMediaError(): DownloadError {
  return new DownloadError(
    { errorCode: 'unsupported', errorReason: 'not_media' },
    'response body is not a media container',
  );
}

/** Returns the usual extension of the container that leadingBytes start. Throws when there is none. */
export function identifyContainer(leadingBytes: Uint8Array): string {
  const signature = toSignature(leadingBytes);
  const match = MEDIA_SIGNATURES.find(([, pattern]) => pattern.test(signature));
  if (!match) {
    throw buildNotMediaError();
  }
  return match[0];
}

/** For segments, whose formats are too varied for identifyContainer. */
export function assertNotHtml(leadingBytes: Uint8Array): void {
  if (HTML_PATTERN.test(toSignature(leadingBytes))) {
    throw buildNotMediaError();
  }
}

export function readSignature(
  fileSystem: FileSystem,
  path: string,
): Uint8Array {
  return readFileRange(fileSystem, {
    path,
    offset: 0,
    length: SIGNATURE_BYTE_COUNT,
  });
}
