import React from 'react';
import { StyleSheet, View } from 'react-native';

import Touchable from '@/components/controls/Touchable';
import CardGroup from '@/components/rows/CardGroup';
import {
  describeCandidateSource,
  describeVariantSize,
} from '@/services/browser/describeMedia';
import { pickVariant } from '@/services/browser/pickVariant';
import { getVariantLabel } from '@/services/downloads/getVariantLabel';
import { spacingScale } from '@/styles/tokens';
import type { MediaCandidate, Variant } from '@/types/candidate';
import type { DefaultQuality } from '@/types/settings';
import { joinMetadata } from '@/utils/format';

import CandidateSummary from './CandidateSummary';
import DownloadMark from './DownloadMark';
import VariantRow from './VariantRow';

interface CandidateItemProps {
  candidate: MediaCandidate;
  quality: DefaultQuality;
  onDownload: (variant: Variant) => void;
}

/** A candidate above its variants for quality "ask", and otherwise as one button. */
const CandidateItem: React.FC<CandidateItemProps> = ({
  candidate,
  quality,
  onDownload,
}) => {
  if (quality !== 'ask') {
    const variant = pickVariant(candidate, quality);
    const detail = joinMetadata(
      getVariantLabel(variant),
      describeVariantSize(variant) ?? 'size unknown',
    );
    return (
      <Touchable
        aria-label={`Download ${candidate.title}`}
        accessibilityHint={detail}
        onPress={() => onDownload(variant)}
      >
        <CandidateSummary candidate={candidate} detail={detail}>
          <DownloadMark isPrimary />
        </CandidateSummary>
      </Touchable>
    );
  }

  return (
    <View style={styles.item}>
      <CandidateSummary
        candidate={candidate}
        detail={describeCandidateSource(candidate)}
      />
      <CardGroup isElevated>
        {candidate.variants.map((variant, index) => (
          <VariantRow
            key={index}
            variant={variant}
            isPrimary={index === 0}
            onPress={() => onDownload(variant)}
          />
        ))}
      </CardGroup>
    </View>
  );
};

const styles = StyleSheet.create({
  item: { gap: spacingScale.md },
});

export default CandidateItem;
