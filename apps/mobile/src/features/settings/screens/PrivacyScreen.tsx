import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Screen, ScreenHeader } from '@/components/ui';

import { TopicCard } from '../components/TopicCard';

const TOPICS = [
  { name: 'audience', icon: 'account-group-outline' },
  { name: 'sensitive', icon: 'lock-outline' },
  { name: 'messages', icon: 'chat-processing-outline' },
  { name: 'voice', icon: 'microphone-outline' },
  { name: 'storage', icon: 'server-security' },
  { name: 'notifications', icon: 'bell-outline' },
  { name: 'deletion', icon: 'trash-can-outline' },
] as const;

export function PrivacyScreen(): ReactElement {
  const { t } = useTranslation('settings', { keyPrefix: 'privacy' });
  return (
    <Screen header={<ScreenHeader title={t('title')} />}>
      {TOPICS.map(({ name, icon }) => (
        <TopicCard
          key={name}
          icon={icon}
          tone="primary"
          title={t(`${name}.title`)}
          text={t(`${name}.text`)}
        />
      ))}
    </Screen>
  );
}
