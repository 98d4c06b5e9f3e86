import type { MediaFile } from '@/types/library';

import { useAdapters } from './useAdapters';

export function useThumbnailUri({
  thumbnailPath,
}: MediaFile): string | undefined {
  const { fileSystem } = useAdapters();
  return thumbnailPath && fileSystem.getUri(thumbnailPath);
}
