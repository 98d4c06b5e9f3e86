import { createMemoryAdapters } from '@dev/adapters/memory';
import { startPlaybackStore } from '@dev/testing/startPlaybackStore';

import { selectMediaRecordById } from '../library/selectors';
import { startRuntime } from '../startRuntime';
import { startSession } from './sessionThunks';
import { pausePlayback } from './transportThunks';

jest.useFakeTimers();

let store, mediaPlayer, fileSystem;

const waitForStateWrite = () => jest.advanceTimersByTimeAsync(1000);

async function getPositionAfterKill() {
  await waitForStateWrite();
  const runtime = await startRuntime(createMemoryAdapters({ fileSystem }));
  await runtime.stopRuntime();
  return selectMediaRecordById(runtime.store.getState(), 'film').lastPositionMs;
}

beforeEach(async () => {
  ({ store, mediaPlayer, fileSystem } = await startPlaybackStore([
    { id: 'film' },
  ]));
  store.dispatch(startSession('film'));
  await waitForStateWrite();
});

test('a kill during playback keeps the position of the last checkpoint', async () => {
  mediaPlayer.advanceTime(10_000);
  mediaPlayer.advanceTime(2000);

  expect(await getPositionAfterKill()).toBe(10_000);
});

test('a kill after a pause keeps the position of the pause', async () => {
  mediaPlayer.advanceTime(10_000);
  await waitForStateWrite();
  mediaPlayer.advanceTime(2000);

  store.dispatch(pausePlayback());

  expect(await getPositionAfterKill()).toBe(12_000);
});

test('a checkpoint writes no other slice', async () => {
  const writeFile = jest.spyOn(fileSystem, 'writeFile');

  mediaPlayer.advanceTime(10_000);
  await waitForStateWrite();

  expect(writeFile.mock.calls.map(([path]) => path)).toEqual([
    'state/playbackCheckpoint-1.json',
  ]);
});
