import { useInfiniteQuery } from '@tanstack/react-query';
import { useMemo, useState } from 'react';

import { useCircle } from '@/features/circles';
import { listMessages } from '@/services/api/endpoints/messages';
import { getResourceKey } from '@/services/api/queryKeys';
import type { MessageResponse } from '@/services/api/types';
import { useUserStores } from '@/store';

import { LATEST_EXCHANGE_COUNT, useLatestMessages } from './useLatestMessages';

const PAGE_SIZE = 2 * LATEST_EXCHANGE_COUNT;

export interface MessageHistory {
  messages: MessageResponse[];
  hasOlderPage: boolean;
  isLoading: boolean;
  error: Error | null;
  loadOlderPage: () => void;
}

/**
 * Pages through the thread on demand. The pages overlap the latest messages, so a new message
 * leaves no gap between the two.
 */
export function useMessageHistory(): MessageHistory {
  const { apiClient } = useUserStores();
  const circleId = useCircle().id;
  const latestPage = useLatestMessages().data;
  const [isEnabled, setIsEnabled] = useState(false);
  const { data, error, isFetching, fetchNextPage } = useInfiniteQuery({
    queryKey: getResourceKey(circleId, 'messages', 'history'),
    queryFn: ({ pageParam: cursor }) =>
      listMessages(apiClient, circleId, { cursor, limit: PAGE_SIZE }),
    initialPageParam: null as string | null,
    getNextPageParam: (page) => page.nextCursor,
    enabled: isEnabled,
    gcTime: 0,
  });
  const messages = useMemo(() => data?.pages.flatMap(({ items }) => items) ?? [], [data]);
  const hasOlderPage = !!(data?.pages.at(-1) ?? latestPage)?.nextCursor;

  function loadOlderPage(): void {
    if (hasOlderPage && !isFetching) {
      setIsEnabled(true);
      void fetchNextPage();
    }
  }

  return { messages, hasOlderPage, isLoading: isFetching, error, loadOlderPage };
}
