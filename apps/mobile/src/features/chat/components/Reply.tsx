import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Text } from '@/components/ui';
import type { MessageResponse } from '@/services/api/types';

import { EmergencyCallButton } from './EmergencyCallButton';
import { ObservationLinks } from './ObservationLinks';
import { useBubbleStyles } from './useBubbleStyles';

const PARAGRAPH_SEPARATOR = '\n\n';

export function Reply({ reply }: { reply: MessageResponse }): ReactElement {
  const { t } = useTranslation('chat');
  const styles = useBubbleStyles();
  const { isEmergency, links } = reply;
  const paragraphs = reply.text.split(PARAGRAPH_SEPARATOR);
  const body = paragraphs.slice(0, -1).join(PARAGRAPH_SEPARATOR);
  const footer = paragraphs.at(-1);

  return (
    <View style={[styles.bubble, styles.incoming, isEmergency && styles.emergency]}>
      <Text
        selectable
        aria-label={t('replyLabel', { text: body })}
        variant={isEmergency ? 'bodyStrong' : 'body'}
      >
        {body}
      </Text>
      {isEmergency && <EmergencyCallButton variant="danger" />}
      {links.length > 0 && <ObservationLinks links={links} />}
      <Text variant="caption" color="textSecondary">
        {footer}
      </Text>
    </View>
  );
}
