import { getVariantLabel } from '@/services/downloads/getVariantLabel';
import { isTaskUnfinished } from '@/services/downloads/taskState';
import { buildUniqueName, sanitizeMediaName } from '@/services/library/names';
import type { MediaCandidate, Variant } from '@/types/candidate';
import { createId } from '@/utils/createId';

import { selectLibraryFiles } from '../library/selectors';
import type { AppThunk, RootState } from '../types';
import { selectAllTasks } from './selectors';
import { taskAdded } from './slice';

interface DownloadRequest {
  candidate: MediaCandidate;
  variant: Variant;
  isPrivate: boolean;
}

/** Locked files and private tasks are left out: a suffix would reveal that their name exists. */
function selectVisibleNames(state: RootState): string[] {
  return [
    ...selectLibraryFiles(state).map(file => file.name),
    ...selectAllTasks(state)
      .filter(task => isTaskUnfinished(task) && !task.isPrivate)
      .map(task => task.fileName),
  ];
}

/** Adds a queued task for variant and returns its id. */
export const enqueueDownload =
  ({ candidate, variant, isPrivate }: DownloadRequest): AppThunk<string> =>
  (dispatch, getState, { flushState }) => {
    const { durationMs, requestContext, subtitles, thumbnailUrl } = candidate;
    const name = sanitizeMediaName(candidate.title);
    const id = createId();
    dispatch(
      taskAdded({
        id,
        sourceUrl: variant.url,
        pageUrl: candidate.pageUrl,
        variantLabel: getVariantLabel(variant),
        fileName: isPrivate
          ? name
          : buildUniqueName(name, selectVisibleNames(getState())),
        kind: variant.isAudioOnly ? 'audio' : candidate.kind,
        state: 'queued',
        bytesReceived: 0,
        bytesTotal: variant.sizeBytes,
        isTotalEstimated: variant.isSizeEstimated,
        speedBps: 0,
        createdAt: new Date().toISOString(),
        isPrivate,
        source: {
          variant,
          durationMs,
          requestContext,
          subtitles,
          thumbnailUrl,
        },
      }),
    );
    void flushState();
    return id;
  };
