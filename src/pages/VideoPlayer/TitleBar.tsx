import { useNavigation } from '@react-navigation/native';
import React from 'react';
import { StyleSheet, Text, View } from 'react-native';

import IconButton from '@/components/controls/IconButton';
import { useAdapters } from '@/hooks/useAdapters';
import { useToast } from '@/hooks/useToast';
import {
  COMPACT_FONT_SCALE_LIMIT,
  iconSizes,
  spacingScale,
  typography,
} from '@/styles/tokens';
import type { VideoSurfaceHandle } from '@/types/adapters/playback';
import type { MediaFile } from '@/types/library';

import { usePlayerLayout } from './usePlayerLayout';

interface TitleBarProps {
  mediaFile: MediaFile;
  surfaceRef: React.RefObject<VideoSurfaceHandle | null>;
}

/** Back, the file's name, picture-in-picture and rotation. */
const TitleBar: React.FC<TitleBarProps> = ({ mediaFile, surfaceRef }) => {
  const navigation = useNavigation();
  const showToast = useToast();
  const { screenOrientation, isPictureInPictureSupported } = useAdapters();
  const { isLandscape } = usePlayerLayout();

  function handlePictureInPicturePress(): void {
    surfaceRef.current?.startPictureInPicture().catch(() =>
      showToast({
        tone: 'error',
        message: 'Picture-in-picture is not available right now.',
      }),
    );
  }

  return (
    <View style={styles.bar}>
      <IconButton
        icon="chevron-left"
        iconSize={iconSizes.xl}
        label="Back"
        onPress={navigation.goBack}
      />
      <Text
        role="heading"
        numberOfLines={1}
        maxFontSizeMultiplier={COMPACT_FONT_SCALE_LIMIT}
        style={styles.title}
      >
        {mediaFile.name}
      </Text>
      {!mediaFile.locked && isPictureInPictureSupported() && (
        <IconButton
          icon="picture-in-picture-bottom-right-outline"
          label="Picture-in-picture"
          onPress={handlePictureInPicturePress}
        />
      )}
      <IconButton
        icon="screen-rotation"
        label="Rotate"
        onPress={() =>
          screenOrientation.setMode(isLandscape ? 'portrait' : 'landscape')
        }
      />
    </View>
  );
};

const styles = StyleSheet.create({
  bar: {
    flexDirection: 'row',
    alignItems: 'center',
    marginHorizontal: -spacingScale.md,
  },
  title: { ...typography.section, flex: 1 },
});

export default TitleBar;
