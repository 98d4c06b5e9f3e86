import React, { useState } from 'react';

import ActionDialog from '@/components/overlays/ActionDialog';
import DialogTextField from '@/components/overlays/DialogTextField';

interface RenameDialogProps {
  initialName: string;
  /** Returns the message to show for an invalid name. */
  onSubmit: (name: string) => string | undefined;
  onInput: () => void;
  onCancel: () => void;
}

/** Edits a display name. Mount it only while it is open. */
const RenameDialog: React.FC<RenameDialogProps> = ({
  initialName,
  onSubmit,
  onInput,
  onCancel,
}) => {
  const [name, setName] = useState(initialName);
  const [errorMessage, setErrorMessage] = useState<string>();

  function handleChangeText(text: string): void {
    setName(text);
    setErrorMessage(undefined);
    onInput();
  }

  function handleSubmit(): void {
    setErrorMessage(onSubmit(name));
  }

  return (
    <ActionDialog
      title="Rename"
      confirmLabel="Save"
      onConfirm={handleSubmit}
      onCancel={onCancel}
    >
      <DialogTextField
        label="Name"
        initialText={initialName}
        errorMessage={errorMessage}
        autoFocus
        selectTextOnFocus
        // With correction, the keyboard would learn a locked file's name and suggest it elsewhere.
        autoCorrect={false}
        autoComplete="off"
        returnKeyType="done"
        onChangeText={handleChangeText}
        onSubmitEditing={handleSubmit}
      />
    </ActionDialog>
  );
};

export default RenameDialog;
