import React from 'react';
import { StyleSheet, Text, View } from 'react-native';

import {
  cornerRadii,
  palette,
  spacingScale,
  typography,
} from '@/styles/tokens';

const { fontSize = 0, lineHeight = 0 } = typography.subtitleCue;

interface SubtitleTextProps {
  text: string;
  /** The subtitle size from Settings, which replaces the system's font scale. */
  scale: number;
}

/** A subtitle cue on a dark background. */
const SubtitleText: React.FC<SubtitleTextProps> = ({ text, scale }) => (
  <View style={styles.background}>
    <Text
      allowFontScaling={false}
      style={[
        styles.text,
        { fontSize: fontSize * scale, lineHeight: lineHeight * scale },
      ]}
    >
      {text}
    </Text>
  </View>
);

const styles = StyleSheet.create({
  background: {
    maxWidth: '100%',
    alignSelf: 'center',
    paddingHorizontal: spacingScale.md,
    paddingVertical: spacingScale.xs / 2,
    borderRadius: cornerRadii.thumbnail,
    backgroundColor: palette.artworkLabel,
  },
  text: { ...typography.subtitleCue, textAlign: 'center' },
});

export default SubtitleText;
