import type { TFunction } from 'i18next';
import { z } from 'zod';

import { findCatalogItem, findUnit, OTHER_CODE } from '@/features/catalog';
import { parseNumber } from '@/localization';
import { MAX_MESSAGE_LENGTH } from '@/services/api/limits';
import type { ObservationCreate } from '@/services/api/types';

import { convertToObservations, findTextReading, type Row, type RowsFormValues } from './rows';

const MAX_FUTURE_OFFSET_MS = 60 * 60 * 1000;

type Translate = TFunction<'review'>;
type RowErrors = Partial<Record<keyof Row, string | false>>;

/** With `isSaved`, a blood pressure must keep both halves, because an edit deletes nothing. */
export function createRowsSchema(
  t: Translate,
  isSaved: boolean
): z.ZodType<RowsFormValues, RowsFormValues> {
  const rowSchema = z.custom<Row>().superRefine((row, context) => {
    for (const [field, message] of Object.entries(findRowErrors(row, t, isSaved))) {
      if (message) {
        context.addIssue({ code: 'custom', path: [field], message });
      }
    }
  });
  return z.object({ rows: z.array(rowSchema) });
}

function findRowErrors(row: Row, t: Translate, isSaved: boolean): RowErrors {
  const kind = findCatalogItem(row.itemCode)?.kind;
  return {
    numberText: row.numberText.trim()
      ? findNumberError(row.numberText, row, t)
      : kind === 'vital' && t('errors.numberRequired'),
    diastolicText: row.diastolicText.trim()
      ? findDiastolicError(row, t)
      : isSaved && row.diastolicId !== null && t('errors.numberRequired'),
    valueText: row.valueText.trim()
      ? row.valueText.length > MAX_MESSAGE_LENGTH &&
        t('errors.textTooLong', { count: MAX_MESSAGE_LENGTH })
      : row.itemCode === OTHER_CODE && t('errors.textRequired'),
    adlLevel: kind === 'adl' && !row.adlLevel && t('errors.adlLevelRequired'),
    observedAt:
      Date.parse(row.observedAt) > Date.now() + MAX_FUTURE_OFFSET_MS && t('errors.inFuture'),
  };
}

function findNumberError(
  text: string,
  { itemCode, unit: symbol }: Pick<ObservationCreate, 'itemCode' | 'unit'>,
  t: Translate
): string | false {
  const unit = findUnit(itemCode, symbol);
  if (!unit || findTextReading(itemCode, text)) {
    return false;
  }
  const parsedNumber = parseNumber(text, unit.max);
  switch (parsedNumber.status) {
    case 'invalid':
      return t('errors.numberInvalid');
    case 'ambiguous':
      return t('errors.numberAmbiguous', {
        whole: parsedNumber.candidates[0],
        decimal: parsedNumber.candidates[1],
      });
    case 'valid':
      return (
        (parsedNumber.value < unit.min || parsedNumber.value > unit.max) &&
        t('errors.outOfRange', { min: unit.min, max: unit.max, symbol: unit.symbol })
      );
  }
}

function findDiastolicError(row: Row, t: Translate): string | false {
  const [systolic, diastolic] = convertToObservations(row);
  if (!diastolic) {
    return false;
  }
  const isInverted = (diastolic.valueNumber ?? 0) >= (systolic?.valueNumber ?? Infinity);
  return (
    findNumberError(row.diastolicText, diastolic, t) || (isInverted && t('errors.notBelowSystolic'))
  );
}
