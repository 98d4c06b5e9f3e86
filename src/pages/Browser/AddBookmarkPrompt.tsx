import React from 'react';
import { StyleSheet, Text, View } from 'react-native';

import Touchable from '@/components/controls/Touchable';
import Icon from '@/components/graphics/Icon';
import { useBookmarkActions } from '@/hooks/useBookmarkActions';
import {
  cornerRadii,
  palette,
  spacingScale,
  typography,
} from '@/styles/tokens';

interface AddBookmarkPromptProps {
  tileSize: number;
}

/** The empty state of BookmarkShortcuts. */
const AddBookmarkPrompt: React.FC<AddBookmarkPromptProps> = ({ tileSize }) => {
  const { openAddDialog, dialog } = useBookmarkActions();
  return (
    <>
      <Touchable
        aria-label="Add a bookmark"
        onPress={() => openAddDialog()}
        style={styles.row}
      >
        <View style={[styles.tile, { width: tileSize, height: tileSize }]}>
          <Icon name="plus" />
        </View>
        <View style={styles.textColumn}>
          <Text style={typography.cardTitle}>No bookmarks yet</Text>
          <Text style={typography.caption}>Add a site, or star any page.</Text>
        </View>
      </Touchable>
      {dialog}
    </>
  );
};

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacingScale.md,
    paddingBottom: spacingScale.sm,
  },
  tile: {
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: cornerRadii.tile,
    borderWidth: 1,
    borderStyle: 'dashed',
    borderColor: palette.outline,
  },
  textColumn: { flex: 1 },
});

export default AddBookmarkPrompt;
