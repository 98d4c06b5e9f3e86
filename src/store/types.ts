import type {
  Store,
  ThunkAction,
  ThunkDispatch,
  UnknownAction,
} from '@reduxjs/toolkit';
import type { Mutex } from 'async-mutex';

import type { ServiceAdapters } from '@/types/adapters';
import type { KeyedMutex } from '@/utils/keyedMutex';

import type { rootReducer } from './rootReducer';

export type RootState = ReturnType<typeof rootReducer>;

/** The third argument of every thunk, and the second of every controller. */
export interface StoreContext {
  adapters: ServiceAdapters;
  /** Serialises operations on one media file; the key is its id. */
  mediaFileMutex: KeyedMutex;
  /** Serialises operations on the LockerConfig in the secure store. */
  lockerConfigMutex: Mutex;
  /** Writes the persisted state now. Resolves to false when the write fails; it is then retried. */
  flushState(): Promise<boolean>;
}

export type AppDispatch = ThunkDispatch<RootState, StoreContext, UnknownAction>;

export type AppThunk<Result = void> = ThunkAction<
  Result,
  RootState,
  StoreContext,
  UnknownAction
>;

export type RootStore = Store<RootState> & { dispatch: AppDispatch };

export type StopController = () => void | Promise<void>;

/** Long-lived work outside React that connects the store to adapters. */
export type StartController = (
  store: RootStore,
  context: StoreContext,
) => StopController;
