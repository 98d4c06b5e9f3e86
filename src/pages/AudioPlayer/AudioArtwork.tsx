import React from 'react';
import type { StyleProp, ViewStyle } from 'react-native';

import Thumbnail from '@/components/graphics/Thumbnail';
import { useThumbnailUri } from '@/hooks/useThumbnailUri';
import { iconSizes } from '@/styles/tokens';
import type { MediaFile } from '@/types/library';

interface AudioArtworkProps {
  mediaFile: MediaFile;
  iconSize?: number;
  style: StyleProp<ViewStyle>;
}

/** The cover of an audio file, without labels. */
const AudioArtwork: React.FC<AudioArtworkProps> = ({
  mediaFile,
  iconSize = iconSizes.md,
  style,
}) => {
  const uri = useThumbnailUri(mediaFile);
  return (
    <Thumbnail
      uri={uri}
      kind="audio"
      tintKey={mediaFile.id}
      iconSize={iconSize}
      style={style}
    />
  );
};

export default AudioArtwork;
