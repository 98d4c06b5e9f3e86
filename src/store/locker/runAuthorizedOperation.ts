import type { ServiceAdapters } from '@/types/adapters';
import type { PinOperation } from '@/types/locker';

import type { AppThunk } from '../types';
import { runConfigUpdate } from './configThunks';
import { selectAuthorizedOperation } from './selectors';
import { lockerOpened } from './slice';

interface OperationRequest {
  operation: PinOperation;
  /** Opens the Locker on success, unless access has ended in the meantime. */
  opensLocker?: boolean;
}

/** Runs updateConfig, or rejects unless operation is authorized. */
export function runAuthorizedOperation<Result>(
  { operation, opensLocker }: OperationRequest,
  updateConfig: (adapters: ServiceAdapters) => Promise<Result>,
): AppThunk<Promise<Result>> {
  return (dispatch, getState, { adapters }) => {
    const isAuthorized = (): boolean =>
      selectAuthorizedOperation(getState()) === operation;

    return dispatch(
      runConfigUpdate(async () => {
        if (!isAuthorized()) {
          throw new Error(`operation ${operation} is not authorized`);
        }
        const result = await updateConfig(adapters);
        if (opensLocker && isAuthorized()) {
          dispatch(lockerOpened());
        }
        return result;
      }),
    );
  };
}
