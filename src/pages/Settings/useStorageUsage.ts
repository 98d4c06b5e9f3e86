import { useIsFocused } from '@react-navigation/native';
import { Mutex } from 'async-mutex';
import { useCallback, useEffect, useState } from 'react';

import { useAppSelector } from '@/hooks/redux';
import { useAdapters } from '@/hooks/useAdapters';
import { selectLifecycleState } from '@/store/device/selectors';
import { selectActiveTaskCount } from '@/store/downloads/selectors';
import type { DiskSpace, FileSystem } from '@/types/adapters/fileSystem';
import { ignoreRejection } from '@/utils/ignoreRejection';

export interface StorageUsage extends DiskSpace {
  usedBytes: number;
}

export type StorageMeasurement =
  | { status: 'measuring' | 'failed'; usage?: undefined }
  | { status: 'measured'; usage: StorageUsage };

interface StorageUsageState {
  measurement: StorageMeasurement;
  measureStorage: () => void;
}

async function readMeasurement(
  fileSystem: FileSystem,
): Promise<StorageMeasurement> {
  try {
    const usedBytes = await fileSystem.measureUsedBytes();
    return {
      status: 'measured',
      usage: { usedBytes, ...fileSystem.getDiskSpace() },
    };
  } catch {
    return { status: 'failed' };
  }
}

/** Measures whenever the screen comes into view, and when a download ends while it is in view. */
export function useStorageUsage(): StorageUsageState {
  const { fileSystem } = useAdapters();
  const isFocused = useIsFocused();
  const isVisible =
    useAppSelector(selectLifecycleState) === 'active' && isFocused;
  const activeTaskCount = useAppSelector(selectActiveTaskCount);
  const [measurement, setMeasurement] = useState<StorageMeasurement>({
    status: 'measuring',
  });
  const [mutex] = useState(() => new Mutex());

  const measureStorage = useCallback(() => {
    // Each measurement visits every file, so only the newest request waits for the running one.
    mutex.cancel();
    ignoreRejection(
      mutex
        .runExclusive(() => readMeasurement(fileSystem))
        .then(setMeasurement),
    );
  }, [fileSystem, mutex]);

  useEffect(() => {
    if (isVisible) {
      measureStorage();
    }
  }, [isVisible, activeTaskCount, measureStorage]);

  return { measurement, measureStorage };
}
