import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { IconTile, ListCard, ListRow } from '@/components/ui';
import { useCircle } from '@/features/circles';

import { useTabNavigation } from '../hooks/useTabNavigation';

export function UnsavedMessagesReminder(): ReactNode {
  const { t } = useTranslation('dashboard');
  const navigation = useTabNavigation();
  const count = useCircle().unreviewedMessageCount;
  if (count === 0) {
    return null;
  }
  return (
    <ListCard>
      <ListRow
        leading={<IconTile icon="message-alert-outline" tone="warning" />}
        title={t('unsavedTitle', { count })}
        subtitle={t('unsavedMessage')}
        onPress={() => navigation.navigate('Chat')}
      />
    </ListCard>
  );
}
