import type { IconName } from '@/components/graphics/Icon';

export interface PickerOption<Value> {
  label: string;
  value: Value;
}

/** The props of each platform's row. Only labels and indexes cross to the native picker. */
export interface PlatformPickerRowProps {
  label: string;
  icon: IconName;
  optionLabels: string[];
  selectedIndex: number;
  onSelect: (index: number) => void;
}
