import { PREVIEW_PORT } from '@dev/previewPort';
import { DEMO_ITEMS } from '@dev/site/catalog';
import { startFaultServer } from '@dev/site/faultServer';
import { buildDownloadTask } from '@dev/testing/buildDownloadTask';

import { downloadsReducer, taskAdded } from '@/store/downloads/slice';

const CORS_HEADERS = {
  'access-control-allow-origin': '*',
  'access-control-allow-headers': '*',
  'access-control-expose-headers': '*',
};

/** Starts a fault server that the preview may request from its own origin. */
export function startMediaServer(getReply) {
  return startFaultServer(request => ({
    ...getReply(request),
    headers: CORS_HEADERS,
  }));
}

/** Builds a task with the title and artwork of the demo item slug. */
function buildDemoTask({ slug = 'sunrise', ...overrides }) {
  const { title } = DEMO_ITEMS.find(item => item.slug === slug);
  const task = buildDownloadTask({
    fileName: title,
    pageUrl: `https://fieldnotes.example/watch/${slug}`,
    sourceUrl: `https://fieldnotes.example/clips/${slug}.mp4`,
    ...overrides,
  });
  task.source.thumbnailUrl = `http://localhost:${PREVIEW_PORT + 1}/clips/${slug}.jpg`;
  return task;
}

/** Builds the downloads slice for openPreview, with one task per item of overrides. */
export function buildDownloadsState(overrides) {
  return overrides
    .map(item => taskAdded(buildDemoTask(item)))
    .reduce(downloadsReducer, undefined);
}
