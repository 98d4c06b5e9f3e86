import React from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';

import BackButtonHandler from '@/components/controls/BackButtonHandler';
import Button from '@/components/controls/Button';
import { useAppDispatch, useAppSelector } from '@/hooks/redux';
import { selectPageUrl } from '@/store/browser/selectors';
import { openAddress } from '@/store/browser/thunks';
import { controlSizes, palette, spacingScale } from '@/styles/tokens';

import AddressInput from './AddressInput';
import BookmarkShortcuts from './BookmarkShortcuts';

interface AddressEditorProps {
  onClose: () => void;
}

/** Covers the open page while the user types another address or picks a bookmark. */
const AddressEditor: React.FC<AddressEditorProps> = ({ onClose }) => {
  const dispatch = useAppDispatch();
  const pageUrl = useAppSelector(selectPageUrl);

  function handleOpen(text: string): void {
    dispatch(openAddress(text));
    onClose();
  }

  return (
    <View
      onAccessibilityEscape={onClose}
      style={[StyleSheet.absoluteFill, styles.overlay]}
    >
      <BackButtonHandler onPress={onClose} />
      <View style={styles.bar}>
        <View style={styles.input}>
          <AddressInput initialText={pageUrl} onSubmit={handleOpen} />
        </View>
        <Button variant="link" label="Cancel" onPress={onClose} />
      </View>
      <ScrollView
        keyboardDismissMode="on-drag"
        keyboardShouldPersistTaps="handled"
        contentContainerStyle={styles.content}
      >
        <BookmarkShortcuts onOpen={handleOpen} />
      </ScrollView>
    </View>
  );
};

const styles = StyleSheet.create({
  overlay: { backgroundColor: palette.pageBackground },
  bar: {
    minHeight: controlSizes.browserToolbar,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacingScale.md,
    paddingHorizontal: spacingScale.gutter,
  },
  input: { flex: 1 },
  content: {
    paddingHorizontal: spacingScale.gutter,
    paddingVertical: spacingScale.sm,
  },
});

export default AddressEditor;
