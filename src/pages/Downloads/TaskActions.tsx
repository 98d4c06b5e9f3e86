import React from 'react';

import IconButton from '@/components/controls/IconButton';
import type { IconName } from '@/components/graphics/Icon';
import { getTaskTitle } from '@/services/downloads/text/progressText';
import { iconSizes, palette } from '@/styles/tokens';
import type { DownloadTask } from '@/types/download';

const ICONS_BY_LABEL = {
  Pause: 'pause',
  Resume: 'download',
  Retry: 'refresh',
} satisfies Record<string, IconName>;

interface TaskActionsProps {
  task: DownloadTask;
  primaryLabel: keyof typeof ICONS_BY_LABEL;
  onPrimaryPress: () => void;
  dismissLabel: 'Cancel' | 'Remove';
  onDismiss: () => void;
}

/** The two buttons of an incomplete task. */
const TaskActions: React.FC<TaskActionsProps> = ({
  task,
  primaryLabel,
  onPrimaryPress,
  dismissLabel,
  onDismiss,
}) => (
  <>
    <IconButton
      icon={ICONS_BY_LABEL[primaryLabel]}
      label={`${primaryLabel} ${getTaskTitle(task)}`}
      onPress={onPrimaryPress}
      iconSize={iconSizes.md}
      fillColor={palette.controlFill}
    />
    <IconButton
      icon="close"
      label={`${dismissLabel} ${getTaskTitle(task)}`}
      onPress={onDismiss}
      iconSize={iconSizes.sm}
      color={palette.secondaryText}
    />
  </>
);

export default TaskActions;
