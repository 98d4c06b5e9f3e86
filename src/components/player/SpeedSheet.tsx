import React from 'react';
import { StyleSheet, Text, View } from 'react-native';

import Touchable from '@/components/controls/Touchable';
import Sheet from '@/components/overlays/Sheet';
import { PLAYBACK_SPEEDS } from '@/constants/playback';
import {
  COMPACT_FONT_SCALE_LIMIT,
  controlSizes,
  cornerRadii,
  palette,
  spacingScale,
  typography,
} from '@/styles/tokens';

interface SpeedSheetProps {
  isOpen: boolean;
  speed: number;
  onSelect: (speed: number) => void;
  onClose: () => void;
}

/** The choice of playback speed, as a grid that also fits a screen in landscape. */
const SpeedSheet: React.FC<SpeedSheetProps> = ({
  isOpen,
  speed,
  onSelect,
  onClose,
}) => {
  function handleOptionPress(option: number): void {
    onSelect(option);
    onClose();
  }

  return (
    <Sheet isOpen={isOpen} onClose={onClose} title="Speed">
      <View role="radiogroup" style={styles.grid}>
        {PLAYBACK_SPEEDS.map(option => (
          <Touchable
            key={option}
            role="radio"
            aria-checked={option === speed}
            onPress={() => handleOptionPress(option)}
            style={[styles.option, option === speed && styles.selectedOption]}
          >
            <Text
              maxFontSizeMultiplier={COMPACT_FONT_SCALE_LIMIT}
              style={typography.bodyStrong}
            >{`${option}×`}</Text>
          </Touchable>
        ))}
      </View>
    </Sheet>
  );
};

const styles = StyleSheet.create({
  grid: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    gap: spacingScale.sm,
    paddingHorizontal: spacingScale.gutter,
    paddingVertical: spacingScale.sm,
  },
  option: {
    flexGrow: 1,
    flexBasis: '22%',
    minHeight: controlSizes.button,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: cornerRadii.card,
    backgroundColor: palette.controlFill,
  },
  selectedOption: { backgroundColor: palette.accentFill },
});

export default SpeedSheet;
