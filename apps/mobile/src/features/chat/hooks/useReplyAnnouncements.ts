import { useEffect, useRef } from 'react';
import { useTranslation } from 'react-i18next';
import { AccessibilityInfo } from 'react-native';

import type { Exchange } from '../thread';

/** Speaks each reply that arrives for a message already in the thread. */
export function useReplyAnnouncements(exchanges: Exchange[]): void {
  const { t } = useTranslation('chat');
  const previousExchangesRef = useRef(new Map<string, Exchange>());

  useEffect(() => {
    for (const { request, reply, status, storedMessage } of exchanges) {
      const previous = previousExchangesRef.current.get(request.id);
      if (reply && previous && previous.reply?.text !== reply.text) {
        const count = status.name === 'unsaved' ? (storedMessage?.review?.capturedCount ?? 0) : 0;
        AccessibilityInfo.announceForAccessibility(t('announcement', { count, text: reply.text }));
      }
    }
    previousExchangesRef.current = new Map(
      exchanges.map((exchange) => [exchange.request.id, exchange])
    );
  }, [exchanges, t]);
}
