import React from 'react';

import PinPrompt from '@/components/locker/PinPrompt';
import PinStepPage from '@/components/locker/PinStepPage';
import { useCredentialInput } from '@/hooks/useCredentialInput';
import { authorizeWithPin } from '@/store/locker/accessThunks';
import type { PinOperation } from '@/types/locker';

interface CurrentPinStepProps {
  operation: PinOperation;
  message: string;
  pinLength: number;
  onBack: () => void;
  onForgotPress: () => void;
}

/** Authorizes operation with the current PIN. */
const CurrentPinStep: React.FC<CurrentPinStepProps> = ({
  operation,
  onBack,
  ...promptProps
}) => {
  const input = useCredentialInput('PIN', pin =>
    authorizeWithPin(operation, pin),
  );
  return (
    <PinStepPage onBack={onBack}>
      <PinPrompt
        {...promptProps}
        title="Enter your current PIN"
        input={input}
      />
    </PinStepPage>
  );
};

export default CurrentPinStep;
