import type { PhonePlatform } from '@/types/adapters/device';
import type { VariantFormat } from '@/types/candidate';
import type {
  DetectedSource,
  ProbedMedia,
  ProbeResult,
} from '@/types/detection';

import type { ByteRangeResponse } from '../http/fetchByteRange';
import type { MediaDetails } from '../media/readMediaInfo';
import {
  getContentTypeFormat,
  getExtensionFormat,
  isAudioFormat,
} from './mediaFormat';
import {
  hasFileSignature,
  hasSegmentSignature,
  isInitializationSegment,
  isTextDocument,
} from './mediaSignature';
import { getResourceKey } from './mediaUrl';
import {
  PROBE_CHUNK_BYTES,
  type RangeFetcher,
  readRemoteMediaInfo,
} from './readRemoteMediaInfo';

const IOS_UNPLAYABLE_EXTENSIONS = ['webm', 'mkv', 'ogg'];

function getFileFormat(
  source: DetectedSource,
  { bytes, contentType = '' }: ByteRangeResponse,
  details?: MediaDetails,
): VariantFormat | undefined {
  if (details) {
    // VariantFormat has no value for WAV, Ogg, FLAC or AAC.
    return getExtensionFormat(details.extension) ?? 'mp3';
  }
  return (
    getContentTypeFormat(contentType) ??
    (hasFileSignature(bytes) ? (source.format ?? 'mp4') : undefined)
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

/** Identifies the file that starts with response. Where its headers are out of reach, the page's values are used. */
export async function probeFile(
  source: DetectedSource,
  response: ByteRangeResponse,
  fetchRange: RangeFetcher,
  platform: PhonePlatform,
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
  if (
    !format ||
    (isWholeFile && isInitializationSegment(bytes)) ||
    (platform === 'ios' &&
      IOS_UNPLAYABLE_EXTENSIONS.includes(details?.extension ?? format))
  ) {
    return { status: 'unusable' };
  }
  return describeFile(source, response, format, details);
}
