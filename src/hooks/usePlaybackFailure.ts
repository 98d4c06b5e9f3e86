import type { PlaybackFailureMessageProps } from '@/components/player/PlaybackFailureMessage';
import { deleteMediaFiles } from '@/store/library/deleteMediaFiles';
import {
  selectCurrentMediaFile,
  selectPlaybackFailure,
} from '@/store/playback/selectors';
import { retryPlayback } from '@/store/playback/sessionThunks';

import { useAppDispatch, useAppSelector } from './redux';
import { useToast } from './useToast';

/** Returns the props of a PlaybackFailureMessage, or undefined while the current file plays. */
export function usePlaybackFailure(): PlaybackFailureMessageProps | undefined {
  const dispatch = useAppDispatch();
  const showToast = useToast();
  const mediaFile = useAppSelector(selectCurrentMediaFile);
  const failure = useAppSelector(selectPlaybackFailure);

  async function handleDelete(id: string): Promise<void> {
    const { failedIds } = await dispatch(deleteMediaFiles([id]));
    if (failedIds.length > 0) {
      showToast({ tone: 'error', message: 'The file could not be deleted.' });
    }
  }

  return (
    mediaFile &&
    failure && {
      failure,
      mediaFile,
      onDelete: () => handleDelete(mediaFile.id),
      onRetry: () => dispatch(retryPlayback()),
    }
  );
}
