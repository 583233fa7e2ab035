import { zodResolver } from '@hookform/resolvers/zod';
import type { ReactElement } from 'react';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { z } from 'zod';

import { Button, FormTextField } from '@/components/ui';
import { MAX_NAME_LENGTH } from '@/services/api/limits';
import { useCurrentUser } from '@/store';

interface DisplayNameFormProps {
  submitLabel: string;
  isSubmitting: boolean;
  onSubmit: (displayName: string) => void;
}

export function DisplayNameForm({
  submitLabel,
  isSubmitting,
  onSubmit,
}: DisplayNameFormProps): ReactElement {
  const { t } = useTranslation('auth');
  const { control, handleSubmit } = useForm({
    defaultValues: { displayName: useCurrentUser().displayName },
    resolver: zodResolver(
      z.object({ displayName: z.string().trim().min(1, t('displayNameRequired')) })
    ),
  });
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
