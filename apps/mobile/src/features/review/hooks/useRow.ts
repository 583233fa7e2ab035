import { useFormState, useWatch, type FieldErrors } from 'react-hook-form';

import type { Row } from '../rows';
import type { RowsForm } from './useRowsForm';

export interface RowEditor {
  row: Row;
  errors: FieldErrors<Row> | undefined;
  updateRow: (changes: Partial<Row>) => void;
  validateField: (field: keyof Row) => void;
}

/** Subscribes to one row, so that typing in it renders no other row. */
export function useRow(
  { control, getValues, setValue, trigger }: RowsForm,
  index: number
): RowEditor {
  const name = `rows.${index}` as const;
  const row = useWatch({ control, name });
  const errors = useFormState({ control, name }).errors.rows?.[index];
  return {
    row,
    errors,
    updateRow: (changes) => {
      setValue(name, { ...getValues(name), ...changes });
      if (errors) {
        void trigger(name);
      }
    },
    validateField: (field) => void trigger(`${name}.${field}`),
  };
}
