import { Platform } from 'react-native';

import { AndroidPicker } from './AndroidPicker';
import { IosPicker } from './IosPicker';
import type { DateTimePicker } from './types';

export const nativeDateTimePicker: DateTimePicker =
  Platform.OS === 'ios'
    ? { presentation: 'inline', Picker: IosPicker }
    : { presentation: 'dialog', Picker: AndroidPicker };
