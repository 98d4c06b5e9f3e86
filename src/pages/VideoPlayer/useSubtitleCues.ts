import { useEffect, useState } from 'react';

import { useAdapters } from '@/hooks/useAdapters';
import { useToast } from '@/hooks/useToast';
import { parseSubtitleFile } from '@/services/subtitles/parseSubtitleFile';
import { SUBTITLE_USER_MESSAGES } from '@/services/subtitles/SubtitleFileError';
import type { SubtitleCue } from '@/types/subtitle';

const NO_CUES: SubtitleCue[] = [];

/** Returns the cues of the subtitle file at path; none while it loads. A failure shows a toast. */
export function useSubtitleCues(path: string | undefined): SubtitleCue[] {
  const { fileSystem } = useAdapters();
  const showToast = useToast();
  const [loaded, setLoaded] = useState({ path, cues: NO_CUES });

  useEffect(() => {
    if (path === undefined) {
      return undefined;
    }
    let isCurrent = true;
    fileSystem
      .readBytes(path)
      .then(bytes => {
        if (isCurrent) {
          setLoaded({ path, cues: parseSubtitleFile(bytes) });
        }
      })
      .catch(() =>
        showToast({
          tone: 'error',
          message: SUBTITLE_USER_MESSAGES.unreadable,
        }),
      );
    return () => {
      isCurrent = false;
    };
  }, [fileSystem, path, showToast]);

  return loaded.path === path ? loaded.cues : NO_CUES;
}
