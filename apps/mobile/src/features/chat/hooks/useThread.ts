import { useMemo } from 'react';

import { useCircle } from '@/features/circles';
import type { MessageResponse } from '@/services/api/types';
import { useOutboxItems } from '@/store';

import { buildThread, type Exchange } from '../thread';

export function useThread(
  latestMessages: MessageResponse[] | undefined,
  historyMessages: MessageResponse[]
): Exchange[] {
  const { id: circleId, timeZone } = useCircle();
  const queuedMessages = useOutboxItems(circleId, 'message');
  const queuedSaves = useOutboxItems(circleId, 'save');
  const queuedDiscards = useOutboxItems(circleId, 'discard');

  return useMemo(() => {
    const storedMessages = [...historyMessages, ...(latestMessages ?? [])];
    return buildThread({ storedMessages, queuedMessages, queuedSaves, queuedDiscards }, timeZone);
  }, [latestMessages, historyMessages, queuedMessages, queuedSaves, queuedDiscards, timeZone]);
}
