import { Image } from 'expo-image';
import React from 'react';
import { StyleSheet, View } from 'react-native';

import SubtitleText from '@/components/player/SubtitleText';
import { spacingScale } from '@/styles/tokens';

const SAMPLE_HEIGHT = 112;

interface SubtitleSampleProps {
  scale: number;
}

/** A cue over artwork, exactly as large as the player draws it. */
const SubtitleSample: React.FC<SubtitleSampleProps> = ({ scale }) => (
  <View style={styles.frame}>
    <Image
      source={require('@/assets/subtitle-sample.jpg')}
      style={StyleSheet.absoluteFill}
    />
    <SubtitleText text="Subtitle sample" scale={scale} />
  </View>
);

const styles = StyleSheet.create({
  frame: {
    minHeight: SAMPLE_HEIGHT,
    justifyContent: 'flex-end',
    padding: spacingScale.md,
  },
});

export default SubtitleSample;
