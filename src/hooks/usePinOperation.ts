import { useState } from 'react';

import type { AppThunk } from '@/store/types';

import { useAppDispatch } from './redux';
import { useToast } from './useToast';

interface PinOperationRunner {
  isSaving: boolean;
  runOperation<Result>(
    operation: AppThunk<Promise<Result>>,
    onSuccess?: (result: Result) => void,
  ): Promise<void>;
}

/** Runs a change to the secure store, and shows a toast when it fails. */
export function usePinOperation(): PinOperationRunner {
  const dispatch = useAppDispatch();
  const showToast = useToast();
  const [isSaving, setIsSaving] = useState(false);

  function handleFailure(): void {
    showToast({
      tone: 'error',
      message: 'The change could not be saved. Try again.',
    });
  }

  return {
    isSaving,
    async runOperation(operation, onSuccess) {
      setIsSaving(true);
      await dispatch(operation).then(onSuccess, handleFailure);
      setIsSaving(false);
    },
  };
}
