import type { PropsWithChildren, ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View, type AccessibilityActionEvent } from 'react-native';
import { GestureDetector } from 'react-native-gesture-handler';

import type { Trend } from '@/services/api/types';
import { createThemedStyles } from '@/theme';

import { useChartGesture } from '../hooks/useChartGesture';
import { useTrendText } from '../hooks/useTrendText';
import { listDates, listLoggedDates } from '../points';
import type { Projection } from '../projection';

const SLIDER_ACTIONS = [{ name: 'increment' }, { name: 'decrement' }];

interface DaySelectorProps {
  trend: Trend;
  projection: Projection;
  selectedDate: string | undefined;
  onSelectDate: (date: string | undefined) => void;
  onPress: () => void;
}

/** Selects the day under the finger. To a screen reader it is a slider over the logged days. */
export function DaySelector({
  trend,
  projection,
  selectedDate,
  onSelectDate,
  onPress,
  children,
}: PropsWithChildren<DaySelectorProps>): ReactElement {
  const { t } = useTranslation('trends');
  const styles = useStyles();
  const { describeDay } = useTrendText(trend);
  const dates = listDates(trend);
  const spokenDate = selectedDate ?? trend.latestDate;
  const gesture = useChartGesture({
    onPress,
    onMove: (x) => onSelectDate(dates[projection.getDayIndex(x)]),
    onRelease: () => onSelectDate(undefined),
  });

  function selectAdjacentDay({ nativeEvent }: AccessibilityActionEvent): void {
    const loggedDates = listLoggedDates(trend);
    const step = nativeEvent.actionName === 'increment' ? 1 : -1;
    onSelectDate(loggedDates[loggedDates.indexOf(spokenDate) + step] ?? spokenDate);
  }

  return (
    <GestureDetector gesture={gesture}>
      <View
        accessible
        // iOS gives role="slider" no trait, so VoiceOver would send no increment or decrement.
        accessibilityRole="adjustable"
        aria-label={t('chartLabel', { title: trend.title })}
        aria-valuetext={describeDay(spokenDate)}
        accessibilityActions={SLIDER_ACTIONS}
        onAccessibilityAction={selectAdjacentDay}
      >
        {children}
        {selectedDate && (
          <View style={[styles.cursor, { left: projection.getX(dates.indexOf(selectedDate)) }]} />
        )}
      </View>
    </GestureDetector>
  );
}

const useStyles = createThemedStyles((colors) =>
  StyleSheet.create({
    cursor: {
      position: 'absolute',
      top: 0,
      bottom: 0,
      width: 2,
      marginLeft: -1,
      backgroundColor: colors.controlBorder,
    },
  })
);
