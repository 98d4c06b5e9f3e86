import type { FileSystem } from '@/types/adapters/fileSystem';
import type { Gallery, GalleryOriginal } from '@/types/adapters/library';

import type { SystemScreen } from './systemScreen';

interface GalleryVideo extends GalleryOriginal {
  content: Uint8Array;
}

export interface MemoryGallery extends Gallery {
  /** The gallery's content; the user picks all of it. A video without assetId cannot be deleted. */
  videos: GalleryVideo[];
  /** The user's answer to the system's delete prompt. */
  isDeletionAllowed: boolean;
}

export function createMemoryGallery(
  fileSystem: FileSystem,
  systemScreen: SystemScreen,
): MemoryGallery {
  const gallery: MemoryGallery = {
    videos: [],
    isDeletionAllowed: true,
    async pickVideos(outputDirectory) {
      await systemScreen.showScreen();
      return gallery.videos.map(({ content, ...original }, index) => {
        const path = `${outputDirectory}/${index}.mp4`;
        fileSystem.writeFile(path, content);
        return {
          path,
          info: {},
          original: { sizeBytes: content.length, ...original },
        };
      });
    },
    async deleteOriginals(originals) {
      if (!gallery.isDeletionAllowed) {
        throw new Error('the user declined the delete request');
      }
      const assetIds = originals.map(original => original.assetId);
      const initialCount = gallery.videos.length;
      gallery.videos = gallery.videos.filter(
        ({ assetId }) => !assetId || !assetIds.includes(assetId),
      );
      return initialCount - gallery.videos.length;
    },
    clearPickerCache() {},
  };
  return gallery;
}
