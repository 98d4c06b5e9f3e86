import { useFocusEffect } from '@react-navigation/native';
import { useCallback, useState } from 'react';

import type { MediaFile } from '@/types/library';

interface FileSelection {
  /** Undefined outside multi-select. Holds listed files only, so no action reaches a hidden one. */
  selectedIds?: ReadonlySet<string>;
  areAllSelected: boolean;
  startSelection: () => void;
  toggleFile: (mediaFile: MediaFile) => void;
  toggleAll: () => void;
  endSelection: () => void;
}

/** Holds the multi-select state, which ends when the screen loses focus. */
export function useFileSelection(listedFiles: MediaFile[]): FileSelection {
  const [checkedIds, setCheckedIds] = useState<ReadonlySet<string>>();
  const endSelection = useCallback(() => setCheckedIds(undefined), []);
  useFocusEffect(useCallback(() => endSelection, [endSelection]));

  const getListedIds = (): string[] => listedFiles.map(file => file.id);
  const selectedIds =
    checkedIds && new Set(getListedIds().filter(id => checkedIds.has(id)));
  const areAllSelected =
    listedFiles.length > 0 && selectedIds?.size === listedFiles.length;

  return {
    selectedIds,
    areAllSelected,
    startSelection: () => setCheckedIds(new Set()),
    toggleFile({ id }) {
      const nextIds = new Set(checkedIds);
      if (!nextIds.delete(id)) {
        nextIds.add(id);
      }
      setCheckedIds(nextIds);
    },
    toggleAll: () =>
      setCheckedIds(new Set(areAllSelected ? [] : getListedIds())),
    endSelection,
  };
}
