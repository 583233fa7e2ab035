import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { DateTimeField, SwitchRow } from '@/components/ui';
import { useCircle } from '@/features/circles';
import { getInstant, getLocalDate, getToday, type LocalDate } from '@/localization';
import { spacing } from '@/theme';

interface OptionalDateFieldProps {
  label: string;
  description: string;
  value: LocalDate | null;
  error?: string;
  onChange: (date: LocalDate | null) => void;
}

export function OptionalDateField({
  label,
  description,
  value,
  error,
  onChange,
}: OptionalDateFieldProps): ReactElement {
  const { timeZone } = useCircle();
  return (
    <>
      <SwitchRow
        label={label}
        description={description}
        value={value !== null}
        onChange={(isSet) => onChange(isSet ? getToday(timeZone) : null)}
      />
      {value !== null && (
        <DateTimeField
          mode="date"
          label={label}
          isLabelHidden
          error={error}
          value={getInstant(value, '12:00', timeZone)}
          timeZone={timeZone}
          onChange={(instant) => onChange(getLocalDate(instant, timeZone))}
          style={styles.date}
        />
      )}
    </>
  );
}

const styles = StyleSheet.create({
  date: { paddingBottom: spacing.md },
});
