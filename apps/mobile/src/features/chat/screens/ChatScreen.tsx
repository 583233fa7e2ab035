import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Screen, Text } from '@/components/ui';
import { CircleHeader, useCircle } from '@/features/circles';

import { Composer } from '../components/Composer';
import { Thread } from '../components/Thread';

export function ChatScreen(): ReactElement {
  const { t } = useTranslation('chat');
  const { role } = useCircle();
  const viewerNote = (
    <Text variant="detail" color="textSecondary">
      {t('viewerNote')}
    </Text>
  );

  return (
    <Screen
      header={<CircleHeader />}
      footer={role === 'viewer' ? viewerNote : <Composer />}
      isScrollable={false}
    >
      <Thread />
    </Screen>
  );
}
