import type { MediaFile } from '@/types/library';

import { useAdapters } from './useAdapters';

/** Returns the URI of mediaFile's artwork, or undefined when it has none. */
export function useThumbnailUri(
  mediaFile: MediaFile | undefined,
): string | undefined {
  const { fileSystem } = useAdapters();
  return mediaFile?.thumbnailPath && fileSystem.getUri(mediaFile.thumbnailPath);
}
