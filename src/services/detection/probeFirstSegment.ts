import type { Variant } from '@/types/candidate';
import type { ByteRange } from '@/types/http';
import type { StreamContext, StreamSegment } from '@/types/stream';

import type { ByteRangeResponse } from '../http/fetchByteRange';
import { createMemoryReader } from '../media/byteReader';
import { areCodecsPlayable } from '../media/codecSupport';
import { readMediaInfo } from '../media/readMediaInfo';
import { buildStreamPlan } from '../streams/buildStreamPlan';
import type { StreamDetails } from '../streams/inspectStream';
import { UnsupportedStreamError } from '../streams/UnsupportedStreamError';

/** MPEG-TS has no header: its first key frame and audio packet must be read. */
const LEADING_BYTE_COUNT = 256 * 1024;

export interface StreamProbeContext extends StreamContext {
  fetchRange(url: string, byteRange: ByteRange): Promise<ByteRangeResponse>;
}

function fetchSegmentStart(
  { url, byteRange }: StreamSegment,
  context: StreamProbeContext,
  maxLength: number,
): Promise<ByteRangeResponse> {
  return context.fetchRange(url, {
    offset: byteRange?.offset ?? 0,
    length: Math.min(byteRange?.length ?? maxLength, maxLength),
  });
}

/** Extrapolates the size of the first media segment to durationMs. */
async function estimateStreamSize(
  segments: StreamSegment[],
  durationMs: number,
  context: StreamProbeContext,
): Promise<number | undefined> {
  const segment = segments.find(({ durationSeconds }) => durationSeconds);
  if (!segment?.durationSeconds) {
    return undefined;
  }
  const sizeBytes =
    segment.byteRange?.length ??
    (await fetchSegmentStart(segment, context, 1)).totalBytes ??
    0;
  return (
    Math.round((sizeBytes * durationMs) / 1000 / segment.durationSeconds) ||
    undefined
  );
}

/** Completes the highest variant of a manifest that states no resolution, as a media playlist never does. */
export async function probeFirstSegment(
  stream: StreamDetails,
  context: StreamProbeContext,
): Promise<StreamDetails> {
  const [highest, ...otherVariants] = stream.variants;
  const { tracks } = await buildStreamPlan(highest, context);
  const [{ segments }] = tracks;
  const { bytes } = await fetchSegmentStart(
    segments[0],
    context,
    LEADING_BYTE_COUNT,
  );
  const details = await readMediaInfo({
    ...createMemoryReader(bytes),
    isRemote: true,
  });
  if (!details) {
    return stream;
  }

  const { kind, width, height, videoCodec, audioCodec } = details;
  const codecs = [videoCodec, audioCodec].filter(codec => codec !== undefined);
  if (!areCodecsPlayable(codecs, context.decoderList)) {
    throw new UnsupportedStreamError(
      'unsupported_codec',
      `first segment has codecs "${codecs}"`,
    );
  }
  const hasAudio =
    details.hasAudio || tracks.some(track => track.role === 'audio');
  const sizeBytes =
    highest.sizeBytes ??
    (await estimateStreamSize(segments, stream.durationMs ?? 0, context));
  const variant: Variant = {
    ...highest,
    width,
    height,
    sizeBytes,
    isSizeEstimated: sizeBytes !== undefined,
    isAudioOnly: kind === 'audio',
  };
  const canExtractAudio = hasAudio && kind === 'video';
  return {
    ...stream,
    kind,
    hasAudio,
    variants: [
      variant,
      ...otherVariants.filter(other => canExtractAudio || !other.isAudioOnly),
    ],
  };
}
