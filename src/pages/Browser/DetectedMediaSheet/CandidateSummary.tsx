import React from 'react';
import { StyleSheet, Text, View } from 'react-native';

import Thumbnail from '@/components/graphics/Thumbnail';
import { spacingScale, typography } from '@/styles/tokens';
import type { MediaCandidate } from '@/types/candidate';

interface CandidateSummaryProps {
  candidate: MediaCandidate;
  /** The line below the title. */
  detail: string;
  /** Shown at the end of the row. */
  children?: React.ReactNode;
}

/** A candidate's thumbnail, duration and title. */
const CandidateSummary: React.FC<CandidateSummaryProps> = ({
  candidate,
  detail,
  children,
}) => (
  <View style={styles.row}>
    <Thumbnail
      uri={candidate.thumbnailUrl}
      kind={candidate.kind}
      tintKey={candidate.id}
      durationMs={candidate.durationMs}
      style={styles.thumbnail}
    />
    <View style={styles.textColumn}>
      <Text numberOfLines={2} style={styles.title}>
        {candidate.title}
      </Text>
      <Text numberOfLines={2} style={typography.metadata}>
        {detail}
      </Text>
    </View>
    {children}
  </View>
);

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: spacingScale.md },
  thumbnail: { width: '35%', aspectRatio: 16 / 9 },
  textColumn: { flex: 1, gap: spacingScale.xs / 2 },
  title: {
    ...typography.cardTitle,
    fontSize: typography.description.fontSize,
  },
});

export default CandidateSummary;
