import React, { useEffect } from 'react';

import ActionDialog from '@/components/overlays/ActionDialog';
import { useAppDispatch, useAppSelector } from '@/hooks/redux';
import { isTaskUnfinished } from '@/services/downloads/taskState';
import { getTaskTitle } from '@/services/downloads/text/progressText';
import { selectTaskById } from '@/store/downloads/selectors';
import { cancelDownload } from '@/store/downloads/taskThunks';

interface CancelDialogProps {
  taskId: string;
  onClose: () => void;
}

/** Closes by itself when the task finishes first. */
const CancelDialog: React.FC<CancelDialogProps> = ({ taskId, onClose }) => {
  const dispatch = useAppDispatch();
  const task = useAppSelector(state => selectTaskById(state, taskId));
  const isCancellable = task !== undefined && isTaskUnfinished(task);

  useEffect(() => {
    if (!isCancellable) {
      onClose();
    }
  }, [isCancellable, onClose]);

  return (
    isCancellable && (
      <ActionDialog
        title="Cancel this download?"
        message={`The download of “${getTaskTitle(task)}” will stop, and the part already saved will be deleted.`}
        confirmLabel="Cancel download"
        onConfirm={() => dispatch(cancelDownload(taskId))}
        cancelLabel="Keep"
        onCancel={onClose}
      />
    )
  );
};

export default CancelDialog;
