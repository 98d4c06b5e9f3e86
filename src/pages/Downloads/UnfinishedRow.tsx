import React, { memo } from 'react';

import { useAppDispatch, useAppSelector } from '@/hooks/redux';
import { BLOCKER_LABELS } from '@/services/downloads/text/progressText';
import { selectProgressById } from '@/store/downloads/selectors';
import { pauseDownload, resumeDownload } from '@/store/downloads/taskThunks';
import type { DownloadTask } from '@/types/download';
import { joinMetadata } from '@/utils/format';

import { describeProgress } from './describeProgress';
import ProgressMeter from './ProgressMeter';
import StatusLine from './StatusLine';
import TaskActions from './TaskActions';
import TaskCard from './TaskCard';
import { useQueueBlocker } from './useQueueBlocker';
import { useTaskArtworkUri } from './useTaskArtworkUri';

interface UnfinishedRowProps {
  task: DownloadTask;
  onCancel: (taskId: string) => void;
}

/** A queued, running or paused task. */
const UnfinishedRow: React.FC<UnfinishedRowProps> = ({ task, onCancel }) => {
  const { id, state: taskState, isPrivate, variantLabel } = task;
  const dispatch = useAppDispatch();
  const liveProgress = useAppSelector(state => selectProgressById(state)[id]);
  const blocker = useQueueBlocker();
  const thumbnailUri = useTaskArtworkUri(task);
  const isPaused = taskState === 'paused';

  return (
    <TaskCard
      task={task}
      thumbnailUri={thumbnailUri}
      actions={
        <TaskActions
          task={task}
          primaryLabel={isPaused ? 'Resume' : 'Pause'}
          onPrimaryPress={() =>
            dispatch(isPaused ? resumeDownload(id) : pauseDownload(id))
          }
          dismissLabel="Cancel"
          onDismiss={() => onCancel(id)}
        />
      }
    >
      {taskState === 'queued' ? (
        <StatusLine
          icon={blocker ? 'wifi-off' : 'clock-outline'}
          text={
            blocker
              ? BLOCKER_LABELS[blocker]
              : joinMetadata('Queued', !isPrivate && variantLabel)
          }
        />
      ) : (
        // The key keeps a recycled row from animating between the values of two tasks.
        <ProgressMeter key={id} {...describeProgress(task, liveProgress)} />
      )}
    </TaskCard>
  );
};

export default memo(UnfinishedRow);
