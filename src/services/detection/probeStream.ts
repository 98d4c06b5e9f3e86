import type {
  DetectedSource,
  ProbeRejection,
  ProbeResult,
} from '@/types/detection';
import type { TextResponse } from '@/types/http';
import type { UnsupportedStreamReason } from '@/types/stream';

import { inspectStream, type StreamDetails } from '../streams/inspectStream';
import { UnsupportedStreamError } from '../streams/UnsupportedStreamError';
import { getResourceKey } from './mediaUrl';
import {
  probeFirstSegment,
  type StreamProbeContext,
} from './probeFirstSegment';

const STATUSES_BY_REASON: Partial<
  Record<UnsupportedStreamReason, ProbeRejection['status']>
> = {
  encrypted: 'protected',
  live: 'live',
  unsupported_codec: 'unplayable',
};

/** Adds what the first segment shows, where the manifest states no resolution. A failed request adds nothing. */
async function completeStreamDetails(
  stream: StreamDetails,
  context: StreamProbeContext,
): Promise<StreamDetails> {
  if (stream.kind === 'audio' || stream.variants[0].height) {
    return stream;
  }
  try {
    return await probeFirstSegment(stream, context);
  } catch (error) {
    if (error instanceof UnsupportedStreamError) {
      error.memberUrls = stream.memberUrls;
      throw error;
    }
    return stream;
  }
}

/** Reads the manifest of source. Rejects only when a request fails. */
export async function probeStream(
  { url, manifestText }: DetectedSource,
  uncachedContext: StreamProbeContext,
): Promise<ProbeResult> {
  const responsesByUrl = new Map<string, TextResponse>();
  const context: StreamProbeContext = {
    ...uncachedContext,
    async fetchText(requestUrl) {
      const response =
        responsesByUrl.get(requestUrl) ??
        (await uncachedContext.fetchText(requestUrl));
      responsesByUrl.set(requestUrl, response);
      return response;
    },
  };

  try {
    const stream = await inspectStream({ url, manifestText }, context);
    const { kind, durationMs, variants, hasAudio, memberUrls } =
      await completeStreamDetails(stream, context);
    const finalUrl = responsesByUrl.get(url)?.finalUrl;
    return {
      status: 'media',
      kind,
      durationMs,
      variants,
      isSilent: !hasAudio,
      finalResourceKey: finalUrl && getResourceKey(finalUrl),
      memberKeys: memberUrls.map(getResourceKey),
    };
  } catch (error) {
    if (!(error instanceof UnsupportedStreamError)) {
      throw error;
    }
    return {
      status: STATUSES_BY_REASON[error.reason] ?? 'unusable',
      memberKeys: error.memberUrls.map(getResourceKey),
    };
  }
}
