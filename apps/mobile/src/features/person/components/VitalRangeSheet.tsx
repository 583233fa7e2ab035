import { zodResolver } from '@hookform/resolvers/zod';
import type { ReactElement } from 'react';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { AdaptiveRow, Button, FormSheet, FormTextField, Notice, Text } from '@/components/ui';
import { useCircle, useCircleMutation } from '@/features/circles';
import { updateVitalRanges } from '@/services/api/endpoints/carePlan';
import type { CatalogItem, Unit, VitalRange } from '@/services/api/types';

import { createRangeSchema } from '../rangeForm';

const LIMIT_NAMES = ['min', 'max'] as const;

interface VitalRangeSheetProps {
  item: CatalogItem;
  unit: Unit;
  personalRange?: VitalRange;
  standardText: string;
  onClose: () => void;
}

export function VitalRangeSheet({
  item,
  unit,
  personalRange,
  standardText,
  onClose,
}: VitalRangeSheetProps): ReactElement {
  const { t } = useTranslation(['person', 'common']);
  const otherRanges = useCircle().vitalRanges.filter(({ itemCode }) => itemCode !== item.code);
  const update = useCircleMutation(updateVitalRanges);
  const { control, handleSubmit, formState } = useForm({
    defaultValues: { min: String(personalRange?.min ?? ''), max: String(personalRange?.max ?? '') },
    resolver: zodResolver(createRangeSchema(t, unit)),
  });

  function saveRanges(vitalRanges: VitalRange[]): void {
    update.mutate({ vitalRanges }, { onSuccess: onClose });
  }

  return (
    <FormSheet title={item.label} isDirty={formState.isDirty} onClose={onClose}>
      <Text color="textSecondary">{t('ranges.standard', { range: standardText })}</Text>
      {item.code === 'blood_glucose' && <Notice message={t('ranges.glucoseNotice')} />}
      <AdaptiveRow>
        {LIMIT_NAMES.map((name) => (
          <FormTextField
            key={name}
            control={control}
            name={name}
            label={t(`ranges.${name}`, { unit: unit.symbol })}
            inputMode="decimal"
          />
        ))}
      </AdaptiveRow>
      <Button
        label={t('common:save')}
        isLoading={update.isPending}
        onPress={handleSubmit((limits) =>
          saveRanges([...otherRanges, { itemCode: item.code, unit: unit.symbol, ...limits }])
        )}
      />
      {personalRange && (
        <Button
          variant="link"
          label={t('ranges.reset')}
          isDisabled={update.isPending}
          onPress={() => saveRanges(otherRanges)}
        />
      )}
    </FormSheet>
  );
}
