import React from 'react';

import RecoveryStep from '@/components/locker/RecoveryStep';
import { useAppDispatch } from '@/hooks/redux';
import { usePinOperation } from '@/hooks/usePinOperation';
import { useToast } from '@/hooks/useToast';
import { changeRecovery } from '@/store/locker/pinThunks';
import { activityReported } from '@/store/locker/slice';

interface ChangeRecoveryStepProps {
  onClose: () => void;
}

/** Sets or replaces the recovery question and its answer. */
const ChangeRecoveryStep: React.FC<ChangeRecoveryStepProps> = ({ onClose }) => {
  const dispatch = useAppDispatch();
  const showToast = useToast();
  const { isSaving, runOperation } = usePinOperation();

  function handleSuccess(): void {
    showToast({ tone: 'success', message: 'Recovery question saved' });
    onClose();
  }

  return (
    <RecoveryStep
      onBack={onClose}
      onEdit={() => dispatch(activityReported())}
      onSave={recovery => runOperation(changeRecovery(recovery), handleSuccess)}
      isSaving={isSaving}
    />
  );
};

export default ChangeRecoveryStep;
