import DateTimePicker from '@react-native-community/datetimepicker';
import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import type { DateTimePickerProps } from './types';

export function IosPicker({
  mode,
  value,
  timeZone,
  maximumDate,
  onChange,
}: DateTimePickerProps): ReactElement {
  return (
    <DateTimePicker
      display="spinner"
      mode={mode}
      value={value}
      timeZoneName={timeZone}
      maximumDate={maximumDate}
      onValueChange={(_event, date) => onChange(date)}
      style={styles.picker}
    />
  );
}

const styles = StyleSheet.create({
  picker: { alignSelf: 'center' },
});
