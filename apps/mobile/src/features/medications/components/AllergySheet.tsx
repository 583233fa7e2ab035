import { zodResolver } from '@hookform/resolvers/zod';
import type { ReactElement } from 'react';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { z } from 'zod';

import { Button, FormSheet, FormTextField } from '@/components/ui';
import { useCircleMutation } from '@/features/circles';
import { createAllergy } from '@/services/api/endpoints/medications';
import { MAX_MEDICATION_DETAIL_LENGTH, MAX_NAME_LENGTH } from '@/services/api/limits';
import { useDerivedId } from '@/services/api/useDerivedId';

export function AllergySheet({ onClose }: { onClose: () => void }): ReactElement {
  const { t } = useTranslation(['medications', 'common']);
  const creation = useCircleMutation(createAllergy);
  const deriveId = useDerivedId();
  const { control, handleSubmit, formState } = useForm({
    defaultValues: { name: '', reaction: '' },
    resolver: zodResolver(
      z.object({
        name: z.string().trim().min(1, t('allergies.nameRequired')),
        reaction: z.string().trim(),
      })
    ),
  });

  return (
    <FormSheet title={t('allergies.add')} isDirty={formState.isDirty} onClose={onClose}>
      <FormTextField
        control={control}
        name="name"
        label={t('allergies.name')}
        maxLength={MAX_NAME_LENGTH}
        autoCorrect={false}
      />
      <FormTextField
        control={control}
        name="reaction"
        label={t('allergies.reaction')}
        maxLength={MAX_MEDICATION_DETAIL_LENGTH}
      />
      <Button
        label={t('common:save')}
        isLoading={creation.isPending}
        onPress={handleSubmit((fields) =>
          creation.mutate({ id: deriveId(fields), ...fields }, { onSuccess: onClose })
        )}
      />
    </FormSheet>
  );
}
