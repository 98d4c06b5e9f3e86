import React, { useState } from 'react';
import { Platform } from 'react-native';

import IconButton from '@/components/controls/IconButton';
import SearchPill from '@/components/controls/SearchPill';
import { useAdapters } from '@/hooks/useAdapters';
import { useToast } from '@/hooks/useToast';
import { findWebAddress } from '@/services/browser/findWebAddress';
import { iconSizes, palette } from '@/styles/tokens';

/** The "url" keyboard of iOS has no space bar. */
const KEYBOARD_TYPE = Platform.OS === 'ios' ? 'web-search' : 'url';

interface AddressInputProps {
  /** With it, the input takes focus and selects the text. */
  initialText?: string;
  isLarge?: boolean;
  /** Receives text that is not blank. */
  onSubmit: (text: string) => void;
}

/** Takes an address or a search. A pasted link opens at once; other pasted text awaits the user. */
const AddressInput: React.FC<AddressInputProps> = ({
  initialText,
  isLarge,
  onSubmit,
}) => {
  const { clipboard } = useAdapters();
  const showToast = useToast();
  const [text, setText] = useState(initialText ?? '');

  function handleSubmit(): void {
    if (text.trim() !== '') {
      onSubmit(text);
    }
  }

  async function handlePaste(): Promise<void> {
    const pastedText = (await clipboard.readText()).trim();
    if (pastedText === '') {
      showToast({ message: 'Nothing to paste. Copy a link first.' });
    } else if (findWebAddress(pastedText)) {
      onSubmit(pastedText);
    } else {
      setText(pastedText);
    }
  }

  return (
    <SearchPill
      placeholder="Search or enter address"
      isLarge={isLarge}
      value={text}
      onChangeText={setText}
      onSubmitEditing={handleSubmit}
      autoFocus={initialText !== undefined}
      selectTextOnFocus
      autoComplete="off"
      keyboardType={KEYBOARD_TYPE}
      returnKeyType="go"
    >
      {text === '' ? (
        <IconButton
          icon="content-paste"
          label="Paste"
          iconSize={iconSizes.md}
          onPress={handlePaste}
        />
      ) : (
        <IconButton
          icon="close-circle"
          label="Clear text"
          color={palette.secondaryText}
          iconSize={iconSizes.sm}
          onPress={() => setText('')}
        />
      )}
    </SearchPill>
  );
};

export default AddressInput;
