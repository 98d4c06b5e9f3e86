import { useNavigation } from '@react-navigation/native';
import React from 'react';
import { StyleSheet, Text, View } from 'react-native';

import IconButton from '@/components/controls/IconButton';
import Touchable from '@/components/controls/Touchable';
import { useAppDispatch, useAppSelector } from '@/hooks/redux';
import { usePlayButton } from '@/hooks/usePlayButton';
import { selectCurrentMediaFile } from '@/store/playback/selectors';
import { endSession } from '@/store/playback/sessionThunks';
import {
  COMPACT_FONT_SCALE_LIMIT,
  controlSizes,
  cornerRadii,
  iconSizes,
  palette,
  spacingScale,
  typography,
} from '@/styles/tokens';

import AudioArtwork from './AudioArtwork';
import MiniPlayerProgress from './MiniPlayerProgress';
import MiniPlayerStatus from './MiniPlayerStatus';

const ARTWORK_SIZE = 40;

/** A compact view of the audio session, above the tab bar. */
const MiniPlayer: React.FC = () => {
  const dispatch = useAppDispatch();
  const navigation = useNavigation();
  const mediaFile = useAppSelector(selectCurrentMediaFile);
  const playButtonProps = usePlayButton();

  if (mediaFile?.kind !== 'audio') {
    return null;
  }

  return (
    <View testID="mini-player" style={styles.card}>
      <Touchable
        aria-label={`Open player: ${mediaFile.name}`}
        onPress={() => navigation.navigate('AudioPlayer')}
        style={styles.summary}
      >
        <AudioArtwork mediaFile={mediaFile} style={styles.artwork} />
        <View style={styles.textColumn}>
          <Text
            numberOfLines={1}
            maxFontSizeMultiplier={COMPACT_FONT_SCALE_LIMIT}
            style={typography.cardTitle}
          >
            {mediaFile.name}
          </Text>
          <MiniPlayerStatus />
        </View>
      </Touchable>
      <IconButton {...playButtonProps} iconSize={iconSizes.xl} />
      <IconButton
        icon="close"
        label="Close player"
        iconSize={iconSizes.md}
        color={palette.secondaryText}
        onPress={() => dispatch(endSession())}
      />
      <MiniPlayerProgress />
    </View>
  );
};

const styles = StyleSheet.create({
  card: {
    height: controlSizes.miniPlayer,
    flexDirection: 'row',
    alignItems: 'center',
    marginHorizontal: spacingScale.sm,
    marginVertical: spacingScale.xs,
    borderRadius: cornerRadii.card,
    backgroundColor: palette.elevatedSurface,
    overflow: 'hidden',
  },
  summary: {
    flex: 1,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacingScale.md,
    padding: spacingScale.sm,
  },
  artwork: { width: ARTWORK_SIZE, height: ARTWORK_SIZE },
  textColumn: { flex: 1 },
});

export default MiniPlayer;
