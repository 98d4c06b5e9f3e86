import { seedMediaFiles } from '@dev/testing/seedMediaFiles';
import { startLockerStore } from '@dev/testing/startLockerStore';

import { startSession } from '../playback/sessionThunks';
import { selectHasAccess } from './selectors';
import { activityReported, lockerOpened, operationAuthorized } from './slice';

let store;
let adapters;

async function hasAccessAfter(delayMs) {
  await jest.advanceTimersByTimeAsync(delayMs);
  return selectHasAccess(store.getState());
}

function playFile(overrides) {
  const [{ id }] = seedMediaFiles(store, adapters.fileSystem, [overrides]);
  store.dispatch(lockerOpened());
  store.dispatch(startSession(id));
}

beforeEach(async () => {
  jest.useFakeTimers();
  ({ store, adapters } = await startLockerStore());
});

afterEach(() => jest.useRealTimers());

describe.each([
  ['the open Locker', lockerOpened()],
  ['an authorization', operationAuthorized('changePin')],
])('%s', (_name, grantAction) => {
  beforeEach(() => {
    store.dispatch(grantAction);
  });

  test('ends after exactly 60 s without activity', async () => {
    expect(await hasAccessAfter(59_999)).toBe(true);
    expect(await hasAccessAfter(1)).toBe(false);
  });

  test('gets a new timeout on activity', async () => {
    await jest.advanceTimersByTimeAsync(59_000);

    store.dispatch(activityReported());

    expect(await hasAccessAfter(59_000)).toBe(true);
  });

  test('ends when the app enters the background', async () => {
    adapters.appLifecycle.setState('background');

    expect(await hasAccessAfter(0)).toBe(false);
  });

  test('outlasts an iOS system prompt', async () => {
    adapters.appLifecycle.setState('inactive');

    expect(await hasAccessAfter(0)).toBe(true);
  });
});

test('playing a locked file suspends the idle timeout', async () => {
  playFile({ locked: true });

  expect(await hasAccessAfter(600_000)).toBe(true);
});

test('pausing a locked file starts a full idle timeout', async () => {
  playFile({ locked: true });
  await jest.advanceTimersByTimeAsync(100_000);

  adapters.mediaPlayer.pausePlayback();

  expect(await hasAccessAfter(59_999)).toBe(true);
  expect(await hasAccessAfter(1)).toBe(false);
});

test('playing a Library file does not keep the Locker open', async () => {
  playFile({ locked: false, kind: 'audio' });

  expect(await hasAccessAfter(60_000)).toBe(false);
});
