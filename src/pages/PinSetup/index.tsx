import React, { useEffect, useEffectEvent, useState } from 'react';

import LockerStatusPage from '@/components/locker/LockerStatusPage';
import { useFileOperations } from '@/hooks/useFileOperations';
import { useLockerConfig } from '@/hooks/useLockerConfig';
import { usePinSession } from '@/hooks/usePinSession';
import { useToast } from '@/hooks/useToast';
import type { RootScreenProps } from '@/types/routes';

import SetupSteps from './SetupSteps';

/** Creates the first PIN. As soon as one exists, it closes and completes the pending move. */
const PinSetupPage: React.FC<RootScreenProps<'PinSetup'>> = ({ route }) => {
  const { mediaFileIdsToLock, opensLocker = false } = route.params ?? {};
  const { status, refreshConfig } = useLockerConfig();
  const { moveFiles } = useFileOperations();
  const showToast = useToast();
  const { sessionId, closeScreen } = usePinSession();
  const [initialSessionId] = useState(sessionId);

  const finishSetup = useEffectEvent(() => {
    closeScreen();
    if (mediaFileIdsToLock) {
      void moveFiles(mediaFileIdsToLock, true);
    } else {
      showToast({ tone: 'success', message: 'PIN set' });
    }
  });

  useEffect(() => {
    if (status === 'has_pin') {
      finishSetup();
    }
  }, [status]);

  if (status === 'loading' || status === 'unreadable') {
    return (
      <LockerStatusPage
        status={status}
        onRetry={refreshConfig}
        onBack={closeScreen}
      />
    );
  }
  return (
    <SetupSteps
      key={sessionId}
      opensLocker={opensLocker}
      wasRestarted={sessionId !== initialSessionId}
      onBack={closeScreen}
    />
  );
};

export default PinSetupPage;
