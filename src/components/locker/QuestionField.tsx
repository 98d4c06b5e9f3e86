import React, { useState } from 'react';
import { StyleSheet, View } from 'react-native';

import Button from '@/components/controls/Button';
import TextField from '@/components/controls/TextField';
import { MAX_RECOVERY_TEXT_LENGTH } from '@/constants/locker';
import { spacingScale } from '@/styles/tokens';

import QuestionSheet from './QuestionSheet';

interface QuestionFieldProps {
  value: string;
  onChange: (value: string) => void;
  errorMessage?: string;
}

/** A recovery question, typed or picked from suggestions. */
const QuestionField: React.FC<QuestionFieldProps> = ({
  value,
  onChange,
  errorMessage,
}) => {
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  return (
    <View>
      <TextField
        label="Question"
        value={value}
        onChangeText={onChange}
        errorMessage={errorMessage}
        maxLength={MAX_RECOVERY_TEXT_LENGTH}
      />
      <Button
        variant="link"
        icon="lightbulb-on-outline"
        label="Suggest a question"
        onPress={() => setIsSheetOpen(true)}
        style={styles.link}
      />
      <QuestionSheet
        isOpen={isSheetOpen}
        selectedQuestion={value}
        onSelect={onChange}
        onClose={() => setIsSheetOpen(false)}
      />
    </View>
  );
};

const styles = StyleSheet.create({
  link: { alignSelf: 'flex-start', marginBottom: -spacingScale.sm },
});

export default QuestionField;
