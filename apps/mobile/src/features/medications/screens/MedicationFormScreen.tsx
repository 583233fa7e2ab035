import { zodResolver } from '@hookform/resolvers/zod';
import { useState, type ReactElement } from 'react';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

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
import { removeMedication } from '@/services/api/endpoints/medications';
import { MAX_MEDICATION_DETAIL_LENGTH, MAX_NAME_LENGTH } from '@/services/api/limits';

import { ScheduleFields } from '../components/ScheduleFields';
import { useMedications } from '../hooks/useMedications';
import { useSaveMedication } from '../hooks/useSaveMedication';
import { buildMedicationFormValues, createMedicationSchema } from '../medicationForm';

export function MedicationFormScreen({
  navigation,
  route,
}: ScreenProps<'MedicationForm'>): ReactElement {
  const { t } = useTranslation(['medications', 'common']);
  const { personName } = useCircle();
  const { medicationId } = route.params;
  const { data: medications } = useMedications();
  const { control, handleSubmit, formState } = useForm({
    defaultValues: buildMedicationFormValues(medications?.find(({ id }) => id === medicationId)),
    resolver: zodResolver(createMedicationSchema(t)),
  });
  const save = useSaveMedication(medicationId);
  const removal = useCircleMutation(removeMedication);
  const [isConfirmingRemoval, setIsConfirmingRemoval] = useState(false);
  const onSuccess = (): void => navigation.goBack();

  return (
    <Screen
      header={
        <ScreenHeader title={t(medicationId ? 'form.editTitle' : 'add')} subtitle={personName} />
      }
      footer={
        <Button
          label={t('common:save')}
          isLoading={save.isPending}
          onPress={handleSubmit((fields) => save.mutate(fields, { onSuccess }))}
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
        maxLength={MAX_MEDICATION_DETAIL_LENGTH}
        autoCapitalize="none"
        autoCorrect={false}
      />
      <ScheduleFields control={control} />
      {medicationId && (
        <Button
          variant="dangerLink"
          icon="trash-can-outline"
          label={t('form.remove')}
          onPress={() => setIsConfirmingRemoval(true)}
        />
      )}
      {medicationId && isConfirmingRemoval && (
        <ConfirmSheet
          title={t('removeTitle', { name: formState.defaultValues?.name })}
          message={t('form.removeMessage')}
          confirmLabel={t('common:remove')}
          isLoading={removal.isPending}
          onConfirm={() => removal.mutate(medicationId, { onSuccess })}
          onClose={() => setIsConfirmingRemoval(false)}
        />
      )}
      <UnsavedChangesGuard isActive={formState.isDirty && !save.isPending && !removal.isPending} />
    </Screen>
  );
}
