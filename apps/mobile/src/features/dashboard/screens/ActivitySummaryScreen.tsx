import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { EmptyState, QueryState, Screen, ScreenHeader } from '@/components/ui';

import { ActivityList } from '../components/ActivityList';
import { useActivity, useMarkSeenOnUnmount } from '../hooks/useActivity';

export function ActivitySummaryScreen(): ReactElement {
  const { t } = useTranslation('dashboard');
  const query = useActivity();
  useMarkSeenOnUnmount(query.data?.summary.latestAt);
  return (
    <Screen header={<ScreenHeader title={t('activity.title')} />}>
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
