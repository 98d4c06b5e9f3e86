import { configureStore } from '@reduxjs/toolkit';
import { Mutex } from 'async-mutex';
import { type Persistor, persistReducer, persistStore } from 'redux-persist';

import {
  openStateStorage,
  type SlicesByName,
} from '@/services/persistence/stateStorage';
import type { ServiceAdapters } from '@/types/adapters';
import { createKeyedMutex } from '@/utils/keyedMutex';

import { selectLifecycleState } from './device/selectors';
import { stateWriteFinished } from './device/slice';
import { observeStore } from './observeStore';
import { rootReducer } from './rootReducer';
import type { RootState, RootStore, StoreContext } from './types';

const PERSISTED_SLICES: (keyof RootState)[] = [
  'bookmarks',
  'downloads',
  'library',
  'playbackCheckpoint',
  'settings',
];

interface OpenStore {
  store: RootStore;
  context: StoreContext;
  closeStore(): Promise<void>;
}

function getDefaultSlices(): SlicesByName {
  const initialState = rootReducer(undefined, { type: 'store/initialized' });
  return Object.fromEntries(
    PERSISTED_SLICES.map(name => [name, { ...initialState[name] }]),
  );
}

/** Android stops timers in the background, which would postpone a scheduled write. */
function flushWhileInBackground(
  store: RootStore,
  { flushState }: StoreContext,
): void {
  function handleChange(): void {
    if (selectLifecycleState(store.getState()) !== 'active') {
      void flushState();
    }
  }

  observeStore(store, selectLifecycleState, handleChange);
  for (const sliceName of PERSISTED_SLICES) {
    observeStore(store, state => state[sliceName], handleChange);
  }
}

/** Creates the store and resolves once it holds the persisted state. */
export async function openStore(adapters: ServiceAdapters): Promise<OpenStore> {
  const storage = await openStateStorage(
    adapters.fileSystem,
    getDefaultSlices(),
    isWritten => {
      store.dispatch(stateWriteFinished({ isWritten }));
    },
  );

  const context: StoreContext = {
    adapters,
    mediaFileMutex: createKeyedMutex(),
    lockerConfigMutex: new Mutex(),
    async flushState() {
      await persistor.flush();
      return storage.writeChangedSlices();
    },
  };

  const store = configureStore({
    reducer: persistReducer(
      {
        key: 'root',
        whitelist: PERSISTED_SLICES,
        storage,
        serialize: false,
        // @ts-expect-error redux-persist 6 reads this option, but its types omit it.
        deserialize: false,
        // After a timeout, redux-persist would overwrite the stored state with the defaults.
        timeout: 0,
      },
      rootReducer,
    ),
    middleware: getDefaultMiddleware =>
      getDefaultMiddleware({
        thunk: { extraArgument: context },
        // Both checks traverse every media record on every action.
        immutableCheck: false,
        serializableCheck: false,
      }),
  });

  const persistor = await new Promise<Persistor>(resolve => {
    const pendingPersistor = persistStore(store, null, () =>
      resolve(pendingPersistor),
    );
  });
  flushWhileInBackground(store, context);

  return {
    store,
    context,
    async closeStore() {
      await context.flushState();
      persistor.pause();
      storage.cancelScheduledWrite();
    },
  };
}
