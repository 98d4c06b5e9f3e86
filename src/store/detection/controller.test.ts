import { setImmediate } from 'node:timers/promises';

import { MAX_CONCURRENT_PROBES } from '@/services/detection/createProbeQueue';
import { buildMediaEvent } from '@dev/testing/buildPageEvents';
import {
  CDN,
  concatenateClips,
  startDetection,
} from '@dev/testing/startDetection';

import { networkChanged } from '../device/slice';
import { selectIsProbing } from './selectors';

const FILE_EVENT = buildMediaEvent('element', [`${CDN}/sunrise-720.mp4`]);
const OFFLINE_CLIENT = {
  sendRequest: () => Promise.reject(new Error('offline')),
};

/** Reports ten files to a server that never answers, then loads another document. */
async function listProbeSignalsAfterNavigation() {
  const signals = [];
  const sendRequest = ({ signal }) =>
    new Promise((_, reject) => {
      signals.push(signal);
      signal.addEventListener('abort', reject);
    });
  const { postEvents } = startDetection({ httpClient: { sendRequest } });
  void postEvents(
    Array.from({ length: 10 }, (_, index) =>
      buildMediaEvent('json', [`${CDN}/${index}.mp4`]),
    ),
  );
  await setImmediate();
  await postEvents([], { documentId: 'document-2' });
  return signals;
}

test('probes the size, resolution and duration of a file', async () => {
  const [candidate] = await startDetection().postEvents([FILE_EVENT]);

  expect(candidate).toMatchObject({
    durationMs: expect.closeTo(40_000, -3),
    variants: [
      {
        format: 'mp4',
        width: 1280,
        height: 720,
        sizeBytes: concatenateClips('sunrise-720.mp4').length,
      },
    ],
  });
});

test("probes with one Range request that has the frame's Referer and user agent", async () => {
  const { postEvents, remoteFiles } = startDetection();

  await postEvents([FILE_EVENT], {
    isTopFrame: false,
    frameUrl: 'https://player.example/embed',
    userAgent: 'WebView/1',
  });

  expect(remoteFiles.requests).toMatchObject([
    {
      headers: {
        Range: 'bytes=0-65535',
        Referer: 'https://player.example/embed',
        'User-Agent': 'WebView/1',
      },
    },
  ]);
});

test.each([
  [
    'with cookies for a frame of the same site',
    'https://www.cdn.example',
    'session=1',
  ],
  [
    'without cookies for a frame of another site that claims the same site',
    'https://other.example',
    undefined,
  ],
  ['without cookies for a frame without an origin', 'null', undefined],
])('probes %s', async (_condition, senderUrl, expectedCookie) => {
  const { cookieStore, postEvents, remoteFiles } = startDetection();
  cookieStore.setCookieHeader(CDN, 'session=1');

  await postEvents([FILE_EVENT], { frameUrl: `${CDN}/watch` }, senderUrl);

  expect(remoteFiles.requests[0].headers.Cookie).toBe(expectedCookie);
});

test('reads the resolution and estimates the size of a media playlist from its first segment', async () => {
  const [candidate] = await startDetection().postEvents([
    buildMediaEvent('network', [`${CDN}/aurora/360.m3u8`]),
  ]);

  expect(candidate.variants[0]).toMatchObject({
    height: 360,
    isSizeEstimated: true,
    sizeBytes: 8 * concatenateClips('aurora/360-0.m2t').length,
  });
});

test('offers a file without a size when its probe fails', async () => {
  const candidates = await startDetection({
    httpClient: OFFLINE_CLIENT,
  }).postEvents([FILE_EVENT]);

  expect(candidates[0].variants).toEqual([
    { url: `${CDN}/sunrise-720.mp4`, format: 'mp4', isAudioOnly: false },
  ]);
});

test('repeats a failed probe when the network returns', async () => {
  const { postEvents, store } = startDetection({ httpClient: OFFLINE_CLIENT });
  await postEvents([FILE_EVENT]);

  store.dispatch(networkChanged({ isOnline: true, isWifi: true }));

  expect(selectIsProbing(store.getState())).toBe(true);
});

test('runs at most MAX_CONCURRENT_PROBES probes at once', async () => {
  expect(await listProbeSignalsAfterNavigation()).toHaveLength(
    MAX_CONCURRENT_PROBES,
  );
});

test('aborts the running probes when another document loads', async () => {
  const signals = await listProbeSignalsAfterNavigation();

  expect(new Set(signals.map(signal => signal.aborted))).toEqual(
    new Set([true]),
  );
});
