import React from 'react';
import { StyleSheet } from 'react-native';

import Button from '@/components/controls/Button';
import { spacingScale } from '@/styles/tokens';
import type { CredentialInput } from '@/types/locker';

import LockoutHeading from './LockoutHeading';
import PinPad from './PinPad';
import PromptHeading from './PromptHeading';

interface PinPromptProps {
  title: string;
  message: string;
  pinLength: number;
  input: CredentialInput;
  onForgotPress: () => void;
}

/** Asks for the current PIN, and submits it with its last digit. */
const PinPrompt: React.FC<PinPromptProps> = ({
  title,
  message,
  pinLength,
  input,
  onForgotPress,
}) => {
  const { value, errorMessage, attemptsMessage, lockoutUntil } = input;

  function handleChange(pin: string): void {
    input.onChange(pin);
    if (pin.length === pinLength) {
      input.onSubmit(pin);
    }
  }

  const heading = lockoutUntil ? (
    <LockoutHeading lockoutUntil={lockoutUntil} />
  ) : (
    <PromptHeading
      icon="lock"
      title={title}
      message={attemptsMessage ?? message}
      errorMessage={errorMessage}
    />
  );

  return (
    <PinPad
      heading={heading}
      value={value}
      maxLength={pinLength}
      onChange={handleChange}
      hasError={errorMessage !== undefined}
      disabled={lockoutUntil !== undefined}
    >
      <Button
        variant="link"
        label="Forgot PIN?"
        onPress={onForgotPress}
        style={styles.link}
      />
    </PinPad>
  );
};

const styles = StyleSheet.create({
  link: { marginTop: spacingScale.md, paddingHorizontal: spacingScale.lg },
});

export default PinPrompt;
