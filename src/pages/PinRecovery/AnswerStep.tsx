import React from 'react';
import { StyleSheet, Text, View } from 'react-native';

import Button from '@/components/controls/Button';
import LockoutHeading from '@/components/locker/LockoutHeading';
import PinStepForm from '@/components/locker/PinStepForm';
import PinStepPage from '@/components/locker/PinStepPage';
import PromptHeading from '@/components/locker/PromptHeading';
import RecoveryAnswerField from '@/components/locker/RecoveryAnswerField';
import { useCredentialInput } from '@/hooks/useCredentialInput';
import { authorizePinReset } from '@/store/locker/accessThunks';
import {
  cornerRadii,
  palette,
  spacingScale,
  typography,
} from '@/styles/tokens';

interface AnswerStepProps {
  question: string;
  onBack: () => void;
}

/** Asks the recovery question. */
const AnswerStep: React.FC<AnswerStepProps> = ({ question, onBack }) => {
  const input = useCredentialInput('answer', authorizePinReset);
  const { value, lockoutUntil } = input;
  const isLockedOut = lockoutUntil !== undefined;
  const canSubmit = !isLockedOut && value.trim() !== '';

  function handleSubmit(): void {
    if (canSubmit) {
      input.onSubmit(value);
    }
  }

  return (
    <PinStepPage
      onBack={onBack}
      footer={
        <Button
          label="Continue"
          onPress={handleSubmit}
          disabled={!canSubmit}
          isLoading={input.isVerifying}
        />
      }
    >
      <PinStepForm>
        {isLockedOut ? (
          <LockoutHeading lockoutUntil={lockoutUntil} />
        ) : (
          <PromptHeading
            icon="lock-reset"
            title="Reset your PIN"
            message="Answer your recovery question."
          />
        )}
        <View style={styles.questionCard}>
          <Text style={typography.metadata}>Your question</Text>
          <Text style={typography.bodyStrong}>{question}</Text>
        </View>
        <RecoveryAnswerField
          value={value}
          onChange={input.onChange}
          onSubmit={handleSubmit}
          errorMessage={input.errorMessage}
          disabled={isLockedOut}
        />
      </PinStepForm>
    </PinStepPage>
  );
};

const styles = StyleSheet.create({
  questionCard: {
    gap: spacingScale.xs,
    padding: spacingScale.lg,
    borderRadius: cornerRadii.card,
    backgroundColor: palette.cardSurface,
  },
});

export default AnswerStep;
