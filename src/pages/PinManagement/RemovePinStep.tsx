import { useNavigation } from '@react-navigation/native';
import React from 'react';

import Button from '@/components/controls/Button';
import PinStepPage from '@/components/locker/PinStepPage';
import StatusMessage from '@/components/status/StatusMessage';
import { useAppSelector } from '@/hooks/redux';
import { usePinOperation } from '@/hooks/usePinOperation';
import { useToast } from '@/hooks/useToast';
import { selectHasUnfinishedPrivateTask } from '@/store/downloads/selectors';
import { selectLockedMediaRecords } from '@/store/library/selectors';
import { type PinRemovalResult, removePin } from '@/store/locker/removePin';
import { formatCount } from '@/utils/format';

interface RemovePinStepProps {
  onClose: () => void;
}

function buildWarning(lockedFileCount: number): string {
  return lockedFileCount === 0
    ? 'The Locker is empty. You will need a new PIN to use it again.'
    : `${formatCount(lockedFileCount, 'file')} will move from the Locker to the Library, in view of anyone who uses this phone.`;
}

/** Warns about removing the PIN, or explains why it cannot be removed yet. */
const RemovePinStep: React.FC<RemovePinStepProps> = ({ onClose }) => {
  const navigation = useNavigation();
  const showToast = useToast();
  const { isSaving, runOperation } = usePinOperation();
  const hasPrivateTask = useAppSelector(selectHasUnfinishedPrivateTask);
  const lockedFileCount = useAppSelector(selectLockedMediaRecords).length;

  function handleResult(result: PinRemovalResult): void {
    if (result === 'removed') {
      showToast({ tone: 'success', message: 'PIN removed' });
      onClose();
    } else if (result === 'files_remain') {
      showToast({
        tone: 'error',
        message:
          'Some files are still in the Locker, so your PIN was kept. Try again.',
      });
    }
  }

  return (
    <PinStepPage onBack={onClose}>
      {hasPrivateTask ? (
        <StatusMessage
          icon="download-lock"
          title="Your PIN is still needed"
          message="A private download is unfinished. Let it finish or cancel it first."
        >
          <Button
            label="Open Downloads"
            onPress={() =>
              navigation.navigate(
                'Home',
                { screen: 'Downloads' },
                { pop: true },
              )
            }
          />
        </StatusMessage>
      ) : (
        <StatusMessage
          icon="lock-open-variant"
          title="Remove your PIN?"
          message={buildWarning(lockedFileCount)}
        >
          <Button
            label="Remove PIN"
            onPress={() => runOperation(removePin(), handleResult)}
            isLoading={isSaving}
          />
          <Button
            variant="link"
            label="Keep PIN"
            onPress={onClose}
            disabled={isSaving}
          />
        </StatusMessage>
      )}
    </PinStepPage>
  );
};

export default RemovePinStep;
