import React from 'react';
import { StyleSheet, Text, View } from 'react-native';

import Icon from '@/components/graphics/Icon';
import { useAppSelector } from '@/hooks/redux';
import { selectIsAdBlockEnabled } from '@/store/browser/selectors';
import { selectBlockedRequestCount } from '@/store/detection/selectors';
import {
  COMPACT_FONT_SCALE_LIMIT,
  fontFamilies,
  iconSizes,
  palette,
  spacingScale,
  typography,
} from '@/styles/tokens';
import { formatCount } from '@/utils/format';

/** Shows that the ad blocker is on, with the number of blocked requests that were reported. */
const AdBlockShield: React.FC = () => {
  const isAdBlockEnabled = useAppSelector(selectIsAdBlockEnabled);
  const blockedCount = useAppSelector(selectBlockedRequestCount);
  if (!isAdBlockEnabled) {
    return null;
  }

  return (
    <View
      accessible
      role="img"
      aria-label={
        blockedCount > 0
          ? `${formatCount(blockedCount, 'ad')} blocked`
          : 'Ad blocker on'
      }
      style={styles.shield}
    >
      <Icon name="shield-check" size={iconSizes.sm} color={palette.success} />
      {blockedCount > 0 && (
        <Text
          maxFontSizeMultiplier={COMPACT_FONT_SCALE_LIMIT}
          style={styles.count}
        >
          {blockedCount}
        </Text>
      )}
    </View>
  );
};

const styles = StyleSheet.create({
  shield: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacingScale.xs / 2,
  },
  count: {
    ...typography.metadata,
    ...typography.tabular,
    fontFamily: fontFamilies.semiBold,
    color: palette.success,
  },
});

export default AdBlockShield;
