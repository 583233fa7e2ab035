import { zodResolver } from '@hookform/resolvers/zod';
import { useState, type ReactElement } from 'react';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { v4 as createUuid } from 'uuid';

import {
  Button,
  ConfirmSheet,
  FormTextField,
  Screen,
  ScreenHeader,
  UnsavedChangesGuard,
} from '@/components/ui';
import { useCircle, useCircleMutation } from '@/features/circles';
import type { ScreenProps } from '@/navigation/types';
import {
  createMedication,
  removeMedication,
  updateMedication,
} from '@/services/api/endpoints/medications';
import { MAX_NAME_LENGTH } from '@/services/api/limits';

import { ScheduleFields } from '../components/ScheduleFields';
import { buildMedicationFormValues, createMedicationSchema, MAX_DETAIL_LENGTH } from '../forms';
import { useMedications } from '../hooks/useMedications';

export function MedicationFormScreen({
  navigation,
  route,
}: ScreenProps<'MedicationForm'>): ReactElement {
  const { t } = useTranslation(['medications', 'common']);
  const { personName } = useCircle();
  const isNew = !route.params.medicationId;
  // One id for all attempts, so that a retry after a lost response lists the medication once.
  const [id] = useState(() => route.params.medicationId ?? createUuid());
  const { data: medications } = useMedications();
  const { control, handleSubmit, formState } = useForm({
    defaultValues: buildMedicationFormValues(
      medications?.find((medication) => medication.id === id)
    ),
    resolver: zodResolver(createMedicationSchema(t)),
  });
  const save = useCircleMutation(isNew ? createMedication : updateMedication);
  const removal = useCircleMutation(removeMedication);
  const [isConfirmingRemoval, setIsConfirmingRemoval] = useState(false);
  const onSuccess = (): void => navigation.goBack();

  return (
    <Screen
      header={<ScreenHeader title={t(isNew ? 'add' : 'form.editTitle')} subtitle={personName} />}
      footer={
        <Button
          label={t('common:save')}
          isLoading={save.isPending}
          onPress={handleSubmit((fields) => save.mutate({ id, ...fields }, { onSuccess }))}
        />
      }
    >
      <FormTextField
        control={control}
        name="name"
        label={t('form.name')}
        maxLength={MAX_NAME_LENGTH}
        autoCorrect={false}
      />
      <FormTextField
        control={control}
        name="dose"
        label={t('form.dose')}
        hint={t('form.doseHint')}
        maxLength={MAX_DETAIL_LENGTH}
        autoCapitalize="none"
        autoCorrect={false}
      />
      <ScheduleFields control={control} />
      {!isNew && (
        <Button
          variant="dangerLink"
          icon="trash-can-outline"
          label={t('form.remove')}
          onPress={() => setIsConfirmingRemoval(true)}
        />
      )}
      {isConfirmingRemoval && (
        <ConfirmSheet
          title={t('removeTitle', { name: formState.defaultValues?.name })}
          message={t('form.removeMessage')}
          confirmLabel={t('common:remove')}
          isLoading={removal.isPending}
          onConfirm={() => removal.mutate(id, { onSuccess })}
          onClose={() => setIsConfirmingRemoval(false)}
        />
      )}
      <UnsavedChangesGuard isActive={formState.isDirty && !save.isPending && !removal.isPending} />
    </Screen>
  );
}
