import { useMemo, type ReactElement } from 'react';

import { useProfileSync } from '@/features/auth';
import { useLatestMessagesSync } from '@/features/chat';
import { CircleProvider, useCircles, useMembers } from '@/features/circles';
import { NewConcernsListener, useUnresolvedConcerns } from '@/features/concerns';
import { useDashboardSync } from '@/features/dashboard';
import { useDoseReminders, useMedicationSync } from '@/features/medications';
import {
  useDeviceRegistration,
  useNotificationDelivery,
  useNotificationTaps,
} from '@/features/notifications';
import { useRecordCacheSync } from '@/features/observations';
import { useLiveUpdates } from '@/store';

/** Runs while a user is signed in, whichever screen is open. */
export function BackgroundTasks(): ReactElement {
  const { data: circles } = useCircles();
  const circleIds = useMemo(() => circles?.map(({ id }) => id) ?? [], [circles]);
  useLiveUpdates(circleIds);
  useProfileSync();
  useDoseReminders();
  useDeviceRegistration();
  useNotificationDelivery();
  useNotificationTaps();

  return (
    <>
      {circleIds.map((circleId) => (
        <CircleProvider key={circleId} circleId={circleId}>
          <OfflineSync />
          <NewConcernsListener />
        </CircleProvider>
      ))}
    </>
  );
}

/** Observes a circle's persisted queries, so that screens never opened still work offline. */
function OfflineSync(): null {
  useRecordCacheSync();
  useDashboardSync();
  useLatestMessagesSync();
  useMedicationSync();
  useMembers();
  useUnresolvedConcerns();
  return null;
}
