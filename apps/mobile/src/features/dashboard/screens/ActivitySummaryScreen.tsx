import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { EmptyState, QueryState, Screen, ScreenHeader } from '@/components/ui';

import { ActivityList } from '../components/ActivityList';
import { useActivity, useMarkSeenOnUnmount } from '../hooks/useActivity';
import { useActivityDescription } from '../hooks/useActivityDescription';

export function ActivitySummaryScreen(): ReactElement {
  const { t } = useTranslation('dashboard');
  const query = useActivity();
  const description = useActivityDescription(query.data?.summary);
  useMarkSeenOnUnmount(query.data?.summary.latestAt);
  return (
    <Screen header={<ScreenHeader title={t('activity.title')} subtitle={description} />}>
      <QueryState query={query}>
        {(activity) =>
          activity.summary.latestAt ? (
            <ActivityList activity={activity} />
          ) : (
            <EmptyState
              icon="check-circle-outline"
              title={t('activity.emptyTitle')}
              message={t('activity.emptyMessage')}
            />
          )
        }
      </QueryState>
    </Screen>
  );
}
