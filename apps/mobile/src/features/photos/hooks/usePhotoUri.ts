import { useQuery, type UseQueryResult } from '@tanstack/react-query';

import { useCircle } from '@/features/circles';
import { downloadAttachment, type AttachmentKey } from '@/services/api/endpoints/attachments';
import { getResourceKey } from '@/services/api/queryKeys';
import type { ImageVariant } from '@/services/api/types';
import { encodeBase64 } from '@/services/encodeBase64';
import { useUserStores } from '@/store';

const MEMORY_RETENTION_MS = 60_000;

/**
 * Returns a photo as a data URI. Unlike a URL in `Image`, the API client refreshes an expired
 * access token and leaves no copy in the system's image cache on disk.
 */
export function usePhotoUri(
  attachment: AttachmentKey,
  variant: ImageVariant
): UseQueryResult<string> {
  const { apiClient } = useUserStores();
  const circle = useCircle();
  return useQuery({
    queryKey: getResourceKey(circle.id, 'attachments', attachment.id, variant),
    queryFn: async () => {
      const bytes = await downloadAttachment(apiClient, circle.id, attachment, variant);
      return `data:image/jpeg;base64,${encodeBase64(bytes)}`;
    },
    // A photo never changes, so invalidation repeats only a download that failed.
    staleTime: (query) => (query.state.data ? 'static' : 0),
    gcTime: MEMORY_RETENTION_MS,
  });
}
