import type { DownloadTask } from '@/types/download';
import { createId } from '@/utils/createId';

import { buildCandidate } from './buildCandidate';
import { buildVariant } from './buildVariant';

/** Builds a task that the user has paused, so that the queue leaves it alone. */
export function buildDownloadTask(
  overrides: Partial<DownloadTask> = {},
): DownloadTask {
  const { sourceUrl = buildVariant().url, state = 'paused' } = overrides;
  const { pageUrl, title, requestContext } = buildCandidate();
  return {
    id: createId(),
    sourceUrl,
    pageUrl,
    variantLabel: '720p',
    fileName: title,
    kind: 'video',
    state,
    pauseReason: state === 'paused' ? 'user' : undefined,
    bytesReceived: 0,
    speedBps: 0,
    createdAt: new Date().toISOString(),
    isPrivate: false,
    source: {
      variant: buildVariant({ url: sourceUrl }),
      requestContext,
      subtitles: [],
    },
    ...overrides,
  };
}
