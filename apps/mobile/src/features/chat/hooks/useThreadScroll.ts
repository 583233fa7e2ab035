import type { FlashListProps, FlashListRef } from '@shopify/flash-list';
import { useEffect, useRef, useState, type RefObject } from 'react';
import type { NativeScrollEvent, NativeSyntheticEvent } from 'react-native';

import type { Exchange } from '../thread';

const END_TOLERANCE = 48;
// After its data changes, the list measures its rows again, which moves the offset.
const RELAYOUT_DURATION_MS = 500;

interface ThreadScroll {
  listRef: RefObject<FlashListRef<Exchange> | null>;
  listProps: Partial<FlashListProps<Exchange>>;
  scrollToExchange: (exchange: Exchange) => void;
}

/**
 * Keeps the list at its end until the user scrolls up, and again once they send a message.
 * FlashList's own autoscroll loses the end when a reply is taller than its threshold.
 */
export function useThreadScroll(exchanges: Exchange[]): ThreadScroll {
  const listRef = useRef<FlashListRef<Exchange>>(null);
  const [isAnchored, setIsAnchored] = useState(true);
  const previousOffsetRef = useRef(0);
  const changeTimeRef = useRef(0);
  const lastExchange = exchanges.at(-1);
  const queuedMessageId = lastExchange?.isLastQueued ? lastExchange.request.id : null;

  useEffect(() => {
    changeTimeRef.current = Date.now();
  }, [exchanges]);

  useEffect(() => {
    if (queuedMessageId) {
      setIsAnchored(true);
      listRef.current?.scrollToEnd({ animated: false });
    }
  }, [queuedMessageId]);

  function restoreAnchor(): void {
    if (isAnchored) {
      listRef.current?.scrollToEnd({ animated: false });
    }
  }

  function updateAnchor({ nativeEvent }: NativeSyntheticEvent<NativeScrollEvent>): void {
    const { contentOffset, contentSize, layoutMeasurement } = nativeEvent;
    if (contentOffset.y + layoutMeasurement.height >= contentSize.height - END_TOLERANCE) {
      setIsAnchored(true);
    } else if (Date.now() - changeTimeRef.current < RELAYOUT_DURATION_MS) {
      restoreAnchor();
    } else if (contentOffset.y < previousOffsetRef.current) {
      setIsAnchored(false);
    }
    previousOffsetRef.current = contentOffset.y;
  }

  function scrollToExchange(exchange: Exchange): void {
    setIsAnchored(false);
    listRef.current?.scrollToItem({ item: exchange, viewPosition: 1, animated: false });
  }

  return {
    listRef,
    listProps: {
      // Its offset correction would move an anchored list when the oldest message drops out.
      maintainVisibleContentPosition: { disabled: isAnchored, startRenderingFromBottom: true },
      onScroll: updateAnchor,
      onLayout: restoreAnchor,
      onContentSizeChange: restoreAnchor,
    },
    scrollToExchange,
  };
}
