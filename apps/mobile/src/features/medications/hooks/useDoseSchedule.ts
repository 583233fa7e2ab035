import { useQuery, type QueryKey, type UseQueryResult } from '@tanstack/react-query';
import { useCallback } from 'react';

import { useCircle } from '@/features/circles';
import { getDoseSchedule } from '@/services/api/endpoints/medications';
import { getResourceKey } from '@/services/api/queryKeys';
import { useCurrentUser, useOutboxItems, useUserStores } from '@/store';

import { addDoses, type Schedule } from '../doses';

export function getScheduleKey(circleId: string): QueryKey {
  return getResourceKey(circleId, 'medications', 'doses');
}

/** Returns the server's schedule together with the doses in this phone's outbox. */
export function useDoseSchedule(): UseQueryResult<Schedule> {
  const { apiClient } = useUserStores();
  const circle = useCircle();
  const user = useCurrentUser();
  const saves = useOutboxItems(circle.id, 'save');
  const addQueuedDoses = useCallback(
    (serverSchedule: Schedule) =>
      saves.reduce(
        (schedule, { body, rejection }) =>
          addDoses(schedule, body.observations, user, rejection ? 'rejected' : 'queued'),
        serverSchedule
      ),
    [saves, user]
  );
  return useQuery({
    queryKey: getScheduleKey(circle.id),
    queryFn: () => getDoseSchedule(apiClient, circle.id),
    select: addQueuedDoses,
    meta: { isPersisted: true },
  });
}
