import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { AdaptiveRow, Chip, ChipRow, Field, SegmentedControl } from '@/components/ui';
import type { CatalogItem } from '@/services/api/types';

import type { RowEditor } from '../hooks/useRow';
import { NumberField } from './NumberField';

export function QuantityFields({
  item,
  ...editor
}: RowEditor & { item: CatalogItem }): ReactElement {
  const { t } = useTranslation('review', { keyPrefix: 'fields' });
  const { row, updateRow } = editor;

  if (row.diastolicId) {
    return (
      <AdaptiveRow>
        <NumberField {...editor} field="numberText" label={t('systolic')} />
        <NumberField {...editor} field="diastolicText" label={t('diastolic')} />
      </AdaptiveRow>
    );
  }
  return (
    <>
      <AdaptiveRow>
        <NumberField
          {...editor}
          field="numberText"
          label={t(`number.${item.kind}`, t('number.vital'))}
        />
        {item.units.length > 1 && (
          <Field label={t('unit')}>
            <SegmentedControl
              accessibilityLabel={t('unit')}
              options={item.units.map(({ symbol }) => ({ value: symbol, label: symbol }))}
              value={row.unit}
              onChange={(unit) => updateRow({ unit })}
            />
          </Field>
        )}
      </AdaptiveRow>
      {item.textReadings.length > 0 && (
        <ChipRow>
          {item.textReadings.map((textReading) => (
            <Chip
              key={textReading}
              label={t('textReading', { textReading })}
              isSelected={row.numberText === textReading}
              onPress={() => updateRow({ numberText: textReading })}
            />
          ))}
        </ChipRow>
      )}
    </>
  );
}
