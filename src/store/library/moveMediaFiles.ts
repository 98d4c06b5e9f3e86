import { moveEntryFiles } from '@/services/library/entryFiles';

import type { AppThunk } from '../types';
import {
  applyFileOperation,
  type FileOperationResult,
} from './applyFileOperation';
import { mediaFilesMoved } from './slice';

interface MoveRequest {
  ids: string[];
  locked: boolean;
}

/** Moves files into the Locker or, unless locked, out of it. A file that fails stays where it was. */
export const moveMediaFiles =
  ({ ids, locked }: MoveRequest): AppThunk<Promise<FileOperationResult>> =>
  (dispatch, _getState, { adapters }) =>
    dispatch(
      applyFileOperation(ids, {
        changeFiles(entry) {
          if (entry.mediaFile.locked !== locked) {
            moveEntryFiles(adapters.fileSystem, entry, locked);
          }
        },
        buildAction: movedIds => mediaFilesMoved({ ids: movedIds, locked }),
      }),
    );
