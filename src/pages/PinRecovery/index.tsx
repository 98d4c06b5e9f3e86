import React from 'react';

import Button from '@/components/controls/Button';
import LockerStatusPage from '@/components/locker/LockerStatusPage';
import NewPinSteps from '@/components/locker/NewPinSteps';
import PinStepPage from '@/components/locker/PinStepPage';
import StatusMessage from '@/components/status/StatusMessage';
import { useAppSelector } from '@/hooks/redux';
import { useLockerConfig } from '@/hooks/useLockerConfig';
import { usePinChange } from '@/hooks/usePinChange';
import { usePinSession } from '@/hooks/usePinSession';
import { selectAuthorizedOperation } from '@/store/locker/selectors';
import type { RootScreenProps } from '@/types/routes';

import AnswerStep from './AnswerStep';

/** Resets a forgotten PIN with the recovery answer. */
const PinRecoveryPage: React.FC<RootScreenProps<'PinRecovery'>> = ({
  route,
}) => {
  const { status, summary, refreshConfig } = useLockerConfig();
  const authorizedOperation = useAppSelector(selectAuthorizedOperation);
  const { sessionId, closeScreen } = usePinSession();
  const pinChange = usePinChange({ ...route.params, onClose: closeScreen });

  if (authorizedOperation === 'changePin') {
    return <NewPinSteps {...pinChange} />;
  }
  if (!summary) {
    return (
      <LockerStatusPage
        status={status}
        onRetry={refreshConfig}
        onBack={closeScreen}
      />
    );
  }
  if (summary.recoveryQuestion !== undefined) {
    return (
      <AnswerStep
        key={sessionId}
        question={summary.recoveryQuestion}
        onBack={closeScreen}
      />
    );
  }
  return (
    <PinStepPage onBack={closeScreen}>
      <StatusMessage
        icon="lock-question"
        title="This PIN cannot be reset"
        message="No recovery question was set, so only the PIN opens the Locker."
      >
        <Button label="Go back" onPress={closeScreen} />
      </StatusMessage>
    </PinStepPage>
  );
};

export default PinRecoveryPage;
