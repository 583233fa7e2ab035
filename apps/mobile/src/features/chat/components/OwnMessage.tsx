import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Text } from '@/components/ui';

import { useBubbleStyles } from './useBubbleStyles';

interface OwnMessageProps {
  text: string;
  isRejected: boolean;
}

export function OwnMessage({ text, isRejected }: OwnMessageProps): ReactElement {
  const { t } = useTranslation('chat');
  const styles = useBubbleStyles();
  return (
    <View style={[styles.bubble, styles.outgoing, isRejected && styles.rejected]}>
      <Text
        selectable
        aria-label={t('ownMessageLabel', { text })}
        color={isRejected ? 'text' : 'onPrimary'}
      >
        {text}
      </Text>
    </View>
  );
}
