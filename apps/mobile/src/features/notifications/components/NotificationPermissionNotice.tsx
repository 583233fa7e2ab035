import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { Button, Notice, OpenSettingsButton } from '@/components/ui';

import { useNotificationPermission } from '../hooks/useNotificationPermission';

/** Shows a warning while the notification permission is not granted. */
export function NotificationPermissionNotice(): ReactNode {
  const { t } = useTranslation('notifications', { keyPrefix: 'permission' });
  const { status, requestPermission } = useNotificationPermission();
  if (!status || status === 'granted') {
    return null;
  }
  return (
    <Notice icon="bell-off-outline" tone="warning" message={t('message')}>
      {status === 'denied' ? (
        <OpenSettingsButton />
      ) : (
        <Button variant="secondary" label={t('request')} onPress={requestPermission} />
      )}
    </Notice>
  );
}
