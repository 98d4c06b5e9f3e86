import { MAX_MESSAGES_PER_WINDOW } from '@/services/detection/messageRate';
import { buildMediaEvent } from '@dev/testing/buildPageEvents';
import { buildPageMessage, PAGE_URL } from '@dev/testing/buildPageMessage';
import { CDN, startDetection } from '@dev/testing/startDetection';

import { selectAllTasks } from '../downloads/selectors';
import { settingsChanged } from '../settings/slice';
import { selectBlockedRequestCount } from './selectors';
import { receivePageMessage } from './thunks';

const FILE_EVENT = buildMediaEvent('element', [`${CDN}/sunrise-360.mp4`]);

function postMessageBurst(store, data = buildPageMessage([])) {
  jest.spyOn(Date, 'now').mockReturnValue(0);
  for (let count = 0; count < MAX_MESSAGES_PER_WINDOW; count++) {
    store.dispatch(receivePageMessage(data, PAGE_URL));
  }
}

afterEach(() => jest.restoreAllMocks());

test('ignores a message over the rate limit', async () => {
  const { postEvents, store } = startDetection();
  postMessageBurst(store);

  expect(await postEvents([FILE_EVENT])).toEqual([]);
});

test('accepts messages again one second after the rate limit', async () => {
  const { postEvents, store } = startDetection();
  postMessageBurst(store);

  Date.now.mockReturnValue(1000);

  expect(await postEvents([FILE_EVENT])).toHaveLength(1);
});

test("does not count the page's own messages towards the rate limit", async () => {
  const { postEvents, store } = startDetection();
  postMessageBurst(store, '{"event":"scroll"}');

  expect(await postEvents([FILE_EVENT])).toHaveLength(1);
});

test('starts no download, even with a default quality', async () => {
  const { postEvents, store } = startDetection();
  store.dispatch(settingsChanged({ defaultQuality: 'highest' }));

  await postEvents([FILE_EVENT, { ...FILE_EVENT, type: 'download' }]);

  expect(selectAllTasks(store.getState())).toEqual([]);
});

test('counts each blocked request whose host is on the blocklist', async () => {
  const { postEvents, store } = startDetection();

  await postEvents(
    ['ad.doubleclick.net', 'ad.doubleclick.net', 'videos.example'].map(
      host => ({ type: 'blocked', host }),
    ),
  );

  expect(selectBlockedRequestCount(store.getState())).toBe(2);
});
