import React, { useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import Page from '@/components/Page';
import { usePlayerMediaFile } from '@/hooks/usePlayerMediaFile';
import { spacingScale } from '@/styles/tokens';

import ArtworkBackdrop from './ArtworkBackdrop';
import AudioHeader from './AudioHeader';
import AudioSeekBar from './AudioSeekBar';
import AudioTransport from './AudioTransport';
import NowPlaying from './NowPlaying';
import QueueList from './QueueList';

/** The full screen of the audio session, which continues after the screen closes. */
const AudioPlayerPage: React.FC = () => {
  const { bottom } = useSafeAreaInsets();
  const mediaFile = usePlayerMediaFile('audio');
  const [isQueueOpen, setIsQueueOpen] = useState(false);

  if (!mediaFile) {
    return <Page />;
  }

  return (
    <Page>
      <ArtworkBackdrop mediaFile={mediaFile} />
      <AudioHeader
        isQueueOpen={isQueueOpen}
        onQueuePress={() => setIsQueueOpen(!isQueueOpen)}
      />
      <View style={styles.body}>
        {isQueueOpen ? <QueueList /> : <NowPlaying mediaFile={mediaFile} />}
      </View>
      <View style={[styles.controls, { marginBottom: bottom }]}>
        <AudioSeekBar />
        <AudioTransport />
      </View>
    </Page>
  );
};

const styles = StyleSheet.create({
  body: { flex: 9 },
  controls: {
    flexGrow: 1,
    gap: spacingScale.lg,
    paddingHorizontal: spacingScale.xl,
    paddingBottom: spacingScale.sm,
  },
});

export default AudioPlayerPage;
