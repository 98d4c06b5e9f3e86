import { useNavigation } from '@react-navigation/native';
import React from 'react';
import { StyleSheet, Text, View } from 'react-native';

import IconButton from '@/components/controls/IconButton';
import { useAppSelector } from '@/hooks/redux';
import { selectQueueIds, selectQueueIndex } from '@/store/playback/selectors';
import { iconSizes, palette, spacingScale, typography } from '@/styles/tokens';

interface AudioHeaderProps {
  isQueueOpen: boolean;
  onQueuePress: () => void;
}

/** The position in the queue, between the buttons that minimise the player and show the queue. */
const AudioHeader: React.FC<AudioHeaderProps> = ({
  isQueueOpen,
  onQueuePress,
}) => {
  const navigation = useNavigation();
  const queueIds = useAppSelector(selectQueueIds);
  const queueIndex = useAppSelector(selectQueueIndex);

  return (
    <View style={styles.header}>
      <IconButton
        icon="chevron-down"
        iconSize={iconSizes.xl}
        label="Minimise player"
        onPress={navigation.goBack}
      />
      <Text role="heading" style={styles.title}>
        {`Playing ${queueIndex + 1} of ${queueIds.length}`}
      </Text>
      <IconButton
        icon="playlist-music"
        label={isQueueOpen ? 'Hide queue' : 'Show queue'}
        fillColor={isQueueOpen ? palette.translucentTrack : undefined}
        onPress={onQueuePress}
      />
    </View>
  );
};

const styles = StyleSheet.create({
  header: {
    flexDirection: 'row',
    alignItems: 'center',
    padding: spacingScale.sm,
  },
  title: { ...typography.cardTitle, flex: 1, textAlign: 'center' },
});

export default AudioHeader;
