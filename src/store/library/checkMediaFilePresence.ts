import type { MediaFile } from '@/types/library';

import type { AppThunk } from '../types';
import { mediaFilesUpdated } from './slice';

/** Returns whether the media is on the disk now, and records a change. */
export const checkMediaFilePresence =
  ({ id, path, isMissing = false }: MediaFile): AppThunk<boolean> =>
  (dispatch, _getState, { adapters }) => {
    const isPresent = adapters.fileSystem.getFileSize(path) !== undefined;
    if (isMissing === isPresent) {
      dispatch(mediaFilesUpdated([{ id, isMissing: !isPresent }]));
    }
    return isPresent;
  };
