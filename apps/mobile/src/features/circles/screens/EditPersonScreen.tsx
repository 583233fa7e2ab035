import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { ScreenHeader } from '@/components/ui';
import type { ScreenProps } from '@/navigation/types';
import { updateCircle } from '@/services/api/endpoints/circles';

import { useCircle } from '../components/CircleProvider';
import { PersonForm } from '../components/PersonForm';
import { useCircleMutation } from '../hooks/useCircleMutation';

export function EditPersonScreen({ navigation }: ScreenProps<'EditPerson'>): ReactElement {
  const { t } = useTranslation('circles', { keyPrefix: 'setup' });
  const circle = useCircle();
  const update = useCircleMutation(updateCircle);

  return (
    <PersonForm
      header={<ScreenHeader title={t('editTitle')} subtitle={circle.personName} />}
      initialFields={circle}
      isSaving={update.isPending}
      onSave={(fields) => update.mutate(fields, { onSuccess: () => navigation.goBack() })}
    />
  );
}
