import React from 'react';

import ActionDialog from '@/components/overlays/ActionDialog';

export interface DeleteOriginalsDialogProps {
  originalCount: number;
  onConfirm: () => void;
  onCancel: () => void;
}

const TEXT_FOR_ONE = {
  title: 'Delete the original?',
  message:
    'The video is now in Reelkeep, and still in your gallery.\n\nIf you delete it there, the gallery’s trash may keep it for a while, and uninstalling Reelkeep deletes the only copy.',
  confirmLabel: 'Delete original',
};

const TEXT_FOR_SEVERAL = {
  title: 'Delete the originals?',
  message:
    'The videos are now in Reelkeep, and still in your gallery.\n\nIf you delete them there, the gallery’s trash may keep them for a while, and uninstalling Reelkeep deletes the only copies.',
  confirmLabel: 'Delete originals',
};

/** Offers to delete imported videos from the gallery. Mount it only while it is open. */
const DeleteOriginalsDialog: React.FC<DeleteOriginalsDialogProps> = ({
  originalCount,
  onConfirm,
  onCancel,
}) => (
  <ActionDialog
    {...(originalCount === 1 ? TEXT_FOR_ONE : TEXT_FOR_SEVERAL)}
    cancelLabel="Keep"
    onConfirm={onConfirm}
    onCancel={onCancel}
  />
);

export default DeleteOriginalsDialog;
