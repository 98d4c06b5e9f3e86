import React from 'react';
import { StyleSheet, Text, View } from 'react-native';

import Thumbnail from '@/components/graphics/Thumbnail';
import { getTaskTitle } from '@/services/downloads/text/progressText';
import {
  cornerRadii,
  iconSizes,
  palette,
  spacingScale,
  typography,
} from '@/styles/tokens';
import type { DownloadTask } from '@/types/download';

import { useTextWidth } from './useTextWidth';

const THUMBNAIL_SIZE = { width: 80, height: 56 };
const COMPACT_THUMBNAIL_SIZE = { width: 48, height: 48 };
/** Below this text width in pt, the row uses COMPACT_THUMBNAIL_SIZE. */
const COMPACT_TEXT_WIDTH = 380;
const CARD_PADDING = 10;

interface TaskCardProps {
  task: DownloadTask;
  /** Replaces the task's own title. */
  title?: string;
  thumbnailUri?: string;
  /** The buttons at the end of the row. */
  actions: React.ReactNode;
  /** Content below the row, at the card's full width. */
  footer?: React.ReactNode;
  /** The lines below the title. */
  children: React.ReactNode;
}

/** The layout that the rows of every state share. */
const TaskCard: React.FC<TaskCardProps> = ({
  task,
  title = getTaskTitle(task),
  thumbnailUri,
  actions,
  footer,
  children,
}) => {
  const isCompact = useTextWidth() < COMPACT_TEXT_WIDTH;
  return (
    <View testID="download-row" style={styles.card}>
      <View style={styles.row}>
        <Thumbnail
          uri={thumbnailUri}
          kind={task.isPrivate ? 'private' : task.kind}
          tintKey={task.id}
          iconSize={iconSizes.lg}
          style={isCompact ? COMPACT_THUMBNAIL_SIZE : THUMBNAIL_SIZE}
        />
        <View style={styles.details}>
          <Text numberOfLines={1} style={typography.cardTitle}>
            {title}
          </Text>
          {children}
        </View>
        {actions}
      </View>
      {footer && <View style={styles.footer}>{footer}</View>}
    </View>
  );
};

const styles = StyleSheet.create({
  card: {
    marginBottom: spacingScale.sm,
    borderRadius: cornerRadii.card,
    backgroundColor: palette.cardSurface,
  },
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    paddingVertical: CARD_PADDING,
    paddingStart: CARD_PADDING,
  },
  details: {
    flex: 1,
    gap: spacingScale.xs,
    marginStart: CARD_PADDING,
    marginEnd: spacingScale.xs,
  },
  footer: {
    marginHorizontal: CARD_PADDING,
    borderTopWidth: 1,
    borderColor: palette.divider,
  },
});

export default TaskCard;
