import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Button, ListCard, Notice, SwitchRow } from '@/components/ui';
import { useCircle } from '@/features/circles';
import { useNotificationPermission } from '@/features/notifications';
import { useServices } from '@/services/ServicesContext';
import { usePreference } from '@/store';

export function ReminderSwitch(): ReactElement {
  const { t } = useTranslation('medications', { keyPrefix: 'reminders' });
  const { permissions } = useServices();
  const circle = useCircle();
  const [circleIds, setCircleIds] = usePreference('reminderCircleIds');
  const { status, requestPermission } = useNotificationPermission();
  const isEnabled = circleIds.includes(circle.id);

  async function changeIsEnabled(shouldEnable: boolean): Promise<void> {
    setCircleIds(
      shouldEnable ? [...circleIds, circle.id] : circleIds.filter((id) => id !== circle.id)
    );
    if (shouldEnable) {
      await requestPermission();
    }
  }

  return (
    <>
      <ListCard>
        <SwitchRow
          icon="bell-outline"
          label={t('label')}
          description={t('description')}
          value={isEnabled}
          onChange={changeIsEnabled}
        />
      </ListCard>
      {isEnabled && status === 'denied' && (
        <Notice icon="bell-off-outline" tone="warning" message={t('denied')}>
          <Button
            variant="secondary"
            label={t('openSettings')}
            onPress={permissions.openSettings}
          />
        </Notice>
      )}
    </>
  );
}
