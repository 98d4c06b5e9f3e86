import { useAdapters } from '@/hooks/useAdapters';
import type { DownloadTask } from '@/types/download';

/** Returns the saved artwork of an incomplete task, or else the page's; none for a private task. */
export function useTaskArtworkUri({
  isPrivate,
  artworkPath,
  source,
}: DownloadTask): string | undefined {
  const { fileSystem } = useAdapters();
  if (isPrivate) {
    return undefined;
  }
  return artworkPath ? fileSystem.getUri(artworkPath) : source?.thumbnailUrl;
}
