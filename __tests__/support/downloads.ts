import { buildCandidate } from '@dev/testing/buildCandidate';
import { buildPaddedMp4 } from '@dev/testing/buildPaddedMp4';
import { buildVariant } from '@dev/testing/buildVariant';

import { enqueueDownload } from '@/store/downloads/enqueueDownload';
import { selectAllTasks } from '@/store/downloads/selectors';

export const VIDEO_BYTES = buildPaddedMp4(1_000_000).subarray(0, 1_000_000);

export const OFFLINE = { isOnline: false, isWifi: false };
export const ON_MOBILE_DATA = { isOnline: true, isWifi: false };
export const ON_WIFI = { isOnline: true, isWifi: true };

export function getVideoUrl(title) {
  return `https://cdn.example/${encodeURIComponent(title)}.mp4`;
}

/** Serves a video through the in-memory adapters and enqueues it. Returns the task's id. */
export function enqueueVideo(
  { adapters, store },
  {
    title = 'Sunrise',
    url = getVideoUrl(title),
    isPrivate = false,
    ...overrides
  } = {},
) {
  const variant = buildVariant({ url });
  adapters.remoteFiles.serveFile(variant.url, { body: VIDEO_BYTES });
  const candidate = buildCandidate({
    title,
    variants: [variant],
    ...overrides,
  });
  return store.dispatch(enqueueDownload({ candidate, variant, isPrivate }));
}

export function getTaskStates({ store }) {
  return selectAllTasks(store.getState()).map(task => task.state);
}
