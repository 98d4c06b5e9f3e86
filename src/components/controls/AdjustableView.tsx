import React from 'react';
import { View, type ViewProps } from 'react-native';

const ACTIONS = [{ name: 'increment' }, { name: 'decrement' }];

interface AdjustableViewProps extends Pick<ViewProps, 'style' | 'children'> {
  label: string;
  valueText: string;
  onAdjust: (direction: 1 | -1) => void;
}

/** A view that a screen reader presents as one slider. */
const AdjustableView: React.FC<AdjustableViewProps> = ({
  label,
  valueText,
  onAdjust,
  ...viewProps
}) => (
  <View
    {...viewProps}
    accessible
    accessibilityRole="adjustable"
    aria-label={label}
    aria-valuetext={valueText}
    accessibilityActions={ACTIONS}
    onAccessibilityAction={({ nativeEvent }) =>
      onAdjust(nativeEvent.actionName === 'increment' ? 1 : -1)
    }
  />
);

export default AdjustableView;
