import React, { useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import BackButtonHandler from '@/components/controls/BackButtonHandler';
import Page from '@/components/layout/Page';
import { usePlaybackFailure } from '@/hooks/usePlaybackFailure';
import { usePlayerMediaFile } from '@/hooks/usePlayerMediaFile';
import { spacingScale } from '@/styles/tokens';

import ArtworkBackdrop from './ArtworkBackdrop';
import AudioFailure from './AudioFailure';
import AudioHeader from './AudioHeader';
import AudioSeekBar from './AudioSeekBar';
import AudioTransport from './AudioTransport';
import NowPlaying from './NowPlaying';
import QueueList from './QueueList';

/** The full screen of the audio session, which continues after the screen closes. */
const AudioPlayerPage: React.FC = () => {
  const { bottom } = useSafeAreaInsets();
  const mediaFile = usePlayerMediaFile('audio');
  const failureProps = usePlaybackFailure();
  const [isQueueOpen, setIsQueueOpen] = useState(false);

  if (!mediaFile) {
    return <Page />;
  }

  const currentFileView = failureProps ? (
    <AudioFailure {...failureProps} />
  ) : (
    <NowPlaying mediaFile={mediaFile} />
  );

  return (
    <Page>
      {isQueueOpen && (
        <BackButtonHandler onPress={() => setIsQueueOpen(false)} />
      )}
      <ArtworkBackdrop mediaFile={mediaFile} />
      <AudioHeader
        isQueueOpen={isQueueOpen}
        onQueuePress={() => setIsQueueOpen(!isQueueOpen)}
      />
      <View style={styles.body}>
        {isQueueOpen ? <QueueList /> : currentFileView}
      </View>
      {!failureProps && (
        <View style={styles.controls}>
          <AudioSeekBar />
          <AudioTransport />
        </View>
      )}
      <View style={{ height: bottom }} />
    </Page>
  );
};

const styles = StyleSheet.create({
  // The body takes 90% of the free height, and the controls 10%.
  body: { flex: 9 },
  controls: {
    flexGrow: 1,
    gap: spacingScale.lg,
    paddingHorizontal: spacingScale.xl,
    paddingBottom: spacingScale.sm,
  },
});

export default AudioPlayerPage;
