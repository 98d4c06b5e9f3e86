import { Keyboard } from 'react-native';

import type { MediaCollectionModel } from '@/components/media/MediaCollection';
import type { QueryControls } from '@/components/media/QueryBar';
import { selectIsStorageReconciled } from '@/store/device/selectors';
import {
  selectLibraryFiles,
  selectLockerFiles,
  selectViewOptions,
} from '@/store/library/selectors';
import type { MediaFile } from '@/types/library';
import { playHaptic } from '@/utils/haptics';

import { useAppSelector } from '../redux';
import { useFileOperations } from '../useFileOperations';
import { useOpenMediaFile } from '../useOpenMediaFile';
import { useTabBarInset } from '../useTabBarInset';
import { useFileOverlays } from './useFileOverlays';
import { useFileQuery } from './useFileQuery';
import { useFileSelection } from './useFileSelection';
import { useVideoImport } from './useVideoImport';

interface MediaCollectionState {
  model: MediaCollectionModel;
  queryControls: QueryControls;
  importButtonProps: { label: string; disabled: boolean; onPress: () => void };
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
  const { moveFiles, deleteFiles } = useFileOperations();
  const { listedFiles, ...query } = useFileQuery(mediaFiles);
  const { selectedIds, ...selection } = useFileSelection(listedFiles);
  const { overlayProps, showOverlay, runIfPresent } = useFileOverlays(
    mediaFiles,
    { onMove: handleMove, onDelete: handleDelete },
  );
  const { startImport, ...importState } = useVideoImport(name);

  function handleMove(ids: string[]): void {
    selection.endSelection();
    // searchText could otherwise reveal a locked file's name.
    query.controls.onSearchTextChange('');
    void moveFiles(ids, !locked);
  }

  function handleDelete(ids: string[]): void {
    selection.endSelection();
    void deleteFiles(ids);
  }

  function handlePress(mediaFile: MediaFile): void {
    Keyboard.dismiss();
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
      onMove: () => handleMove([...selectedIds]),
      onDelete: () => showOverlay('delete', [...selectedIds]),
      onClose: selection.endSelection,
    },
    onQueryReset: query.resetQuery,
  };
  return {
    model,
    queryControls: query.controls,
    importButtonProps: {
      label: 'Import from this phone',
      disabled: importState.isImporting || !isReconciled,
      onPress: startImport,
    },
  };
}
