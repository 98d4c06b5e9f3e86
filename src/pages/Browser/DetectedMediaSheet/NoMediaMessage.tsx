import React from 'react';
import { ActivityIndicator, StyleSheet } from 'react-native';

import Button from '@/components/controls/Button';
import StatusMessage from '@/components/status/StatusMessage';
import { useAppSelector } from '@/hooks/redux';
import {
  selectEmptyReason,
  selectIsProbing,
} from '@/store/detection/selectors';
import { controlSizes, palette } from '@/styles/tokens';

const CONTENT_BY_REASON = {
  none_found: {
    icon: 'play-circle',
    title: 'Play the video first',
    message: 'Most sites show Reelkeep their video only once it has started.',
  },
  protected: {
    icon: 'shield-lock',
    title: 'This video is protected',
    message: 'The site encrypts it, so it cannot be saved.',
  },
  live: {
    icon: 'access-point',
    title: 'This is a live stream',
    message: 'Come back when it has ended and a recording is available.',
  },
  unplayable: {
    icon: 'movie-off',
    title: 'This format is not supported',
    message: 'The site has no version that this phone can play offline.',
  },
} as const;

interface NoMediaMessageProps {
  onClose: () => void;
}

/** Shows why the open page has no candidate. */
const NoMediaMessage: React.FC<NoMediaMessageProps> = ({ onClose }) => {
  const emptyReason = useAppSelector(selectEmptyReason);
  const isProbing = useAppSelector(selectIsProbing);

  return isProbing ? (
    <StatusMessage
      icon="movie-search"
      title="Checking this page"
      message="Reelkeep is looking up the qualities and sizes on offer."
    >
      <ActivityIndicator color={palette.secondaryText} style={styles.spinner} />
    </StatusMessage>
  ) : (
    <StatusMessage {...CONTENT_BY_REASON[emptyReason]}>
      <Button label="Back to the page" onPress={onClose} />
    </StatusMessage>
  );
};

const styles = StyleSheet.create({
  spinner: { height: controlSizes.button },
});

export default NoMediaMessage;
