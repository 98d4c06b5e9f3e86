import type { NewPinStepsProps } from '@/components/locker/NewPinSteps';
import { changePin } from '@/store/locker/pinThunks';

import { usePinOperation } from './usePinOperation';
import { useToast } from './useToast';

interface PinChangeOptions {
  opensLocker?: boolean;
  onClose: () => void;
}

/** Returns the props with which NewPinSteps replaces the PIN, once that is authorized. */
export function usePinChange({
  opensLocker,
  onClose,
}: PinChangeOptions): NewPinStepsProps {
  const showToast = useToast();
  const { isSaving, runOperation } = usePinOperation();

  function handleSuccess(): void {
    showToast({ tone: 'success', message: 'PIN changed' });
    onClose();
  }

  return {
    title: 'Create a new PIN',
    stepCount: 2,
    onBack: onClose,
    onConfirm: pin =>
      runOperation(changePin({ pin, opensLocker }), handleSuccess),
    isSaving,
  };
}
