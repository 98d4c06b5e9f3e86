import { selectLifecycleState } from '../device/selectors';
import { selectIsLockerOpen } from '../locker/selectors';
import { observeStore } from '../observeStore';
import type { StartController } from '../types';
import { receivePlayerEvent } from './receivePlayerEvent';
import { selectIsBackgroundPlayAllowed } from './selectors';
import { dropUnavailableFiles, endSession } from './sessionThunks';
import { commitCheckpoint, savePosition } from './transportThunks';

/** Connects the player to the store outside React, so that a queue advances with the screen off. */
export const startPlaybackController: StartController = (
  store,
  { adapters: { mediaPlayer } },
) => {
  const handleVisibilityChange = (): void =>
    store.dispatch(dropUnavailableFiles());

  store.dispatch(commitCheckpoint());
  const unsubscribeFunctions = [
    mediaPlayer.subscribe(event => store.dispatch(receivePlayerEvent(event))),
    observeStore(store, state => state.library, handleVisibilityChange),
    observeStore(store, selectIsLockerOpen, handleVisibilityChange),
    observeStore(store, selectIsBackgroundPlayAllowed, isAllowed =>
      mediaPlayer.setBackgroundPlay(isAllowed),
    ),
    observeStore(store, selectLifecycleState, lifecycleState => {
      if (lifecycleState !== 'active') {
        store.dispatch(savePosition());
      }
    }),
  ];

  return () => {
    store.dispatch(endSession());
    unsubscribeFunctions.forEach(unsubscribe => unsubscribe());
  };
};
