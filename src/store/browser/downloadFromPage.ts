import type { QueueBlocker } from '@/services/downloads/queuePolicy';
import { getSpaceShortfall } from '@/services/storage/freeSpace';

import { enqueueDownload } from '../downloads/enqueueDownload';
import { selectQueueBlocker } from '../downloads/queueSelectors';
import type { AppThunk } from '../types';
import { downloadSourceRecorded } from './slice';

export type PageDownloadRequest = Parameters<typeof enqueueDownload>[0];

export type PageDownloadOutcome =
  'started' | 'started_private' | 'no_space' | QueueBlocker;

/** Queues a download from the open page, and returns what the queue does with it first. */
export const downloadFromPage =
  (request: PageDownloadRequest): AppThunk<PageDownloadOutcome> =>
  (dispatch, getState, { adapters }) => {
    dispatch(downloadSourceRecorded(request.candidate.pageUrl));
    dispatch(enqueueDownload(request));

    const { sizeBytes } = request.variant;
    if (sizeBytes && getSpaceShortfall(adapters.fileSystem, sizeBytes) > 0) {
      return 'no_space';
    }
    const blocker = selectQueueBlocker(getState(), adapters.platform);
    return blocker ?? (request.isPrivate ? 'started_private' : 'started');
  };
