import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { AdaptiveRow, Button, Notice } from '@/components/ui';
import { useCircle, useMembers } from '@/features/circles';
import { usePreference } from '@/store';

import { useNotificationPermission } from '../hooks/useNotificationPermission';

/** Explains the system's permission prompt, once another member could cause a notification. */
export function NotificationPrompt(): ReactNode {
  const { t } = useTranslation('notifications', { keyPrefix: 'prompt' });
  const { personName } = useCircle();
  const { data: members = [] } = useMembers();
  const { status, requestPermission } = useNotificationPermission();
  const [hasAnswered, setHasAnswered] = usePreference('hasAnsweredNotificationPrompt');

  async function acceptPrompt(): Promise<void> {
    setHasAnswered(true);
    await requestPermission();
  }

  if (hasAnswered || status !== 'undetermined' || members.length < 2) {
    return null;
  }
  return (
    <Notice icon="bell-ring-outline" tone="primary" message={t('message', { personName })}>
      <AdaptiveRow>
        <Button variant="secondary" label={t('decline')} onPress={() => setHasAnswered(true)} />
        <Button label={t('accept')} onPress={acceptPrompt} />
      </AdaptiveRow>
    </Notice>
  );
}
