import type { ReactElement } from 'react';
import { View } from 'react-native';

import { Text } from '@/components/ui';
import { useCircle } from '@/features/circles';
import { joinDetails, useFormatters } from '@/localization';
import type { MessageResponse } from '@/services/api/types';

import { useBubbleStyles } from './useBubbleStyles';

/** A message that another member shared with the circle. */
export function SharedMessage({ message }: { message: MessageResponse }): ReactElement {
  const styles = useBubbleStyles();
  const { timeZone } = useCircle();
  const { formatTime } = useFormatters();
  return (
    <View style={[styles.bubble, styles.incoming]}>
      <Text variant="captionStrong" color="primary">
        {joinDetails(message.authorName, formatTime(message.sentAt, timeZone))}
      </Text>
      <Text selectable>{message.text}</Text>
    </View>
  );
}
