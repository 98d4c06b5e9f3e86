import { refreshLockerConfig } from '@/store/locker/configThunks';
import {
  selectLockerStatus,
  selectLockerSummary,
} from '@/store/locker/selectors';
import type { LockerStatus, LockerSummary } from '@/types/locker';

import { useAppDispatch, useAppSelector } from './redux';

interface LockerConfigState {
  status: LockerStatus;
  /** Present when status is "has_pin". */
  summary?: LockerSummary;
  refreshConfig: () => void;
}

/** Returns what the last read of the secure store found. */
export function useLockerConfig(): LockerConfigState {
  const dispatch = useAppDispatch();
  return {
    status: useAppSelector(selectLockerStatus),
    summary: useAppSelector(selectLockerSummary),
    refreshConfig: () => dispatch(refreshLockerConfig()),
  };
}
