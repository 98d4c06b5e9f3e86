import type { RootStore, StopController, StoreContext } from '../types';
import { lifecycleChanged, networkChanged } from './slice';

/** Mirrors the network and lifecycle states into the store; resolves once both are known. */
export async function startDeviceController(
  store: RootStore,
  { adapters }: StoreContext,
): Promise<StopController> {
  const { appLifecycle, networkMonitor } = adapters;
  store.dispatch(networkChanged(await networkMonitor.getState()));
  store.dispatch(lifecycleChanged(appLifecycle.getState()));

  const unsubscribeNetwork = networkMonitor.subscribe(state =>
    store.dispatch(networkChanged(state)),
  );
  const unsubscribeLifecycle = appLifecycle.subscribe(state =>
    store.dispatch(lifecycleChanged(state)),
  );
  return () => {
    unsubscribeNetwork();
    unsubscribeLifecycle();
  };
}
