import React from 'react';

import ActionDialog from '@/components/overlays/ActionDialog';
import type { MediaFile } from '@/types/library';

import DeleteMediaDialog from './DeleteMediaDialog';
import MediaActionSheet, { type MediaAction } from './MediaActionSheet';
import RenameDialog from './RenameDialog';

export type OverlayName = 'actions' | 'rename' | 'delete' | 'missing';

export interface MediaOverlaysProps {
  openOverlay?: OverlayName;
  /** The files to act on; only "delete" takes more than one. */
  targetFiles: MediaFile[];
  getThumbnailUri: (mediaFile: MediaFile) => string | undefined;
  onAction: (action: MediaAction) => void;
  /** Returns the message to show for an invalid name. */
  onRename: (name: string) => string | undefined;
  onRenameInput: () => void;
  onDelete: () => void;
  onClose: () => void;
}

/** The action sheet and the dialogs that it leads to. */
const MediaOverlays: React.FC<MediaOverlaysProps> = ({
  openOverlay,
  targetFiles,
  getThumbnailUri,
  onAction,
  onRename,
  onRenameInput,
  onDelete,
  onClose,
}) => {
  const mediaFile = targetFiles.at(0);
  if (!mediaFile) {
    return null;
  }
  return (
    <>
      <MediaActionSheet
        isOpen={openOverlay === 'actions'}
        mediaFile={mediaFile}
        thumbnailUri={getThumbnailUri(mediaFile)}
        onAction={onAction}
        onClose={onClose}
      />
      {openOverlay === 'rename' && (
        <RenameDialog
          initialName={mediaFile.name}
          onSubmit={onRename}
          onInput={onRenameInput}
          onCancel={onClose}
        />
      )}
      {openOverlay === 'delete' && (
        <DeleteMediaDialog
          mediaFiles={targetFiles}
          onConfirm={onDelete}
          onCancel={onClose}
        />
      )}
      {openOverlay === 'missing' && (
        <ActionDialog
          title="This file is missing"
          message={`The file “${mediaFile.name}” is no longer on this phone, so it cannot be played or shared.`}
          confirmLabel="Delete"
          onConfirm={onDelete}
          onCancel={onClose}
        />
      )}
    </>
  );
};

export default MediaOverlays;
