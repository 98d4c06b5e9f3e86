import {
  enqueueVideo,
  getTaskStates,
} from '../../../__tests__/support/downloads';
import { startQueue } from '../../../__tests__/support/queueHarness';
import { selectLibraryFiles, selectSubtitleTracks } from '../library/selectors';
import { tasksUpdated } from './slice';

const SUBTITLE = { url: 'https://cdn.example/en', label: 'English' };
const ARTWORK_URL = 'https://cdn.example/poster.jpg';

const getLibraryNames = ({ store }) =>
  selectLibraryFiles(store.getState()).map(file => file.name);

test('a name in use gets "(1)"', async () => {
  const queue = await startQueue();
  enqueueVideo(queue);
  enqueueVideo(queue);

  await queue.releaseTransfers();

  expect(getLibraryNames(queue).sort()).toEqual(['Sunrise', 'Sunrise (1)']);
});

test('a title of 120 emoji is kept whole', async () => {
  const queue = await startQueue();
  const title = '🌅'.repeat(120);
  enqueueVideo(queue, { title });

  await queue.releaseTransfers();

  expect(getLibraryNames(queue)).toEqual([title]);
});

test.each([
  ['vtt', 'WEBVTT\n\n00:01.000 --> 00:02.000\nHello'],
  ['srt', '1\n00:00:01,000 --> 00:00:02,000\nHello'],
])(
  'saves the %s subtitles of the page with the video',
  async (format, body) => {
    const queue = await startQueue();
    queue.adapters.remoteFiles.serveFile(SUBTITLE.url, { body });
    const id = enqueueVideo(queue, { subtitles: [SUBTITLE] });

    await queue.releaseTransfers();

    expect(selectSubtitleTracks(queue.store.getState(), id)).toMatchObject([
      { label: 'English', format },
    ]);
  },
);

test('completes when the artwork is missing and the subtitles are unreadable', async () => {
  const queue = await startQueue();
  queue.adapters.remoteFiles.serveFile(SUBTITLE.url, { body: 'Forbidden' });
  enqueueVideo(queue, { subtitles: [SUBTITLE], thumbnailUrl: ARTWORK_URL });

  await queue.releaseTransfers();

  expect(getTaskStates(queue)).toEqual(['completed']);
});

test('a task whose file was saved just before a kill completes without a request', async () => {
  const queue = await startQueue();
  const id = enqueueVideo(queue);
  await queue.releaseTransfers();
  queue.store.dispatch(
    tasksUpdated([{ id, state: 'paused', pauseReason: 'network' }]),
  );
  await queue.stopRuntime();
  queue.adapters.remoteFiles.requests.length = 0;

  const nextQueue = await startQueue({ adapters: queue.adapters });

  expect(getTaskStates(nextQueue)).toEqual(['completed']);
  expect(queue.adapters.remoteFiles.requests).toEqual([]);
});
