import { useMutation } from '@tanstack/react-query';
import type { ReactElement } from 'react';
import { RefreshControl } from 'react-native';

import { QueryState, Screen } from '@/components/ui';
import { CircleHeader, useCircle } from '@/features/circles';
import { TodayDoses } from '@/features/medications';
import { NotificationPrompt } from '@/features/notifications';
import { TrendsSection } from '@/features/trends';
import { isRejection } from '@/services/api/errors';
import { invalidateCircle, useUserStores } from '@/store';
import { useColors } from '@/theme';

import { EmptyDashboard } from '../components/EmptyDashboard';
import { Overview } from '../components/Overview';
import { UnsavedMessagesReminder } from '../components/UnsavedMessagesReminder';
import { useDashboard } from '../hooks/useDashboard';
import { useHasPassed } from '../hooks/useHasPassed';

export function DashboardScreen(): ReactElement {
  const colors = useColors();
  const circle = useCircle();
  const { queryClient } = useUserStores();
  const query = useDashboard();
  const hasDayEnded = useHasPassed(query.data?.today.endsAt);
  const refresh = useMutation({ mutationFn: () => invalidateCircle(queryClient, circle.id) });
  return (
    <Screen
      header={<CircleHeader />}
      refreshControl={
        <RefreshControl
          refreshing={refresh.isPending}
          onRefresh={refresh.mutate}
          tintColor={colors.primary}
          colors={[colors.primary]}
          progressBackgroundColor={colors.surface}
        />
      }
    >
      <UnsavedMessagesReminder />
      <QueryState query={query}>
        {(dashboard) =>
          dashboard.hasEntries ? (
            <Overview
              dashboard={dashboard}
              hasDayEnded={hasDayEnded}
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
