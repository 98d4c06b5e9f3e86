import React from 'react';
import { StyleSheet, Text, View } from 'react-native';

import Button from '@/components/controls/Button';
import SectionHeader from '@/components/layout/SectionHeader';
import { spacingScale, typography } from '@/styles/tokens';
import { formatCount } from '@/utils/format';

export interface ListHeadingProps {
  title: string;
  fileCount: number;
  /** Undefined during multi-select. */
  onSelect?: () => void;
}

/** The title of the listed files, with their count and the link that starts multi-select. */
const ListHeading: React.FC<ListHeadingProps> = ({
  title,
  fileCount,
  onSelect,
}) => (
  <View style={styles.heading}>
    <SectionHeader title={title}>
      <Text aria-live="polite" style={typography.caption}>
        {formatCount(fileCount, 'file')}
      </Text>
      {onSelect && <Button variant="link" label="Select" onPress={onSelect} />}
    </SectionHeader>
  </View>
);

const styles = StyleSheet.create({
  heading: { paddingHorizontal: spacingScale.gutter },
});

export default ListHeading;
