import type { PlaybackFailureMessageProps } from '@/components/PlaybackFailureMessage';
import { deleteMediaFiles } from '@/store/library/deleteMediaFiles';
import { selectPlaybackFailure } from '@/store/playback/selectors';
import { retryPlayback } from '@/store/playback/sessionThunks';
import type { MediaFile } from '@/types/library';

import { useAppDispatch, useAppSelector } from './redux';
import { useToast } from './useToast';

/** Returns the props of a PlaybackFailureMessage, or undefined while the current file plays. */
export function usePlaybackFailure(
  mediaFile: MediaFile,
): PlaybackFailureMessageProps | undefined {
  const dispatch = useAppDispatch();
  const showToast = useToast();
  const failure = useAppSelector(selectPlaybackFailure);

  async function handleDelete(): Promise<void> {
    const { failedIds } = await dispatch(deleteMediaFiles([mediaFile.id]));
    if (failedIds.length > 0) {
      showToast({ tone: 'error', message: 'The file could not be deleted.' });
    }
  }

  return (
    failure && {
      failure,
      mediaFile,
      onDelete: handleDelete,
      onRetry: () => dispatch(retryPlayback()),
    }
  );
}
