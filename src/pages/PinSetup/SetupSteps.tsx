import React, { useEffect, useState } from 'react';

import NewPinSteps from '@/components/locker/NewPinSteps';
import RecoveryStep from '@/components/locker/RecoveryStep';
import ActionDialog from '@/components/overlays/ActionDialog';
import { useAppDispatch } from '@/hooks/redux';
import { usePinOperation } from '@/hooks/usePinOperation';
import { createPin } from '@/store/locker/pinThunks';
import { activityReported, operationAuthorized } from '@/store/locker/slice';
import type { Recovery } from '@/types/locker';

const STEP_COUNT = 3;

interface SetupStepsProps {
  opensLocker: boolean;
  wasRestarted: boolean;
  onBack: () => void;
}

/** The PIN twice, then the optional recovery question. Nothing is stored before the last step. */
const SetupSteps: React.FC<SetupStepsProps> = ({
  opensLocker,
  wasRestarted,
  onBack,
}) => {
  const dispatch = useAppDispatch();
  const { isSaving, runOperation } = usePinOperation();
  const [pin, setPin] = useState<string>();
  const [isSkipDialogOpen, setIsSkipDialogOpen] = useState(false);

  // Starts the idle timeout, so that nobody else can add a recovery answer to an abandoned setup.
  useEffect(() => {
    dispatch(operationAuthorized('createPin'));
  }, [dispatch]);

  if (pin === undefined) {
    return (
      <NewPinSteps
        title={wasRestarted ? 'Start your PIN again' : 'Create a PIN'}
        stepCount={STEP_COUNT}
        onBack={onBack}
        onConfirm={setPin}
      />
    );
  }

  const handleSave = (recovery?: Recovery): void => {
    setIsSkipDialogOpen(false);
    void runOperation(createPin({ pin, recovery, opensLocker }));
  };

  return (
    <>
      <RecoveryStep
        step={{ number: STEP_COUNT, count: STEP_COUNT }}
        onBack={() => setPin(undefined)}
        onEdit={() => dispatch(activityReported())}
        onSave={handleSave}
        onSkip={() => setIsSkipDialogOpen(true)}
        isSaving={isSaving}
      />
      {isSkipDialogOpen && (
        <ActionDialog
          title="Skip the question?"
          message="Without it, a forgotten PIN cannot be reset and your Locker stays closed for good. You can add one later in Settings."
          confirmLabel="Skip anyway"
          onConfirm={() => handleSave()}
          cancelLabel="Go back"
          onCancel={() => setIsSkipDialogOpen(false)}
        />
      )}
    </>
  );
};

export default SetupSteps;
