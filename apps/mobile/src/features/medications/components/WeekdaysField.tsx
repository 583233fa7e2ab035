import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Chip, Field } from '@/components/ui';
import { spacing } from '@/theme';

import { ISO_WEEKDAYS } from '../wallClock';

interface WeekdaysFieldProps {
  value: number[];
  error?: string;
  onChange: (weekdays: number[]) => void;
}

export function WeekdaysField({ value, error, onChange }: WeekdaysFieldProps): ReactElement {
  const { t } = useTranslation('medications');

  function toggleWeekday(weekday: number): void {
    onChange(
      value.includes(weekday) ? value.filter((other) => other !== weekday) : [...value, weekday]
    );
  }

  return (
    <Field label={t('form.weekdays')} error={error}>
      <View style={styles.chips}>
        {ISO_WEEKDAYS.map((weekday) => (
          <Chip
            key={weekday}
            role="checkbox"
            aria-checked={value.includes(weekday)}
            label={t(`weekdays.${weekday}`)}
            isSelected={value.includes(weekday)}
            onPress={() => toggleWeekday(weekday)}
          />
        ))}
      </View>
    </Field>
  );
}

const styles = StyleSheet.create({
  chips: { flexDirection: 'row', flexWrap: 'wrap', gap: spacing.sm },
});
