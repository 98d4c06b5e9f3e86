import React from 'react';
import { StyleSheet, View } from 'react-native';

import IconButton from '@/components/IconButton';
import PageHeader from '@/components/PageHeader';
import { useAppDispatch, useAppSelector } from '@/hooks/redux';
import { selectViewOptions } from '@/store/library/selectors';
import { viewOptionsChanged } from '@/store/library/slice';
import { spacingScale } from '@/styles/tokens';

const LAYOUT_BUTTONS = {
  list: { icon: 'format-list-bulleted', label: 'Show as list' },
  grid: { icon: 'view-grid-outline', label: 'Show as grid' },
} as const;

interface LibraryHeaderProps {
  hasActions: boolean;
  isImporting: boolean;
  onImport: () => void;
}

/** The Library's title, with the layout toggle and the import button. */
const LibraryHeader: React.FC<LibraryHeaderProps> = ({
  hasActions,
  isImporting,
  onImport,
}) => {
  const dispatch = useAppDispatch();
  const { layout } = useAppSelector(selectViewOptions);
  const otherLayout = layout === 'grid' ? 'list' : 'grid';

  return (
    <PageHeader title="Library">
      {hasActions && (
        <View style={styles.actions}>
          <IconButton
            {...LAYOUT_BUTTONS[otherLayout]}
            onPress={() =>
              dispatch(viewOptionsChanged({ layout: otherLayout }))
            }
          />
          <IconButton
            icon="plus"
            label="Import from this phone"
            disabled={isImporting}
            onPress={onImport}
          />
        </View>
      )}
    </PageHeader>
  );
};

const styles = StyleSheet.create({
  actions: { flexDirection: 'row', marginRight: -spacingScale.md },
});

export default LibraryHeader;
