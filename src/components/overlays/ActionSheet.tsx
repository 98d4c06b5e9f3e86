import React from 'react';
import { StyleSheet, View } from 'react-native';

import ListRow from '@/components/rows/ListRow';
import { palette, spacingScale } from '@/styles/tokens';

import Sheet from './Sheet';

interface ActionSheetProps {
  isOpen: boolean;
  actions: React.ComponentProps<typeof ListRow>[];
  onClose: () => void;
  /** A summary of the item that the actions apply to. */
  children: React.ReactNode;
}

/** An item above its actions. Each action closes the sheet before it runs. */
const ActionSheet: React.FC<ActionSheetProps> = ({
  isOpen,
  actions,
  onClose,
  children,
}) => (
  <Sheet isOpen={isOpen} onClose={onClose}>
    <View style={styles.summary}>{children}</View>
    {actions.map(action => (
      <ListRow
        key={action.label}
        {...action}
        iconColor={palette.primaryText}
        onPress={() => {
          onClose();
          action.onPress();
        }}
      />
    ))}
  </Sheet>
);

const styles = StyleSheet.create({
  summary: {
    marginHorizontal: spacingScale.gutter,
    marginBottom: spacingScale.sm,
    paddingBottom: spacingScale.lg,
    borderBottomWidth: 1,
    borderBottomColor: palette.divider,
  },
});

export default ActionSheet;
