import { useCallback } from 'react';

import { SubtitleFileError } from '@/services/subtitles/SubtitleFileError';
import { attachSubtitleFile } from '@/store/library/subtitleThunks';

import { useAppDispatch } from './redux';
import { useToast } from './useToast';

/** Returns a stable function that picks a subtitle file for a media file and reports the outcome. */
export function useAttachSubtitle(): (mediaFileId: string) => void {
  const dispatch = useAppDispatch();
  const showToast = useToast();

  return useCallback(
    async mediaFileId => {
      try {
        if (await dispatch(attachSubtitleFile(mediaFileId))) {
          showToast({ message: 'Subtitle attached', tone: 'success' });
        }
      } catch (error) {
        const message =
          error instanceof SubtitleFileError
            ? error.userMessage
            : 'The subtitle could not be attached. Try again.';
        showToast({ message, tone: 'error' });
      }
    },
    [dispatch, showToast],
  );
}
