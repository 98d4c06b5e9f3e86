import React, { memo } from 'react';

import { useAppDispatch } from '@/hooks/redux';
import { removeDownload, retryDownload } from '@/store/downloads/taskThunks';
import { palette } from '@/styles/tokens';
import type { DownloadTask } from '@/types/download';
import { joinMetadata } from '@/utils/format';

import FailureFooter from './FailureFooter';
import StatusLine from './StatusLine';
import TaskActions from './TaskActions';
import TaskCard from './TaskCard';
import { useTaskArtworkUri } from './useTaskArtworkUri';

interface RetryableRowProps {
  task: DownloadTask;
}

/** A failed or cancelled task. */
const RetryableRow: React.FC<RetryableRowProps> = ({ task }) => {
  const dispatch = useAppDispatch();
  const thumbnailUri = useTaskArtworkUri(task);
  const isFailed = task.state === 'failed';

  return (
    <TaskCard
      task={task}
      thumbnailUri={thumbnailUri}
      actions={
        <TaskActions
          task={task}
          primaryLabel="Retry"
          onPrimaryPress={() => dispatch(retryDownload(task.id))}
          dismissLabel="Remove"
          onDismiss={() => dispatch(removeDownload(task.id))}
        />
      }
      footer={isFailed && <FailureFooter task={task} />}
    >
      <StatusLine
        icon={isFailed ? 'alert-circle' : 'cancel'}
        iconColor={isFailed ? palette.accentText : undefined}
        text={joinMetadata(
          isFailed ? 'Failed' : 'Cancelled',
          !task.isPrivate && task.variantLabel,
        )}
      />
    </TaskCard>
  );
};

export default memo(RetryableRow);
