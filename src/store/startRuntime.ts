import type { ServiceAdapters } from '@/types/adapters';

import { startBrowserController } from './browser/controller';
import { startDetectionController } from './detection/controller';
import { startDeviceController } from './device/controller';
import { storageReconciled } from './device/slice';
import { startDownloadController } from './downloads/controller';
import { startLibraryController } from './library/controller';
import { reconcileLibrary } from './library/reconcileLibrary';
import { startLockerController } from './locker/controller';
import { openStore } from './openStore';
import { startPlaybackController } from './playback/controller';
import type { RootStore } from './types';

/** The app without its screens: the store and the controllers that act on it. */
export interface Runtime {
  store: RootStore;
  /** Resolves once records are reconciled with the disk and the download queue runs. */
  startupCompletion: Promise<void>;
  /** Stops every controller and writes the state. */
  stopRuntime(): Promise<void>;
}

/** Resolves as soon as screens can render; reconciliation continues afterwards. */
export async function startRuntime(
  adapters: ServiceAdapters,
): Promise<Runtime> {
  const { store, context, closeStore } = await openStore(adapters);
  const stopFunctions = [
    await startDeviceController(store, context),
    startLockerController(store, context),
    startBrowserController(store, context),
    startDetectionController(store, context),
    startPlaybackController(store, context),
  ];

  // The queue starts last: it must see a file that a killed process had already finished.
  async function completeStartup(): Promise<void> {
    try {
      await store.dispatch(reconcileLibrary());
    } finally {
      store.dispatch(storageReconciled());
      stopFunctions.push(
        startLibraryController(store, context),
        startDownloadController(store, context),
      );
    }
  }
  const startupCompletion = completeStartup();

  return {
    store,
    startupCompletion,
    async stopRuntime() {
      await Promise.allSettled([startupCompletion]);
      await Promise.all(
        stopFunctions.splice(0).map(stopController => stopController()),
      );
      await closeStore();
    },
  };
}
