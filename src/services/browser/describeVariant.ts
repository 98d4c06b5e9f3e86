import type { Variant } from '@/types/candidate';
import { formatBytes, joinMetadata } from '@/utils/format';

/** Returns text such as "1280 × 720 · MP4", or "128 kbps · M4A" without a resolution. */
export function describeVariantFormat({
  width,
  height,
  bitrate,
  format,
}: Variant): string {
  const resolution = width && height ? `${width} × ${height}` : undefined;
  const dataRate = bitrate ? `${Math.round(bitrate / 1000)} kbps` : undefined;
  return joinMetadata(resolution ?? dataRate, format.toUpperCase());
}

/** Returns "61 MB", "~61 MB" for an estimate, or "unknown". */
export function describeVariantSize({
  sizeBytes,
  isSizeEstimated,
}: Variant): string {
  if (!sizeBytes) {
    return 'unknown';
  }
  return (isSizeEstimated ? '~' : '') + formatBytes(sizeBytes);
}
