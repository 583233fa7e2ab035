import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Notice } from '@/components/ui';
import { useCircle } from '@/features/circles';
import { OpenConcerns } from '@/features/concerns';
import { useFormatters } from '@/localization';
import type { DashboardResponse } from '@/services/api/types';
import { useIsOnline } from '@/services/network/useIsOnline';

import { ActivitySummaryCard } from './ActivitySummaryCard';
import { CategoryCounts } from './CategoryCounts';
import { HeroCard } from './HeroCard';

interface OverviewProps {
  dashboard: DashboardResponse;
  hasDayEnded: boolean;
  hasLoadError: boolean;
  updatedAt: Date;
}

export function Overview({
  dashboard,
  hasDayEnded,
  hasLoadError,
  updatedAt,
}: OverviewProps): ReactElement {
  const { t } = useTranslation('dashboard');
  const { formatDayAndTime } = useFormatters();
  const { timeZone } = useCircle();
  const isOutdated = !useIsOnline() || hasLoadError || hasDayEnded;
  const { today, concernGroups, activitySummary } = dashboard;
  return (
    <>
      {isOutdated && (
        <Notice
          icon="clock-alert-outline"
          message={t('outdated', { time: formatDayAndTime(updatedAt, timeZone) })}
        />
      )}
      <HeroCard unloggedTopics={isOutdated ? [] : today.unloggedTopics} />
      <OpenConcerns groups={concernGroups} />
      <CategoryCounts day={today} />
      {activitySummary.latestAt && <ActivitySummaryCard summary={activitySummary} />}
    </>
  );
}
