import {
  useInfiniteQuery,
  useQuery,
  type UseInfiniteQueryResult,
  type UseQueryResult,
} from '@tanstack/react-query';
import { useMemo } from 'react';

import { useCircle } from '@/features/circles';
import { getConcern, listConcerns } from '@/services/api/endpoints/concerns';
import { MAX_PAGE_SIZE } from '@/services/api/limits';
import { getResourceKey } from '@/services/api/queryKeys';
import type { ConcernDetail, ConcernResponse } from '@/services/api/types';
import { useUserStores } from '@/store';

// A closed screen's query is not refetched, so offline it would hide the newer unresolved list.
const SCREEN_QUERY_OPTIONS = { gcTime: 0 };

/** Returns the open and acknowledged concerns, newest first. They stay readable offline. */
export function useUnresolvedConcerns(): UseQueryResult<ConcernResponse[]> {
  const { apiClient } = useUserStores();
  const circleId = useCircle().id;
  return useQuery({
    queryKey: getResourceKey(circleId, 'concerns', 'unresolved'),
    queryFn: () =>
      listConcerns(apiClient, circleId, { status: ['open', 'acknowledged'], limit: MAX_PAGE_SIZE }),
    select: (page) => page.items,
    meta: { isPersisted: true },
  });
}

export function useResolvedConcerns(): UseInfiniteQueryResult<ConcernResponse[]> {
  const { apiClient } = useUserStores();
  const circleId = useCircle().id;
  return useInfiniteQuery({
    queryKey: getResourceKey(circleId, 'concerns', 'resolved'),
    queryFn: ({ pageParam }) =>
      listConcerns(apiClient, circleId, { status: ['resolved'], cursor: pageParam }),
    initialPageParam: null as string | null,
    getNextPageParam: (page) => page.nextCursor,
    select: ({ pages }) => pages.flatMap((page) => page.items),
  });
}

export function useConcernDetail(concernId: string): UseQueryResult<ConcernDetail> {
  const { apiClient } = useUserStores();
  const circleId = useCircle().id;
  return useQuery({
    queryKey: getResourceKey(circleId, 'concerns', { concernId }),
    queryFn: () => getConcern(apiClient, circleId, concernId),
    ...SCREEN_QUERY_OPTIONS,
  });
}

/** Returns the concerns that cite `observationIds`, or only the unresolved ones while offline. */
export function useObservationConcerns(observationIds: string[]): ConcernResponse[] {
  const { apiClient } = useUserStores();
  const circleId = useCircle().id;
  const { data: unresolved = [] } = useUnresolvedConcerns();
  const { data: page } = useQuery({
    queryKey: getResourceKey(circleId, 'concerns', { observationIds }),
    queryFn: () => listConcerns(apiClient, circleId, { observationId: observationIds }),
    ...SCREEN_QUERY_OPTIONS,
  });
  return (
    page?.items ??
    unresolved.filter((concern) => concern.observationIds.some((id) => observationIds.includes(id)))
  );
}

/** Returns the observations that triggered an unresolved concern, without their baselines. */
export function useConcernObservationIds(): Set<string> {
  const { data: concerns } = useUnresolvedConcerns();
  return useMemo(() => new Set(concerns?.map(({ observationId }) => observationId)), [concerns]);
}
