import React, { memo } from 'react';

import { useAppDispatch, useAppSelector } from '@/hooks/redux';
import {
  BLOCKER_LABELS,
  formatByteProgress,
  formatSpeed,
} from '@/services/downloads/text/progressText';
import { selectProgressById } from '@/store/downloads/selectors';
import { pauseDownload, resumeDownload } from '@/store/downloads/taskThunks';
import type { DownloadProgress, DownloadTask } from '@/types/download';
import { joinMetadata } from '@/utils/format';

import ProgressMeter, { type ProgressMeterProps } from './ProgressMeter';
import StatusLine from './StatusLine';
import TaskActions from './TaskActions';
import TaskCard from './TaskCard';
import { useQueueBlocker } from './useQueueBlocker';
import { useTaskArtworkUri } from './useTaskArtworkUri';

interface UnfinishedRowProps {
  task: DownloadTask;
  onCancel: (taskId: string) => void;
}

function describeProgress(
  task: DownloadTask,
  liveProgress: DownloadProgress | undefined,
): ProgressMeterProps {
  const isActive = task.state === 'running';
  const progress: DownloadProgress = liveProgress ?? task;
  const { bytesReceived, bytesTotal, mergeFraction, speedBps } = progress;
  if (isActive && mergeFraction !== undefined) {
    const status = `${Math.floor(mergeFraction * 100)}%`;
    return { isActive, fraction: mergeFraction, amount: 'Merging', status };
  }
  const idleStatus = bytesReceived === bytesTotal ? 'Saving' : 'Waiting';
  const activeStatus =
    liveProgress && speedBps > 0 ? formatSpeed(speedBps) : idleStatus;
  return {
    isActive,
    fraction: bytesTotal ? bytesReceived / bytesTotal : undefined,
    amount: formatByteProgress(progress),
    status: isActive ? activeStatus : 'Paused',
  };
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
