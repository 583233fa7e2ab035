import { useMemo, type ReactElement } from 'react';
import { FlatList, StyleSheet, type ListRenderItemInfo } from 'react-native';

import { QueryState } from '@/components/ui';
import { spacing } from '@/theme';

import { useLatestMessages } from '../hooks/useLatestMessages';
import { useMessageHistory } from '../hooks/useMessageHistory';
import { useReplyAnnouncements } from '../hooks/useReplyAnnouncements';
import { useThread } from '../hooks/useThread';
import { useThreadScroll } from '../hooks/useThreadScroll';
import type { Exchange } from '../thread';
import { EmptyThread } from './EmptyThread';
import { ExchangeRow } from './ExchangeRow';
import { OlderMessagesButton } from './OlderMessagesButton';
import { UnsavedReminder } from './UnsavedReminder';

export function Thread(): ReactElement {
  const latestQuery = useLatestMessages();
  const history = useMessageHistory();
  const exchanges = useThread(latestQuery.data?.items, history.messages);
  const newestFirstExchanges = useMemo(() => [...exchanges].reverse(), [exchanges]);
  const { listRef, scrollToExchange, handleUnmeasuredRow } = useThreadScroll(newestFirstExchanges);
  useReplyAnnouncements(exchanges);

  if (exchanges.length === 0) {
    return <QueryState query={latestQuery}>{() => <EmptyThread />}</QueryState>;
  }
  return (
    <>
      <UnsavedReminder exchanges={exchanges} onShowExchange={scrollToExchange} />
      {/* An inverted list has its end at offset 0, which no reply or keyboard can move. */}
      <FlatList
        ref={listRef}
        inverted
        data={newestFirstExchanges}
        keyExtractor={getExchangeKey}
        renderItem={renderExchange}
        ListFooterComponent={
          history.hasOlderPage ? <OlderMessagesButton history={history} /> : null
        }
        onEndReached={history.loadOlderPage}
        onScrollToIndexFailed={handleUnmeasuredRow}
        keyboardDismissMode="on-drag"
        keyboardShouldPersistTaps="handled"
        contentContainerStyle={styles.content}
      />
    </>
  );
}

function getExchangeKey({ request }: Exchange): string {
  return request.id;
}

function renderExchange({ item }: ListRenderItemInfo<Exchange>): ReactElement {
  return <ExchangeRow exchange={item} />;
}

const styles = StyleSheet.create({
  content: { paddingHorizontal: spacing.screen },
});
