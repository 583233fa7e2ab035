import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { useServices } from '@/services/ServicesContext';

import { Button } from './Button';

/** Opens the app's page in the system settings, where a denied permission can be granted. */
export function OpenSettingsButton(): ReactElement {
  const { t } = useTranslation();
  const { permissions } = useServices();
  return (
    <Button variant="secondary" label={t('openSettings')} onPress={permissions.openSettings} />
  );
}
