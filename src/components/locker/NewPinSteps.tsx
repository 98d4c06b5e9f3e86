import React, { useState } from 'react';

import Button from '@/components/controls/Button';
import { MAX_PIN_LENGTH, MIN_PIN_LENGTH } from '@/constants/locker';

import PinPad from './PinPad';
import PinStepPage from './PinStepPage';
import PromptHeading from './PromptHeading';

const CHOICE_MESSAGE = `Choose ${MIN_PIN_LENGTH} to ${MAX_PIN_LENGTH} digits for your Locker.`;
const MISMATCH_MESSAGE = 'The PINs did not match. Start again.';

export interface NewPinStepsProps {
  title: string;
  /** The number of steps in the whole flow, of which these are the first two. */
  stepCount: number;
  onBack: () => void;
  onConfirm: (pin: string) => void;
  isSaving?: boolean;
}

/** Asks for a new PIN twice. */
const NewPinSteps: React.FC<NewPinStepsProps> = ({
  title,
  stepCount,
  onBack,
  onConfirm,
  isSaving,
}) => {
  const [pin, setPin] = useState('');
  const [chosenPin, setChosenPin] = useState<string>();
  const [hasMismatch, setHasMismatch] = useState(false);
  const isConfirming = chosenPin !== undefined;

  function handleChange(value: string): void {
    setPin(value);
    setHasMismatch(false);
  }

  function handleRestart(): void {
    setChosenPin(undefined);
    setPin('');
  }

  function handleContinue(): void {
    if (!isConfirming) {
      setChosenPin(pin);
      setPin('');
    } else if (pin === chosenPin) {
      onConfirm(pin);
    } else {
      handleRestart();
      setHasMismatch(true);
    }
  }

  return (
    <PinStepPage
      step={{ number: isConfirming ? 2 : 1, count: stepCount }}
      onBack={isConfirming ? handleRestart : onBack}
      footer={
        <Button
          label="Continue"
          onPress={handleContinue}
          disabled={pin.length < (chosenPin?.length ?? MIN_PIN_LENGTH)}
          isLoading={isSaving}
        />
      }
    >
      <PinPad
        heading={
          <PromptHeading
            icon="shield-lock"
            title={isConfirming ? 'Confirm your PIN' : title}
            message={
              isConfirming ? 'Enter the same digits again.' : CHOICE_MESSAGE
            }
            errorMessage={hasMismatch ? MISMATCH_MESSAGE : undefined}
          />
        }
        value={pin}
        maxLength={chosenPin?.length ?? MAX_PIN_LENGTH}
        onChange={handleChange}
        hasError={hasMismatch}
      />
    </PinStepPage>
  );
};

export default NewPinSteps;
