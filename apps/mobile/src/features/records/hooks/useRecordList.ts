import { useInfiniteQuery } from '@tanstack/react-query';
import { useMemo, useState } from 'react';

import { useCircle } from '@/features/circles';
import type { RecordCache } from '@/features/observations';
import { addDays } from '@/localization';
import { listObservations } from '@/services/api/endpoints/observations';
import { getResourceKey } from '@/services/api/queryKeys';
import { useUserStores } from '@/store';

import { filterObservations, type RecordFilters } from '../filters';
import { buildListItems, type RecordListItem } from '../listItems';

export interface RecordList {
  items: RecordListItem[];
  /** The state of the entries that are older than the cache. */
  olderStatus: 'complete' | 'pending' | 'failed';
  loadOlderPage: () => void;
}

/** Returns the matching cached entries, followed by older pages from the server. */
export function useRecordList(cache: RecordCache, filters: RecordFilters): RecordList {
  const { apiClient } = useUserStores();
  const circleId = useCircle().id;
  const [hasReachedEnd, setHasReachedEnd] = useState(false);
  const cachedObservations = useMemo(
    () =>
      filterObservations(
        cache.days.flatMap((day) => day.observations),
        filters
      ),
    [cache, filters]
  );

  const lastUncachedDate = addDays(cache.firstDate, -1);
  const includesOlderDates = !filters.firstDate || filters.firstDate <= lastUncachedDate;
  const lastDate =
    filters.lastDate && filters.lastDate < lastUncachedDate ? filters.lastDate : lastUncachedDate;
  const olderFilters = { ...filters, lastDate };
  const olderQuery = useInfiniteQuery({
    queryKey: getResourceKey(circleId, 'observations', 'older', olderFilters),
    queryFn: ({ pageParam }) =>
      listObservations(apiClient, circleId, { ...olderFilters, cursor: pageParam }),
    initialPageParam: null as string | null,
    getNextPageParam: (page) => page.nextCursor,
    enabled: includesOlderDates && (hasReachedEnd || cachedObservations.length === 0),
    gcTime: 0,
  });
  const olderPages = olderQuery.data?.pages;
  const isComplete = !includesOlderDates || (olderPages && !olderQuery.hasNextPage);
  const incompleteStatus = olderQuery.isError && !olderQuery.isFetching ? 'failed' : 'pending';

  return {
    items: useMemo(
      () =>
        buildListItems(cachedObservations.concat(olderPages?.flatMap((page) => page.items) ?? [])),
      [cachedObservations, olderPages]
    ),
    olderStatus: isComplete ? 'complete' : incompleteStatus,
    loadOlderPage: () => {
      setHasReachedEnd(true);
      if (!isComplete) {
        void olderQuery.fetchNextPage({ cancelRefetch: false });
      }
    },
  };
}
