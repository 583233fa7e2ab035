import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { useFormatters } from '@/localization';
import { useIsLargeText } from '@/theme';

import { AxisLabel } from './AxisLabel';

export function DateAxis({ dates, today }: { dates: string[]; today: string }): ReactElement {
  const { t } = useTranslation();
  const { formatMonthAndDay } = useFormatters();
  const lastIndex = dates.length - 1;
  const indexes = useIsLargeText() ? [0, lastIndex] : [0, Math.floor(lastIndex / 2), lastIndex];
  return (
    <View aria-hidden style={styles.axis}>
      {dates
        .filter((_date, index) => indexes.includes(index))
        .map((date) => (
          <AxisLabel key={date} text={date === today ? t('today') : formatMonthAndDay(date)} />
        ))}
    </View>
  );
}

const styles = StyleSheet.create({
  axis: { flexDirection: 'row', justifyContent: 'space-between' },
});
