import { useNavigation } from '@react-navigation/native';
import { useCallback } from 'react';
import { Keyboard } from 'react-native';

import { startSession } from '@/store/playback/sessionThunks';
import type { MediaFile } from '@/types/library';

import { useAppDispatch } from './redux';

type OpenMediaFile = (mediaFile: MediaFile, listedIds?: string[]) => void;

/** Returns a stable function that opens the matching player. The audio files among listedIds become the queue. */
export function useOpenMediaFile(): OpenMediaFile {
  const dispatch = useAppDispatch();
  const navigation = useNavigation();

  return useCallback(
    ({ id, kind }, listedIds) => {
      Keyboard.dismiss();
      dispatch(startSession(id, listedIds));
      if (kind === 'video') {
        navigation.navigate('VideoPlayer', { mediaFileId: id });
      } else {
        navigation.navigate('AudioPlayer');
      }
    },
    [dispatch, navigation],
  );
}
