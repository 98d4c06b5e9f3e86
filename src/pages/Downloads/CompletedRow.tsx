import React, { memo } from 'react';
import { StyleSheet, View } from 'react-native';

import Touchable from '@/components/controls/Touchable';
import Icon from '@/components/graphics/Icon';
import { useAppSelector } from '@/hooks/redux';
import { useAdapters } from '@/hooks/useAdapters';
import { useOpenMediaFile } from '@/hooks/useOpenMediaFile';
import { selectVisibleMediaFileById } from '@/store/library/selectors';
import { cornerRadii, iconSizes, palette, spacingScale } from '@/styles/tokens';
import type { DownloadTask } from '@/types/download';
import {
  formatBytes,
  formatRelativeDate,
  formatResolution,
  joinMetadata,
} from '@/utils/format';

import StatusLine from './StatusLine';
import TaskCard from './TaskCard';

const PLAY_CIRCLE_DIAMETER = 36;

interface CompletedRowProps {
  task: DownloadTask;
}

/** The whole card opens the file. */
const CompletedRow: React.FC<CompletedRowProps> = ({ task }) => {
  const { fileSystem } = useAdapters();
  const openMediaFile = useOpenMediaFile();
  const mediaFile = useAppSelector(state =>
    selectVisibleMediaFileById(state, task.mediaFileId ?? ''),
  );
  if (!mediaFile) {
    return null;
  }

  return (
    <Touchable
      aria-label={`Open ${mediaFile.name}`}
      onPress={() => openMediaFile(mediaFile)}
    >
      <TaskCard
        task={task}
        title={mediaFile.name}
        thumbnailUri={
          mediaFile.thumbnailPath && fileSystem.getUri(mediaFile.thumbnailPath)
        }
        actions={
          <View style={styles.playCircle}>
            <Icon name="play" size={iconSizes.md} />
          </View>
        }
      >
        <StatusLine
          icon="check-circle"
          iconColor={palette.success}
          text={joinMetadata(
            formatResolution(mediaFile) ?? task.variantLabel,
            formatBytes(mediaFile.sizeBytes),
            formatRelativeDate(mediaFile.createdAt),
          )}
        />
      </TaskCard>
    </Touchable>
  );
};

const styles = StyleSheet.create({
  playCircle: {
    width: PLAY_CIRCLE_DIAMETER,
    height: PLAY_CIRCLE_DIAMETER,
    alignItems: 'center',
    justifyContent: 'center',
    marginEnd: spacingScale.md,
    borderRadius: cornerRadii.pill,
    backgroundColor: palette.controlFill,
  },
});

export default memo(CompletedRow);
