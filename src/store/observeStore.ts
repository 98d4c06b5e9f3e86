import type { Unsubscribe } from '@/types/adapters/device';

import type { RootState, RootStore } from './types';

/** Calls onChange after each action that changes the identity of the selected value. */
export function observeStore<Value>(
  store: RootStore,
  selectValue: (state: RootState) => Value,
  onChange: (value: Value, previousValue: Value) => void,
): Unsubscribe {
  let currentValue = selectValue(store.getState());
  return store.subscribe(() => {
    const previousValue = currentValue;
    currentValue = selectValue(store.getState());
    if (currentValue !== previousValue) {
      onChange(currentValue, previousValue);
    }
  });
}
