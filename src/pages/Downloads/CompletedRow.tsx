import React, { memo } from 'react';
import { StyleSheet, View } from 'react-native';

import Touchable from '@/components/controls/Touchable';
import IconCircle from '@/components/graphics/IconCircle';
import { useAppSelector } from '@/hooks/redux';
import { useOpenMediaFile } from '@/hooks/useOpenMediaFile';
import { useThumbnailUri } from '@/hooks/useThumbnailUri';
import { selectVisibleMediaFileById } from '@/store/library/selectors';
import { iconSizes, palette, spacingScale } from '@/styles/tokens';
import type { DownloadTask } from '@/types/download';
import {
  formatBytes,
  formatRelativeDate,
  formatResolution,
  joinMetadata,
} from '@/utils/format';

import StatusLine from './StatusLine';
import TaskCard from './TaskCard';

interface CompletedRowProps {
  task: DownloadTask;
}

/** The whole card opens the file. */
const CompletedRow: React.FC<CompletedRowProps> = ({ task }) => {
  const openMediaFile = useOpenMediaFile();
  const mediaFile = useAppSelector(state =>
    selectVisibleMediaFileById(state, task.mediaFileId ?? ''),
  );
  const thumbnailUri = useThumbnailUri(mediaFile);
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
        thumbnailUri={thumbnailUri}
        actions={
          <View style={styles.playCircle}>
            <IconCircle
              icon="play"
              iconSize={iconSizes.md}
              fillColor={palette.controlFill}
            />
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
  playCircle: { marginEnd: spacingScale.md },
});

export default memo(CompletedRow);
