import React, { useState } from 'react';

import ActionDialog from '@/components/overlays/ActionDialog';
import DialogTextField from '@/components/overlays/DialogTextField';
import { validateBookmarkFields } from '@/services/bookmarks/bookmarkFields';
import type { BookmarkFields } from '@/types/bookmark';

const EMPTY_FIELDS: BookmarkFields = { title: '', url: '' };

interface BookmarkDialogProps {
  title: string;
  initialFields?: BookmarkFields;
  /** The URLs of the other bookmarks. */
  usedUrls: string[];
  onSave: (fields: BookmarkFields) => void;
  onCancel: () => void;
}

/** The form that adds or edits a bookmark. Errors show after the first attempt to save. */
const BookmarkDialog: React.FC<BookmarkDialogProps> = ({
  title,
  initialFields = EMPTY_FIELDS,
  usedUrls,
  onSave,
  onCancel,
}) => {
  const [input, setInput] = useState(initialFields);
  const [isSubmitted, setIsSubmitted] = useState(false);
  const { fields, errors } = validateBookmarkFields(input, usedUrls);

  function handleSubmit(): void {
    setIsSubmitted(true);
    if (fields) {
      onSave(fields);
    }
  }

  return (
    <ActionDialog
      title={title}
      confirmLabel="Save"
      onConfirm={handleSubmit}
      onCancel={onCancel}
    >
      <DialogTextField
        label="Title"
        initialText={initialFields.title}
        onChangeText={text =>
          setInput(current => ({ ...current, title: text }))
        }
        errorMessage={isSubmitted ? errors.title : undefined}
        autoFocus={initialFields.title === ''}
      />
      <DialogTextField
        label="Address"
        placeholder="example.com"
        initialText={initialFields.url}
        onChangeText={text => setInput(current => ({ ...current, url: text }))}
        errorMessage={isSubmitted ? errors.url : undefined}
        inputMode="url"
        autoCapitalize="none"
        autoCorrect={false}
        returnKeyType="done"
        onSubmitEditing={handleSubmit}
      />
    </ActionDialog>
  );
};

export default BookmarkDialog;
