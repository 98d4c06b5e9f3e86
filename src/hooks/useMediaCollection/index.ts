import type { MediaCollectionModel } from '@/components/MediaCollection';
import type { QueryControls } from '@/components/MediaCollection/QueryBar';
import { selectIsStorageReconciled } from '@/store/device/selectors';
import {
  selectLibraryFiles,
  selectLockerFiles,
  selectViewOptions,
} from '@/store/library/selectors';
import type { MediaFile } from '@/types/library';
import { playHaptic } from '@/utils/haptics';

import { useAppSelector } from '../redux';
import { useOpenMediaFile } from '../useOpenMediaFile';
import { useTabBarInset } from '../useTabBarInset';
import { useFileCommands } from './useFileCommands';
import { useFileOverlays } from './useFileOverlays';
import { useFileQuery } from './useFileQuery';
import { useFileSelection } from './useFileSelection';
import { useVideoImport } from './useVideoImport';

interface MediaCollectionState {
  model: MediaCollectionModel;
  queryControls: QueryControls;
  startImport: () => void;
}

function getListStatus(
  mediaFiles: MediaFile[],
  listedFiles: MediaFile[],
): MediaCollectionModel['status'] {
  if (mediaFiles.length === 0) {
    return 'empty';
  }
  return listedFiles.length === 0 ? 'noMatches' : 'listed';
}

/** Connects MediaCollection to the files of the Library or of the open Locker. */
export function useMediaCollection(
  name: 'library' | 'locker',
): MediaCollectionState {
  const locked = name === 'locker';
  const mediaFiles = useAppSelector(
    locked ? selectLockerFiles : selectLibraryFiles,
  );
  const isReconciled = useAppSelector(selectIsStorageReconciled);
  const { layout } = useAppSelector(selectViewOptions);
  const bottomInset = useTabBarInset();
  const openMediaFile = useOpenMediaFile();
  const { moveFiles } = useFileCommands();
  const { listedFiles, ...query } = useFileQuery(mediaFiles);
  const { selectedIds, ...selection } = useFileSelection(listedFiles);
  const { overlayProps, showOverlay, runIfPresent } = useFileOverlays(
    mediaFiles,
    selection.endSelection,
  );
  const { startImport, ...importState } = useVideoImport(name);

  function handlePress(mediaFile: MediaFile): void {
    const listedIds = listedFiles
      .filter(file => !file.isMissing || file === mediaFile)
      .map(file => file.id);
    runIfPresent(mediaFile, () => openMediaFile(mediaFile, listedIds));
  }

  function handleLongPress({ id }: MediaFile): void {
    playHaptic('longPress');
    showOverlay('actions', [id]);
  }

  const model: MediaCollectionModel = {
    ...importState,
    status: isReconciled ? getListStatus(mediaFiles, listedFiles) : 'loading',
    list: {
      mediaFiles: listedFiles,
      layout,
      selectedIds,
      queryKey: query.queryKey,
      bottomInset,
      itemCallbacks: {
        getThumbnailUri: overlayProps.getThumbnailUri,
        onPress: selectedIds ? selection.toggleFile : handlePress,
        onLongPress: selectedIds ? selection.toggleFile : handleLongPress,
        onMenuPress: ({ id }) => showOverlay('actions', [id]),
      },
    },
    heading: {
      title: query.title,
      fileCount: listedFiles.length,
      onSelect: selectedIds ? undefined : selection.startSelection,
    },
    overlays: overlayProps,
    selectionHeader: selectedIds && {
      locked,
      selectedCount: selectedIds.size,
      areAllSelected: selection.areAllSelected,
      onToggleAll: selection.toggleAll,
      onMove() {
        selection.endSelection();
        void moveFiles([...selectedIds], !locked);
      },
      onDelete: () => showOverlay('delete', [...selectedIds]),
      onClose: selection.endSelection,
    },
    onQueryReset: query.resetQuery,
  };
  return { model, queryControls: query.controls, startImport };
}
