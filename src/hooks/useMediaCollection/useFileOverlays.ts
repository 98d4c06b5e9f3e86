import { useMemo, useState } from 'react';

import type { MediaAction } from '@/components/media/MediaActionSheet';
import type {
  MediaOverlaysProps,
  OverlayName,
} from '@/components/media/MediaOverlays';
import { checkMediaFilePresence } from '@/store/library/checkMediaFilePresence';
import { renameMediaFile } from '@/store/library/renameMediaFile';
import { activityReported } from '@/store/locker/slice';
import type { MediaFile } from '@/types/library';

import { useAppDispatch } from '../redux';
import { useAdapters } from '../useAdapters';
import { useAttachSubtitle } from '../useAttachSubtitle';
import { useShareFile } from './useShareFile';

interface FileHandlers {
  onMove: (ids: string[]) => void;
  /** Called after the confirmation. */
  onDelete: (ids: string[]) => void;
}

interface FileOverlays {
  overlayProps: MediaOverlaysProps;
  showOverlay: (name: OverlayName, ids: string[]) => void;
  /** Calls operation if the file is on the disk, and otherwise opens the "missing" dialog. */
  runIfPresent: (mediaFile: MediaFile, operation: () => void) => void;
}

/** Holds the open sheet or dialog, which unmounts when its file is removed from mediaFiles. */
export function useFileOverlays(
  mediaFiles: MediaFile[],
  { onMove, onDelete }: FileHandlers,
): FileOverlays {
  const dispatch = useAppDispatch();
  const { fileSystem } = useAdapters();
  const attachSubtitle = useAttachSubtitle();
  const shareFile = useShareFile();
  const [openOverlay, setOpenOverlay] = useState<OverlayName>();
  const [targetIds, setTargetIds] = useState<string[]>([]);
  const targetFiles = useMemo(() => {
    const idSet = new Set(targetIds);
    return mediaFiles.filter(file => idSet.has(file.id));
  }, [mediaFiles, targetIds]);
  const [targetFile] = targetFiles;

  function showOverlay(name: OverlayName, ids: string[]): void {
    setTargetIds(ids);
    setOpenOverlay(name);
  }

  function closeOverlay(): void {
    setOpenOverlay(undefined);
  }

  function runIfPresent(mediaFile: MediaFile, operation: () => void): void {
    if (dispatch(checkMediaFilePresence(mediaFile))) {
      operation();
    } else {
      showOverlay('missing', [mediaFile.id]);
    }
  }

  const handlersByAction: Record<MediaAction, () => void> = {
    rename: () => setOpenOverlay('rename'),
    share: () => runIfPresent(targetFile, () => shareFile(targetFile)),
    move: () => onMove(targetIds),
    attachSubtitle: () => attachSubtitle(targetFile.id),
    delete: () => setOpenOverlay('delete'),
  };

  return {
    showOverlay,
    runIfPresent,
    overlayProps: {
      openOverlay,
      targetFiles,
      getThumbnailUri: ({ thumbnailPath }) =>
        thumbnailPath && fileSystem.getUri(thumbnailPath),
      onAction: action => handlersByAction[action](),
      onRename(name) {
        const errorMessage = dispatch(renameMediaFile(targetFile, name));
        if (errorMessage === undefined) {
          closeOverlay();
        }
        return errorMessage;
      },
      onRenameInput: () => dispatch(activityReported()),
      onDelete() {
        closeOverlay();
        onDelete(targetIds);
      },
      onClose: closeOverlay,
    },
  };
}
