import type { FieldPath } from 'react-hook-form';

import type { FieldError } from '@/services/api/types';

import { convertToObservations, type Row, type RowsFormValues } from './rows';

const ROW_FIELDS: Record<string, keyof Row | undefined> = {
  adlLevel: 'adlLevel',
  observedAt: 'observedAt',
  valueNumber: 'numberText',
  valueText: 'valueText',
};

/** Locates a server error in the form, where one row can stand for two observations. */
export function findErrorPath(rows: Row[], error: FieldError): FieldPath<RowsFormValues> {
  const rowIndexes = rows.flatMap((row, rowIndex) =>
    convertToObservations(row).map(() => rowIndex)
  );
  return `rows.${rowIndexes[error.row ?? 0] ?? 0}.${ROW_FIELDS[error.field] ?? 'itemCode'}`;
}
