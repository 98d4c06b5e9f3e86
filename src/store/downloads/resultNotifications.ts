import { getFailureMessage } from '@/services/downloads/text/getFailureMessage';
import { getTaskTitle } from '@/services/downloads/text/progressText';
import type { DownloadTask } from '@/types/download';
import { ignoreRejection } from '@/utils/ignoreRejection';

import { selectMediaRecordById } from '../library/selectors';
import type { AppThunk, RootState } from '../types';
import { selectTaskById } from './selectors';

/** Every other result notification has the id of its task. */
const PRIVATE_COMPLETION_ID = 'private-download';

function isNotificationCurrent(state: RootState, id: string): boolean {
  return (
    id === PRIVATE_COMPLETION_ID ||
    selectTaskById(state, id)?.state === 'failed' ||
    selectMediaRecordById(state, id)?.locked === false
  );
}

/** Dismisses the notifications of files that are locked or deleted, and of failures that are over. */
export const dismissStaleNotifications =
  (): AppThunk<Promise<void>> =>
  async (_dispatch, getState, { adapters: { notifications } }) => {
    const ids = await notifications.getDeliveredIds();
    const staleIds = ids.filter(id => !isNotificationCurrent(getState(), id));
    await Promise.all(
      staleIds.map(id => notifications.dismissNotification(id)),
    );
  };

/** Notifies the user that task has completed or failed. */
export const announceResult =
  (task: DownloadTask): AppThunk =>
  (_dispatch, _getState, { adapters }) => {
    const isCompleted = task.state === 'completed';
    const id = isCompleted && task.isPrivate ? PRIVATE_COMPLETION_ID : task.id;
    ignoreRejection(
      adapters.notifications.showNotification(id, {
        title: getTaskTitle(task),
        body: isCompleted ? 'Download complete' : getFailureMessage(task),
      }),
    );
  };
