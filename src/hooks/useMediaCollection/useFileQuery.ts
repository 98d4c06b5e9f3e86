import { useDeferredValue, useMemo, useState } from 'react';

import type { QueryControls } from '@/components/media/QueryBar';
import {
  filterMediaFiles,
  sortMediaFiles,
} from '@/services/library/queryMediaFiles';
import { selectViewOptions } from '@/store/library/selectors';
import { viewOptionsChanged } from '@/store/library/slice';
import { activityReported } from '@/store/locker/slice';
import type { KindFilter, MediaFile } from '@/types/library';

import { useAppDispatch, useAppSelector } from '../redux';

const TITLES_BY_FILTER = {
  all: 'All files',
  video: 'Videos',
  audio: 'Audio files',
};

interface FileQuery {
  listedFiles: MediaFile[];
  title: string;
  /** Differs for each search text, filter and order. */
  queryKey: string;
  controls: QueryControls;
  resetQuery: () => void;
}

/** Holds the search text and the filter, and applies them and the stored order to mediaFiles. */
export function useFileQuery(mediaFiles: MediaFile[]): FileQuery {
  const dispatch = useAppDispatch();
  const { sortOrder } = useAppSelector(selectViewOptions);
  const [typedText, setTypedText] = useState('');
  const [kindFilter, setKindFilter] = useState<KindFilter>('all');
  const searchText = useDeferredValue(typedText.trim());

  const sortedFiles = useMemo(
    () => sortMediaFiles(mediaFiles, sortOrder),
    [mediaFiles, sortOrder],
  );
  const listedFiles = useMemo(
    () => filterMediaFiles(sortedFiles, { searchText, kindFilter }),
    [sortedFiles, searchText, kindFilter],
  );

  return {
    listedFiles,
    title: searchText ? 'Results' : TITLES_BY_FILTER[kindFilter],
    queryKey: JSON.stringify([searchText, kindFilter, sortOrder]),
    controls: {
      searchText: typedText,
      kindFilter,
      sortOrder,
      onSearchTextChange(text) {
        setTypedText(text);
        dispatch(activityReported());
      },
      onKindFilterChange: setKindFilter,
      onSortOrderChange: order =>
        dispatch(viewOptionsChanged({ sortOrder: order })),
    },
    resetQuery() {
      setTypedText('');
      setKindFilter('all');
    },
  };
}
