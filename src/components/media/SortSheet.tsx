import React from 'react';

import type { IconName } from '@/components/graphics/Icon';
import Sheet from '@/components/overlays/Sheet';
import ChoiceRow from '@/components/rows/ChoiceRow';
import type { SortOrder } from '@/types/library';

const SORT_CHOICES: (SortOrder & { label: string; icon: IconName })[] = [
  {
    key: 'date',
    isDescending: true,
    label: 'Newest first',
    icon: 'calendar-arrow-left',
  },
  {
    key: 'date',
    isDescending: false,
    label: 'Oldest first',
    icon: 'calendar-arrow-right',
  },
  {
    key: 'name',
    isDescending: false,
    label: 'Name, A to Z',
    icon: 'sort-alphabetical-ascending',
  },
  {
    key: 'name',
    isDescending: true,
    label: 'Name, Z to A',
    icon: 'sort-alphabetical-descending',
  },
  {
    key: 'size',
    isDescending: true,
    label: 'Largest first',
    icon: 'sort-variant',
  },
  {
    key: 'size',
    isDescending: false,
    label: 'Smallest first',
    icon: 'sort-reverse-variant',
  },
];

interface SortSheetProps {
  isOpen: boolean;
  sortOrder: SortOrder;
  onSelect: (sortOrder: SortOrder) => void;
  onClose: () => void;
}

/** Offers date, name and size, each in both directions. */
const SortSheet: React.FC<SortSheetProps> = ({
  isOpen,
  sortOrder,
  onSelect,
  onClose,
}) => (
  <Sheet title="Sort by" isOpen={isOpen} onClose={onClose}>
    {SORT_CHOICES.map(({ key, isDescending, label, icon }) => (
      <ChoiceRow
        key={label}
        label={label}
        icon={icon}
        isSelected={
          key === sortOrder.key && isDescending === sortOrder.isDescending
        }
        onPress={() => onSelect({ key, isDescending })}
      />
    ))}
  </Sheet>
);

export default SortSheet;
