import React from 'react';
import { StyleSheet, View, type ViewProps } from 'react-native';
import Animated, { FadeIn, FadeOut } from 'react-native-reanimated';

import { motionDurationsMs } from '@/styles/tokens';

const ENTERING = FadeIn.duration(motionDurationsMs.short);
const EXITING = FadeOut.duration(motionDurationsMs.short);

/** A layer over its whole parent that fades in and out. Only its children receive touches. */
const FadingLayer: React.FC<ViewProps> = ({ style, ...viewProps }) => (
  <Animated.View
    entering={ENTERING}
    exiting={EXITING}
    pointerEvents="box-none"
    style={StyleSheet.absoluteFill}
  >
    <View {...viewProps} style={[styles.content, style]} />
  </Animated.View>
);

const styles = StyleSheet.create({
  content: { flex: 1, pointerEvents: 'box-none' },
});

export default FadingLayer;
