import React from 'react';
import { StyleSheet, Text, View } from 'react-native';

import BackButtonHandler from '@/components/controls/BackButtonHandler';
import IconButton from '@/components/controls/IconButton';
import {
  COMPACT_FONT_SCALE_LIMIT,
  controlSizes,
  palette,
  spacingScale,
  typography,
} from '@/styles/tokens';

import { getMoveAction } from './getMoveAction';

export interface SelectionHeaderProps {
  locked: boolean;
  selectedCount: number;
  areAllSelected: boolean;
  onToggleAll: () => void;
  onMove: () => void;
  onDelete: () => void;
  onClose: () => void;
}

/** Replaces the page's header during multi-select. */
const SelectionHeader: React.FC<SelectionHeaderProps> = ({
  locked,
  selectedCount,
  areAllSelected,
  onToggleAll,
  onMove,
  onDelete,
  onClose,
}) => (
  <View style={styles.header}>
    <BackButtonHandler onPress={onClose} />
    <IconButton icon="close" label="Cancel selection" onPress={onClose} />
    <Text
      role="heading"
      aria-live="polite"
      numberOfLines={1}
      maxFontSizeMultiplier={COMPACT_FONT_SCALE_LIMIT}
      style={styles.title}
    >
      {selectedCount.toLocaleString('en')} selected
    </Text>
    <IconButton
      icon={areAllSelected ? 'select-off' : 'select-all'}
      label={areAllSelected ? 'Deselect all' : 'Select all'}
      onPress={onToggleAll}
    />
    <IconButton
      {...getMoveAction(locked)}
      disabled={selectedCount === 0}
      onPress={onMove}
    />
    <IconButton
      icon="trash-can-outline"
      label="Delete"
      color={palette.accentText}
      disabled={selectedCount === 0}
      onPress={onDelete}
    />
  </View>
);

const styles = StyleSheet.create({
  header: {
    minHeight: controlSizes.row,
    marginTop: spacingScale.xs,
    flexDirection: 'row',
    alignItems: 'center',
    paddingHorizontal: spacingScale.xs,
  },
  title: { ...typography.section, ...typography.tabular, flex: 1 },
});

export default SelectionHeader;
