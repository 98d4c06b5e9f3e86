import type { VariantFormat } from '@/types/candidate';
import type {
  DetectedSource,
  ProbedMedia,
  ProbeResult,
} from '@/types/detection';

import type { ByteRangeResponse } from '../http/fetchByteRange';
import { createMemoryReader } from '../media/byteReader';
import { isFilePlayable, type PlayerCapabilities } from '../media/codecSupport';
import {
  getContentTypeFormat,
  getExtensionFormat,
  getSignatureFormat,
  isAudioFormat,
} from '../media/mediaFormat';
import { hasSegmentSignature, isTextDocument } from '../media/mediaSignature';
import { readContainerElements } from '../media/readContainerElements';
import type { MediaDetails } from '../media/readMediaInfo';
import { getResourceKey } from './mediaUrl';
import {
  PROBE_CHUNK_BYTES,
  type RangeFetcher,
  readRemoteMediaInfo,
} from './readRemoteMediaInfo';

/** True when fileBytes is an MP4 header without samples. */
function isInitializationSegment(fileBytes: Uint8Array): boolean {
  const boxes = readContainerElements(createMemoryReader(fileBytes), 'mp4', {
    offset: 0,
    length: fileBytes.length,
  });
  const types = [...boxes].map(box => box.type);
  return types.includes('moov') && !types.includes('mdat');
}

function getFileFormat(
  source: DetectedSource,
  { bytes, contentType = '' }: ByteRangeResponse,
  details?: MediaDetails,
): VariantFormat | undefined {
  if (details) {
    // VariantFormat has no value for WAV, Ogg, FLAC or AAC.
    return getExtensionFormat(details.extension) ?? 'mp3';
  }
  // A signature does not tell M4A from MP4, so the page's format takes precedence.
  const signatureFormat = getSignatureFormat(bytes);
  return (
    getContentTypeFormat(contentType) ??
    (signatureFormat && (source.format ?? signatureFormat))
  );
}

function describeFile(
  source: DetectedSource,
  response: ByteRangeResponse,
  format: VariantFormat,
  details?: MediaDetails,
): ProbedMedia {
  const kind = details?.kind ?? (isAudioFormat(format) ? 'audio' : 'video');
  const sizeBytes = response.totalBytes;
  const durationMs = details?.durationMs || undefined;
  const bitrate =
    sizeBytes && durationMs
      ? Math.round((sizeBytes * 8 * 1000) / durationMs)
      : source.bitrate;
  const { width, height } = details ?? source;
  return {
    status: 'media',
    kind,
    durationMs,
    isSilent: details && !details.hasAudio,
    finalResourceKey: getResourceKey(response.finalUrl),
    variants: [
      {
        url: source.url,
        format,
        extension: details?.extension,
        width,
        height,
        bitrate,
        sizeBytes,
        isAudioOnly: kind === 'audio',
      },
    ],
  };
}

/** Identifies the file that starts with response. Falls back to the values of source when its headers cannot be read. */
export async function probeFile(
  source: DetectedSource,
  response: ByteRangeResponse,
  fetchRange: RangeFetcher,
  capabilities: PlayerCapabilities,
): Promise<ProbeResult> {
  const { bytes, totalBytes } = response;
  if (
    bytes.length === 0 ||
    isTextDocument(bytes) ||
    hasSegmentSignature(bytes)
  ) {
    return { status: 'unusable' };
  }
  const details = await readRemoteMediaInfo(response, fetchRange).catch(
    () => undefined,
  );
  if (details?.isEncrypted) {
    return { status: 'protected' };
  }

  const format = getFileFormat(source, response, details);
  const isWholeFile = totalBytes
    ? bytes.length === totalBytes
    : bytes.length < PROBE_CHUNK_BYTES;
  if (!format || (isWholeFile && isInitializationSegment(bytes))) {
    return { status: 'unusable' };
  }
  return isFilePlayable(details ?? { extension: format }, capabilities)
    ? describeFile(source, response, format, details)
    : { status: 'unplayable' };
}
