import { useInfiniteQuery, type UseInfiniteQueryResult } from '@tanstack/react-query';

import { useCircle } from '@/features/circles';
import { listNotes, type NoteTarget } from '@/services/api/endpoints/notes';
import { getResourceKey } from '@/services/api/queryKeys';
import type { NoteResponse } from '@/services/api/types';
import { useUserStores } from '@/store';

/** Returns the latest notes on `target`, oldest first. The next page holds earlier ones. */
export function useNotes(target: NoteTarget): UseInfiniteQueryResult<NoteResponse[]> {
  const { apiClient } = useUserStores();
  const circleId = useCircle().id;
  return useInfiniteQuery({
    queryKey: getResourceKey(circleId, 'notes', target),
    queryFn: ({ pageParam }) => listNotes(apiClient, circleId, { ...target, cursor: pageParam }),
    initialPageParam: null as string | null,
    getNextPageParam: (page) => page.nextCursor,
    select: ({ pages }) => pages.flatMap((page) => page.items).reverse(),
  });
}
