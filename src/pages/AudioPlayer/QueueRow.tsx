import React from 'react';
import { StyleSheet, Text, View } from 'react-native';

import Touchable from '@/components/controls/Touchable';
import Icon from '@/components/graphics/Icon';
import { useAppDispatch, useAppSelector } from '@/hooks/redux';
import { selectVisibleMediaFileById } from '@/store/library/selectors';
import { selectCurrentMediaFileId } from '@/store/playback/selectors';
import { playQueueItem } from '@/store/playback/sessionThunks';
import { resumePlayback } from '@/store/playback/transportThunks';
import {
  cornerRadii,
  iconSizes,
  palette,
  spacingScale,
  typography,
} from '@/styles/tokens';
import { formatDuration, joinMetadata } from '@/utils/format';
import { getDisplayHost } from '@/utils/url';

import AudioArtwork from './AudioArtwork';

const ARTWORK_SIZE = 48;

interface QueueRowProps {
  mediaFileId: string;
}

/** One file of the queue; pressing it plays it. */
const QueueRow: React.FC<QueueRowProps> = ({ mediaFileId }) => {
  const dispatch = useAppDispatch();
  const mediaFile = useAppSelector(state =>
    selectVisibleMediaFileById(state, mediaFileId),
  );
  const isCurrent = useAppSelector(selectCurrentMediaFileId) === mediaFileId;

  if (!mediaFile) {
    return null;
  }

  const { name, durationMs, sourcePageUrl = '' } = mediaFile;
  return (
    <Touchable
      aria-label={name}
      aria-selected={isCurrent}
      onPress={() =>
        dispatch(isCurrent ? resumePlayback() : playQueueItem(mediaFileId))
      }
      style={[styles.row, isCurrent && styles.currentRow]}
    >
      <AudioArtwork mediaFile={mediaFile} style={styles.artwork} />
      <View style={styles.textColumn}>
        <Text numberOfLines={1} style={typography.cardTitle}>
          {name}
        </Text>
        <Text numberOfLines={1} style={typography.metadata}>
          {joinMetadata(
            durationMs > 0 && formatDuration(durationMs),
            getDisplayHost(sourcePageUrl),
          )}
        </Text>
      </View>
      {isCurrent && (
        <Icon name="equalizer" size={iconSizes.md} color={palette.accentText} />
      )}
    </Touchable>
  );
};

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacingScale.md,
    marginHorizontal: spacingScale.gutter,
    padding: spacingScale.sm,
    borderRadius: cornerRadii.card,
  },
  currentRow: { backgroundColor: palette.controlFill },
  artwork: { width: ARTWORK_SIZE, height: ARTWORK_SIZE },
  textColumn: { flex: 1, gap: spacingScale.xs / 2 },
});

export default QueueRow;
