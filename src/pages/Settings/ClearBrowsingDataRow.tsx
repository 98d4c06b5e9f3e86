import React, { useState } from 'react';

import ActionDialog from '@/components/overlays/ActionDialog';
import { useAppDispatch } from '@/hooks/redux';
import { useToast } from '@/hooks/useToast';
import { clearBrowsingData } from '@/store/browser/thunks';

import LinkRow from './LinkRow';

type ClearingStep = 'idle' | 'confirming' | 'clearing';

interface ClearBrowsingDataRowProps {
  onCleared: () => void;
}

/** The row and the confirmation that it opens. */
const ClearBrowsingDataRow: React.FC<ClearBrowsingDataRowProps> = ({
  onCleared,
}) => {
  const dispatch = useAppDispatch();
  const showToast = useToast();
  const [step, setStep] = useState<ClearingStep>('idle');

  async function handleConfirm(): Promise<void> {
    setStep('clearing');
    try {
      await dispatch(clearBrowsingData());
      showToast({ message: 'Browsing data cleared', tone: 'success' });
      onCleared();
    } catch {
      showToast({
        message: 'Some browsing data could not be cleared. Try again.',
        tone: 'error',
      });
    }
    setStep('idle');
  }

  return (
    <>
      <LinkRow
        label="Clear browsing data"
        icon="broom"
        onPress={() => setStep('confirming')}
      />
      {step !== 'idle' && (
        <ActionDialog
          title="Clear browsing data?"
          message="This closes the open page and deletes cookies, cache and site data. Sites will sign you out. Bookmarks and saved media stay."
          confirmLabel="Clear"
          isLoading={step === 'clearing'}
          onConfirm={handleConfirm}
          onCancel={() => setStep('idle')}
        />
      )}
    </>
  );
};

export default ClearBrowsingDataRow;
