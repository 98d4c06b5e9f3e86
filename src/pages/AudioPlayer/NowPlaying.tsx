import React, { useState } from 'react';
import { type LayoutChangeEvent, StyleSheet, Text, View } from 'react-native';

import { cornerRadii, spacingScale, typography } from '@/styles/tokens';
import type { MediaFile } from '@/types/library';
import { getDisplayHost } from '@/utils/url';

import AudioArtwork from './AudioArtwork';

const ARTWORK_ICON_SIZE = 96;

interface NowPlayingProps {
  mediaFile: MediaFile;
}

/** The name of the current file below the largest square artwork that fits. */
const NowPlaying: React.FC<NowPlayingProps> = ({ mediaFile }) => {
  const [artworkSize, setArtworkSize] = useState(0);
  const sourceHost = getDisplayHost(mediaFile.sourcePageUrl ?? '');

  function handleLayout({ nativeEvent: { layout } }: LayoutChangeEvent): void {
    setArtworkSize(Math.min(layout.width, layout.height));
  }

  return (
    <>
      <View onLayout={handleLayout} style={styles.artworkArea}>
        <AudioArtwork
          mediaFile={mediaFile}
          iconSize={ARTWORK_ICON_SIZE}
          style={[styles.artwork, { width: artworkSize }]}
        />
      </View>
      <View style={styles.caption}>
        <Text numberOfLines={2} style={typography.headline}>
          {mediaFile.name}
        </Text>
        {sourceHost !== '' && (
          <Text numberOfLines={1} style={typography.description}>
            {sourceHost}
          </Text>
        )}
      </View>
    </>
  );
};

const styles = StyleSheet.create({
  artworkArea: {
    flex: 1,
    alignItems: 'center',
    justifyContent: 'center',
    marginHorizontal: spacingScale.xl,
    marginVertical: spacingScale.sm,
  },
  artwork: { aspectRatio: 1, borderRadius: cornerRadii.tile },
  caption: {
    gap: spacingScale.xs / 2,
    paddingHorizontal: spacingScale.xl,
    paddingVertical: spacingScale.sm,
  },
});

export default NowPlaying;
