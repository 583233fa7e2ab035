import type { ReactElement } from 'react';

import { TextField } from '@/components/ui';
import type { DateTimePickerProps } from '@/services/dateTimePicker/types';

export function TextDateTimePicker({ value, onChange }: DateTimePickerProps): ReactElement {
  function handleChangeText(text: string): void {
    if (!Number.isNaN(Date.parse(text))) {
      onChange(new Date(text));
    }
  }

  return (
    <TextField
      label="ISO 8601 timestamp"
      defaultValue={value.toISOString()}
      onChangeText={handleChangeText}
    />
  );
}
