import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { Card, SectionHeading, Text, Touchable } from '@/components/ui';
import { useCircle } from '@/features/circles';
import { CategoryTile } from '@/features/observations';
import { useFormatters } from '@/localization';
import type { TodaySummary } from '@/services/api/types';
import { spacing, useIsLargeText } from '@/theme';

import { useTabNavigation } from '../hooks/useTabNavigation';

/** The heading names the day, which is a past one if the dashboard was cached before midnight. */
export function CategoryCounts({ day }: { day: TodaySummary }): ReactElement {
  const { t } = useTranslation(['dashboard', 'catalog']);
  const { formatDay, formatNumber } = useFormatters();
  const { timeZone } = useCircle();
  const navigation = useTabNavigation();
  const isLargeText = useIsLargeText();
  return (
    <>
      <SectionHeading title={formatDay(day.date, timeZone)} />
      <Card style={!isLargeText && styles.columns}>
        {day.categoryCounts.map(({ category, entryCount }) => {
          const label = t(`catalog:categories.${category}`);
          return (
            <Touchable
              key={category}
              aria-label={t('categoryCount', { category: label, count: entryCount })}
              onPress={() => navigation.navigate('Records', { category })}
              style={isLargeText ? styles.row : styles.column}
            >
              <CategoryTile category={category} />
              <Text variant="heading" style={!isLargeText && styles.count}>
                {formatNumber(entryCount)}
              </Text>
              <Text variant="caption" color="textSecondary">
                {label}
              </Text>
            </Touchable>
          );
        })}
      </Card>
    </>
  );
}

const styles = StyleSheet.create({
  columns: { flexDirection: 'row', flexWrap: 'wrap', columnGap: 0, paddingHorizontal: spacing.sm },
  column: { flexGrow: 1, alignItems: 'center' },
  row: { flexDirection: 'row', alignItems: 'center', gap: spacing.md },
  count: { marginTop: spacing.xs },
});
