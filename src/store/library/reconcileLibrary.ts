import {
  buildReconciliationPlan,
  type ReconciliationPlan,
} from '@/services/library/buildReconciliationPlan';
import { recoverEntry } from '@/services/library/recoverEntry';
import { scanMediaDirectories } from '@/services/library/scanMediaDirectories';
import { tryCleanUp } from '@/services/library/tryCleanUp';

import type { AppDispatch, AppThunk } from '../types';
import { selectMediaRecords } from './selectors';
import { mediaFilesAdded, mediaFilesMoved, mediaFilesUpdated } from './slice';

function updateRecords(dispatch: AppDispatch, plan: ReconciliationPlan): void {
  if (plan.idsToLock.length > 0) {
    dispatch(mediaFilesMoved({ ids: plan.idsToLock, locked: true }));
  }
  if (plan.idsToUnlock.length > 0) {
    dispatch(mediaFilesMoved({ ids: plan.idsToUnlock, locked: false }));
  }
  dispatch(mediaFilesUpdated(plan.presenceChanges));
}

/** Makes the records agree with the disk at launch. It never deletes or moves media. */
export const reconcileLibrary =
  (): AppThunk<Promise<void>> =>
  async (dispatch, getState, { adapters: { fileSystem }, flushState }) => {
    const storedFilesById = await scanMediaDirectories(fileSystem);
    const plan = buildReconciliationPlan(
      selectMediaRecords(getState()),
      storedFilesById,
    );
    updateRecords(dispatch, plan);

    for (const { sourcePath, destinationPath } of plan.sidecarMoves) {
      tryCleanUp(() => fileSystem.moveFile(sourcePath, destinationPath));
    }
    if (plan.unrecordedMedia.length > 0) {
      const entries = await Promise.all(
        plan.unrecordedMedia.map(media => recoverEntry(fileSystem, media)),
      );
      dispatch(mediaFilesAdded(entries));
    }

    const areJournalsObsolete =
      plan.journalPaths.length > 0 && (await flushState());
    const obsoletePaths = plan.orphanPaths.concat(
      areJournalsObsolete ? plan.journalPaths : [],
    );
    for (const path of obsoletePaths) {
      tryCleanUp(() => fileSystem.deletePath(path));
    }
  };
