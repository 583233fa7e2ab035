import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import {
  DateTimeField,
  Field,
  OptionList,
  SegmentedControl,
  SwitchRow,
  TextField,
} from '@/components/ui';
import {
  ADL_LEVELS,
  findCatalogItem,
  OTHER_CODE,
  SEVERITIES,
  SYSTOLIC_CODE,
} from '@/features/catalog';
import { useCircle } from '@/features/circles';
import { isDoseCode, MedicationField } from '@/features/medications';

import type { RowEditor } from '../hooks/useRow';
import { findTextReading } from '../rows';
import { ItemField } from './ItemField';
import { QuantityFields } from './QuantityFields';
import { RangeWarning } from './RangeWarning';

interface RowFieldsProps extends RowEditor {
  /** An edit keeps the number of observations, so it cannot change to or from a blood pressure. */
  isSaved?: boolean;
}

export function RowFields({ isSaved = false, ...editor }: RowFieldsProps): ReactElement {
  const { t } = useTranslation(['review', 'catalog']);
  const { timeZone } = useCircle();
  const { row, errors, updateRow } = editor;
  const item = findCatalogItem(row.itemCode);

  return (
    <>
      {!(isSaved && row.diastolicId) && (
        <ItemField {...editor} excludedCode={isSaved ? SYSTOLIC_CODE : undefined} />
      )}
      {item && item.units.length > 0 && <QuantityFields {...editor} item={item} />}
      {!errors && <RangeWarning row={row} />}
      {item?.kind === 'adl' && (
        <Field label={t('fields.adlLevel')} error={errors?.adlLevel?.message}>
          <OptionList
            accessibilityLabel={t('fields.adlLevel')}
            options={ADL_LEVELS.map((value) => ({ value, label: t(`catalog:adlLevels.${value}`) }))}
            value={row.adlLevel}
            onChange={(adlLevel) => updateRow({ adlLevel })}
          />
        </Field>
      )}
      {isDoseCode(row.itemCode) && (
        <MedicationField
          value={row.medicationId ?? null}
          onChange={(medicationId) =>
            medicationId !== row.medicationId &&
            updateRow({ medicationId, scheduledAt: null, sensitive: false })
          }
        />
      )}
      <Field label={t('fields.severity')}>
        <SegmentedControl
          accessibilityLabel={t('fields.severity')}
          options={SEVERITIES.map((value) => ({ value, label: t(`catalog:severities.${value}`) }))}
          value={row.severity}
          onChange={(severity) => updateRow({ severity })}
        />
      </Field>
      <DateTimeField
        label={t('fields.observedAt')}
        isLabelHidden
        mode="datetime"
        timeZone={timeZone}
        value={new Date(row.observedAt)}
        error={errors?.observedAt?.message}
        onChange={(observedAt) => updateRow({ observedAt: observedAt.toISOString() })}
      />
      {!findTextReading(row.itemCode, row.numberText) && (
        <TextField
          label={t(row.itemCode === OTHER_CODE ? 'fields.description' : 'fields.details')}
          multiline
          value={row.valueText}
          error={errors?.valueText?.message}
          onChangeText={(valueText) => updateRow({ valueText })}
        />
      )}
      {!row.medicationId && (
        <SwitchRow
          icon="lock-outline"
          label={t('fields.sensitive')}
          description={t('fields.sensitiveHint')}
          value={row.sensitive ?? false}
          onChange={(sensitive) => updateRow({ sensitive })}
        />
      )}
    </>
  );
}
