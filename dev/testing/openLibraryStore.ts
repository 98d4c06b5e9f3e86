import { reconcileLibrary } from '@/store/library/reconcileLibrary';
import { openStore } from '@/store/openStore';
import type { RootStore, StoreContext } from '@/store/types';

import { createMemoryAdapters, type MemoryAdapters } from '../adapters/memory';
import type { MemoryDeviceOptions } from '../adapters/memory/device';
import { createMemoryFileSystem } from '../adapters/memory/fileSystem';

const WRITE_METHODS = [
  'createDirectory',
  'writeFile',
  'moveFile',
  'copyFile',
  'deletePath',
] as const;

/** The first call of method whose first argument matches pathPattern. */
type FailurePoint = [
  method: (typeof WRITE_METHODS)[number],
  pathPattern: RegExp,
];

interface LibraryStore extends MemoryAdapters, StoreContext {
  store: RootStore;
  /** Makes that one call throw. */
  failAt(...failurePoint: FailurePoint): void;
  /** Makes that call and every later write throw, as if the process had died before it. */
  killAt(...failurePoint: FailurePoint): void;
  /** Opens and reconciles another store on the same disk. Rejects if a failure point was never reached. */
  restartApp(): Promise<LibraryStore>;
}

/** Opens a reconciled store without controllers. Its persistor uses timers, so tests fake them. */
export async function openLibraryStore({
  platform,
  fileSystem: disk = createMemoryFileSystem(),
}: MemoryDeviceOptions = {}): Promise<LibraryStore> {
  let pendingFailure: { point: FailurePoint; isKill: boolean } | undefined;
  let isKilled = false;

  function checkWrite(method: string, path: string): void {
    if (
      pendingFailure?.point[0] === method &&
      pendingFailure.point[1].test(path)
    ) {
      isKilled = pendingFailure.isKill;
      pendingFailure = undefined;
      throw new Error(`EIO: ${method} "${path}"`);
    }
    if (isKilled) {
      throw new Error(`${method} "${path}" after the kill`);
    }
  }

  const fileSystem = { ...disk };
  for (const method of WRITE_METHODS) {
    Object.assign(fileSystem, {
      [method](path: string, argument: string) {
        checkWrite(method, path);
        return disk[method](path, argument);
      },
    });
  }

  const adapters = createMemoryAdapters({ platform, fileSystem });
  const { store, context } = await openStore(adapters);
  await store.dispatch(reconcileLibrary());
  return {
    ...adapters,
    ...context,
    store,
    failAt: (...point) => (pendingFailure = { point, isKill: false }),
    killAt: (...point) => (pendingFailure = { point, isKill: true }),
    async restartApp() {
      if (pendingFailure) {
        throw new Error(
          `failure point ${pendingFailure.point.join(' ')} was not reached`,
        );
      }
      return openLibraryStore({ platform, fileSystem: disk });
    },
  };
}
