import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { Text } from '@/components/ui';
import { useCircle } from '@/features/circles';
import { useFormatters } from '@/localization';
import { useCurrentUser } from '@/store';
import { size, spacing, useIsLargeText } from '@/theme';

import type { Exchange } from '../thread';
import { ExchangeOutcome } from './ExchangeOutcome';
import { OwnMessage } from './OwnMessage';
import { Reply } from './Reply';
import { SharedMessage } from './SharedMessage';

export function ExchangeRow({ exchange }: { exchange: Exchange }): ReactElement {
  const { request, localDate, status, storedMessage, reply, isFirstOfDay } = exchange;
  const { timeZone } = useCircle();
  const { formatDay } = useFormatters();
  const userId = useCurrentUser().id;
  const indent = useIsLargeText() ? 0 : size.touchTarget;

  return (
    <View style={styles.row}>
      {isFirstOfDay && (
        <Text role="heading" variant="captionStrong" color="textSecondary" style={styles.day}>
          {formatDay(localDate, timeZone)}
        </Text>
      )}
      {storedMessage && storedMessage.authorId !== userId ? (
        <View style={{ marginEnd: indent }}>
          <SharedMessage message={storedMessage} />
        </View>
      ) : (
        <>
          <View style={{ marginStart: indent }}>
            <OwnMessage text={request.text} isRejected={status.name === 'rejected'} />
          </View>
          <View
            style={[styles.response, reply?.isEmergency && styles.emergency, { marginEnd: indent }]}
          >
            {reply && <Reply reply={reply} />}
            <ExchangeOutcome exchange={exchange} />
          </View>
        </>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { gap: spacing.md, paddingBottom: spacing.md },
  day: { marginTop: spacing.sm, textAlign: 'center' },
  response: { gap: spacing.md },
  // The list shows its end, so a card below the advice could push the call button off the screen.
  emergency: { flexDirection: 'column-reverse' },
});
