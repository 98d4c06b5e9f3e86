import React from 'react';
import { StyleSheet, Text, View } from 'react-native';

import Button from '@/components/controls/Button';
import PlaybackFailureMessage, {
  type PlaybackFailureMessageProps,
} from '@/components/player/PlaybackFailureMessage';
import { useAppDispatch, useAppSelector } from '@/hooks/redux';
import { selectNextQueueId } from '@/store/playback/selectors';
import { playNextItem } from '@/store/playback/sessionThunks';
import {
  controlSizes,
  cornerRadii,
  palette,
  spacingScale,
  typography,
} from '@/styles/tokens';

import AudioArtwork from './AudioArtwork';

/** The failure message, above a card that names the file and continues with the next one. */
const AudioFailure: React.FC<PlaybackFailureMessageProps> = props => {
  const { mediaFile } = props;
  const dispatch = useAppDispatch();
  const nextId = useAppSelector(selectNextQueueId);

  return (
    <>
      <PlaybackFailureMessage {...props} />
      <View style={styles.card}>
        <AudioArtwork mediaFile={mediaFile} style={styles.artwork} />
        <Text numberOfLines={2} style={styles.name}>
          {mediaFile.name}
        </Text>
        {nextId !== undefined && (
          <Button
            variant="pill"
            icon="skip-next"
            label="Next"
            onPress={() => dispatch(playNextItem())}
          />
        )}
      </View>
    </>
  );
};

const styles = StyleSheet.create({
  card: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacingScale.md,
    margin: spacingScale.gutter,
    padding: spacingScale.md,
    borderRadius: cornerRadii.card,
    backgroundColor: palette.cardSurface,
  },
  artwork: { width: controlSizes.touchTarget, aspectRatio: 1 },
  name: { ...typography.cardTitle, flex: 1 },
});

export default AudioFailure;
