import { act, fireEvent, screen } from '@testing-library/react-native';

import { openTab, toggleSwitch } from './controls';

/** Returns the native picker. On iOS the row above it has the same label. */
function getPicker(label) {
  return screen.getAllByLabelText(label).at(-1);
}

export function getOptionLabels(label) {
  return getPicker(label).props.items.map(item => item.label);
}

export function getSelectedOption(label) {
  return getOptionLabels(label)[getPicker(label).props.selectedIndex];
}

/** Opens Settings and selects optionLabel in the picker named label. */
export async function selectSettingOption(label, optionLabel) {
  await openTab('Settings');
  const newIndex = getOptionLabels(label).indexOf(optionLabel);
  await act(async () =>
    fireEvent(getPicker(label), 'change', { nativeEvent: { newIndex } }),
  );
}

/** Opens Settings and presses the switch named label. */
export async function toggleSetting(label) {
  await openTab('Settings');
  await toggleSwitch(label);
}
