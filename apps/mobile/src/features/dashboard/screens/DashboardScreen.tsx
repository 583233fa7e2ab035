import { useState, type ReactElement } from 'react';
import { RefreshControl } from 'react-native';

import { QueryState, Screen } from '@/components/ui';
import { CircleHeader, useCircle } from '@/features/circles';
import { TodayDoses } from '@/features/medications';
import { NotificationPrompt } from '@/features/notifications';
import { TrendsSection } from '@/features/trends';
import { useCurrentTime } from '@/localization';
import { isRejection } from '@/services/api/errors';
import { invalidateCircle, useUserStores } from '@/store';
import { useColors } from '@/theme';

import { EmptyDashboard } from '../components/EmptyDashboard';
import { Overview } from '../components/Overview';
import { UnsavedMessagesReminder } from '../components/UnsavedMessagesReminder';
import { UnsentEntriesReminder } from '../components/UnsentEntriesReminder';
import { hasDayEnded, useDashboard } from '../hooks/useDashboard';

export function DashboardScreen(): ReactElement {
  const colors = useColors();
  const circle = useCircle();
  const { queryClient } = useUserStores();
  const query = useDashboard();
  const now = useCurrentTime();
  // The native spinner retracts unless `refreshing` is true in the render that follows the pull.
  const [isRefreshing, setIsRefreshing] = useState(false);

  async function refreshCircle(): Promise<void> {
    setIsRefreshing(true);
    await invalidateCircle(queryClient, circle.id);
    setIsRefreshing(false);
  }

  return (
    <Screen
      header={<CircleHeader />}
      refreshControl={
        <RefreshControl
          refreshing={isRefreshing}
          onRefresh={refreshCircle}
          tintColor={colors.primary}
          colors={[colors.primary]}
          progressBackgroundColor={colors.surface}
        />
      }
    >
      <UnsavedMessagesReminder />
      <UnsentEntriesReminder />
      <QueryState query={query}>
        {(dashboard) =>
          dashboard.hasEntries ? (
            <Overview
              dashboard={dashboard}
              hasDayEnded={hasDayEnded(dashboard, now)}
              hasLoadError={query.isError}
              updatedAt={new Date(query.dataUpdatedAt)}
            />
          ) : (
            <EmptyDashboard />
          )
        }
      </QueryState>
      <TodayDoses />
      <NotificationPrompt />
      {query.data?.hasEntries && !isRejection(query.error) && (
        <TrendsSection dashboard={query.data} hasLoadError={query.isError} />
      )}
    </Screen>
  );
}
