import React from 'react';
import { StyleSheet, Text, View } from 'react-native';
import { TextInput, type TextInputProps } from 'react-native-paper';

import { useAnnouncement } from '@/components/status/useAnnouncement';
import {
  cornerRadii,
  palette,
  spacingScale,
  typography,
} from '@/styles/tokens';

interface TextFieldProps extends Omit<TextInputProps, 'label' | 'error'> {
  label: string;
  errorMessage?: string;
}

/** A labelled text input with its error message below it. */
const TextField: React.FC<TextFieldProps> = ({
  label,
  errorMessage,
  ...inputProps
}) => {
  useAnnouncement(errorMessage);

  return (
    <View style={styles.field}>
      <Text aria-hidden style={typography.caption}>
        {label}
      </Text>
      <TextInput
        mode="outlined"
        accessibilityLabel={label}
        error={errorMessage !== undefined}
        keyboardAppearance="dark"
        outlineColor={palette.inactiveTrack}
        activeOutlineColor={palette.secondaryText}
        selectionColor={palette.accentFill}
        cursorColor={palette.accentText}
        outlineStyle={styles.outline}
        style={styles.input}
        {...inputProps}
      />
      {errorMessage !== undefined && (
        <Text role="alert" style={styles.error}>
          {errorMessage}
        </Text>
      )}
    </View>
  );
};

const styles = StyleSheet.create({
  field: { gap: spacingScale.xs },
  input: { backgroundColor: palette.elevatedSurface },
  outline: { borderRadius: cornerRadii.card, borderWidth: 1 },
  error: { ...typography.caption, color: palette.accentText },
});

export default TextField;
