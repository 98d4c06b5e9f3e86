import React, { useState } from 'react';

import TextField from '@/components/controls/TextField';

interface DialogTextFieldProps extends Omit<
  React.ComponentProps<typeof TextField>,
  'value' | 'defaultValue'
> {
  initialText: string;
  onChangeText: (text: string) => void;
}

/** A TextField that holds its own text: a value passed through a Portal arrives late and moves the caret. */
const DialogTextField: React.FC<DialogTextFieldProps> = ({
  initialText,
  onChangeText,
  ...fieldProps
}) => {
  const [text, setText] = useState(initialText);

  function handleChangeText(changedText: string): void {
    setText(changedText);
    onChangeText(changedText);
  }

  return (
    <TextField {...fieldProps} value={text} onChangeText={handleChangeText} />
  );
};

export default DialogTextField;
