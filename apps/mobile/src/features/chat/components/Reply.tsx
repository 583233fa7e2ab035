import { Fragment, type ReactElement } from 'react';
import { View } from 'react-native';

import { EmergencyCallButton, Text } from '@/components/ui';
import type { MessageResponse } from '@/services/api/types';

import { splitReply } from '../replyLines';
import { ObservationLink } from './ObservationLink';
import { useBubbleStyles } from './useBubbleStyles';

export function Reply({ reply }: { reply: MessageResponse }): ReactElement {
  const styles = useBubbleStyles();
  const { isEmergency } = reply;
  const { lines, footer } = splitReply(reply);

  return (
    <View style={[styles.bubble, styles.incoming, isEmergency && styles.emergency]}>
      {lines.map(({ text, isListItem, link }, lineIndex) => (
        <Fragment key={lineIndex}>
          {!(link && isListItem) && (
            <Text selectable variant={isEmergency ? 'bodyStrong' : 'body'}>
              {text}
            </Text>
          )}
          {link && <ObservationLink link={link} isListItem={isListItem} />}
        </Fragment>
      ))}
      {isEmergency && <EmergencyCallButton variant="danger" />}
      <Text variant="caption" color="textSecondary">
        {footer}
      </Text>
    </View>
  );
}
