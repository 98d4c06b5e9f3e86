import type {
  DetectedSource,
  ProbeRejection,
  ProbeResult,
} from '@/types/detection';
import type { StreamContext, UnsupportedStreamReason } from '@/types/stream';

import { inspectStream } from '../streams/inspectStream';
import { UnsupportedStreamError } from '../streams/UnsupportedStreamError';
import { getResourceKey } from './mediaUrl';

const STATUSES_BY_REASON: Partial<
  Record<UnsupportedStreamReason, ProbeRejection['status']>
> = {
  encrypted: 'protected',
  live: 'live',
};

/** Reads the manifest of source. Rejects only when a request fails. */
export async function probeStream(
  { url, manifestText }: DetectedSource,
  context: StreamContext,
): Promise<ProbeResult> {
  let finalResourceKey: string | undefined;
  const fetchText: StreamContext['fetchText'] = async requestUrl => {
    const response = await context.fetchText(requestUrl);
    if (requestUrl === url) {
      finalResourceKey = getResourceKey(response.finalUrl);
    }
    return response;
  };

  try {
    const { kind, durationMs, variants, hasAudio, memberUrls } =
      await inspectStream({ url, manifestText }, { ...context, fetchText });
    return {
      status: 'media',
      kind,
      durationMs,
      variants,
      isSilent: !hasAudio,
      finalResourceKey,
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
