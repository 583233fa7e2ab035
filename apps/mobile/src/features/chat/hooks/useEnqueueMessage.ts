import { useToast } from '@/components/ui';
import { useCircle } from '@/features/circles';
import type { ExtractRequest } from '@/services/api/types';
import { useUserStores } from '@/store';

/**
 * Returns a function that resolves to whether `request` is on disk. Enqueueing a stored message
 * again retries its extraction.
 */
export function useEnqueueMessage(): (request: ExtractRequest) => Promise<boolean> {
  const { outbox } = useUserStores();
  const circleId = useCircle().id;
  const { showError } = useToast();

  return async (request) => {
    try {
      await outbox.enqueue({ id: request.id, circleId, kind: 'message', body: request });
      return true;
    } catch (error) {
      showError(error as Error);
      return false;
    }
  };
}
