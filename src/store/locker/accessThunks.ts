import type { UnknownAction } from '@reduxjs/toolkit';

import { verifyCredential } from '@/services/locker/verifyCredential';
import type { AttemptResult, Credential, PinOperation } from '@/types/locker';

import type { AppThunk } from '../types';
import { runConfigUpdate } from './configThunks';
import { selectLockerSessionId } from './selectors';
import { lockerOpened, operationAuthorized } from './slice';

/** Rejects when the secure store fails, and then grants nothing. */
export type AttemptThunk = AppThunk<Promise<AttemptResult>>;

function requestAccess(
  credential: Credential,
  grantAction: UnknownAction,
): AttemptThunk {
  return async (dispatch, getState, { adapters }) => {
    const sessionId = selectLockerSessionId(getState());
    const result = await dispatch(
      runConfigUpdate(() => verifyCredential(adapters, credential)),
    );
    // The user can leave the screen or the app while the hash is computed.
    const isSameSession = selectLockerSessionId(getState()) === sessionId;
    if (result === 'correct' && isSameSession) {
      dispatch(grantAction);
    }
    return result;
  };
}

export function unlockLocker(pin: string): AttemptThunk {
  return requestAccess({ kind: 'pin', value: pin }, lockerOpened());
}

export function authorizeWithPin(
  operation: PinOperation,
  pin: string,
): AttemptThunk {
  return requestAccess(
    { kind: 'pin', value: pin },
    operationAuthorized(operation),
  );
}

/** A correct recovery answer authorizes a new PIN, and nothing else. */
export function authorizePinReset(answer: string): AttemptThunk {
  return requestAccess(
    { kind: 'recoveryAnswer', value: answer },
    operationAuthorized('changePin'),
  );
}
