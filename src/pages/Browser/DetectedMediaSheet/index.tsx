import React from 'react';
import { StyleSheet, View } from 'react-native';

import Sheet from '@/components/overlays/Sheet';
import SwitchRow from '@/components/rows/SwitchRow';
import { useAppSelector } from '@/hooks/redux';
import { selectCandidates } from '@/store/detection/selectors';
import { spacingScale } from '@/styles/tokens';
import type { MediaCandidate, Variant } from '@/types/candidate';
import type { DefaultQuality } from '@/types/settings';

import CandidateItem from './CandidateItem';
import NoMediaMessage from './NoMediaMessage';

export interface DetectedMediaSheetProps {
  isOpen: boolean;
  /** "ask" lists every variant; otherwise each candidate is one row that saves this quality. */
  quality: DefaultQuality;
  isPrivate: boolean;
  onPrivateChange: (isPrivate: boolean) => void;
  onDownload: (candidate: MediaCandidate, variant: Variant) => void;
  onClose: () => void;
}

/** Lists the media found on the open page, or shows why there is none. */
const DetectedMediaSheet: React.FC<DetectedMediaSheetProps> = ({
  isOpen,
  quality,
  isPrivate,
  onPrivateChange,
  onDownload,
  onClose,
}) => {
  const candidates = useAppSelector(selectCandidates);

  return (
    <Sheet isOpen={isOpen} title="Found on this page" onClose={onClose}>
      {candidates.length === 0 ? (
        <NoMediaMessage onClose={onClose} />
      ) : (
        <>
          <SwitchRow
            icon="lock-outline"
            label="Save to Locker"
            value={isPrivate}
            onValueChange={onPrivateChange}
          />
          <View style={styles.list}>
            {candidates.map(candidate => (
              <CandidateItem
                key={candidate.id}
                candidate={candidate}
                quality={quality}
                onDownload={variant => onDownload(candidate, variant)}
              />
            ))}
          </View>
        </>
      )}
    </Sheet>
  );
};

const styles = StyleSheet.create({
  list: {
    gap: spacingScale.lg,
    paddingTop: spacingScale.sm,
    paddingHorizontal: spacingScale.gutter,
  },
});

export default DetectedMediaSheet;
