import type { ComponentType } from 'react';

export interface DateTimePickerProps {
  mode: 'date' | 'time' | 'datetime';
  value: Date;
  /** The IANA time zone in which `value` is shown and edited. */
  timeZone: string;
  maximumDate?: Date;
  onChange: (value: Date) => void;
  /** Called by a dialog after it was confirmed or cancelled. */
  onClose: () => void;
}

export interface DateTimePicker {
  /** An inline picker needs a container; a dialog opens itself when it is mounted. */
  presentation: 'inline' | 'dialog';
  Picker: ComponentType<DateTimePickerProps>;
}
