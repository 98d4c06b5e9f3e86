import React from 'react';
import {
  ActivityIndicator,
  StyleSheet,
  Text,
  useWindowDimensions,
  View,
} from 'react-native';

import Touchable from '@/components/controls/Touchable';
import Icon from '@/components/graphics/Icon';
import { useAppSelector } from '@/hooks/redux';
import { selectCandidates } from '@/store/detection/selectors';
import {
  COMPACT_FONT_SCALE_LIMIT,
  controlSizes,
  cornerRadii,
  iconSizes,
  palette,
  spacingScale,
  typography,
} from '@/styles/tokens';
import { playHaptic } from '@/utils/haptics';

const BADGE_DIAMETER = 20;

/** Below this window width in pt, the icon does not fit in the toolbar. */
const MIN_WIDTH_FOR_ICON = 360;

interface DownloadButtonProps {
  isBusy?: boolean;
  /** Without it, the button is disabled. */
  onPress?: () => void;
  onLongPress?: () => void;
}

/** The Browser's main action. It turns red and shows a count once media is detected. */
const DownloadButton: React.FC<DownloadButtonProps> = ({
  isBusy,
  onPress,
  onLongPress,
}) => {
  const { width } = useWindowDimensions();
  const candidateCount = useAppSelector(
    state => selectCandidates(state).length,
  );
  const hasCandidates = candidateCount > 0;
  const isIdle = onPress !== undefined && !hasCandidates;
  const color = isIdle ? palette.secondaryText : palette.primaryText;

  function handleLongPress(): void {
    playHaptic('longPress');
    onLongPress?.();
  }

  return (
    <Touchable
      aria-label={`Download, ${hasCandidates ? candidateCount : 'nothing'} found`}
      accessibilityHint="Press and hold to see every quality"
      aria-busy={isBusy}
      disabled={!onPress}
      onPress={onPress}
      onLongPress={handleLongPress}
      style={[styles.pill, hasCandidates && styles.activePill]}
    >
      {width >= MIN_WIDTH_FOR_ICON && (
        <Icon name="download" size={iconSizes.sm} color={color} />
      )}
      <Text
        numberOfLines={1}
        adjustsFontSizeToFit
        maxFontSizeMultiplier={COMPACT_FONT_SCALE_LIMIT}
        style={[styles.label, { color }]}
      >
        Download
      </Text>
      {isBusy && <ActivityIndicator color={palette.primaryText} />}
      {hasCandidates && !isBusy && (
        <View style={styles.badge}>
          <Text allowFontScaling={false} style={styles.count}>
            {candidateCount}
          </Text>
        </View>
      )}
    </Touchable>
  );
};

const styles = StyleSheet.create({
  pill: {
    flexBasis: '41%',
    flexShrink: 1,
    height: controlSizes.touchTarget,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacingScale.sm,
    paddingHorizontal: spacingScale.sm,
    borderRadius: cornerRadii.pill,
    backgroundColor: palette.elevatedSurface,
  },
  activePill: { backgroundColor: palette.accentFill },
  label: {
    ...typography.button,
    flexShrink: 1,
    fontSize: typography.description.fontSize,
  },
  badge: {
    minWidth: BADGE_DIAMETER,
    height: BADGE_DIAMETER,
    alignItems: 'center',
    justifyContent: 'center',
    paddingHorizontal: spacingScale.xs,
    borderRadius: cornerRadii.pill,
    backgroundColor: palette.primaryText,
  },
  count: {
    ...typography.label,
    ...typography.tabular,
    color: palette.accentFill,
  },
});

export default DownloadButton;
