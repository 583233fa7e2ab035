import { useQuery, type QueryKey, type UseQueryResult } from '@tanstack/react-query';

import { useCircle } from '@/features/circles';
import { getExchange } from '@/services/api/endpoints/messages';
import { getResourceKey } from '@/services/api/queryKeys';
import type { MessageResponse } from '@/services/api/types';
import { useUserStores } from '@/store';

/** Returns one of the user's messages with its drafts. */
export function useSourceMessage(messageId: string): UseQueryResult<MessageResponse> {
  const { apiClient } = useUserStores();
  const circleId = useCircle().id;
  return useQuery({
    queryKey: getMessageKey(circleId, messageId),
    queryFn: async () => (await getExchange(apiClient, circleId, messageId)).message,
  });
}

/** Returns a function that lets `useSourceMessage` return `message` without a request. */
export function usePrimeMessage(): (message: MessageResponse) => void {
  const { queryClient } = useUserStores();
  return (message) =>
    queryClient.setQueryData(getMessageKey(message.circleId, message.id), message);
}

function getMessageKey(circleId: string, messageId: string): QueryKey {
  return getResourceKey(circleId, 'messages', 'source', messageId);
}
