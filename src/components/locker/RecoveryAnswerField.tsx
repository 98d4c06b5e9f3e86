import React from 'react';

import TextField from '@/components/controls/TextField';
import { MAX_RECOVERY_TEXT_LENGTH } from '@/constants/locker';

interface RecoveryAnswerFieldProps {
  value: string;
  onChange: (value: string) => void;
  onSubmit: () => void;
  errorMessage?: string;
  disabled?: boolean;
}

/** A text field that asks the keyboard and autofill not to remember its content. */
const RecoveryAnswerField: React.FC<RecoveryAnswerFieldProps> = ({
  onChange,
  onSubmit,
  ...fieldProps
}) => (
  <TextField
    {...fieldProps}
    label="Answer"
    onChangeText={onChange}
    onSubmitEditing={() => onSubmit()}
    maxLength={MAX_RECOVERY_TEXT_LENGTH}
    returnKeyType="done"
    autoCapitalize="none"
    autoComplete="off"
    autoCorrect={false}
    spellCheck={false}
  />
);

export default RecoveryAnswerField;
