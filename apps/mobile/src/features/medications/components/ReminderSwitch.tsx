import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { ListCard, SwitchRow } from '@/components/ui';
import { useCircle } from '@/features/circles';
import { NotificationPermissionNotice, useNotificationPermission } from '@/features/notifications';
import { usePreference } from '@/store';

export function ReminderSwitch(): ReactElement {
  const { t } = useTranslation('medications', { keyPrefix: 'reminders' });
  const circle = useCircle();
  const [circleIds, setCircleIds] = usePreference('reminderCircleIds');
  const { requestPermission } = useNotificationPermission();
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
      {isEnabled && <NotificationPermissionNotice />}
    </>
  );
}
