import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { getLocalDate, useFormatters } from '@/localization';
import type { DateTimePickerProps } from '@/services/dateTimePicker/types';
import { useServices } from '@/services/ServicesContext';

import { BottomSheet } from './BottomSheet';
import { Button } from './Button';
import type { FieldProps } from './Field';
import { SelectField } from './SelectField';

type DateTimeFieldProps = FieldProps & Omit<DateTimePickerProps, 'onClose'>;

export function DateTimeField({
  mode,
  value,
  timeZone,
  maximumDate,
  onChange,
  ...fieldProps
}: DateTimeFieldProps): ReactElement {
  const { t } = useTranslation();
  const { formatDay, formatTime, formatDayAndTime } = useFormatters();
  const { Picker, presentation } = useServices().dateTimePicker;
  const [isOpen, setIsOpen] = useState(false);
  const closePicker = (): void => setIsOpen(false);

  const formattersByMode = {
    date: () => formatDay(getLocalDate(value, timeZone), timeZone),
    time: () => formatTime(value, timeZone),
    datetime: () => formatDayAndTime(value, timeZone),
  };
  const picker = (
    <Picker
      mode={mode}
      value={value}
      timeZone={timeZone}
      maximumDate={maximumDate}
      onChange={onChange}
      onClose={closePicker}
    />
  );
  return (
    <>
      <SelectField
        icon={mode === 'date' ? 'calendar-outline' : 'clock-outline'}
        valueText={formattersByMode[mode]()}
        onPress={() => setIsOpen(true)}
        {...fieldProps}
      />
      {isOpen && presentation === 'dialog' && picker}
      {isOpen && presentation === 'inline' && (
        <BottomSheet title={fieldProps.label} onClose={closePicker}>
          {picker}
          <Button label={t('done')} onPress={closePicker} />
        </BottomSheet>
      )}
    </>
  );
}
