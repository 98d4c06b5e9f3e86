import type { MediaCandidate, Variant } from '@/types/candidate';
import { formatBytes, joinMetadata } from '@/utils/format';
import { getDisplayHost } from '@/utils/url';

/** Returns text such as "example.com · English subtitles". */
export function describeCandidateSource({
  pageUrl,
  subtitles,
}: MediaCandidate): string {
  return joinMetadata(
    getDisplayHost(pageUrl),
    subtitles.length === 1 && `${subtitles[0].label} subtitles`,
    subtitles.length > 1 && `${subtitles.length} subtitle tracks`,
  );
}

/** Returns text such as "1280 × 720 · MP4", or "128 kbps · M4A" without a resolution. */
export function describeVariantFormat({
  width,
  height,
  bitrate,
  format,
  extension = format,
}: Variant): string {
  const resolution = width && height ? `${width} × ${height}` : undefined;
  const dataRate = bitrate ? `${Math.round(bitrate / 1000)} kbps` : undefined;
  return joinMetadata(resolution ?? dataRate, extension.toUpperCase());
}

/** Returns "61 MB", "~61 MB" for an estimate, or undefined without a size. */
export function describeVariantSize({
  sizeBytes,
  isSizeEstimated,
}: Variant): string | undefined {
  if (!sizeBytes) {
    return undefined;
  }
  return (isSizeEstimated ? '~' : '') + formatBytes(sizeBytes);
}
