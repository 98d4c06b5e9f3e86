import React from 'react';

import ActionDialog from '@/components/overlays/ActionDialog';
import type { MediaFile } from '@/types/library';
import { formatCount } from '@/utils/format';

interface DeleteMediaDialogProps {
  /** At least one. */
  mediaFiles: MediaFile[];
  onConfirm: () => void;
  onCancel: () => void;
}

function describeDeletion(mediaFiles: MediaFile[]): {
  title: string;
  message: string;
} {
  if (mediaFiles.length > 1) {
    return {
      title: `Delete ${formatCount(mediaFiles.length, 'file')}?`,
      message:
        'They will be deleted from this phone, with their subtitles. This cannot be undone.',
    };
  }
  const [{ kind, name }] = mediaFiles;
  return {
    title: kind === 'video' ? 'Delete this video?' : 'Delete this audio file?',
    // A right-to-left name at the start would set the direction of the whole sentence.
    message: `The file “${name}” will be deleted from this phone. This cannot be undone.`,
  };
}

/** Asks before media is deleted. Mount it only while it is open. */
const DeleteMediaDialog: React.FC<DeleteMediaDialogProps> = ({
  mediaFiles,
  onConfirm,
  onCancel,
}) => (
  <ActionDialog
    {...describeDeletion(mediaFiles)}
    confirmLabel="Delete"
    onConfirm={onConfirm}
    onCancel={onCancel}
  />
);

export default DeleteMediaDialog;
