import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { ListCard, SectionHeading, SwitchRow } from '@/components/ui';
import { CircleProvider, useCircles } from '@/features/circles';
import { NotificationPermissionNotice } from '@/features/notifications';

import { useProfileSetting } from '../hooks/useProfileSetting';
import { MuteSwitch } from './MuteSwitch';

export function NotificationsSection(): ReactElement {
  const { t } = useTranslation('settings', { keyPrefix: 'notifications' });
  const { data: circles } = useCircles();
  const notifyConcerns = useProfileSetting('notifyConcerns');
  const notifyEntries = useProfileSetting('notifyEntries');

  return (
    <>
      <SectionHeading title={t('title')} />
      {(notifyConcerns.value || notifyEntries.value) && <NotificationPermissionNotice />}
      <ListCard>
        <SwitchRow label={t('concerns')} description={t('concernsHint')} {...notifyConcerns} />
        <SwitchRow label={t('entries')} description={t('entriesHint')} {...notifyEntries} />
        {circles?.map(({ id }) => (
          <CircleProvider key={id} circleId={id}>
            <MuteSwitch />
          </CircleProvider>
        ))}
      </ListCard>
    </>
  );
}
