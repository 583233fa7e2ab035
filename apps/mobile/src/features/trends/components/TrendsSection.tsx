import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Notice, SectionHeading, SegmentedControl, Text } from '@/components/ui';
import { useCircle } from '@/features/circles';
import { getToday } from '@/localization';
import type { DashboardResponse, TrendRangeDays } from '@/services/api/types';
import { usePreference } from '@/store';
import { spacing } from '@/theme';

import { TrendCard } from './TrendCard';

const RANGES: TrendRangeDays[] = [7, 30, 90];

interface TrendsSectionProps {
  dashboard: DashboardResponse;
  hasLoadError: boolean;
}

export function TrendsSection({ dashboard, hasLoadError }: TrendsSectionProps): ReactElement {
  const { t } = useTranslation('trends');
  const today = getToday(useCircle().timeZone);
  const [selectedDays, setSelectedDays] = usePreference('trendRangeDays');
  const { trends, concernGroups, rangeDays: loadedDays } = dashboard;
  const isOtherRange = loadedDays !== selectedDays;
  const isLoading = isOtherRange && !hasLoadError;
  // Weight has no normal range, so only its concern tells which day to flag.
  const weightGain = concernGroups.find(({ concern }) => concern.rule === 'weight_gain')?.concern;
  return (
    <>
      <SectionHeading
        title={t('title')}
        action={
          <SegmentedControl
            accessibilityLabel={t('rangeLabel')}
            options={RANGES.map((value) => ({
              value,
              label: t('rangeOption', { rangeDays: value }),
            }))}
            value={selectedDays}
            onChange={setSelectedDays}
            style={styles.rangeSwitch}
          />
        }
      />
      {isOtherRange && hasLoadError && (
        <Notice tone="warning" message={t('rangeUnavailable', { selectedDays, loadedDays })} />
      )}
      {trends.length === 0 ? (
        <Notice icon="chart-line" message={t('empty', { rangeDays: loadedDays })} />
      ) : (
        <View aria-busy={isLoading} style={[styles.charts, isLoading && styles.dimmed]}>
          <Text aria-hidden variant="caption" color="textSecondary">
            {t('hint')}
          </Text>
          {trends.map((trend) => (
            <TrendCard
              key={trend.code}
              trend={trend}
              today={today}
              flaggedDate={trend.code === weightGain?.itemCode ? weightGain.localDate : undefined}
            />
          ))}
        </View>
      )}
    </>
  );
}

const styles = StyleSheet.create({
  rangeSwitch: { flexShrink: 1 },
  charts: { gap: spacing.md },
  dimmed: { opacity: 0.5 },
});
