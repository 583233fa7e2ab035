import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Button, DateTimeField, Field, IconButton } from '@/components/ui';
import { useCircle } from '@/features/circles';
import { getLocalTime } from '@/localization';
import { MAX_DAILY_TIME_COUNT } from '@/services/api/limits';
import { spacing } from '@/theme';

import { appendDailyTime } from '../medicationForm';
import { parseDailyTime, WALL_CLOCK_ZONE } from '../wallClock';

interface DailyTimesFieldProps {
  value: string[];
  error?: string;
  onChange: (times: string[]) => void;
}

export function DailyTimesField({
  value: times,
  error,
  onChange,
}: DailyTimesFieldProps): ReactElement {
  const { t } = useTranslation('medications', { keyPrefix: 'form' });
  const { personName } = useCircle();

  function changeTime(changedIndex: number, instant: Date): void {
    const newTime = getLocalTime(instant, WALL_CLOCK_ZONE);
    onChange(times.map((time, index) => (index === changedIndex ? newTime : time)));
  }

  function removeTime(removedIndex: number): void {
    onChange(times.filter((_, index) => index !== removedIndex));
  }

  return (
    <View>
      <Field label={t('times', { personName })} error={error} style={styles.field}>
        {times.map((time, index) => (
          <View key={index} style={styles.row}>
            <DateTimeField
              mode="time"
              label={t('time', { number: index + 1 })}
              isLabelHidden
              value={parseDailyTime(time)}
              timeZone={WALL_CLOCK_ZONE}
              onChange={(instant) => changeTime(index, instant)}
              style={styles.time}
            />
            {times.length > 1 && (
              <IconButton
                icon="close"
                accessibilityLabel={t('removeTime', { number: index + 1 })}
                onPress={() => removeTime(index)}
              />
            )}
          </View>
        ))}
      </Field>
      {times.length < MAX_DAILY_TIME_COUNT && (
        <Button
          variant="link"
          icon="plus"
          label={t('addTime')}
          onPress={() => onChange(appendDailyTime(times))}
          style={styles.addButton}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  field: { gap: spacing.sm },
  row: { flexDirection: 'row', alignItems: 'center' },
  time: { flex: 1 },
  addButton: { alignSelf: 'flex-start' },
});
