import React, { useEffect, useEffectEvent, useState } from 'react';

import LockerStatusPage from '@/components/Pin/LockerStatusPage';
import { useAppDispatch } from '@/hooks/redux';
import { useLockerConfig } from '@/hooks/useLockerConfig';
import { usePinSession } from '@/hooks/usePinSession';
import { useToast } from '@/hooks/useToast';
import { moveMediaFiles } from '@/store/library/moveMediaFiles';
import type { RootScreenProps } from '@/types/routes';

import SetupSteps from './SetupSteps';

/** Creates the first PIN. As soon as one exists, it closes and completes the pending move. */
const PinSetupPage: React.FC<RootScreenProps<'PinSetup'>> = ({ route }) => {
  const { mediaFileIdsToLock, opensLocker = false } = route.params ?? {};
  const { status, refreshConfig } = useLockerConfig();
  const dispatch = useAppDispatch();
  const showToast = useToast();
  const { sessionId, closeScreen } = usePinSession();
  const [initialSessionId] = useState(sessionId);

  const finishSetup = useEffectEvent(() => {
    closeScreen();
    if (mediaFileIdsToLock) {
      void dispatch(
        moveMediaFiles({ ids: mediaFileIdsToLock, locked: true }),
      ).then(({ failedIds }) =>
        showToast(
          failedIds.length > 0
            ? {
                tone: 'error',
                message: 'Could not move to the Locker. Try again.',
              }
            : { tone: 'success', message: 'Moved to Locker' },
        ),
      );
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
