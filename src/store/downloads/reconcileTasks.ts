import { isTaskRetryable } from '@/services/downloads/taskState';

import {
  selectLockedMediaRecords,
  selectMediaRecordById,
} from '../library/selectors';
import type { AppThunk } from '../types';
import { selectAllTasks, selectPrivateTaskPageUrls } from './selectors';
import { completeTask } from './taskOutcomes';
import { removeTasks } from './taskThunks';

/** Completes each task whose file a killed process had already saved. */
export const completeSavedTasks = (): AppThunk => (dispatch, getState) => {
  for (const task of selectAllTasks(getState())) {
    const mediaFile = selectMediaRecordById(getState(), task.id);
    if (mediaFile && task.state !== 'completed') {
      dispatch(completeTask(task, mediaFile));
    }
  }
};

/** Removes the rows of deleted and locked files, and earlier attempts from the page of a locked file or private task. */
export const removeHiddenTasks = (): AppThunk => (dispatch, getState) => {
  const state = getState();
  const privatePageUrls = new Set([
    ...selectLockedMediaRecords(state).map(file => file.sourcePageUrl),
    ...selectPrivateTaskPageUrls(state),
  ]);
  dispatch(
    removeTasks(task =>
      task.state === 'completed'
        ? selectMediaRecordById(state, task.id)?.locked !== false
        : isTaskRetryable(task) &&
          !task.isPrivate &&
          privatePageUrls.has(task.pageUrl),
    ),
  );
};
