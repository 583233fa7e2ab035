import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Button, SectionHeading, Text, TextField } from '@/components/ui';
import { MAX_QUESTION_COUNT, MAX_QUESTION_LENGTH } from '@/services/api/limits';

interface QuestionFieldsProps {
  questions: string[];
  onChange: (questions: string[]) => void;
}

export function QuestionFields({ questions, onChange }: QuestionFieldsProps): ReactElement {
  const { t } = useTranslation('exports');

  function changeQuestion(changedIndex: number, text: string): void {
    onChange(questions.map((question, index) => (index === changedIndex ? text : question)));
  }

  return (
    <>
      <SectionHeading title={t('questionsTitle')} />
      <Text variant="detail" color="textSecondary">
        {t('questionsHint')}
      </Text>
      {questions.map((question, index) => (
        <TextField
          key={index}
          label={t('question', { number: index + 1 })}
          value={question}
          onChangeText={(text) => changeQuestion(index, text)}
          maxLength={MAX_QUESTION_LENGTH}
          multiline
          submitBehavior="blurAndSubmit"
        />
      ))}
      {questions.length < MAX_QUESTION_COUNT && (
        <Button
          variant="link"
          icon="plus"
          label={t('addQuestion')}
          onPress={() => onChange([...questions, ''])}
        />
      )}
    </>
  );
}
