import type { PlaybackFailureMessageProps } from '@/components/player/PlaybackFailureMessage';
import {
  selectCurrentMediaFile,
  selectPlaybackFailure,
} from '@/store/playback/selectors';
import { retryPlayback } from '@/store/playback/sessionThunks';

import { useAppDispatch, useAppSelector } from './redux';
import { useFileOperations } from './useFileOperations';

/** Returns the props of a PlaybackFailureMessage, or undefined while the current file plays. */
export function usePlaybackFailure(): PlaybackFailureMessageProps | undefined {
  const dispatch = useAppDispatch();
  const { deleteFiles } = useFileOperations();
  const mediaFile = useAppSelector(selectCurrentMediaFile);
  const failure = useAppSelector(selectPlaybackFailure);

  return (
    mediaFile &&
    failure && {
      failure,
      mediaFile,
      onDelete: () => deleteFiles([mediaFile.id]),
      onRetry: () => dispatch(retryPlayback()),
    }
  );
}
