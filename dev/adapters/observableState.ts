import type { Unsubscribe } from '@/types/adapters/device';

export interface ObservableState<State> {
  getState(): State;
  setState(state: State): void;
  subscribe(listener: (state: State) => void): Unsubscribe;
}

export function createObservableState<State>(
  initialState: State,
): ObservableState<State> {
  let currentState = initialState;
  const listeners = new Set<(state: State) => void>();
  return {
    getState: () => currentState,
    setState(state) {
      currentState = state;
      listeners.forEach(listener => listener(state));
    },
    subscribe(listener) {
      listeners.add(listener);
      return () => listeners.delete(listener);
    },
  };
}
