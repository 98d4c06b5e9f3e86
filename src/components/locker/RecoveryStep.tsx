import React, { useState } from 'react';
import { StyleSheet, View } from 'react-native';

import Button from '@/components/controls/Button';
import ActionDialog from '@/components/overlays/ActionDialog';
import NoticeCard from '@/components/status/NoticeCard';
import { getRecoveryErrors } from '@/services/locker/recovery';
import { palette, spacingScale } from '@/styles/tokens';
import type { Recovery } from '@/types/locker';

import PinStepForm from './PinStepForm';
import PinStepPage, { type StepPosition } from './PinStepPage';
import PromptHeading from './PromptHeading';
import QuestionField from './QuestionField';
import RecoveryAnswerField from './RecoveryAnswerField';

interface RecoveryStepProps {
  step?: StepPosition;
  onBack: () => void;
  /** Called for each edit, since typing produces no touch inside the app. */
  onEdit: () => void;
  onSave: (recovery: Recovery) => void;
  /** Adds a Skip button. */
  onSkip?: () => void;
  isSaving: boolean;
}

/** The form for a recovery question and its answer. */
const RecoveryStep: React.FC<RecoveryStepProps> = ({
  step,
  onBack,
  onEdit,
  onSave,
  onSkip,
  isSaving,
}) => {
  const [recovery, setRecovery] = useState<Recovery>({
    question: '',
    answer: '',
  });
  const [wasSubmitted, setWasSubmitted] = useState(false);
  const [isDiscardDialogOpen, setIsDiscardDialogOpen] = useState(false);
  const errors = getRecoveryErrors(recovery);
  const visibleErrors = wasSubmitted ? errors : undefined;
  const hasText = recovery.question !== '' || recovery.answer !== '';

  function handleChange(changes: Partial<Recovery>): void {
    setRecovery({ ...recovery, ...changes });
    onEdit();
  }

  function handleSubmit(): void {
    setWasSubmitted(true);
    if (!errors && !isSaving) {
      onSave(recovery);
    }
  }

  return (
    <PinStepPage
      step={step}
      onBack={hasText ? () => setIsDiscardDialogOpen(true) : onBack}
      footer={
        <View style={styles.actions}>
          {onSkip && (
            <Button
              variant="secondary"
              label="Skip"
              onPress={onSkip}
              disabled={isSaving}
              style={styles.action}
            />
          )}
          <Button
            label="Save"
            onPress={handleSubmit}
            isLoading={isSaving}
            style={styles.action}
          />
        </View>
      }
    >
      <PinStepForm>
        <PromptHeading
          icon="lock-question"
          title="Recovery question"
          message="Its answer resets a forgotten PIN."
        />
        <QuestionField
          value={recovery.question}
          onChange={question => handleChange({ question })}
          errorMessage={visibleErrors?.question}
        />
        <RecoveryAnswerField
          value={recovery.answer}
          onChange={answer => handleChange({ answer })}
          onSubmit={handleSubmit}
          errorMessage={visibleErrors?.answer}
        />
        <NoticeCard
          icon="eye-outline"
          iconColor={palette.warning}
          message="Anyone with this phone can read the question. Choose an answer that family and friends cannot guess."
        />
      </PinStepForm>
      {isDiscardDialogOpen && (
        <ActionDialog
          title="Discard this question?"
          message="What you typed will not be saved."
          confirmLabel="Discard"
          onConfirm={onBack}
          cancelLabel="Keep editing"
          onCancel={() => setIsDiscardDialogOpen(false)}
        />
      )}
    </PinStepPage>
  );
};

const styles = StyleSheet.create({
  actions: { flexDirection: 'row', gap: spacingScale.sm },
  action: { flex: 1 },
});

export default RecoveryStep;
