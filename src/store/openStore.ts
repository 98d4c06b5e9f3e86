import { configureStore } from '@reduxjs/toolkit';
import { Mutex } from 'async-mutex';
import {
  createMigrate,
  type MigrationManifest,
  type Persistor,
  persistReducer,
  persistStore,
} from 'redux-persist';

import { openStateFile } from '@/services/persistence/stateFile';
import { createStateStorage } from '@/services/persistence/stateStorage';
import type { ServiceAdapters } from '@/types/adapters';
import { createKeyedMutex } from '@/utils/keyedMutex';

import { selectLifecycleState } from './device/selectors';
import { stateWriteFinished } from './device/slice';
import { observeStore } from './observeStore';
import { rootReducer } from './rootReducer';
import type { RootState, RootStore, StoreContext } from './types';

/** A change to the shape of a persisted slice needs the next version and a tested migration. */
const STATE_VERSION = 1;
const MIGRATIONS: MigrationManifest = {};
const PERSISTED_SLICES: (keyof RootState)[] = [
  'bookmarks',
  'downloads',
  'library',
  'settings',
];

interface OpenStore {
  store: RootStore;
  context: StoreContext;
  closeStore(): Promise<void>;
}

/** Android stops timers in the background, which would postpone redux-persist's own write. */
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
  const storage = createStateStorage(
    await openStateFile(adapters.fileSystem),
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
      return storage.writePendingContent();
    },
  };

  const store = configureStore({
    reducer: persistReducer(
      {
        key: 'root',
        version: STATE_VERSION,
        migrate: createMigrate(MIGRATIONS),
        whitelist: PERSISTED_SLICES,
        storage,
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
      storage.cancelRetry();
    },
  };
}
