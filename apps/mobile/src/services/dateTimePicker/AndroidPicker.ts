import {
  DateTimePickerAndroid,
  type AndroidNativeProps,
} from '@react-native-community/datetimepicker';
import { useEffect, useEffectEvent } from 'react';

import type { DateTimePickerProps } from './types';

/** Resolves to null if the dialog is cancelled. */
function openDialog(options: AndroidNativeProps): Promise<Date | null> {
  return new Promise((resolve, reject) => {
    DateTimePickerAndroid.open({
      ...options,
      onValueChange: (_event, date) => resolve(date),
      onDismiss: () => resolve(null),
      onError: reject,
    });
  });
}

/** Android has no combined dialog, so `datetime` asks for the date and then the time. */
async function pickValue({
  mode,
  value,
  timeZone,
  maximumDate,
}: DateTimePickerProps): Promise<Date | null> {
  const options = { value, timeZoneName: timeZone, maximumDate };
  if (mode !== 'datetime') {
    return openDialog({ ...options, mode });
  }
  const date = await openDialog({ ...options, mode: 'date' });
  return date && openDialog({ ...options, mode: 'time', value: date });
}

/** Opens once, when it mounts. The library's own component reopens whenever a handler changes. */
export function AndroidPicker(props: DateTimePickerProps): null {
  const handleResult = useEffectEvent((value: Date | null) => {
    if (value) {
      props.onChange(value);
    }
  });
  const openPicker = useEffectEvent(() =>
    pickValue(props).then(handleResult).finally(props.onClose)
  );

  useEffect(() => void openPicker(), []);
  return null;
}
