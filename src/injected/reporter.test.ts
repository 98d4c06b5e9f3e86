import {
  MAX_EVENTS_PER_MESSAGE,
  MAX_MESSAGE_LENGTH,
} from '@/constants/pageScript';

import { reportMedia } from './reporter';

const PAGE_URL = 'https://videos.example/';
const FILE_SOURCE = { url: `${PAGE_URL}a.mp4` };
const OVERSIZED_TEXT = 'a'.repeat(MAX_MESSAGE_LENGTH);

/** Returns the messages that the reporter posts for one report per source list. */
function postReports(sourceLists) {
  const messages = [];
  Object.assign(globalThis, {
    window: {
      ReactNativeWebView: {
        postMessage: data => messages.push(JSON.parse(data)),
      },
    },
    location: new URL(PAGE_URL),
  });
  globalThis.navigator ??= {};
  sourceLists.forEach(sources => reportMedia({ origin: 'json', sources }));
  jest.runAllTimers();
  return messages;
}

beforeEach(() => jest.useFakeTimers());
afterEach(() => jest.useRealTimers());

test('posts the events beyond MAX_EVENTS_PER_MESSAGE in a second message', () => {
  const messages = postReports(
    Array.from({ length: MAX_EVENTS_PER_MESSAGE + 1 }, (_, index) => [
      { url: `${PAGE_URL}${index}.mp4` },
    ]),
  );

  expect(messages.map(({ events }) => events.length)).toEqual([
    MAX_EVENTS_PER_MESSAGE,
    1,
  ]);
});

test('posts an oversized report without its embedded manifest', () => {
  expect(
    postReports([
      [{ url: PAGE_URL, manifestText: OVERSIZED_TEXT }, FILE_SOURCE],
    ]),
  ).toMatchObject([{ events: [{ report: { sources: [FILE_SOURCE] } }] }]);
});

test('drops a report that is oversized without a manifest', () => {
  expect(postReports([[{ url: PAGE_URL + OVERSIZED_TEXT }]])).toEqual([]);
});
