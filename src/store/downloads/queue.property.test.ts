import fc from 'fast-check';

import {
  enqueueVideo,
  OFFLINE,
  ON_MOBILE_DATA,
  ON_WIFI,
} from '../../../__tests__/support/downloads';
import {
  advanceTime,
  startQueue,
} from '../../../__tests__/support/queueHarness';
import { settingsChanged } from '../settings/slice';
import { selectAllTasks, selectRunningTasks } from './selectors';
import * as thunks from './taskThunks';

const RUN_OPTIONS = { seed: 20_270_109, numRuns: 30 };

function pickTask({ store }, index) {
  const tasks = selectAllTasks(store.getState());
  return tasks[index % tasks.length];
}

/** Cuts or restores the internet behind a connected network. Android reports that as OFFLINE instead. */
function setInternet({ adapters }, hasInternet) {
  if (adapters.platform === 'ios') {
    adapters.remoteFiles.setUnreachableUrls(hasInternet ? undefined : /./);
  }
}

const userAction = fc
  .tuple(
    fc.constantFrom(
      thunks.pauseDownload,
      thunks.resumeDownload,
      thunks.cancelDownload,
      thunks.retryDownload,
      thunks.removeDownload,
      thunks.pauseAllDownloads,
      thunks.resumeAllDownloads,
      thunks.clearCompletedDownloads,
    ),
    fc.nat(),
  )
  .map(
    ([thunk, index]) =>
      queue =>
        queue.store.dispatch(thunk(pickTask(queue, index)?.id)),
  );

const event = fc.oneof(
  { weight: 3, arbitrary: userAction },
  { weight: 2, arbitrary: fc.constant(queue => enqueueVideo(queue)) },
  fc
    .constantFrom(OFFLINE, ON_MOBILE_DATA, ON_WIFI)
    .map(state => queue => queue.adapters.networkMonitor.setState(state)),
  fc
    .record({
      maxParallel: fc.integer({ min: 1, max: 5 }),
      wifiOnly: fc.boolean(),
    })
    .map(settings => queue => queue.store.dispatch(settingsChanged(settings))),
  fc.boolean().map(
    isHeld =>
      ({ adapters: { remoteFiles } }) =>
        isHeld ? remoteFiles.holdTransfers() : remoteFiles.releaseTransfers(),
  ),
  fc.boolean().map(hasInternet => queue => setInternet(queue, hasInternet)),
  fc
    .constantFrom(0, 1000, 5000, 21_000)
    .map(durationMs => () => advanceTime(durationMs)),
);

const eventSequence = fc.array(event, { minLength: 10, maxLength: 40 });

describe.each(['android', 'ios'])('on %s', platform => {
  test('running tasks never exceed maxParallel', () =>
    fc.assert(
      fc.asyncProperty(eventSequence, async events => {
        const queue = await startQueue({ platform, maxParallel: 2 });

        for (const applyEvent of events) {
          await applyEvent(queue);
          const state = queue.store.getState();
          expect(selectRunningTasks(state).length).toBeLessThanOrEqual(
            state.settings.maxParallel,
          );
        }
        await queue.stopRuntime();
      }),
      RUN_OPTIONS,
    ));

  test('on a working network, every task that the user has not stopped completes', () =>
    fc.assert(
      fc.asyncProperty(eventSequence, async events => {
        const queue = await startQueue({ platform, maxParallel: 2 });
        for (const applyEvent of events) {
          await applyEvent(queue);
        }

        setInternet(queue, true);
        await queue.setNetwork(ON_WIFI);
        await queue.releaseTransfers();
        await advanceTime(10_000);

        const stuckTasks = selectAllTasks(queue.store.getState()).filter(
          task =>
            !['completed', 'cancelled'].includes(task.state) &&
            task.pauseReason !== 'user',
        );
        expect(stuckTasks).toEqual([]);
        await queue.stopRuntime();
      }),
      RUN_OPTIONS,
    ));
});
