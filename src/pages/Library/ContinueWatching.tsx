import React from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';

import SectionHeader from '@/components/layout/SectionHeader';
import type { MediaItemCallbacks } from '@/components/media/MediaItem';
import { useAppSelector } from '@/hooks/redux';
import { selectContinueWatchingFiles } from '@/store/library/selectors';
import { spacingScale } from '@/styles/tokens';

import ContinueWatchingCard from './ContinueWatchingCard';

interface ContinueWatchingProps {
  itemCallbacks: MediaItemCallbacks;
  disabled: boolean;
}

/** The horizontal rail of partly watched videos; renders nothing without one. */
const ContinueWatching: React.FC<ContinueWatchingProps> = ({
  itemCallbacks,
  disabled,
}) => {
  const mediaFiles = useAppSelector(selectContinueWatchingFiles);
  if (mediaFiles.length === 0) {
    return null;
  }
  return (
    <>
      <View style={styles.heading}>
        <SectionHeader title="Continue watching" />
      </View>
      <ScrollView
        horizontal
        showsHorizontalScrollIndicator={false}
        contentContainerStyle={styles.rail}
      >
        {mediaFiles.map(mediaFile => (
          <ContinueWatchingCard
            key={mediaFile.id}
            {...itemCallbacks}
            mediaFile={mediaFile}
            disabled={disabled}
          />
        ))}
      </ScrollView>
    </>
  );
};

const styles = StyleSheet.create({
  heading: { paddingHorizontal: spacingScale.gutter },
  rail: {
    gap: spacingScale.md,
    paddingHorizontal: spacingScale.gutter,
    paddingBottom: spacingScale.sm,
  },
});

export default ContinueWatching;
