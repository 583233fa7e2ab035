import { zodResolver } from '@hookform/resolvers/zod';
import { useState, type ReactElement } from 'react';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { v4 as createUuid } from 'uuid';

import { BottomSheet, Button, FormTextField } from '@/components/ui';
import { useCircleMutation } from '@/features/circles';
import { createAllergy } from '@/services/api/endpoints/medications';
import { MAX_NAME_LENGTH } from '@/services/api/limits';

import { createAllergySchema, MAX_DETAIL_LENGTH } from '../forms';

export function AllergySheet({ onClose }: { onClose: () => void }): ReactElement {
  const { t } = useTranslation(['medications', 'common']);
  const creation = useCircleMutation(createAllergy);
  const [id] = useState(() => createUuid());
  const { control, handleSubmit } = useForm({
    defaultValues: { name: '', reaction: '' },
    resolver: zodResolver(createAllergySchema(t)),
  });

  return (
    <BottomSheet title={t('allergies.add')} onClose={onClose}>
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
        maxLength={MAX_DETAIL_LENGTH}
      />
      <Button
        label={t('common:save')}
        isLoading={creation.isPending}
        onPress={handleSubmit((fields) =>
          creation.mutate({ id, ...fields }, { onSuccess: onClose })
        )}
      />
    </BottomSheet>
  );
}
