import { startDeviceController } from '@/store/device/controller';
import { storageReconciled } from '@/store/device/slice';
import { startLockerController } from '@/store/locker/controller';
import { openStore } from '@/store/openStore';
import { startPlaybackController } from '@/store/playback/controller';
import type { RootStore } from '@/store/types';

import { createMemoryAdapters, type MemoryAdapters } from '../adapters/memory';
import { type PinSeed, seedPin } from './seedPin';

interface LockerStore {
  adapters: MemoryAdapters;
  store: RootStore;
}

/** Starts a store with the Locker's controller; use fake timers. Reused adapters model a restart. */
export async function startLockerStore(
  adapters = createMemoryAdapters(),
): Promise<LockerStore> {
  const { store, context } = await openStore(adapters);
  await startDeviceController(store, context);
  startLockerController(store, context);
  startPlaybackController(store, context);
  store.dispatch(storageReconciled());
  await context.lockerConfigMutex.waitForUnlock();
  return { adapters, store };
}

export async function startStoreWithPin(seed?: PinSeed): Promise<LockerStore> {
  const adapters = createMemoryAdapters();
  await seedPin(adapters, seed);
  return startLockerStore(adapters);
}
