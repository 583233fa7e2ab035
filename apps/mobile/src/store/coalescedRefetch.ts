import type { Query, QueryClient, QueryKey } from '@tanstack/react-query';

/**
 * Returns a function that refetches the queries under a key prefix, each after its current fetch
 * has settled. A burst of calls thus adds one request per query and cancels none.
 */
export function createCoalescedRefetch(client: QueryClient): (queryKey?: QueryKey) => void {
  const waitingQueries = new Set<Query>();

  async function refetchQuery(query: Query): Promise<void> {
    waitingQueries.add(query);
    await Promise.allSettled([query.promise]);
    waitingQueries.delete(query);
    const filter = { predicate: (candidate: Query) => candidate === query };
    await client.invalidateQueries(filter, { cancelRefetch: false });
  }

  return (queryKey) => {
    for (const query of client.getQueryCache().findAll({ queryKey })) {
      if (!waitingQueries.has(query)) {
        void refetchQuery(query);
      }
    }
  };
}
