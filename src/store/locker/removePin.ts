import { deleteLockerConfig } from '@/services/locker/configStorage';

import { selectIsStorageReconciled } from '../device/selectors';
import { selectHasUnfinishedPrivateTask } from '../downloads/selectors';
import { moveMediaFiles } from '../library/moveMediaFiles';
import {
  selectImportState,
  selectLockedMediaRecords,
} from '../library/selectors';
import type { AppThunk, RootState } from '../types';
import { runAuthorizedOperation } from './runAuthorizedOperation';

export type PinRemovalResult = 'removed' | 'private_download' | 'files_remain';

/** Before reconciliation and during an import, a locked file may have no record yet. */
function isLockerEmpty(state: RootState): boolean {
  return (
    selectIsStorageReconciled(state) &&
    !selectImportState(state, 'locker').isImporting &&
    selectLockedMediaRecords(state).length === 0
  );
}

/** Moves every locked file to the Library, and deletes the PIN only if it then guards nothing. */
export function removePin(): AppThunk<Promise<PinRemovalResult>> {
  return (dispatch, getState) =>
    dispatch(
      runAuthorizedOperation({ operation: 'removePin' }, async adapters => {
        if (selectHasUnfinishedPrivateTask(getState())) {
          return 'private_download';
        }
        const ids = selectLockedMediaRecords(getState()).map(file => file.id);
        await dispatch(moveMediaFiles({ ids, locked: false }));
        if (!isLockerEmpty(getState())) {
          return 'files_remain';
        }
        await deleteLockerConfig(adapters);
        return 'removed';
      }),
    );
}
