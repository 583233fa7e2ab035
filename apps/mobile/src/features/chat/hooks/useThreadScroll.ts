import { useEffect, useRef, type RefObject } from 'react';
import type { FlatList, FlatListProps } from 'react-native';

import type { Exchange } from '../thread';

const MEASUREMENT_DELAY_MS = 200;

interface ThreadScroll {
  listRef: RefObject<FlatList<Exchange> | null>;
  scrollToExchange: (exchange: Exchange) => void;
  handleUnmeasuredRow: FlatListProps<Exchange>['onScrollToIndexFailed'];
}

/** Scrolls an inverted list. It returns to the end when the user sends a message. */
export function useThreadScroll(newestFirstExchanges: Exchange[]): ThreadScroll {
  const listRef = useRef<FlatList<Exchange>>(null);
  const [lastExchange] = newestFirstExchanges;
  const sentMessageId = lastExchange?.isLastQueued ? lastExchange.request.id : null;

  useEffect(() => {
    if (sentMessageId) {
      listRef.current?.scrollToOffset({ offset: 0, animated: false });
    }
  }, [sentMessageId]);

  function scrollToExchange(exchange: Exchange | undefined): void {
    if (exchange) {
      listRef.current?.scrollToItem({ item: exchange, animated: false });
    }
  }

  return {
    listRef,
    scrollToExchange,
    // The list renders a distant row only once its offset is near.
    handleUnmeasuredRow: ({ index, averageItemLength }) => {
      listRef.current?.scrollToOffset({ offset: index * averageItemLength, animated: false });
      setTimeout(() => scrollToExchange(newestFirstExchanges[index]), MEASUREMENT_DELAY_MS);
    },
  };
}
