import type { RootState, RootStore } from './types';

/** Resolves to the first state, the current one included, that satisfies predicate. */
export function waitForState(
  store: RootStore,
  predicate: (state: RootState) => boolean,
): Promise<RootState> {
  return new Promise(resolve => {
    function checkState(): void {
      const state = store.getState();
      if (predicate(state)) {
        unsubscribe();
        resolve(state);
      }
    }
    const unsubscribe = store.subscribe(checkState);
    checkState();
  });
}
