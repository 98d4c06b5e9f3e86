import React, { useState } from 'react';
import { StyleSheet, Text, View } from 'react-native';

import IconButton from '@/components/controls/IconButton';
import SearchPill from '@/components/controls/SearchPill';
import Touchable from '@/components/controls/Touchable';
import Icon from '@/components/graphics/Icon';
import {
  COMPACT_FONT_SCALE_LIMIT,
  controlSizes,
  iconSizes,
  palette,
  spacingScale,
  typography,
} from '@/styles/tokens';
import type { KindFilter, SortOrder } from '@/types/library';

import FilterChip from './FilterChip';
import SortSheet from './SortSheet';

const FILTER_CHOICES: { value: KindFilter; label: string }[] = [
  { value: 'all', label: 'All' },
  { value: 'video', label: 'Video' },
  { value: 'audio', label: 'Audio' },
];
const SORT_KEY_LABELS = { date: 'Date', name: 'Name', size: 'Size' };

export interface QueryControls {
  searchText: string;
  kindFilter: KindFilter;
  sortOrder: SortOrder;
  onSearchTextChange: (searchText: string) => void;
  onKindFilterChange: (kindFilter: KindFilter) => void;
  onSortOrderChange: (sortOrder: SortOrder) => void;
}

interface QueryBarProps extends QueryControls {
  placeholder: string;
  autoFocus?: boolean;
}

/** The search pill above the filter chips and the sort button. */
const QueryBar: React.FC<QueryBarProps> = ({
  placeholder,
  autoFocus,
  searchText,
  kindFilter,
  sortOrder,
  onSearchTextChange,
  onKindFilterChange,
  onSortOrderChange,
}) => {
  const [isSortSheetOpen, setIsSortSheetOpen] = useState(false);

  function handleSortOrderSelect(nextSortOrder: SortOrder): void {
    setIsSortSheetOpen(false);
    onSortOrderChange(nextSortOrder);
  }

  return (
    <View style={styles.bar}>
      <SearchPill
        placeholder={placeholder}
        autoFocus={autoFocus}
        value={searchText}
        onChangeText={onSearchTextChange}
      >
        {searchText !== '' && (
          <IconButton
            icon="close-circle"
            label="Clear search"
            color={palette.secondaryText}
            iconSize={iconSizes.sm}
            onPress={() => onSearchTextChange('')}
          />
        )}
      </SearchPill>
      <View style={styles.filterRow}>
        {FILTER_CHOICES.map(({ value, label }) => (
          <FilterChip
            key={value}
            label={label}
            isSelected={value === kindFilter}
            onPress={() => onKindFilterChange(value)}
          />
        ))}
        <Touchable
          aria-label={`Sort by ${sortOrder.key}`}
          onPress={() => setIsSortSheetOpen(true)}
          style={styles.sortButton}
        >
          <Icon name="sort" size={iconSizes.sm} />
          <Text
            maxFontSizeMultiplier={COMPACT_FONT_SCALE_LIMIT}
            style={typography.cardTitle}
          >
            {SORT_KEY_LABELS[sortOrder.key]}
          </Text>
        </Touchable>
      </View>
      <SortSheet
        isOpen={isSortSheetOpen}
        sortOrder={sortOrder}
        onSelect={handleSortOrderSelect}
        onClose={() => setIsSortSheetOpen(false)}
      />
    </View>
  );
};

const styles = StyleSheet.create({
  bar: {
    gap: spacingScale.sm,
    paddingHorizontal: spacingScale.gutter,
    paddingVertical: spacingScale.xs,
  },
  filterRow: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    columnGap: spacingScale.sm,
  },
  sortButton: {
    minHeight: controlSizes.touchTarget,
    marginLeft: 'auto',
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacingScale.xs,
  },
});

export default QueryBar;
