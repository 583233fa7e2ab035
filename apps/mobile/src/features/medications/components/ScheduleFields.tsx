import type { ReactElement } from 'react';
import { Controller, useController, type Control } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { CheckboxChips, Field, ListCard, SegmentedControl } from '@/components/ui';
import type { MedicationFields } from '@/services/api/types';

import { SCHEDULE_KINDS, type MedicationFormValues } from '../medicationForm';
import { ISO_WEEKDAYS } from '../wallClock';
import { DailyTimesField } from './DailyTimesField';
import { OptionalDateField } from './OptionalDateField';

const DATE_FIELD_NAMES = ['startDate', 'stopDate'] as const;

interface ScheduleFieldsProps {
  control: Control<MedicationFormValues, unknown, MedicationFields>;
}

export function ScheduleFields({ control }: ScheduleFieldsProps): ReactElement {
  const { t } = useTranslation('medications');
  const scheduleKind = useController({ control, name: 'scheduleKind' }).field;
  const weekdays = useController({ control, name: 'weekdays' });
  const dailyTimes = useController({ control, name: 'dailyTimes' });

  return (
    <>
      <Field label={t('form.scheduleKind')}>
        <SegmentedControl
          accessibilityLabel={t('form.scheduleKind')}
          options={SCHEDULE_KINDS.map((value) => ({ value, label: t(`scheduleKinds.${value}`) }))}
          value={scheduleKind.value}
          onChange={scheduleKind.onChange}
        />
      </Field>
      {scheduleKind.value === 'weekly' && (
        <CheckboxChips
          label={t('form.weekdays')}
          options={ISO_WEEKDAYS.map((value) => ({ value, label: t(`weekdays.${value}`) }))}
          value={weekdays.field.value}
          error={weekdays.fieldState.error?.message}
          onChange={weekdays.field.onChange}
        />
      )}
      {scheduleKind.value !== 'asNeeded' && (
        <DailyTimesField
          value={dailyTimes.field.value}
          error={dailyTimes.fieldState.error?.message}
          onChange={dailyTimes.field.onChange}
        />
      )}
      <ListCard>
        {DATE_FIELD_NAMES.map((name) => (
          <Controller
            key={name}
            control={control}
            name={name}
            rules={{ deps: 'stopDate' }}
            render={({ field, fieldState }) => (
              <OptionalDateField
                label={t(`form.${name}`)}
                description={t(`form.${name}Hint`)}
                value={field.value}
                error={fieldState.error?.message}
                onChange={field.onChange}
              />
            )}
          />
        ))}
      </ListCard>
    </>
  );
}
