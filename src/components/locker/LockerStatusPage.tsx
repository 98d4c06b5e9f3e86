import React from 'react';

import type { LockerStatus } from '@/types/locker';

import LockerUnavailable from './LockerUnavailable';
import PinStepPage from './PinStepPage';

interface LockerStatusPageProps {
  status: LockerStatus;
  onRetry: () => void;
  onBack: () => void;
}

/** Replaces the steps of a PIN screen when status does not allow them. */
const LockerStatusPage: React.FC<LockerStatusPageProps> = ({
  status,
  onRetry,
  onBack,
}) => (
  <PinStepPage onBack={onBack}>
    {status === 'unreadable' && <LockerUnavailable onRetry={onRetry} />}
  </PinStepPage>
);

export default LockerStatusPage;
