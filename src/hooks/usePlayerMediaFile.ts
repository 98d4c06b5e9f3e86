import {
  StackActions,
  useNavigation,
  useRoute,
} from '@react-navigation/native';
import { useEffect } from 'react';

import { selectCurrentMediaFile } from '@/store/playback/selectors';
import type { MediaFile, MediaKind } from '@/types/library';

import { useAppSelector } from './redux';

/** Returns the file that a player screen of this kind shows, and closes the screen when there is none. */
export function usePlayerMediaFile(kind: MediaKind): MediaFile | undefined {
  const navigation = useNavigation();
  const { key } = useRoute();
  const mediaFile = useAppSelector(selectCurrentMediaFile);
  const hasSession = mediaFile?.kind === kind;

  useEffect(() => {
    if (!hasSession) {
      // With source and target, the action removes this route even if it is not the top one.
      navigation.dispatch({
        ...StackActions.pop(),
        source: key,
        target: navigation.getState()?.key,
      });
    }
  }, [hasSession, key, navigation]);

  return hasSession ? mediaFile : undefined;
}
