import { useIsFocused } from '@react-navigation/native';
import { useCallback, useEffect, useState } from 'react';

import { useAppSelector } from '@/hooks/redux';
import { useAdapters } from '@/hooks/useAdapters';
import { selectLifecycleState } from '@/store/device/selectors';
import { selectActiveTaskCount } from '@/store/downloads/selectors';
import type { DiskSpace } from '@/types/adapters/fileSystem';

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

  const measureStorage = useCallback(() => {
    fileSystem
      .measureUsedBytes()
      .then(usedBytes =>
        setMeasurement({
          status: 'measured',
          usage: { usedBytes, ...fileSystem.getDiskSpace() },
        }),
      )
      .catch(() => setMeasurement({ status: 'failed' }));
  }, [fileSystem]);

  useEffect(() => {
    if (isVisible) {
      measureStorage();
    }
  }, [isVisible, activeTaskCount, measureStorage]);

  return { measurement, measureStorage };
}
