import { useFocusEffect } from '@react-navigation/native';
import React, { useCallback } from 'react';
import { StyleSheet, View } from 'react-native';

import { useAppDispatch } from '@/hooks/redux';
import { useAdapters } from '@/hooks/useAdapters';
import { usePlayerMediaFile } from '@/hooks/usePlayerMediaFile';
import { endVideoSession } from '@/store/playback/sessionThunks';
import { palette } from '@/styles/tokens';
import type { RootScreenProps } from '@/types/routes';

import VideoPlayerContent from './VideoPlayerContent';

/** The only screen that rotates. Leaving it ends the video. */
const VideoPlayerPage: React.FC<RootScreenProps<'VideoPlayer'>> = ({
  route,
}) => {
  const { mediaFileId } = route.params;
  const dispatch = useAppDispatch();
  const { screenOrientation } = useAdapters();
  const mediaFile = usePlayerMediaFile('video');

  useFocusEffect(
    useCallback(() => {
      screenOrientation.setMode('automatic');
      return () => {
        screenOrientation.setMode('portrait');
        dispatch(endVideoSession(mediaFileId));
      };
    }, [dispatch, mediaFileId, screenOrientation]),
  );

  return (
    <View style={styles.page}>
      {mediaFile && (
        <VideoPlayerContent key={mediaFile.id} mediaFile={mediaFile} />
      )}
    </View>
  );
};

const styles = StyleSheet.create({
  page: { flex: 1, backgroundColor: palette.pageBackground },
});

export default VideoPlayerPage;
