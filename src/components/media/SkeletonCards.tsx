import React from 'react';
import { StyleSheet, View } from 'react-native';
import Animated, { useReducedMotion } from 'react-native-reanimated';

import { cornerRadii, opacities, palette, spacingScale } from '@/styles/tokens';
import type { MediaLayout } from '@/types/library';

import { itemStylesByLayout, LIST_PADDING } from './itemStyles';
import { useColumnCount } from './useColumnCount';

const CARD_COUNT = 8;
const PULSE_ANIMATION = {
  animationName: { to: { opacity: opacities.pressed } },
  animationDuration: '800ms',
  animationDirection: 'alternate',
  animationIterationCount: 'infinite',
} as const;

interface SkeletonCardsProps {
  layout: MediaLayout;
}

/** Placeholders with the geometry of the items that replace them. */
const SkeletonCards: React.FC<SkeletonCardsProps> = ({ layout }) => {
  const itemStyles = itemStylesByLayout[layout];
  const columnCount = useColumnCount(layout);
  const isMotionReduced = useReducedMotion();

  return (
    <Animated.View
      accessible
      role="progressbar"
      aria-label="Loading files"
      style={[styles.container, !isMotionReduced && PULSE_ANIMATION]}
    >
      {Array.from({ length: CARD_COUNT }, (_item, index) => (
        <View
          key={index}
          style={[
            itemStyles.cell,
            { width: `${100 / columnCount}%` },
            styles.cell,
          ]}
        >
          <View style={itemStyles.card}>
            <View style={itemStyles.content}>
              <View style={[itemStyles.artwork, styles.artwork]} />
              <View style={itemStyles.text}>
                <View style={styles.line} />
                <View style={[styles.line, styles.shortLine]} />
              </View>
            </View>
          </View>
        </View>
      ))}
    </Animated.View>
  );
};

const styles = StyleSheet.create({
  container: {
    flex: 1,
    flexDirection: 'row',
    flexWrap: 'wrap',
    paddingHorizontal: LIST_PADDING,
    overflow: 'hidden',
  },
  cell: { flexGrow: 0 },
  artwork: { backgroundColor: palette.elevatedSurface },
  line: {
    width: '85%',
    height: spacingScale.md,
    marginVertical: spacingScale.xs,
    borderRadius: cornerRadii.label,
    backgroundColor: palette.controlFill,
  },
  shortLine: { width: '50%', height: spacingScale.sm },
});

export default SkeletonCards;
