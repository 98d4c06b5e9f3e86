import { MAX_CANDIDATE_COUNT } from '@/services/detection/offerableGroups';
import { MAX_REPORT_COUNT } from '@/services/detection/updateFindings';
import {
  buildMediaEvent,
  buildPlayerEvent,
} from '@dev/testing/buildPageEvents';
import { CDN, startDetection } from '@dev/testing/startDetection';

import { selectCandidates } from './selectors';
import { pageUrlChanged } from './slice';
import { reportMediaLink } from './thunks';

const FEED_EVENTS = [
  buildMediaEvent('json', [`${CDN}/dunes-720.mp4`], { title: 'Dunes' }),
  buildMediaEvent('json', [`${CDN}/aurora/master.m3u8`], { title: 'Aurora' }),
  buildMediaEvent('json', [`${CDN}/glacier-720.mp4`], {
    title: 'Glacier',
    itemIds: ['g7'],
    thumbnailUrl: `${CDN}/glacier.jpg`,
  }),
];

async function openFeed() {
  const detection = startDetection();
  await detection.postEvents(FEED_EVENTS);
  return {
    ...detection,
    listTitles: () =>
      selectCandidates(detection.store.getState()).map(({ title }) => title),
  };
}

async function scrollLongFeed({ postEvents, remoteFiles }) {
  for (let pageIndex = 0; pageIndex < 4; pageIndex++) {
    const urls = Array.from(
      { length: 100 },
      (_, index) => `${CDN}/${pageIndex}/${index}.mp4`,
    );
    urls.forEach(url =>
      remoteFiles.serveFile(url, { body: 'video', contentType: 'video/mp4' }),
    );
    await postEvents(urls.map(url => buildMediaEvent('json', [url])));
  }
}

test.each([
  ['source', { requestUrl: `${CDN}/glacier-720.mp4` }, 'Glacier'],
  ['segment', { requestUrl: `${CDN}/aurora/720-0.m2t` }, 'Aurora'],
  ['poster', { thumbnailUrl: `${CDN}/glacier.jpg` }, 'Glacier'],
  ['duration', { durationMs: 11_000 }, 'Glacier'],
])(
  "lists first the video that matches the playing element's %s",
  async (_, player, expectedTitle) => {
    const { postEvents, listTitles } = await openFeed();

    await postEvents([buildPlayerEvent({ ...player, isPlaying: true })]);

    expect(listTitles()[0]).toBe(expectedTitle);
  },
);

test('lists an audible video before a larger muted one', async () => {
  const { postEvents, listTitles } = await openFeed();

  await postEvents([
    buildPlayerEvent({
      id: 'a',
      requestUrl: `${CDN}/dunes-720.mp4`,
      isPlaying: true,
      isAudible: false,
      visibleArea: 900,
    }),
    buildPlayerEvent({
      id: 'b',
      requestUrl: `${CDN}/glacier-720.mp4`,
      isPlaying: true,
      visibleArea: 100,
    }),
  ]);

  expect(listTitles()[0]).toBe('Glacier');
});

test('re-ranks, and keeps the list, when the URL changes within the origin', async () => {
  const { store, listTitles } = await openFeed();

  store.dispatch(pageUrlChanged('https://videos.example/clip/g7'));

  expect(listTitles()).toEqual(['Glacier', 'Dunes', 'Aurora']);
});

test('clears the list when the origin changes', async () => {
  const { store, listTitles } = await openFeed();

  store.dispatch(pageUrlChanged('https://other.example/'));

  expect(listTitles()).toEqual([]);
});

test.each([
  [true, 0],
  [false, 3],
])(
  'a new document with isTopFrame %s leaves %i candidates',
  async (isTopFrame, expectedCount) => {
    const { postEvents } = await openFeed();

    expect(
      await postEvents([], { documentId: 'document-2', isTopFrame }),
    ).toHaveLength(expectedCount);
  },
);

test('lists first a link that the user opens', async () => {
  const { store, listTitles } = await openFeed();

  expect(
    await store.dispatch(reportMediaLink({ url: `${CDN}/planet-720.mp4` })),
  ).toBe(true);
  expect(listTitles()[0]).toBe('planet-720');
});

test('reports that an opened image link is not media', async () => {
  const { store } = await openFeed();

  expect(
    await store.dispatch(reportMediaLink({ url: `${CDN}/planet.jpg` })),
  ).toBe(false);
});

test('bounds the candidates and the stored reports on a long feed', async () => {
  const feed = await openFeed();

  await scrollLongFeed(feed);

  expect(feed.listTitles()).toHaveLength(MAX_CANDIDATE_COUNT);
  expect(feed.store.getState().detection.findings.reports).toHaveLength(
    MAX_REPORT_COUNT,
  );
});

test('lists first a playing video from the end of a long feed', async () => {
  const feed = await openFeed();
  await scrollLongFeed(feed);

  const [first] = await feed.postEvents([
    buildPlayerEvent({ requestUrl: `${CDN}/3/90.mp4`, isPlaying: true }),
  ]);

  expect(first.variants[0].url).toBe(`${CDN}/3/90.mp4`);
});
