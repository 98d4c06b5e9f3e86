import { deleteEntryFiles } from '@/services/library/entryFiles';

import type { AppThunk } from '../types';
import {
  applyFileOperation,
  type FileOperationResult,
} from './applyFileOperation';
import { mediaFilesRemoved } from './slice';

/** Deletes files with their thumbnails, subtitles and records. A file that fails keeps its record. */
export const deleteMediaFiles =
  (ids: string[]): AppThunk<Promise<FileOperationResult>> =>
  (dispatch, _getState, { adapters }) =>
    dispatch(
      applyFileOperation(ids, {
        changeFiles: entry => deleteEntryFiles(adapters.fileSystem, entry),
        buildAction: mediaFilesRemoved,
      }),
    );
