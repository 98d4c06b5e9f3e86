import React from 'react';

import NewPinSteps from '@/components/locker/NewPinSteps';
import { usePinChange } from '@/hooks/usePinChange';

interface ChangePinStepsProps {
  onClose: () => void;
}

/** Replaces the PIN. */
const ChangePinSteps: React.FC<ChangePinStepsProps> = ({ onClose }) => (
  <NewPinSteps {...usePinChange({ onClose })} />
);

export default ChangePinSteps;
