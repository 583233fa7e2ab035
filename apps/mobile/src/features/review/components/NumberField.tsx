import type { ReactElement } from 'react';

import { Text, TextField } from '@/components/ui';

import type { RowEditor } from '../hooks/useRow';

interface NumberFieldProps extends RowEditor {
  field: 'numberText' | 'diastolicText';
  label: string;
}

export function NumberField({
  row,
  errors,
  updateRow,
  validateField,
  field,
  label,
}: NumberFieldProps): ReactElement {
  return (
    <TextField
      label={label}
      inputMode="decimal"
      selectTextOnFocus
      value={row[field]}
      error={errors?.[field]?.message}
      trailing={<Text color="textSecondary">{row.unit}</Text>}
      onChangeText={(text) => updateRow({ [field]: text })}
      onBlur={() => validateField(field)}
    />
  );
}
