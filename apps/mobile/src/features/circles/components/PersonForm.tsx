import { zodResolver } from '@hookform/resolvers/zod';
import type { ReactElement } from 'react';
import { Controller, useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { Button, CheckboxChips, FormTextField, Screen, UnsavedChangesGuard } from '@/components/ui';
import { catalog } from '@/features/catalog';
import { MAX_NAME_LENGTH } from '@/services/api/limits';
import type { CircleFields } from '@/services/api/types';

import { buildPersonFormValues, createPersonSchema } from '../personForm';
import { TimeZoneField } from './TimeZoneField';

const CONDITION_OPTIONS = catalog.conditions.map(({ code, label }) => ({ value: code, label }));

interface PersonFormProps {
  header: ReactElement;
  initialFields: CircleFields;
  isSaving: boolean;
  onSave: (fields: CircleFields) => void;
}

export function PersonForm({
  header,
  initialFields,
  isSaving,
  onSave,
}: PersonFormProps): ReactElement {
  const { t } = useTranslation(['circles', 'common']);
  const { control, handleSubmit, formState } = useForm({
    defaultValues: buildPersonFormValues(initialFields),
    resolver: zodResolver(createPersonSchema(t)),
  });

  return (
    <Screen
      header={header}
      footer={
        <Button label={t('common:save')} isLoading={isSaving} onPress={handleSubmit(onSave)} />
      }
    >
      <FormTextField
        control={control}
        name="personName"
        label={t('setup.name')}
        maxLength={MAX_NAME_LENGTH}
        autoCapitalize="words"
      />
      <FormTextField
        control={control}
        name="birthYear"
        label={t('setup.birthYear')}
        inputMode="numeric"
      />
      <Controller
        control={control}
        name="conditionCodes"
        render={({ field }) => (
          <CheckboxChips
            label={t('setup.conditions')}
            hint={t('setup.conditionsHint')}
            options={CONDITION_OPTIONS}
            value={field.value}
            onChange={field.onChange}
          />
        )}
      />
      <FormTextField
        control={control}
        name="otherConditions"
        label={t('setup.otherConditions')}
        hint={t('setup.otherConditionsHint')}
      />
      <FormTextField
        control={control}
        name="baselineNotes"
        label={t('setup.baselineNotes')}
        hint={t('setup.baselineNotesHint')}
        multiline
      />
      <Controller
        control={control}
        name="timeZone"
        render={({ field }) => <TimeZoneField value={field.value} onChange={field.onChange} />}
      />
      <UnsavedChangesGuard isActive={formState.isDirty && !isSaving} />
    </Screen>
  );
}
