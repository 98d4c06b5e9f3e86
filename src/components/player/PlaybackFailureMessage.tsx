import React, { useState } from 'react';

import Button from '@/components/controls/Button';
import DeleteMediaDialog from '@/components/media/DeleteMediaDialog';
import StatusMessage from '@/components/status/StatusMessage';
import type { MediaFile } from '@/types/library';
import type { PlaybackFailure } from '@/types/playback';

export const CONTENT_BY_FAILURE = {
  missing: {
    icon: 'file-question-outline',
    title: 'This file is missing',
    message: 'It is no longer on this phone. Delete it, then save it again.',
  },
  unplayable: {
    icon: 'file-alert-outline',
    title: 'This file will not play',
    message: 'It is damaged, or this phone does not support its format.',
  },
} as const;

export interface PlaybackFailureMessageProps {
  failure: PlaybackFailure;
  mediaFile: MediaFile;
  onDelete: () => void;
  onRetry: () => void;
}

/** Shows why a file does not play, and offers to delete it after a confirmation. */
const PlaybackFailureMessage: React.FC<PlaybackFailureMessageProps> = ({
  failure,
  mediaFile,
  onDelete,
  onRetry,
}) => {
  const [isConfirming, setIsConfirming] = useState(false);

  function handleConfirm(): void {
    setIsConfirming(false);
    onDelete();
  }

  return (
    <StatusMessage {...CONTENT_BY_FAILURE[failure]}>
      <Button
        icon="trash-can-outline"
        label="Delete"
        onPress={() => setIsConfirming(true)}
      />
      {failure === 'unplayable' && (
        <Button variant="link" label="Try again" onPress={onRetry} />
      )}
      {isConfirming && (
        <DeleteMediaDialog
          mediaFiles={[mediaFile]}
          onConfirm={handleConfirm}
          onCancel={() => setIsConfirming(false)}
        />
      )}
    </StatusMessage>
  );
};

export default PlaybackFailureMessage;
