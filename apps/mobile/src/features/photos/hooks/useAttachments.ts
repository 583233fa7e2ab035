import { useQuery, type QueryKey, type UseQueryResult } from '@tanstack/react-query';

import { useCircle } from '@/features/circles';
import { listAttachments } from '@/services/api/endpoints/attachments';
import { getResourceKey } from '@/services/api/queryKeys';
import type { AttachmentResponse } from '@/services/api/types';
import { useUserStores } from '@/store';

export function getAttachmentsKey(circleId: string, observationId: string): QueryKey {
  return getResourceKey(circleId, 'attachments', observationId);
}

export function useAttachments(observationId: string): UseQueryResult<AttachmentResponse[]> {
  const { apiClient } = useUserStores();
  const circle = useCircle();
  return useQuery({
    queryKey: getAttachmentsKey(circle.id, observationId),
    queryFn: () => listAttachments(apiClient, circle.id, observationId),
  });
}
