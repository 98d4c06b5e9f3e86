import React from 'react';

import type { IconName } from '@/components/graphics/Icon';
import { useAdapters } from '@/hooks/useAdapters';

import DropdownPickerRow from './DropdownPickerRow';
import type { PickerOption } from './types';
import WheelPickerRow from './WheelPickerRow';

const ROWS_BY_PLATFORM = { android: DropdownPickerRow, ios: WheelPickerRow };

interface PickerRowProps<Value> {
  label: string;
  icon: IconName;
  options: PickerOption<Value>[];
  value: Value;
  onValueChange: (value: Value) => void;
}

/** A row that shows the selected option and opens the platform's picker. */
const PickerRow = <Value,>({
  options,
  value,
  onValueChange,
  ...rowProps
}: PickerRowProps<Value>): React.ReactNode => {
  const PlatformPickerRow = ROWS_BY_PLATFORM[useAdapters().platform];

  return (
    <PlatformPickerRow
      {...rowProps}
      optionLabels={options.map(option => option.label)}
      selectedIndex={options.findIndex(option => option.value === value)}
      onSelect={index => onValueChange(options[index].value)}
    />
  );
};

export default PickerRow;
