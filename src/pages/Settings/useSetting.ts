import { useAppDispatch, useAppSelector } from '@/hooks/redux';
import { selectSettings } from '@/store/settings/selectors';
import { settingsChanged } from '@/store/settings/slice';
import type { Settings } from '@/types/settings';

interface SettingBinding<Value> {
  value: Value;
  onValueChange: (value: Value) => void;
}

/** Returns the props that bind a SwitchRow or PickerRow to one setting. */
export function useSetting<Key extends keyof Settings>(
  key: Key,
): SettingBinding<Settings[Key]> {
  const dispatch = useAppDispatch();
  return {
    value: useAppSelector(state => selectSettings(state)[key]),
    onValueChange: value => dispatch(settingsChanged({ [key]: value })),
  };
}
