import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Button, Notice } from '@/components/ui';
import { useNotificationPermission } from '@/features/notifications';
import { useServices } from '@/services/ServicesContext';

/** Keeps the switches from promising notifications that the phone will not show. */
export function PermissionNotice(): ReactElement | null {
  const { t } = useTranslation('settings', { keyPrefix: 'notifications.permission' });
  const { permissions } = useServices();
  const { status, requestPermission } = useNotificationPermission();

  if (!status || status === 'granted') {
    return null;
  }
  return (
    <Notice icon="bell-off-outline" tone="warning" message={t('message')}>
      <Button
        label={t(status)}
        variant="secondary"
        onPress={status === 'denied' ? permissions.openSettings : requestPermission}
      />
    </Notice>
  );
}
