import type { MediaFile } from '@/types/library';
import { formatBytes, formatRelativeDate, joinMetadata } from '@/utils/format';

/** Returns an item's second line: its size and date, or that the file is missing. */
export function describeMediaFile({
  isMissing,
  sizeBytes,
  createdAt,
}: MediaFile): string {
  return isMissing
    ? 'File missing'
    : joinMetadata(formatBytes(sizeBytes), formatRelativeDate(createdAt));
}
