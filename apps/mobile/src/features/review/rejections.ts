import type { ParseKeys } from 'i18next';
import type { FieldPath } from 'react-hook-form';

import type { FieldError } from '@/services/api/types';

import { convertToObservations, type Row, type RowsFormValues } from './rows';

const ROW_FIELDS: Record<string, keyof Row | undefined> = {
  adlLevel: 'adlLevel',
  observedAt: 'observedAt',
  valueNumber: 'numberText',
  valueText: 'valueText',
};

const MESSAGE_KEYS: Record<string, ParseKeys<'review'> | undefined> = {
  already_saved: 'errors.alreadySaved',
  in_future: 'errors.inFuture',
};

export function getErrorMessageKey({ code }: FieldError): ParseKeys<'review'> {
  return MESSAGE_KEYS[code] ?? 'errors.rejected';
}

/** Locates a server error in the form, where one row can stand for two observations. */
export function findErrorPath(rows: Row[], error: FieldError): FieldPath<RowsFormValues> {
  const rowIndexes = rows.flatMap((row, rowIndex) =>
    convertToObservations(row).map(() => rowIndex)
  );
  return `rows.${rowIndexes[error.row ?? 0] ?? 0}.${ROW_FIELDS[error.field] ?? 'itemCode'}`;
}
