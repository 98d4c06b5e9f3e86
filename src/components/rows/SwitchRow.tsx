import React from 'react';
import { StyleSheet, View } from 'react-native';
import { Switch } from 'react-native-paper';

import type { IconName } from '@/components/graphics/Icon';
import { cornerRadii, palette } from '@/styles/tokens';

import ListRow from './ListRow';

const TRACK_WIDTH = 50;
const TRACK_HEIGHT = 28;
const TRANSPARENT_TRACK = {
  true: palette.transparent,
  false: palette.transparent,
};

interface SwitchRowProps {
  label: string;
  icon: IconName;
  description?: string;
  value: boolean;
  onValueChange: (value: boolean) => void;
}

/** A row that is one switch control. The track is drawn here so that both platforms show a pill. */
const SwitchRow: React.FC<SwitchRowProps> = ({
  value,
  onValueChange,
  ...rowProps
}) => (
  <ListRow
    {...rowProps}
    role="switch"
    aria-checked={value}
    onPress={() => onValueChange(!value)}
  >
    <View aria-hidden style={[styles.track, value && styles.activeTrack]}>
      <Switch
        value={value}
        color={palette.primaryText}
        thumbColor={palette.primaryText}
        trackColor={TRANSPARENT_TRACK}
      />
    </View>
  </ListRow>
);

const styles = StyleSheet.create({
  track: {
    minWidth: TRACK_WIDTH,
    minHeight: TRACK_HEIGHT,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: cornerRadii.pill,
    backgroundColor: palette.inactiveTrack,
    pointerEvents: 'none',
  },
  activeTrack: { backgroundColor: palette.accentFill },
});

export default SwitchRow;
