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

/** Returns why the Locker can still receive a file that has no record yet. */
function selectRefusal(state: RootState): PinRemovalResult | undefined {
  if (selectHasUnfinishedPrivateTask(state)) {
    return 'private_download';
  }
  return !selectIsStorageReconciled(state) ||
    selectImportState(state, 'locker').isImporting
    ? 'files_remain'
    : undefined;
}

/** Moves every locked file to the Library, and deletes the PIN only if the Locker is then empty. */
export function removePin(): AppThunk<Promise<PinRemovalResult>> {
  return (dispatch, getState) =>
    dispatch(
      runAuthorizedOperation({ operation: 'removePin' }, async adapters => {
        const refusal = selectRefusal(getState());
        if (refusal) {
          return refusal;
        }
        const ids = selectLockedMediaRecords(getState()).map(file => file.id);
        await dispatch(moveMediaFiles({ ids, locked: false }));
        // The user can leave the screen and start a private download while the files move.
        if (
          selectRefusal(getState()) ||
          selectLockedMediaRecords(getState()).length > 0
        ) {
          return 'files_remain';
        }
        await deleteLockerConfig(adapters);
        return 'removed';
      }),
    );
}
