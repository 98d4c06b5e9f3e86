import type { HttpAdapters } from '@/types/adapters/downloads';
import type {
  DetectedSource,
  ProbeRejection,
  ProbeResult,
} from '@/types/detection';

import { fetchByteRange } from '../http/fetchByteRange';
import { fetchText } from '../http/fetchText';
import { hasHttpStatus } from '../http/HttpStatusError';
import type { PlayerCapabilities } from '../media/codecSupport';
import { isManifestFormat } from '../media/mediaFormat';
import {
  decodeSignature,
  isTextDocument,
  SIGNATURE_LENGTH,
} from '../media/mediaSignature';
import { getManifestFormat } from '../streams/getManifestFormat';
import { MAX_MANIFEST_BYTES } from '../streams/limits';
import { probeFile } from './probeFile';
import type { StreamProbeContext } from './probeFirstSegment';
import { probeStream } from './probeStream';
import { PROBE_CHUNK_BYTES, type RangeFetcher } from './readRemoteMediaInfo';
import { AdHostError, restrictProbeRequests } from './restrictProbeRequests';

const MISSING_STATUSES = [404, 410];

type ProbeAdapters = HttpAdapters & PlayerCapabilities;

function describeError(error: unknown): ProbeRejection {
  const isMissing = hasHttpStatus(error, MISSING_STATUSES);
  return {
    status: isMissing || error instanceof AdHostError ? 'unusable' : 'failed',
  };
}

async function identifySource(
  source: DetectedSource,
  context: StreamProbeContext & PlayerCapabilities,
): Promise<ProbeResult> {
  if (source.manifestText || isManifestFormat(source.format)) {
    return probeStream(source, context);
  }
  const fetchRange: RangeFetcher = byteRange =>
    context.fetchRange(source.url, byteRange);
  // A URL without a format is often an HTML page, which SIGNATURE_LENGTH bytes identify.
  const length = source.format ? PROBE_CHUNK_BYTES : SIGNATURE_LENGTH;
  let response = await fetchRange({ offset: 0, length });
  if (getManifestFormat(decodeSignature(response.bytes))) {
    return probeStream(source, context);
  }
  if (!source.format && !isTextDocument(response.bytes)) {
    response = await fetchRange({ offset: 0, length: PROBE_CHUNK_BYTES });
  }
  return probeFile(source, response, fetchRange, context);
}

/** Identifies the content of source with small requests. Never rejects. */
export function probeSource(
  adapters: ProbeAdapters,
  source: DetectedSource,
  signal?: AbortSignal,
): Promise<ProbeResult> {
  const httpAdapters = restrictProbeRequests(adapters, source.senderUrl);
  const options = { requestContext: source.requestContext, signal };
  return identifySource(source, {
    platform: adapters.platform,
    decoderList: adapters.decoderList,
    fetchRange: (url, byteRange) =>
      fetchByteRange(httpAdapters, url, { ...options, byteRange }),
    fetchText: url =>
      fetchText(httpAdapters, url, {
        ...options,
        maxBytes: MAX_MANIFEST_BYTES,
      }),
  }).catch(describeError);
}
