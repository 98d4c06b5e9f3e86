import React from 'react';

import LockerStatusPage from '@/components/locker/LockerStatusPage';
import { useAppSelector } from '@/hooks/redux';
import { useLockerConfig } from '@/hooks/useLockerConfig';
import { usePinSession } from '@/hooks/usePinSession';
import { selectAuthorizedOperation } from '@/store/locker/selectors';
import type { RootScreenProps } from '@/types/routes';

import ChangePinSteps from './ChangePinSteps';
import ChangeRecoveryStep from './ChangeRecoveryStep';
import CurrentPinStep from './CurrentPinStep';
import RemovePinStep from './RemovePinStep';

const OPERATIONS = {
  changePin: {
    AuthorizedStep: ChangePinSteps,
    message: 'Then choose a new one.',
  },
  changeRecovery: {
    AuthorizedStep: ChangeRecoveryStep,
    message: 'Then set your recovery question.',
  },
  removePin: {
    AuthorizedStep: RemovePinStep,
    message: 'Then confirm its removal.',
  },
};

/** Asks for the current PIN, then changes it, removes it or sets the recovery question. */
const PinManagementPage: React.FC<RootScreenProps<'PinManagement'>> = ({
  navigation,
  route,
}) => {
  const { operation } = route.params;
  const { AuthorizedStep, message } = OPERATIONS[operation];
  const { status, summary, refreshConfig } = useLockerConfig();
  const authorizedOperation = useAppSelector(selectAuthorizedOperation);
  const { sessionId, closeScreen } = usePinSession();

  if (authorizedOperation === operation) {
    return <AuthorizedStep onClose={closeScreen} />;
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
  return (
    <CurrentPinStep
      key={sessionId}
      operation={operation}
      message={message}
      pinLength={summary.pinLength}
      onBack={closeScreen}
      onForgotPress={() =>
        navigation.replace('PinRecovery', { opensLocker: false })
      }
    />
  );
};

export default PinManagementPage;
