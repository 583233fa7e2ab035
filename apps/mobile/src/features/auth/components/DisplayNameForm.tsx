import type { ReactElement } from 'react';
import type { UseFormReturn } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { Button, FormTextField } from '@/components/ui';
import { MAX_NAME_LENGTH } from '@/services/api/limits';

interface DisplayNameFormProps {
  form: UseFormReturn<{ displayName: string }>;
  submitLabel: string;
  isSubmitting: boolean;
  onSubmit: (displayName: string) => void;
}

export function DisplayNameForm({
  form: { control, handleSubmit },
  submitLabel,
  isSubmitting,
  onSubmit,
}: DisplayNameFormProps): ReactElement {
  const { t } = useTranslation('auth');
  const submitForm = handleSubmit(({ displayName }) => onSubmit(displayName));

  return (
    <>
      <FormTextField
        control={control}
        name="displayName"
        label={t('displayName')}
        hint={t('displayNameHint')}
        maxLength={MAX_NAME_LENGTH}
        autoComplete="name"
        autoCapitalize="words"
        autoFocus
        onSubmitEditing={() => submitForm()}
      />
      <Button label={submitLabel} isLoading={isSubmitting} onPress={submitForm} />
    </>
  );
}
