import { useState } from 'react';

import { getRemainingAttemptCount } from '@/services/locker/lockout';
import type { AttemptThunk } from '@/store/locker/accessThunks';
import { selectLockerSummary } from '@/store/locker/selectors';
import type { AttemptResult, CredentialInput } from '@/types/locker';
import { formatCount } from '@/utils/format';

import { useAppDispatch, useAppSelector } from './redux';

type InputStatus = AttemptResult | 'editing' | 'verifying' | 'failed';

/** Connects a prompt to the shared attempt counter; credentialName appears in its messages. */
export function useCredentialInput(
  credentialName: 'PIN' | 'answer',
  buildAttempt: (value: string) => AttemptThunk,
): CredentialInput {
  const dispatch = useAppDispatch();
  const { failedAttempts = 0, lockoutUntil } =
    useAppSelector(selectLockerSummary) ?? {};
  const [value, setValue] = useState('');
  const [status, setStatus] = useState<InputStatus>('editing');
  const isVerifying = status === 'verifying';

  function handleChange(nextValue: string): void {
    if (!isVerifying) {
      setValue(nextValue);
      setStatus('editing');
    }
  }

  async function handleSubmit(submittedValue: string): Promise<void> {
    if (!isVerifying) {
      setStatus('verifying');
      const attempt = dispatch(buildAttempt(submittedValue));
      setStatus(await attempt.catch((): InputStatus => 'failed'));
      setValue('');
    }
  }

  const attemptsMessage = `${formatCount(getRemainingAttemptCount(failedAttempts), 'attempt')} left.`;
  const wrongMessage = `Wrong ${credentialName}.`;
  const errorMessages: Partial<Record<InputStatus, string>> = {
    wrong: lockoutUntil ? wrongMessage : `${wrongMessage} ${attemptsMessage}`,
    failed: `The ${credentialName} could not be checked. Try again.`,
  };
  return {
    value,
    onChange: handleChange,
    onSubmit: handleSubmit,
    isVerifying,
    errorMessage: errorMessages[status],
    attemptsMessage: failedAttempts > 0 ? attemptsMessage : undefined,
    lockoutUntil,
  };
}
