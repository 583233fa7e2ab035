import type { FlashListRef } from '@shopify/flash-list';
import { useEffect, useRef, type RefObject } from 'react';
import type { LayoutChangeEvent } from 'react-native';

import type { Exchange } from '../thread';

interface ThreadScroll {
  listRef: RefObject<FlashListRef<Exchange> | null>;
  handleLayout: (event: LayoutChangeEvent) => void;
}

/** Keeps the newest messages visible after sending, and when the keyboard shortens the list. */
export function useThreadScroll(exchanges: Exchange[]): ThreadScroll {
  const listRef = useRef<FlashListRef<Exchange>>(null);
  const listHeightRef = useRef(0);
  const lastExchange = exchanges.at(-1);
  const queuedMessageId = lastExchange?.isLastQueued ? lastExchange.request.id : null;

  useEffect(() => {
    if (queuedMessageId) {
      listRef.current?.scrollToEnd({ animated: false });
    }
  }, [queuedMessageId]);

  function handleLayout({ nativeEvent: { layout } }: LayoutChangeEvent): void {
    const list = listRef.current;
    const heightDecrease = listHeightRef.current - layout.height;
    listHeightRef.current = layout.height;
    if (list && heightDecrease > 0) {
      const offset = list.getAbsoluteLastScrollOffset() + heightDecrease;
      list.scrollToOffset({ offset, animated: false });
    }
  }

  return { listRef, handleLayout };
}
