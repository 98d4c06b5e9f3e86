import React from 'react';

import Sheet from '@/components/overlays/Sheet';
import ChoiceRow from '@/components/rows/ChoiceRow';

/** Relatives know a birthplace or a pet's name, so none of these asks for a family fact. */
const SUGGESTED_QUESTIONS = [
  'What is your secret word?',
  'Who was your first crush?',
  'Which job do you secretly want?',
  'Where do you dream of living?',
];

interface QuestionSheetProps {
  isOpen: boolean;
  selectedQuestion: string;
  onSelect: (question: string) => void;
  onClose: () => void;
}

/** Suggested recovery questions. */
const QuestionSheet: React.FC<QuestionSheetProps> = ({
  isOpen,
  selectedQuestion,
  onSelect,
  onClose,
}) => (
  <Sheet title="Suggested questions" isOpen={isOpen} onClose={onClose}>
    {SUGGESTED_QUESTIONS.map(question => (
      <ChoiceRow
        key={question}
        label={question}
        isSelected={question === selectedQuestion}
        onPress={() => {
          onSelect(question);
          onClose();
        }}
      />
    ))}
  </Sheet>
);

export default QuestionSheet;
