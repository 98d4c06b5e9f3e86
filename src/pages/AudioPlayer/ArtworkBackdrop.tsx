import { Image } from 'expo-image';
import { LinearGradient } from 'expo-linear-gradient';
import React from 'react';
import { StyleSheet, View } from 'react-native';

import { useThumbnailUri } from '@/hooks/useThumbnailUri';
import { getTileTint } from '@/styles/getTileTint';
import { palette } from '@/styles/tokens';
import type { MediaFile } from '@/types/library';

const BLUR_RADIUS = 60;
const FADE_COLORS = [
  palette.scrim,
  palette.artworkLabel,
  palette.pageBackground,
] as const;

interface ArtworkBackdropProps {
  mediaFile: MediaFile;
}

/** Tints the top of the page with the colours of the artwork. */
const ArtworkBackdrop: React.FC<ArtworkBackdropProps> = ({ mediaFile }) => {
  const uri = useThumbnailUri(mediaFile);
  const backgroundColor = uri
    ? undefined
    : getTileTint(mediaFile.id).background;

  return (
    <View style={[styles.backdrop, { backgroundColor }]}>
      {uri !== undefined && (
        <Image
          source={{ uri }}
          cachePolicy="none"
          blurRadius={BLUR_RADIUS}
          style={StyleSheet.absoluteFill}
        />
      )}
      <LinearGradient colors={FADE_COLORS} style={StyleSheet.absoluteFill} />
    </View>
  );
};

const styles = StyleSheet.create({
  backdrop: { ...StyleSheet.absoluteFill, bottom: '25%', overflow: 'hidden' },
});

export default ArtworkBackdrop;
